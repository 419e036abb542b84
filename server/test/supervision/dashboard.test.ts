import { addDays, calculateProjectProgress } from '@rondel/domain';
import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import type { Dashboard } from '../../src/dashboard/dashboard.schemas.js';
import { buildPeriod } from '../../src/dashboard/weeks.js';
import { scheduleOccurrences, schedules } from '../../src/database/schema/schedules.js';
import { submissions } from '../../src/database/schema/submissions.js';
import { createOrganisation, createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, getDaysAgo, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const otherAdmin = await createOrganisation(server);

async function getDashboard(project: TestProject, weekCount = 12): Promise<Dashboard> {
  const query = { projectId: project.id, weekCount };
  return (await team.admin.http.get('/admin/dashboard').query(query).expect(200)).body;
}

async function createScheduledDraft(project: TestProject, dueAt: string) {
  const form = await project.createDraft({}, { dueAt });
  const owner = { orgId: team.admin.orgId, projectId: project.id };
  const [schedule] = await server.db
    .insert(schedules)
    .values({
      ...owner,
      templateId: project.templateId,
      recurrence: { frequency: 'weekly', weekday: 1, times: ['08:00'] },
      isPaused: true,
      generatedUntil: dueAt,
    })
    .returning();
  await server.db
    .insert(scheduleOccurrences)
    .values({ ...owner, scheduleId: schedule!.id, dueAt, submissionId: form.id });
  return form;
}

describe('completion', () => {
  it("equals the figure that a phone derives from the project's record", async () => {
    const template = buildTemplateContent({ fields: [buildField(), buildField({ id: 'guard' })] });
    const project = await TestProject.create(team, { template });
    await project.signForm({ seal: 'yes', guard: 'yes' });
    await project.createDraft({ seal: 'yes' });
    await project.archiveForm(await project.createDraft());

    const { completion } = await getDashboard(project);
    const { records } = await team.operator.pullPage();
    const phoneProject = records.projects!.find(({ id }) => id === project.id)!;

    expect([completion, calculateProjectProgress(phoneProject)]).toEqual([75, 75]);
  });

  it('weights each project by its number of forms', async () => {
    const ownTeam = await createTeam(server);
    await (await TestProject.create(ownTeam)).signForm();
    const project = await TestProject.create(ownTeam);
    await project.createDraft();
    await project.createDraft();

    expect((await ownTeam.admin.http.get('/admin/dashboard')).body.completion).toBe(33);
  });
});

describe('compliance', () => {
  it('divides passed checks by answered checks, without N/A and drafts', async () => {
    const project = await TestProject.create(team);
    for (const seal of ['yes', 'yes', 'no', 'na']) {
      await project.signForm({ seal });
    }
    await project.createDraft({ seal: 'no' });

    expect((await getDashboard(project)).compliance).toBe(66);
  });

  it('counts a correction in place of the form that it supersedes', async () => {
    const project = await TestProject.create(team);
    await project.signCorrection(await project.signForm({ seal: 'no' }), { seal: 'yes' });

    expect(await getDashboard(project)).toMatchObject({ compliance: 100, failedChecks: [] });
  });

  it('leaves out an archived form', async () => {
    const project = await TestProject.create(team);
    await project.archiveForm(await project.signForm({ seal: 'no' }));

    expect((await getDashboard(project)).compliance).toBeNull();
  });

  it('leaves out a form signed before the period', async () => {
    const project = await TestProject.create(team);
    await project.signForm({ seal: 'no' }, { signedAt: getDaysAgo(40) });
    await project.signForm({ seal: 'yes' });

    expect((await getDashboard(project, 4)).compliance).toBe(100);
  });
});

describe('most failed checks', () => {
  const template = buildRoundTemplate(team.templateId);

  it('counts the failures of nested forms', async () => {
    const project = await TestProject.create(team, { template });
    await project.signRound([{ seal: 'no' }, { seal: 'yes' }, { seal: 'no' }]);

    expect((await getDashboard(project)).failedChecks).toMatchObject([
      { label: 'Is the seal tight?', templateName: 'Pump inspection', failureCount: 2 },
    ]);
  });

  it('leaves out the nested forms of an archived form', async () => {
    const project = await TestProject.create(team, { template });
    await project.archiveForm(await project.signRound([{ seal: 'no' }]));

    expect((await getDashboard(project)).failedChecks).toEqual([]);
  });

  it('leaves out the nested forms of a draft', async () => {
    const project = await TestProject.create(team, { template });
    await project.createRound([{ seal: 'no' }]);

    expect((await getDashboard(project)).failedChecks).toEqual([]);
  });
});

describe('forms signed per week', () => {
  it('counts each form in the week of its signature', async () => {
    const project = await TestProject.create(team);
    const { weeks } = await getDashboard(project, 4);
    await project.signForm({ seal: 'yes' }, { signedAt: addDays(weeks[0]!.end, -0.001) });
    await project.signForm({ seal: 'yes' }, { signedAt: weeks[1]!.start });
    await project.signForm({ seal: 'yes' }, { signedAt: weeks[1]!.start });

    const counts = (await getDashboard(project, 4)).weeks.map(week => week.signedCount);

    expect(counts).toEqual([1, 2, 0, 0]);
  });

  it('starts weeks at local midnight on Monday across a daylight-saving change', () => {
    const { weeks } = buildPeriod(new Date('2026-03-29T22:30:00Z'), 2, 'Europe/Paris');

    expect(weeks).toEqual([
      { weekNumber: 13, start: '2026-03-22T23:00:00.000Z', end: '2026-03-29T22:00:00.000Z' },
      { weekNumber: 14, start: '2026-03-29T22:00:00.000Z', end: '2026-04-05T22:00:00.000Z' },
    ]);
  });
});

describe('actions', () => {
  it('counts an overdue action that is older than the period', async () => {
    const project = await TestProject.create(team);
    await project.signForm({ seal: 'no' }, { signedAt: getDaysAgo(60) });
    await project.signForm({ seal: 'no' });

    expect((await getDashboard(project, 4)).overdueActionCount).toBe(1);
  });

  it('counts only the verified actions of the period', async () => {
    const project = await TestProject.create(team);
    for (const dayCount of [50, 1]) {
      const { actions } = await project.signForm({ seal: 'no' }, { signedAt: getDaysAgo(60) });
      await project.closeAction(actions[0]!, getDaysAgo(dayCount));
    }

    expect((await getDashboard(project, 4)).actionCounts).toContainEqual({
      status: 'verified',
      actionCount: 1,
    });
  });

  it('reports the median time from creation to verification', async () => {
    const project = await TestProject.create(team);
    const signedAt = getDaysAgo(20);
    for (const dayCount of [1, 2, 15]) {
      const { actions } = await project.signForm({ seal: 'no' }, { signedAt });
      await project.closeAction(actions[0]!, addDays(signedAt, dayCount));
    }

    expect((await getDashboard(project)).medianCloseMs).toBe(172_800_000);
  });
});

describe('countersignatures', () => {
  it('counts neither a countersigned nor a superseded form as awaiting countersignature', async () => {
    const project = await TestProject.create(team, {
      template: buildTemplateContent({ requiresCountersign: true }),
    });
    await project.countersignForm(await project.signForm());
    await project.signCorrection(await project.signForm(), { seal: 'no' });

    expect((await getDashboard(project)).awaitingCountersignatureCount).toBe(1);
  });
});

describe('execution steps', () => {
  it('counts a step as late only while it is unfinished after its planned time', async () => {
    const project = await TestProject.create(team);
    const plannedAt = getDaysAgo(2);
    await project.addStep({ plannedAt });
    await project.addStep({ plannedAt, actualAt: getDaysAgo(1) });
    await project.addStep({ plannedAt, linkedSubmissionId: (await project.signForm()).id });
    await project.addStep({ plannedAt: getDaysAgo(-2) });

    expect((await getDashboard(project)).projects).toMatchObject([{ lateStepCount: 1 }]);
  });
});

describe('scheduled forms', () => {
  it('sorts scheduled forms into on time, late and missed', async () => {
    const project = await TestProject.create(team);
    await project.signDraft(await createScheduledDraft(project, getDaysAgo(-1)), { seal: 'yes' });
    await project.signDraft(await createScheduledDraft(project, getDaysAgo(-2)), { seal: 'yes' });
    await project.signDraft(await createScheduledDraft(project, getDaysAgo(1)), { seal: 'yes' });
    await createScheduledDraft(project, getDaysAgo(1));
    await createScheduledDraft(project, getDaysAgo(-1));
    await createScheduledDraft(project, getDaysAgo(200));

    expect((await getDashboard(project)).scheduleCounts).toEqual([
      { view: 'on_time', formCount: 2 },
      { view: 'late', formCount: 1 },
      { view: 'missed', formCount: 1 },
    ]);
  });
});

describe('archived scheduled forms', () => {
  it('still counts a missed form', async () => {
    const project = await TestProject.create(team);
    await project.archiveForm(await createScheduledDraft(project, getDaysAgo(1)));

    expect((await getDashboard(project)).scheduleCounts).toContainEqual({
      view: 'missed',
      formCount: 1,
    });
  });

  it('still lists a missed form behind the figure', async () => {
    const project = await TestProject.create(team);
    const form = await createScheduledDraft(project, getDaysAgo(1));
    await project.archiveForm(form);

    const { body } = await team.admin.http
      .get('/admin/forms')
      .query({ projectId: project.id, view: 'missed', scheduledFrom: getDaysAgo(7) });

    expect(body.items).toMatchObject([{ id: form.id, status: 'archived' }]);
  });

  it('still counts a late form as late', async () => {
    const project = await TestProject.create(team);
    const form = await createScheduledDraft(project, getDaysAgo(1));
    await project.signDraft(form, { seal: 'yes' });
    await project.archiveForm(form);

    expect((await getDashboard(project)).scheduleCounts).toEqual([
      { view: 'on_time', formCount: 0 },
      { view: 'late', formCount: 1 },
      { view: 'missed', formCount: 0 },
    ]);
  });

  it('does not count a form that was archived before it was due', async () => {
    const project = await TestProject.create(team);
    const form = await createScheduledDraft(project, getDaysAgo(1));
    await project.archiveForm(form);
    await server.db
      .update(submissions)
      .set({ updatedAt: getDaysAgo(2) })
      .where(eq(submissions.id, form.id));

    expect((await getDashboard(project)).scheduleCounts).toContainEqual({
      view: 'missed',
      formCount: 0,
    });
  });
});

describe('GET /admin/dashboard', () => {
  it("does not find another organisation's project", async () => {
    const project = await TestProject.create(team);

    const response = await otherAdmin.http.get('/admin/dashboard').query({ projectId: project.id });

    expect(response.status).toBe(404);
  });

  it('refuses a team lead', async () => {
    expect((await team.lead.http.get('/admin/dashboard')).status).toBe(403);
  });

  it('names an unknown time zone', async () => {
    const { body } = await team.admin.http
      .get('/admin/dashboard')
      .query({ timeZone: 'Plant/North' });

    expect(body.errors).toMatchObject([{ field: 'timeZone' }]);
  });
});

describe('GET /admin/setup-progress', () => {
  it('has no step done in a new organisation', async () => {
    const { body } = await otherAdmin.http.get('/admin/setup-progress');

    expect(body).toEqual({
      hasTeam: false,
      hasTemplate: false,
      hasProject: false,
      hasSignedForm: false,
    });
  });

  it('has every step done once a form is signed', async () => {
    await (await TestProject.create(team)).signForm();

    const { body } = await team.admin.http.get('/admin/setup-progress');

    expect(body).toEqual({
      hasTeam: true,
      hasTemplate: true,
      hasProject: true,
      hasSignedForm: true,
    });
  });
});
