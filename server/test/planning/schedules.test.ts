import type { Project } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { scheduleOccurrences, schedules } from '../../src/database/schema/schedules.js';
import { submissions } from '../../src/database/schema/submissions.js';
import type { ProjectInput } from '../../src/projects/projects.schemas.js';
import { OccurrenceGenerator } from '../../src/schedules/occurrence-generator.js';
import type { Recurrence, ScheduleInput } from '../../src/schedules/schedules.schemas.js';
import {
  createOrganisation,
  createTeam,
  inviteAndSignIn,
  publishTemplate,
} from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, operator, groupId, templateId, createTeamProject } = await createTeam(server);

const STARTED_PROJECT = { startDate: '2020-01-01' };

const runJob = (now: string) => server.app.get(OccurrenceGenerator).generateAllOccurrences(now);

function buildDailyRecurrence(time: string): Recurrence {
  return { frequency: 'daily', weekdays: [1, 2, 3, 4, 5, 6, 7], times: [time] };
}

/** By default, daily at 08:00 UTC in a project that starts on 2099-06-01, handled up to two days before. */
async function createSchedule(
  overrides: Partial<ScheduleInput> = {},
  projectOverrides: Partial<ProjectInput> = {},
) {
  const input = {
    templateId,
    assigneeId: null,
    equipmentId: null,
    recurrence: buildDailyRecurrence('08:00'),
    isPaused: false,
    ...overrides,
  };
  const project = await createTeamProject({
    startDate: '2099-06-01',
    templateIds: [input.templateId],
    ...projectOverrides,
  });
  const listPath = `/admin/projects/${project.id}/schedules`;
  const { id } = (await admin.http.post(listPath).send(input).expect(201)).body;
  const path = `${listPath}/${id}`;
  if (!projectOverrides.startDate) {
    await server.db
      .update(schedules)
      .set({ generatedUntil: '2099-05-30T00:00:00.000Z' })
      .where(eq(schedules.id, id));
  }
  onTestFinished(async () => {
    await admin.http.delete(path);
  });
  return {
    project,
    path,
    listPath,
    updateSchedule: (update: Partial<ScheduleInput>) =>
      admin.http
        .put(path)
        .send({ ...input, ...update })
        .expect(200),
    listForms: () =>
      server.db
        .select()
        .from(submissions)
        .where(eq(submissions.projectId, project.id))
        .orderBy(submissions.dueAt),
    listOccurrences: () =>
      server.db.select().from(scheduleOccurrences).where(eq(scheduleOccurrences.scheduleId, id)),
  };
}

function updateProject(project: Project, update: Partial<ProjectInput>) {
  return admin.http
    .put(`/admin/projects/${project.id}`)
    .send({ ...project, ...update })
    .expect(200);
}

describe('the occurrence job', () => {
  it('creates nothing earlier than 24 hours before the due time', async () => {
    const { listForms } = await createSchedule();

    await runJob('2099-05-31T07:59:00.000Z');

    expect(await listForms()).toEqual([]);
  });

  it('creates the assigned draft 24 hours before the due time', async () => {
    const { listForms } = await createSchedule({ assigneeId: operator.id });

    await runJob('2099-05-31T08:00:00.000Z');

    expect(await listForms()).toMatchObject([
      { status: 'draft', assigneeId: operator.id, dueAt: '2099-06-01T08:00:00.000Z' },
    ]);
  });

  it('creates one draft when five instances run at once', async () => {
    const { listForms } = await createSchedule();

    await Promise.all(Array.from({ length: 5 }, () => runJob('2099-05-31T08:00:00.000Z')));

    expect(await listForms()).toHaveLength(1);
  });

  it('catches up after downtime', async () => {
    const { listForms } = await createSchedule();

    await runJob('2099-06-02T12:00:00.000Z');

    expect((await listForms()).map(form => form.dueAt)).toEqual([
      '2099-06-01T08:00:00.000Z',
      '2099-06-02T08:00:00.000Z',
      '2099-06-03T08:00:00.000Z',
    ]);
  });

  it("stops after the project's end date", async () => {
    const { listForms } = await createSchedule({}, { endDate: '2099-06-02' });

    await runJob('2099-06-05T12:00:00.000Z');

    expect(await listForms()).toHaveLength(2);
  });

  it("creates the next day's draft when the project is extended on its last day", async () => {
    const { project, listForms } = await createSchedule({}, { endDate: '2099-06-01' });
    await runJob('2099-06-01T12:00:00.000Z');

    await updateProject(project, { endDate: null });
    await runJob('2099-06-01T12:01:00.000Z');

    expect((await listForms()).at(-1)?.dueAt).toBe('2099-06-02T08:00:00.000Z');
  });

  it('creates no draft for the days on which an extended project had ended', async () => {
    const { project, listForms } = await createSchedule({}, { endDate: '2099-06-01' });
    await runJob('2099-06-04T12:00:00.000Z');

    await updateProject(project, { endDate: null });
    await runJob('2099-06-04T12:01:00.000Z');

    expect((await listForms()).map(form => form.dueAt)).toEqual([
      '2099-06-01T08:00:00.000Z',
      '2099-06-05T08:00:00.000Z',
    ]);
  });

  it('uses the template version that is current when the draft is created', async () => {
    const ownTemplateId = await publishTemplate(admin, buildTemplateContent({ name: 'Round' }));
    const { listForms } = await createSchedule({ templateId: ownTemplateId });
    const templatePath = `/admin/templates/${ownTemplateId}`;
    const published = (await admin.http.get(templatePath)).body;
    const { revision } = (
      await admin.http
        .put(templatePath)
        .send({
          revision: published.revision,
          draft: buildTemplateContent({ name: 'Night round' }),
        })
        .expect(200)
    ).body;
    await admin.http.post(`${templatePath}/publish`).send({ revision }).expect(200);

    await runJob('2099-05-31T08:00:00.000Z');

    expect(await listForms()).toMatchObject([{ templateVersion: 2 }]);
  });

  it('leaves the draft unassigned when its assignee has been removed', async () => {
    const assignee = await inviteAndSignIn(server, admin, 'operator', [groupId]);
    const { listForms } = await createSchedule({ assigneeId: assignee.id });
    await admin.http.post(`/admin/users/${assignee.id}/remove`).expect(200);

    await runJob('2099-05-31T08:00:00.000Z');

    expect(await listForms()).toMatchObject([{ assigneeId: null }]);
  });

  it('creates nothing for a paused schedule', async () => {
    const { listForms } = await createSchedule({ isPaused: true });

    await runJob('2099-06-02T12:00:00.000Z');

    expect(await listForms()).toEqual([]);
  });
});

describe('/admin/projects/:projectId/schedules', () => {
  it('creates a draft at once when it is due within 24 hours', async () => {
    const { listForms } = await createSchedule({}, STARTED_PROJECT);

    expect(await listForms()).toHaveLength(1);
  });

  it('counts the same draft again when a schedule is paused and resumed', async () => {
    const { updateSchedule, listForms, listOccurrences } = await createSchedule(
      {},
      STARTED_PROJECT,
    );

    await updateSchedule({ isPaused: true });
    await updateSchedule({ isPaused: false });

    expect(await listForms()).toHaveLength(1);
    expect(await listOccurrences()).toHaveLength(1);
  });

  it('stops counting the pending draft of a corrected time', async () => {
    const { updateSchedule, listOccurrences } = await createSchedule({}, STARTED_PROJECT);

    await updateSchedule({ recurrence: buildDailyRecurrence('09:00') });

    expect(await listOccurrences()).toHaveLength(1);
  });

  it("counts only the draft in the project's new time zone", async () => {
    const { project, listOccurrences } = await createSchedule({}, STARTED_PROJECT);

    await updateProject(project, { timeZone: 'Asia/Tokyo' });
    await runJob(new Date().toISOString());

    expect(await listOccurrences()).toMatchObject([{ dueAt: expect.stringContaining('T23:00') }]);
  });

  it('keeps the pending draft of a deleted schedule', async () => {
    const { path, listForms } = await createSchedule({}, STARTED_PROJECT);

    await admin.http.delete(path).expect(204);

    expect(await listForms()).toMatchObject([{ status: 'draft' }]);
  });

  it('flags a schedule whose template is retired', async () => {
    const ownTemplateId = await publishTemplate(admin, buildTemplateContent({ name: 'Old round' }));
    const { listPath } = await createSchedule({ templateId: ownTemplateId });

    await admin.http.post(`/admin/templates/${ownTemplateId}/retire`).expect(200);

    expect((await admin.http.get(listPath)).body.items).toMatchObject([
      { state: 'template_unavailable', nextDueAt: null },
    ]);
  });

  it("gives the first due time after the project's start date", async () => {
    const { listPath } = await createSchedule({}, { timeZone: 'Europe/Paris' });

    expect((await admin.http.get(listPath)).body.items).toMatchObject([
      { nextDueAt: '2099-06-01T06:00:00.000Z' },
    ]);
  });

  it("hides a project's schedules from another organisation", async () => {
    const { listPath } = await createSchedule();
    const otherAdmin = await createOrganisation(server);

    expect((await otherAdmin.http.get(listPath)).status).toBe(404);
  });
});
