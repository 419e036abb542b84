import { MAX_DOCUMENT_BYTES } from '@rondel/domain';
import { buildAnswerInput, buildSignInput } from '@rondel/domain/testing';
import { describe, expect, it } from 'vitest';
import type { ControlPlanStep } from '../../src/control-plans/control-plans.schemas.js';
import type { TrackedStep } from '../../src/execution-steps/execution-steps.schemas.js';
import type { ProjectInput } from '../../src/projects/projects.schemas.js';
import { createOrganisation, createTeam } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, lead, operator, templateId, createTeamProject } = await createTeam(server);

const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

function postPlan(steps: Partial<ControlPlanStep>[]) {
  return admin.http.post('/admin/control-plans').send({
    name: 'Overhaul',
    steps: steps.map(step => ({
      title: 'Inspect',
      templateId,
      role: 'operator',
      dayOffset: 0,
      ...step,
    })),
  });
}

async function listSteps(projectId: string): Promise<TrackedStep[]> {
  return (await admin.http.get(`/admin/projects/${projectId}/steps`).expect(200)).body.items;
}

/** Applies a new plan to a new project from 2099-03-27 at 17:00, and returns the project's id. */
async function applyPlan(steps: Partial<ControlPlanStep>[], overrides: Partial<ProjectInput> = {}) {
  const projectId = (await createTeamProject(overrides)).id;
  const plan = (await postPlan(steps).expect(201)).body;
  await admin.http
    .post(`/admin/control-plans/${plan.id}/apply`)
    .send({ projectId, startDate: '2099-03-27', dueTime: '17:00' })
    .expect(201);
  return projectId;
}

async function postDocument(content: Buffer = PDF_CONTENT) {
  const projectId = (await createTeamProject()).id;
  const listPath = `/admin/projects/${projectId}/documents`;
  const { body } = await admin.http
    .post(listPath)
    .query({ title: 'Lockout procedure' })
    .attach('file', content, 'lockout.pdf');
  return { body, projectId, listPath, path: `${listPath}/${body.id}` };
}

async function postOpenedDocument() {
  const document = await postDocument();
  await operator.pushChanges({
    type: 'receipt.create',
    projectId: document.projectId,
    entityId: document.body.id,
    payload: { targetType: 'document', revision: 1 },
  });
  return document;
}

describe('control plans', () => {
  it('plans each step at the same local time across a daylight-saving change', async () => {
    const projectId = await applyPlan([{ dayOffset: 0 }, { dayOffset: 7 }], {
      timeZone: 'Europe/Paris',
    });

    expect((await listSteps(projectId)).map(step => step.plannedAt)).toEqual([
      '2099-03-27T16:00:00.000Z',
      '2099-04-03T15:00:00.000Z',
    ]);
  });

  it('keeps the order of steps on the same day', async () => {
    const projectId = await applyPlan(
      ['Isolate', 'Drain', 'Open', 'Clean'].map(title => ({ title })),
    );

    expect((await listSteps(projectId)).map(step => step.title)).toEqual([
      'Isolate',
      'Drain',
      'Open',
      'Clean',
    ]);
  });

  it("assigns each form to a member with the step's role, if there is one", async () => {
    const projectId = await applyPlan([{ role: 'operator' }, { role: 'lead' }, { role: 'admin' }]);

    expect((await listSteps(projectId)).map(step => step.linkedForm?.assigneeId)).toEqual([
      operator.id,
      lead.id,
      null,
    ]);
  });

  it("adds the plan's templates to the project", async () => {
    const projectId = await applyPlan([{}], { templateIds: [] });

    expect((await admin.http.get(`/admin/projects/${projectId}`)).body.project.templateIds).toEqual(
      [templateId],
    );
  });

  it('finishes a step when its form is signed', async () => {
    const projectId = await applyPlan([{}]);
    const [step] = await listSteps(projectId);
    const form = { id: step!.linkedSubmissionId!, projectId, templateId };

    await operator.pushChanges(
      buildAnswerInput(form, { seal: 'yes' }),
      buildSignInput(form, { seal: 'yes' }),
    );

    expect(await listSteps(projectId)).toMatchObject([{ state: 'finished' }]);
  });

  it('refuses a step that is earlier than the previous step', async () => {
    const { body } = await postPlan([{ dayOffset: 3 }, { dayOffset: 2 }]);

    expect(body.errors).toMatchObject([{ field: 'steps.1.dayOffset', code: 'too_small' }]);
  });

  it('refuses a save that is based on an older revision', async () => {
    const plan = (await postPlan([{}])).body;
    await admin.http.put(`/admin/control-plans/${plan.id}`).send(plan).expect(200);

    expect((await admin.http.put(`/admin/control-plans/${plan.id}`).send(plan)).body.code).toBe(
      'stale_revision',
    );
  });
});

describe('project documents', () => {
  it('notifies the members of a new document', async () => {
    const { body } = await postDocument();

    const { records } = await operator.pullPage();

    expect(records.notifications?.filter(({ targetId }) => targetId === body.id)).toMatchObject([
      { kind: 'document_published', title: 'Lockout procedure' },
    ]);
  });

  it('shows which members have opened the document', async () => {
    const { path } = await postOpenedDocument();

    expect((await admin.http.get(path)).body.members).toMatchObject([
      { id: lead.id, openedAt: null },
      { id: operator.id, openedAt: expect.any(String) },
    ]);
  });

  it('counts the readers of the current revision', async () => {
    const { listPath } = await postOpenedDocument();

    expect((await admin.http.get(listPath)).body.items).toMatchObject([{ readerCount: 1 }]);
  });

  it('counts no reader for a new revision', async () => {
    const { path, listPath } = await postOpenedDocument();

    await admin.http
      .post(`${path}/revisions`)
      .attach('file', PDF_CONTENT, 'lockout-b.pdf')
      .expect(201);

    expect((await admin.http.get(listPath)).body.items).toMatchObject([
      { revision: 2, readerCount: 0 },
    ]);
  });

  it('accepts a file of exactly 25 MB', async () => {
    const { body } = await postDocument(Buffer.concat([PDF_CONTENT], MAX_DOCUMENT_BYTES));

    expect(body.byteCount).toBe(26_214_400);
  });

  it('refuses a file over 25 MB', async () => {
    const { body } = await postDocument(Buffer.concat([PDF_CONTENT], MAX_DOCUMENT_BYTES + 1));

    expect(body.errors).toMatchObject([{ field: 'file', code: 'too_big' }]);
  });

  it('refuses a file that is a PDF only by name', async () => {
    const { body } = await postDocument(Buffer.from('Plain text'));

    expect(body.errors).toMatchObject([{ field: 'file', code: 'unsupported_type' }]);
  });

  it('hides a document from another organisation', async () => {
    const { path } = await postDocument();
    const otherAdmin = await createOrganisation(server);

    expect((await otherAdmin.http.get(path)).status).toBe(404);
  });
});
