import { buildAnswerInput, buildSignInput } from '@rondel/domain/testing';
import { describe, expect, it } from 'vitest';
import type { ControlPlanStep } from '../../src/control-plans/control-plans.schemas.js';
import type { TrackedStep } from '../../src/execution-steps/execution-steps.schemas.js';
import type { ProjectInput } from '../../src/projects/projects.schemas.js';
import { createTeam } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, lead, operator, templateId, createTeamProject } = await createTeam(server);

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
