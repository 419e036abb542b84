import {
  type ActionItem,
  addDays,
  buildActionTarget,
  buildReminders,
  DAY_MS,
  type ProfileChange,
} from '@rondel/domain';
import { buildAction } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { deriveId } from '@/utils/deriveId';
import { createTeam } from '../../../test/support/createTeam';
import { runBackgroundSync } from '../runBackgroundSync';

const DUE_AT = '2090-01-10T12:00:00.000Z';

/** Opens the lead's phone, with notification permission granted. */
async function setUpPhone() {
  const team = createTeam();
  const phone = await team.openPhone(team.lead);
  await phone.session.alerts.requestPermission();
  const projectId = team.project.id;

  async function readAlerts() {
    await phone.session.alerts.waitForAlerts();
    return phone.notifier.store.getState();
  }

  return {
    team,
    phone,
    projectId,
    readAlerts,
    /** The measured clock offset varies by milliseconds, so this keeps only the firing day. */
    async listReminders() {
      const { scheduled } = await readAlerts();
      return scheduled.map(
        ({ title, timestamp }) => `${title} ${new Date(timestamp).toISOString().slice(0, 10)}`,
      );
    },
    async assignActions(dueTimes = [DUE_AT]) {
      const actions = dueTimes.map(dueAt =>
        buildAction({ id: randomUUID(), projectId, assigneeId: team.lead.id, dueAt }),
      );
      team.server.store.saveRecords({ actions });
      await phone.syncNow();
      await readAlerts();
      return actions[0]!;
    },
    saveServerReminder(action: ActionItem) {
      const deadline = {
        target: buildActionTarget(action),
        assigneeId: team.lead.id,
        dueAt: action.dueAt,
      };
      team.server.store.saveRecords({
        notifications: buildReminders(deadline, deriveId).slice(0, 1),
      });
    },
    updateProfile(payload: ProfileChange['payload']) {
      return phone.session.changes.submitChanges([
        { type: 'user.update', projectId: null, entityId: team.lead.id, payload },
      ]);
    },
  };
}

function listDailyDueTimes(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => addDays(DUE_AT, index));
}

describe('local reminders', () => {
  it('schedules due soon a day before the due time, and overdue at it', async () => {
    const { assignActions, listReminders } = await setUpPhone();

    await assignActions();

    expect(await listReminders()).toEqual(['Due soon 2090-01-09', 'Overdue 2090-01-10']);
  });

  it('schedules only the nearest 50 reminders of 200 deadlines', async () => {
    const { assignActions, listReminders } = await setUpPhone();

    await assignActions(listDailyDueTimes(200).reverse());

    const reminders = await listReminders();
    expect([reminders.length, reminders[0], reminders[49]]).toEqual([
      50,
      'Due soon 2090-01-09',
      expect.stringContaining('2090-02-03'),
    ]);
  });

  it('leaves unchanged reminders alone over 20 syncs that bring later deadlines', async () => {
    const { phone, assignActions } = await setUpPhone();
    await assignActions(listDailyDueTimes(200));
    const notifierListener = jest.fn();
    phone.notifier.store.subscribe(notifierListener);

    for (const dueAt of listDailyDueTimes(220).slice(200)) {
      await assignActions([dueAt]);
    }

    expect(notifierListener).not.toHaveBeenCalled();
  });

  it('cancels the reminders of an action that is marked done offline', async () => {
    const { phone, assignActions, listReminders } = await setUpPhone();
    const action = await assignActions();
    phone.network.setOffline(true);

    await phone.setActionStatus(action.id, 'in_progress');
    await phone.setActionStatus(action.id, 'done', 'Seal replaced');

    expect(await listReminders()).toEqual([]);
  });

  it('cancels the reminders of a reassigned action', async () => {
    const { team, phone, projectId, assignActions, listReminders } = await setUpPhone();
    const { id: entityId } = await assignActions();

    await phone.submitChange({
      type: 'action.update',
      projectId,
      entityId,
      payload: { assigneeId: team.operator.id },
    });

    expect(await listReminders()).toEqual([]);
  });

  it('moves the reminders with the due date', async () => {
    const { phone, projectId, assignActions, listReminders } = await setUpPhone();
    const { id: entityId } = await assignActions();

    await phone.submitChange({
      type: 'action.update',
      projectId,
      entityId,
      payload: { dueAt: '2090-03-05T12:00:00.000Z' },
    });

    expect(await listReminders()).toEqual(['Due soon 2090-03-04', 'Overdue 2090-03-05']);
  });

  it('schedules the reminders of an assigned draft', async () => {
    const { team, phone, listReminders } = await setUpPhone();

    await phone.createForm(team, { assigneeId: team.lead.id, dueAt: DUE_AT });

    expect(await listReminders()).toEqual(['Due soon 2090-01-09', 'Overdue 2090-01-10']);
  });

  it('compensates for a device clock that is two days ahead', async () => {
    const { phone, assignActions, listReminders } = await setUpPhone();
    phone.clockOffsetMs = 2 * DAY_MS;

    await assignActions();

    expect(await listReminders()).toEqual(['Due soon 2090-01-11', 'Overdue 2090-01-12']);
  });

  it('translates the scheduled reminders when the language changes', async () => {
    const { assignActions, updateProfile, listReminders } = await setUpPhone();
    await assignActions();

    await updateProfile({ locale: 'fr' });

    expect(await listReminders()).toEqual(['Échéance proche 2090-01-09', 'En retard 2090-01-10']);
  });

  it('cancels every reminder when alerts are switched off', async () => {
    const { assignActions, updateProfile, listReminders } = await setUpPhone();
    await assignActions();

    await updateProfile({ pushEnabled: false });

    expect(await listReminders()).toEqual([]);
  });
});

describe('system alerts', () => {
  it('displays what a background sync brings before the task ends', async () => {
    const { phone, assignActions, saveServerReminder } = await setUpPhone();
    saveServerReminder(await assignActions());
    await phone.stopApp();

    await runBackgroundSync(phone.adapters);

    expect(phone.notifier.store.getState().displayed).toMatchObject([
      { title: 'Due soon', body: 'Replace the seal' },
    ]);
  });

  it('does not repeat a reminder that already fired on the phone', async () => {
    const { phone, assignActions, saveServerReminder, readAlerts } = await setUpPhone();
    saveServerReminder(await assignActions());
    phone.notifier.store.setState(({ scheduled }) => ({ scheduled: scheduled.slice(1) }));

    await phone.syncNow();

    expect((await readAlerts()).displayed).toEqual([]);
  });

  it('cancels a local reminder that the server delivered first', async () => {
    const { phone, assignActions, saveServerReminder, listReminders } = await setUpPhone();
    saveServerReminder(await assignActions());

    await phone.syncNow();

    expect(await listReminders()).toEqual(['Overdue 2090-01-10']);
  });

  it('fills the inbox without an alert when permission is denied', async () => {
    const { phone, assignActions, saveServerReminder, readAlerts } = await setUpPhone();
    phone.areNotificationsDenied = true;
    saveServerReminder(await assignActions());

    await phone.syncNow();

    expect(await phone.listRecords('notifications')).toHaveLength(1);
    expect(await readAlerts()).toEqual({ displayed: [], scheduled: [] });
  });
});

describe('device registration', () => {
  it('does not ask for permission at sign-in', async () => {
    const team = createTeam();

    const phone = await team.openPhone(team.operator);

    expect(await phone.notifier.getPermission()).toBe('undetermined');
  });

  it('sends the token at the next sync when permission was granted in Settings', async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.operator);
    await phone.notifier.requestPermission();

    await phone.syncNow();
    await phone.session.alerts.waitForAlerts();

    expect([...team.server.store.tables.authSessions.values()]).toMatchObject([
      { pushToken: 'fake-installation-token' },
    ]);
  });
});
