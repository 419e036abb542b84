import { DAY_MS, MINUTE_MS } from '@rondel/domain';
import { openDraft } from '../support/openDraft';
import { getSyncState, listOutboxRows, syncInOrder } from '../support/phoneSync';
import { dropReply } from '../support/TestNetwork';

describe('concurrent answers', () => {
  it('lets a later answer win over one from a clock that is a year ahead', async () => {
    const { team, phone, form, getServerForm, listServerHistory } = await openDraft();
    const colleague = await team.openPhone(team.colleague);
    phone.clockOffsetMs = 365 * DAY_MS;

    await phone.saveAnswers(form, { pressure: 5 });
    await phone.syncNow();
    team.advanceClocks(MINUTE_MS);
    await colleague.saveAnswers(form, { pressure: 7 });
    await colleague.syncNow();

    expect(getServerForm().answers).toEqual({ pressure: 7 });
    expect(listServerHistory('conflict_resolved')).toMatchObject([{ oldValue: 5, newValue: 7 }]);
  });

  it.each(['operator', 'colleague'])('merges by field when the %s syncs first', async firstUser => {
    const { team, phone, form, getServerForm } = await openDraft();
    const colleague = await team.openPhone(team.colleague);
    await phone.saveAnswers(form, { pressure: 5 });
    team.advanceClocks(MINUTE_MS);
    await colleague.saveAnswers(form, { pressure: 7 });
    team.advanceClocks(MINUTE_MS);
    await phone.saveAnswers(form, { note: 'Noisy' });

    await syncInOrder(...(firstUser === 'operator' ? [phone, colleague] : [colleague, phone]));

    expect(getServerForm().answers).toEqual({ pressure: 7, note: 'Noisy' });
  });

  it('keeps No when No, Yes and No arrive with the Yes last', async () => {
    const { team, phone, form, getServerForm } = await openDraft();
    const colleague = await team.openPhone(team.colleague);
    const lead = await team.openPhone(team.lead);
    await phone.saveAnswers(form, { seal: 'no' });
    team.advanceClocks(MINUTE_MS);
    await colleague.saveAnswers(form, { seal: 'yes' });
    team.advanceClocks(MINUTE_MS);
    await lead.saveAnswers(form, { seal: 'no' });

    await syncInOrder(phone, lead, colleague);

    expect(getServerForm().answers).toEqual({ seal: 'no' });
  });

  it("keeps both users' photos", async () => {
    const { team, phone, form } = await openDraft();
    const colleague = await team.openPhone(team.colleague);
    const photos = [await phone.addPhoto(form, 'photos'), await colleague.addPhoto(form, 'photos')];

    await syncInOrder(phone, colleague, phone);

    expect((await phone.getRecord('submissions', form.id)).answers).toEqual({ photos });
  });

  it('never dates work before the last sync when the clock is reset', async () => {
    const { phone, form, getServerForm } = await openDraft();
    const lastSyncAt = phone.session.syncStatus.getState().lastSyncAt!;
    phone.setClock('2000-01-01T00:00:00.000Z');
    await phone.restartApp();

    await phone.signForm(form);
    await phone.syncNow();

    expect(Date.parse(getServerForm().signedAt!)).toBeGreaterThan(Date.parse(lastSyncAt));
  });
});

describe('typing', () => {
  async function typeSixWhileFiveUploads() {
    const draft = await openDraft();
    const { phone, form } = draft;
    await phone.saveAnswers(form, { pressure: 5 });
    phone.network.interceptRequests('POST /sync/push', async forward => {
      await phone.saveAnswers(form, { pressure: 6 });
      return forward();
    });
    await phone.syncNow();
    return draft;
  }

  it('keeps a value typed while the previous one uploads', async () => {
    const { phone, form } = await typeSixWhileFiveUploads();

    expect((await phone.getRecord('submissions', form.id)).answers).toEqual({ pressure: 6 });
  });

  it('sends that value next, without a conflict', async () => {
    const { phone, getServerForm, listServerHistory } = await typeSixWhileFiveUploads();

    await phone.syncNow();

    expect(getServerForm().answers).toEqual({ pressure: 6 });
    expect(listServerHistory('conflict_resolved')).toEqual([]);
  });

  it('joins unsent keystrokes into one History entry', async () => {
    const { phone, form, listServerHistory } = await openDraft();

    for (const note of ['l', 'le', 'leak']) {
      await phone.saveAnswers(form, { note });
    }
    await phone.syncNow();

    expect(listServerHistory('answers_changed')).toEqual([
      { field: 'note', oldValue: null, newValue: 'leak' },
    ]);
  });

  it('does not join a keystroke to a change whose reply was lost', async () => {
    const { phone, form, getServerForm } = await openDraft();
    await phone.saveAnswers(form, { note: 'le' });
    phone.network.interceptRequests('POST /sync/push', dropReply);
    await phone.syncNow();

    await phone.saveAnswers(form, { note: 'leak' });
    await phone.syncNow();

    expect(getServerForm().answers).toEqual({ note: 'leak' });
  });

  it('saves neither the answer nor its change when the disk is full', async () => {
    const { phone, form } = await openDraft();
    phone.sqlite.isDiskFull = true;

    await expect(phone.saveAnswers(form, { note: 'leak' })).rejects.toThrow();

    expect((await phone.getRecord('submissions', form.id)).answers).toEqual({});
    expect(await getSyncState(phone, form.id)).toBe('synced');
  });
});

describe('signing', () => {
  it('creates one action and no conflict when the reply to a signing is lost', async () => {
    const { phone, form, store } = await openDraft();
    await phone.saveAnswers(form, { seal: 'no' });
    await phone.signForm(form);
    phone.network.interceptRequests('POST /sync/push', dropReply);

    await syncInOrder(phone, phone);

    expect(store.listRecords('submissions')).toMatchObject([{ status: 'signed' }]);
    expect(store.listRecords('actions')).toHaveLength(1);
    expect(await getSyncState(phone, form.id)).toBe('synced');
  });

  it('shows an answer that arrived after the signature as a conflict', async () => {
    const { team, phone, form } = await openDraft();
    const colleague = await team.openPhone(team.colleague);
    await colleague.saveAnswers(form, { seal: 'no' });
    await phone.signForm(form);

    await syncInOrder(phone, colleague);

    expect(await getSyncState(colleague, form.id)).toBe('conflict');
    expect(await listOutboxRows(colleague)).toMatchObject([{ rejectionCode: 'submission_locked' }]);
  });

  it('keeps the work on an action whose signature was rejected', async () => {
    const { team, phone, form, store } = await openDraft();
    await phone.saveAnswers(form, { seal: 'no' });
    await phone.syncNow();
    const lead = await team.openPhone(team.lead);
    await lead.signForm(form);
    const [action] = await lead.listRecords('actions');
    await lead.setActionStatus(action!.id, 'in_progress', 'Seal ordered');
    await phone.saveAnswers(form, { seal: 'yes' });
    await phone.signForm(form);

    await syncInOrder(phone, lead);

    expect(store.listRecords('messages')).toMatchObject([{ text: 'Seal ordered' }]);
  });
});
