import type { ChangePayloads } from '@rondel/domain';
import { buildCreateInput, buildSignInput } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { RemindersService } from '../../src/reminders/reminders.service.js';
import { createTeam } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

// Far enough ahead that the server's own cron job never reaches these deadlines.
const DUE_AT = '2090-01-10T12:00:00.000Z';
const DUE_SOON_AT = '2090-01-09T12:00:00.000Z';

const server = await startTestServer();
const { lead, operator, templateId, createTeamProject } = await createTeam(server);
const projectId = (await createTeamProject()).id;

function sendReminders(now: string) {
  return server.app.get(RemindersService).sendReminders(now);
}

async function createAction() {
  const entityId = randomUUID();
  const payload = {
    title: 'Refit the guard',
    assigneeId: operator.id,
    dueAt: DUE_AT,
    sourceSubmissionId: null,
    sourceFieldId: null,
    equipmentId: null,
  };
  await lead.pushChanges({ type: 'action.create', projectId, entityId, payload });
  return entityId;
}

function updateAction(entityId: string, payload: ChangePayloads['action.update']) {
  return lead.pushChanges({ type: 'action.update', projectId, entityId, payload });
}

async function assignForm() {
  const form = { id: randomUUID(), projectId, templateId };
  await lead.pushChanges(buildCreateInput(form, { assigneeId: operator.id, dueAt: DUE_AT }));
  return form;
}

async function listReminders(targetId: string, user = operator) {
  const { notifications = [] } = (await user.pullPage()).records;
  return notifications
    .filter(notification => notification.targetId === targetId && notification.actorName === null)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

async function listReminderKinds(targetId: string, user = operator) {
  return (await listReminders(targetId, user)).map(reminder => reminder.kind);
}

describe('reminders', () => {
  it('sends nothing more than 24 hours before the due time', async () => {
    const actionId = await createAction();

    await sendReminders('2090-01-09T11:59:59.999Z');

    expect(await listReminderKinds(actionId)).toEqual([]);
  });

  it('sends due soon 24 hours before the due time, and overdue at it', async () => {
    const actionId = await createAction();

    await sendReminders(DUE_SOON_AT);
    await sendReminders('2090-01-10T11:59:00.000Z');
    await sendReminders(DUE_AT);

    expect(await listReminders(actionId)).toMatchObject([
      { kind: 'due_soon', createdAt: '2090-01-09T12:00:00.000Z' },
      { kind: 'overdue', createdAt: '2090-01-10T12:00:00.000Z' },
    ]);
  });

  it('sends only overdue when it catches up after downtime', async () => {
    const actionId = await createAction();

    await sendReminders('2090-01-15T00:00:00.000Z');

    expect(await listReminderKinds(actionId)).toEqual(['overdue']);
  });

  it('sends one reminder when several runs overlap', async () => {
    const actionId = await createAction();

    await Promise.all([sendReminders(DUE_AT), sendReminders(DUE_AT), sendReminders(DUE_AT)]);

    expect(await listReminderKinds(actionId)).toEqual(['overdue']);
  });

  it('leaves a read reminder read on the next run', async () => {
    const actionId = await createAction();
    await sendReminders(DUE_AT);
    const payload = { notificationIds: (await listReminders(actionId)).map(({ id }) => id) };
    await operator.pushChanges({
      type: 'notification.read',
      projectId,
      entityId: projectId,
      payload,
    });

    await sendReminders('2090-01-10T12:01:00.000Z');

    expect(await listReminders(actionId)).toMatchObject([{ read: true }]);
  });

  it('reminds the new assignee after a reassignment', async () => {
    const actionId = await createAction();
    await sendReminders(DUE_AT);
    await updateAction(actionId, { assigneeId: lead.id });

    await sendReminders(DUE_AT);

    expect(await listReminderKinds(actionId, lead)).toEqual(['overdue']);
  });

  it('reminds again after the due date moves', async () => {
    const actionId = await createAction();
    await sendReminders(DUE_AT);
    await updateAction(actionId, { dueAt: '2090-01-20T12:00:00.000Z' });

    await sendReminders('2090-01-19T12:00:00.000Z');

    expect(await listReminderKinds(actionId)).toEqual(['overdue', 'due_soon']);
  });

  it('sends nothing for a done action', async () => {
    const entityId = await createAction();
    for (const status of ['in_progress', 'done'] as const) {
      const payload = { status, comment: 'Refitted', photo: null, doneChangeId: null };
      await operator.pushChanges({ type: 'action.transition', projectId, entityId, payload });
    }

    await sendReminders(DUE_AT);

    expect(await listReminderKinds(entityId)).toEqual([]);
  });

  it('names an assigned draft after its template', async () => {
    const form = await assignForm();

    await sendReminders(DUE_AT);

    expect(await listReminders(form.id)).toMatchObject([
      { kind: 'overdue', targetType: 'submission', title: 'Pump inspection' },
    ]);
  });

  it('sends nothing for a signed form', async () => {
    const form = await assignForm();
    await operator.pushChanges(buildSignInput(form, { seal: 'yes' }));

    await sendReminders(DUE_AT);

    expect(await listReminderKinds(form.id)).toEqual([]);
  });
});
