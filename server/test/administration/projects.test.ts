import { formatReference } from '@rondel/domain';
import { buildSignedFormInputs, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildProjectInput,
  createGroup,
  createOrganisation,
  createTeam,
  inviteAndSignIn,
  publishTemplate,
} from '../support/test-organisation.js';
import { TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const { admin, lead, operator, groupId, templateId, createTeamProject } = team;
const otherAdmin = await createOrganisation(server);

const DUE_AT = '2099-06-01T08:00:00.000Z';
const FEED_PUMP = { tag: 'P-101', name: 'Feed pump', location: 'Bay 1' };

async function createProjectPath(groupIds = [groupId]) {
  return `/admin/projects/${(await createTeamProject({ groupIds })).id}`;
}

function postAssignment(path: string, overrides: object) {
  return admin.http
    .post(`${path}/forms`)
    .send({ templateId, assigneeId: null, dueAt: DUE_AT, ...overrides });
}

async function listItems(path: string, query: object = {}) {
  return (await admin.http.get(path).query(query).expect(200)).body.items;
}

/** Signs a failing form in a new project, which raises an action for the operator. */
async function signFailingForm() {
  const form = { id: randomUUID(), projectId: (await createTeamProject()).id, templateId };
  const { records } = await operator.pushChanges(...buildSignedFormInputs(form, { seal: 'no' }));
  return { ...form, actionId: records.actions![0]!.id, path: `/admin/projects/${form.projectId}` };
}

describe('projects', () => {
  it('refuses an end date before the start date', async () => {
    const { body } = await admin.http
      .post('/admin/projects')
      .send(buildProjectInput({ endDate: '2026-12-31' }));

    expect(body.errors).toMatchObject([{ field: 'endDate', code: 'before_start' }]);
  });

  it('finds a project whatever the accents, with its member count', async () => {
    await createTeamProject({ name: 'Chaudière' });

    expect(await listItems('/admin/projects', { search: 'CHAUDIERE', groupId })).toMatchObject([
      { name: 'Chaudière', memberCount: 2 },
    ]);
  });

  it('offers a restored template although the project was saved while it was retired', async () => {
    const retiredId = await publishTemplate(admin, buildTemplateContent({ name: 'Winter round' }));
    const path = `/admin/projects/${(await createTeamProject({ templateIds: [retiredId] })).id}`;
    await admin.http.post(`/admin/templates/${retiredId}/retire`).expect(200);
    await admin.http.put(path).send(buildProjectInput()).expect(200);

    await admin.http.post(`/admin/templates/${retiredId}/restore`).expect(200);

    expect((await admin.http.get(path)).body.project.templateIds).toEqual([retiredId]);
  });
});

describe('open work', () => {
  it('lists the work whose assignee has left', async () => {
    const otherGroupId = await createGroup(admin);
    const formerMember = await inviteAndSignIn(server, admin, 'operator', [otherGroupId]);
    const path = await createProjectPath([groupId, otherGroupId]);
    for (const assigneeId of [formerMember.id, operator.id, null]) {
      await postAssignment(path, { assigneeId }).expect(201);
    }

    await admin.http.post(`/admin/users/${formerMember.id}/remove`).expect(200);

    expect(await listItems(`${path}/open-work`, { assignee: 'former_member' })).toMatchObject([
      { assigneeId: formerMember.id },
    ]);
  });

  it('reassigns forms and actions together and keeps the due date', async () => {
    const { path, actionId } = await signFailingForm();
    const draft = (await postAssignment(path, { assigneeId: operator.id })).body;

    await admin.http
      .post(`${path}/open-work/reassign`)
      .send({ ids: [actionId, draft.id], assigneeId: lead.id })
      .expect(200);

    expect(await listItems(`${path}/open-work`)).toMatchObject([
      { type: 'action', assigneeId: lead.id },
      { type: 'submission', assigneeId: lead.id, dueAt: DUE_AT },
    ]);
  });

  it('skips a form that was signed in the meantime', async () => {
    const { id, path, actionId } = await signFailingForm();

    const { body } = await admin.http
      .post(`${path}/open-work/reassign`)
      .send({ ids: [id, actionId], assigneeId: lead.id });

    expect(body).toEqual({ reassignedCount: 1 });
  });

  it('refuses an assignee who is not a member', async () => {
    const { path, actionId } = await signFailingForm();

    const { body } = await admin.http
      .post(`${path}/open-work/reassign`)
      .send({ ids: [actionId], assigneeId: admin.id });

    expect(body.errors).toMatchObject([{ field: 'assigneeId', code: 'assignee_not_member' }]);
  });
});

describe('equipment', () => {
  it('refuses a tag that differs from another only by case', async () => {
    const path = `${await createProjectPath()}/equipment`;
    await admin.http.post(path).send(FEED_PUMP).expect(201);

    const { body } = await admin.http.post(path).send({ ...FEED_PUMP, tag: 'p-101' });

    expect(body.errors).toMatchObject([{ field: 'tag', code: 'duplicate' }]);
  });

  it('merges an imported row into the equipment with its tag', async () => {
    const path = `${await createProjectPath()}/equipment`;
    const { id } = (await admin.http.post(path).send(FEED_PUMP)).body;

    await admin.http
      .post(`${path}/import`)
      .send({ rows: [{ tag: 'p-101', name: 'Main pump', location: '' }] })
      .expect(200);

    expect(await listItems(path)).toMatchObject([
      { id, tag: 'P-101', name: 'Main pump', location: 'Bay 1' },
    ]);
  });

  it('imports 5,000 rows in one request', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => ({ ...FEED_PUMP, tag: `P-${index}` }));

    const { body } = await admin.http
      .post(`${await createProjectPath([])}/equipment/import`)
      .send({ rows });

    expect(body.created).toHaveLength(5000);
  });

  it('refuses to assign a form on retired equipment', async () => {
    const path = await createProjectPath();
    const { id } = (
      await admin.http.post(`${path}/equipment`).send({ ...FEED_PUMP, isRetired: true })
    ).body;

    expect((await postAssignment(path, { equipmentId: id })).body.errors).toMatchObject([
      { field: 'equipmentId' },
    ]);
  });
});

describe('an execution step whose form is corrected', () => {
  async function createLinkedForm(settings: { requiresCountersign: boolean }) {
    const template = buildTemplateContent(settings);
    const project = await TestProject.create(team, { template });
    const original = await project.signForm();
    await project.addStep({ plannedAt: DUE_AT, linkedSubmissionId: original.id });
    return { project, original, stepsPath: `/admin/projects/${project.id}/steps` };
  }

  it('finishes when the correction is countersigned in place of the original', async () => {
    const { project, original, stepsPath } = await createLinkedForm({ requiresCountersign: true });

    await project.countersignForm(await project.signCorrection(original, { seal: 'no' }));

    expect(await listItems(stepsPath)).toMatchObject([{ state: 'finished' }]);
  });

  it('keeps its link to an original that was already signed', async () => {
    const { project, original, stepsPath } = await createLinkedForm({ requiresCountersign: false });

    await project.signCorrection(original, { seal: 'no' });

    expect(await listItems(stepsPath)).toMatchObject([{ linkedSubmissionId: original.id }]);
  });
});

describe('audit log', () => {
  it("finds a form's events by its reference, newest first", async () => {
    const { id } = await signFailingForm();

    expect(
      await listItems('/admin/audit-log', { search: formatReference(id).toLowerCase() }),
    ).toMatchObject([
      { kind: 'signed' },
      { kind: 'answers_changed', fields: [{ id: 'seal' }] },
      { kind: 'created', entityName: 'Pump inspection' },
    ]);
  });

  it("filters a project's administrative events", async () => {
    const { projectId } = await signFailingForm();

    expect(
      await listItems('/admin/audit-log', { projectId, category: 'administrative' }),
    ).toMatchObject([{ entityType: 'project', kind: 'created' }]);
  });

  it("shows none of a project's events to another organisation", async () => {
    const { projectId } = await signFailingForm();

    expect((await otherAdmin.http.get('/admin/audit-log').query({ projectId })).body.items).toEqual(
      [],
    );
  });
});
