import { outbox } from '@/database/syncTables';
import { createTeam } from '../support/createTeam';
import { openDraft } from '../support/openDraft';
import { getSyncState, syncInOrder } from '../support/phoneSync';
import { deliverRequest, dropRequest } from '../support/TestNetwork';

/** Takes a backup, then shares a new form between the operator's and the lead's phones. */
async function createFormAfterBackup() {
  const { team, phone, store } = await openDraft({ requiresCountersign: true });
  const lead = await team.openPhone(team.lead);
  const backup = team.server.createBackup();
  const form = await phone.createForm(team);
  await syncInOrder(phone, lead);
  return { phone, lead, form, store, restoreBackup: () => team.server.restoreBackup(backup) };
}

describe('after the server is restored from a backup', () => {
  it('a phone sends back the form that it had signed, with its media', async () => {
    const { phone, form, store, restoreBackup } = await createFormAfterBackup();
    await phone.addPhoto(form, 'photos');
    await phone.signForm(form);
    await phone.syncNow();
    const signedForm = store.getRecord('submissions', form.id);

    restoreBackup();
    await syncInOrder(phone, phone);

    expect(store.getRecord('submissions', form.id)).toMatchObject({
      answers: signedForm.answers,
      signatureId: signedForm.signatureId,
    });
    expect(store.tables.media.size).toBe(2);
  });

  it("an answer that arrives before a colleague's form is sent again", async () => {
    const { phone, lead, form, store, restoreBackup } = await createFormAfterBackup();
    await lead.saveAnswers(form, { pressure: 5 });
    await lead.syncNow();

    restoreBackup();
    await syncInOrder(lead, phone, lead);

    expect(store.getRecord('submissions', form.id).answers).toEqual({ pressure: 5 });
    expect(await getSyncState(lead, form.id)).toBe('synced');
  });

  it('a late answer whose rejection the user had dismissed returns to History', async () => {
    const { phone, lead, form, store, restoreBackup } = await createFormAfterBackup();
    await phone.signForm(form);
    await lead.saveAnswers(form, { pressure: 5 });
    await syncInOrder(phone, lead);
    await lead.session.database.runWrite(db => db.update(outbox).set({ isDismissed: true }));

    restoreBackup();
    await syncInOrder(lead, phone, lead);

    expect(store.listRecords('auditEvents').at(-1)).toMatchObject({ kind: 'answers_excluded' });
  });

  it('a countersignature that arrives before the signature is sent again', async () => {
    const { team, phone, form, getServerForm } = await openDraft({ requiresCountersign: true });
    const lead = await team.openPhone(team.lead);
    const backup = team.server.createBackup();
    await phone.signForm(form);
    await syncInOrder(phone, lead);
    await lead.countersignForm(form);
    await lead.syncNow();

    team.server.restoreBackup(backup);
    await syncInOrder(lead, phone, lead);

    expect(getServerForm().status).toBe('signed');
  });

  it('a phone drops the records that the server no longer has', async () => {
    const { lead, store, restoreBackup } = await createFormAfterBackup();

    restoreBackup();
    await lead.syncNow();

    expect(await lead.listRecords('submissions')).toEqual(store.listRecords('submissions'));
  });

  it('an edit during the full sync does not keep such a record on the phone', async () => {
    const { lead, form, store, restoreBackup } = await createFormAfterBackup();
    restoreBackup();
    lead.network.interceptRequests('GET /sync', deliverRequest, dropRequest);
    await lead.syncNow();

    await lead.saveAnswers(form, { pressure: 5 });
    await lead.syncNow();

    expect(await lead.listRecords('submissions')).toEqual(store.listRecords('submissions'));
  });

  it('a change that was acknowledged but never pulled is sent again', async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.operator);
    const backup = team.server.createBackup();
    await phone.createForm(team);
    phone.network.interceptRequests('GET /sync', dropRequest);
    await phone.syncNow();

    team.server.restoreBackup(backup);
    await phone.syncNow();

    expect(team.server.store.listRecords('submissions')).toHaveLength(1);
  });
});
