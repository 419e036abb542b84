import { buildTemplateContent } from '@rondel/domain/testing';
import { describe, expect, it } from 'vitest';
import {
  buildProjectInput,
  createGroup,
  createTeam,
  inviteAndSignIn,
  publishTemplate,
} from '../support/test-organisation.js';
import { TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const { admin, lead, operator, groupId, templateId, createTeamProject } = team;

const DUE_AT = '2099-06-01T08:00:00.000Z';

async function createProjectPath(groupIds: string[]) {
  return `/admin/projects/${(await createTeamProject({ groupIds })).id}`;
}

function postAssignment(path: string, overrides: object) {
  return admin.http
    .post(`${path}/forms`)
    .send({ templateId, assigneeId: null, dueAt: DUE_AT, ...overrides });
}

function postReassignment(path: string, ids: string[], assigneeId = lead.id) {
  return admin.http.post(`${path}/open-work/reassign`).send({ ids, assigneeId });
}

async function listItems(path: string, query: object = {}) {
  return (await admin.http.get(path).query(query).expect(200)).body.items;
}

/** Signs a failing form in a new project, which raises an action for the operator. */
async function signFailingForm() {
  const project = await TestProject.create(team);
  const { id, actions } = await project.signForm({ seal: 'no' });
  return { id, actionId: actions[0]!.id, path: `/admin/projects/${project.id}` };
}

describe('projects', () => {
  it('refuses an end date before the start date', async () => {
    const { body } = await admin.http
      .post('/admin/projects')
      .send(buildProjectInput({ endDate: '2026-12-31' }));

    expect(body.errors).toMatchObject([{ field: 'endDate', code: 'before_start' }]);
  });

  it('finds a project whatever the case and accents', async () => {
    await createTeamProject({ name: 'Chaudière' });

    expect(await listItems('/admin/projects', { search: 'CHAUDIERE' })).toMatchObject([
      { name: 'Chaudière' },
    ]);
  });

  it("counts a project's members", async () => {
    await createTeamProject({ name: 'Warehouse' });

    expect(await listItems('/admin/projects', { search: 'Warehouse' })).toMatchObject([
      { memberCount: 2 },
    ]);
  });

  it('filters projects by group', async () => {
    const otherGroupId = await createGroup(admin);
    const { id } = await createTeamProject({ groupIds: [otherGroupId] });
    await createTeamProject();

    expect(await listItems('/admin/projects', { groupId: otherGroupId })).toMatchObject([{ id }]);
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

  it('reassigns forms and actions together', async () => {
    const { path, actionId } = await signFailingForm();
    const draft = (await postAssignment(path, { assigneeId: operator.id })).body;

    await postReassignment(path, [actionId, draft.id]).expect(200);

    expect(await listItems(`${path}/open-work`)).toMatchObject([
      { type: 'action', assigneeId: lead.id },
      { type: 'submission', assigneeId: lead.id },
    ]);
  });

  it("keeps a reassigned form's due time", async () => {
    const path = await createProjectPath([groupId]);
    const draft = (await postAssignment(path, { assigneeId: operator.id })).body;

    await postReassignment(path, [draft.id]).expect(200);

    expect(await listItems(`${path}/open-work`)).toMatchObject([{ dueAt: DUE_AT }]);
  });

  it('skips a form that was signed in the meantime', async () => {
    const { id, path, actionId } = await signFailingForm();

    const { body } = await postReassignment(path, [id, actionId]);

    expect(body).toEqual({ reassignedCount: 1 });
  });

  it('refuses an assignee who is not a member', async () => {
    const { path, actionId } = await signFailingForm();

    const { body } = await postReassignment(path, [actionId], admin.id);

    expect(body.errors).toMatchObject([{ field: 'assigneeId', code: 'assignee_not_member' }]);
  });
});
