import { DAY_MS } from '@rondel/domain';
import { openDraft } from '../support/openDraft';
import { listOutboxRows, syncInOrder } from '../support/phoneSync';
import { deliverRequest, dropRequest, replyWithStatus } from '../support/TestNetwork';
import type { TestPhone } from '../support/TestPhone';

const PROJECT_COLLECTIONS = [
  'projects',
  'submissions',
  'signatures',
  'actions',
  'auditEvents',
] as const;

async function countProjectRecords(phone: TestPhone) {
  const counts: Record<string, number> = {};
  for (const collection of PROJECT_COLLECTIONS) {
    counts[collection] = (await phone.listRecords(collection)).length;
  }
  return counts;
}

describe('a removed user', () => {
  async function removeUserWithUnsentWork() {
    const draft = await openDraft();
    await draft.phone.signForm(draft.form);
    draft.team.server.setUserRemoved(draft.team.operator.id, true);
    return draft;
  }

  it('delivers pending changes and media, marked in the audit trail', async () => {
    const { phone, store } = await removeUserWithUnsentWork();

    await phone.syncNow();

    expect(store.listRecords('auditEvents').at(-1)).toMatchObject({
      kind: 'signed',
      isAfterAccessLoss: true,
    });
    expect(store.tables.media.size).toBe(1);
  });

  it('then has their database, media, tokens and reminders wiped', async () => {
    const { phone } = await removeUserWithUnsentWork();
    const cancelAllAlerts = jest.spyOn(phone.notifier, 'cancelAllAlerts');

    await phone.syncNow();

    expect(phone.sqlite.databases.size).toBe(0);
    expect(phone.fileStore.files.size).toBe(0);
    expect(phone.secureStore.items.size).toBe(0);
    expect([...phone.keyValueStore.items.keys()]).toEqual(['device-id']);
    expect(cancelAllAlerts).toHaveBeenCalled();
  });

  it('is wiped when the server has refused their last change by its rules', async () => {
    const { team, phone, form } = await openDraft();
    const colleaguePhone = await team.openPhone(team.colleague);
    await colleaguePhone.saveAnswers(form, { seal: 'no' });
    await colleaguePhone.syncNow();
    await phone.submitChange({
      type: 'submission.archive',
      projectId: form.projectId,
      entityId: form.id,
      payload: { reason: null },
    });
    team.server.setUserRemoved(team.operator.id, true);

    await phone.syncNow();

    expect(phone.sqlite.databases.size).toBe(0);
  });

  it('is not wiped while an upload fails, even after a restart', async () => {
    const { phone } = await removeUserWithUnsentWork();
    phone.network.interceptRequests('POST /media', dropRequest, dropRequest);

    await phone.syncNow();
    await phone.restartApp();

    expect(phone.auth.store.getState().status).toBe('final_upload');
    expect(phone.fileStore.files.size).toBe(1);
  });

  it('is wiped on signing out during the final upload, except for the unsent file', async () => {
    const { team, phone } = await removeUserWithUnsentWork();
    phone.network.interceptRequests('POST /media', dropRequest, dropRequest);
    await phone.syncNow();

    await phone.auth.signOut();

    const database = phone.sqlite.databases.get(`rondel-${team.operator.id}`)!;
    expect(database.executeQuery('select id from submissions', [])).toEqual([]);
    expect(phone.fileStore.files.size).toBe(1);
  });

  it('keeps unsent work after 14 days, and delivers it once restored', async () => {
    const { team, phone, store, getServerForm } = await removeUserWithUnsentWork();
    team.advanceClocks(15 * DAY_MS);
    await phone.syncNow();
    expect(getServerForm().status).toBe('draft');

    team.server.setUserRemoved(team.operator.id, false);
    await phone.signIn(team.operator);

    expect(getServerForm().status).toBe('signed');
    expect(store.tables.media.size).toBe(1);
  });

  it('keeps a change that the server refused without recording it', async () => {
    const { team, phone } = await removeUserWithUnsentWork();
    phone.network.interceptRequests('POST /sync/push', replyWithStatus(403, 'forbidden'));
    await phone.syncNow();

    team.server.setUserRemoved(team.operator.id, false);
    await phone.signIn(team.operator);

    expect(await listOutboxRows(phone)).toMatchObject([{ change: { type: 'submission.sign' } }]);
  });
});

describe('a lapsed plan', () => {
  it('signs the user out once pending work is delivered', async () => {
    const { team, phone, form, getServerForm } = await openDraft();
    await phone.signForm(form);
    team.server.updateOrganisation({ plan: 'lapsed' });

    await phone.syncNow();

    expect(getServerForm().status).toBe('signed');
    expect(phone.auth.store.getState()).toEqual({ status: 'signed_out', reason: 'plan_lapsed' });
  });

  it('blocks sign-in', async () => {
    const { team } = await openDraft();
    team.server.updateOrganisation({ plan: 'lapsed' });

    await expect(team.openPhone(team.lead)).rejects.toMatchObject({
      response: { data: { code: 'plan_lapsed' } },
    });
  });
});

describe('a month-old project', () => {
  it('arrives, leaves and arrives again as a synced user joins, leaves and rejoins its group', async () => {
    const { team, phone: authorPhone, form } = await openDraft();
    await authorPhone.saveAnswers(form, { seal: 'no' });
    await authorPhone.signForm(form);
    await authorPhone.syncNow();
    team.advanceClocks(30 * DAY_MS);
    const user = team.server.inviteUser({ groupIds: [] });
    const phone = await team.openPhone(user);

    const recordCounts = [];
    for (const groupIds of [[team.group.id], [], [team.group.id]]) {
      team.server.updateUser(user.id, { groupIds });
      await phone.syncNow();
      recordCounts.push(await countProjectRecords(phone));
    }

    expect(recordCounts).toEqual([
      { projects: 1, submissions: 1, signatures: 1, actions: 1, auditEvents: 4 },
      { projects: 0, submissions: 0, signatures: 0, actions: 0, auditEvents: 0 },
      { projects: 1, submissions: 1, signatures: 1, actions: 1, auditEvents: 4 },
    ]);
  });
});

describe('a user who leaves a group', () => {
  async function leaveGroup() {
    const draft = await openDraft();
    const { server, operator, group } = draft.team;
    server.updateUser(operator.id, { groupIds: [] });
    return { ...draft, joinGroup: () => server.updateUser(operator.id, { groupIds: [group.id] }) };
  }

  it('loses its records once their work is delivered', async () => {
    const { phone, form, getServerForm } = await leaveGroup();
    await phone.signForm(form);

    await syncInOrder(phone, phone);

    expect(getServerForm().status).toBe('signed');
    expect(await phone.listRecords('submissions')).toEqual([]);
  });

  it('keeps the project while a photo is still to upload', async () => {
    const { phone, form } = await leaveGroup();
    await phone.addPhoto(form, 'photos');
    phone.network.interceptRequests('POST /media', dropRequest);

    await phone.syncNow();

    expect(await phone.listRecords('projects')).toHaveLength(1);
  });

  it('still has the project on joining again after the cursor could not be saved', async () => {
    const { phone, joinGroup } = await leaveGroup();
    phone.keyValueStore.isFull = true;
    await phone.syncNow();
    phone.keyValueStore.isFull = false;

    joinGroup();
    await phone.syncNow();

    expect(await phone.listRecords('submissions')).toHaveLength(1);
  });

  it('loses the records of a project that was only partly pulled', async () => {
    const { team, phone, store, joinGroup } = await leaveGroup();
    await phone.syncNow();
    joinGroup();
    store.saveRecords({ projects: store.listRecords('projects') });
    team.server.pageRecordCount = 2;
    phone.network.interceptRequests('GET /sync', deliverRequest, dropRequest);
    await phone.syncNow();
    expect(await phone.listRecords('submissions')).toHaveLength(1);

    team.server.updateUser(team.operator.id, { groupIds: [] });
    await phone.syncNow();

    expect(await phone.listRecords('submissions')).toEqual([]);
  });
});
