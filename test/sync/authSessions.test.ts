import { pullRecords } from '@rondel/api-client';
import { DAY_MS, HOUR_MS } from '@rondel/domain';
import { openDraft } from '../support/openDraft';
import { dropReply } from '../support/TestNetwork';
import type { TestPhone } from '../support/TestPhone';

const REFRESH_ROUTE = 'POST /auth/refresh';

/** Returns how many of the five concurrent pulls succeeded. */
async function sendFivePulls({ session: { client } }: TestPhone) {
  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(() => pullRecords({ client })));
  return results.filter(result => result.status === 'fulfilled').length;
}

describe('an expired access token', () => {
  it('is refreshed once for five concurrent calls', async () => {
    const { team, phone } = await openDraft();
    team.advanceClocks(HOUR_MS);

    expect(await sendFivePulls(phone)).toBe(5);
    expect(phone.network.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  it('signs nobody out when the first refresh reply is lost', async () => {
    const { team, phone } = await openDraft();
    team.advanceClocks(HOUR_MS);
    phone.network.interceptRequests(REFRESH_ROUTE, dropReply);
    await sendFivePulls(phone);

    expect(await sendFivePulls(phone)).toBe(5);
    expect(phone.auth.store.getState().status).toBe('signed_in');
  });

  it('leaves no token behind when the user signs out during the refresh', async () => {
    const { team, phone } = await openDraft();
    team.advanceClocks(HOUR_MS);
    phone.network.interceptRequests(REFRESH_ROUTE, forward =>
      forward().finally(() => phone.auth.signOut()),
    );

    await phone.syncNow();

    expect(phone.secureStore.items.size).toBe(0);
  });
});

describe('a refused refresh', () => {
  async function syncWithRevokedAuthSession() {
    const draft = await openDraft();
    await draft.phone.saveAnswers(draft.form, { pressure: 5 });
    draft.store.tables.authSessions.clear();
    await draft.phone.syncNow();
    return draft;
  }

  it('signs the user out', async () => {
    const { phone } = await syncWithRevokedAuthSession();

    expect(phone.auth.store.getState()).toEqual({
      status: 'signed_out',
      reason: 'auth_session_ended',
    });
  });

  it('keeps unsent work for the next sign-in', async () => {
    const { team, phone, getServerForm } = await syncWithRevokedAuthSession();

    await phone.signIn(team.operator);

    expect(getServerForm().answers).toEqual({ pressure: 5 });
  });
});

describe('a cached auth session', () => {
  async function restartAfterOfflineDays(dayCount: number) {
    const draft = await openDraft();
    draft.phone.network.setOffline(true);
    await draft.phone.saveAnswers(draft.form, { pressure: 5 });
    draft.team.advanceClocks(dayCount * DAY_MS);
    await draft.phone.restartApp();
    return draft;
  }

  it('lets the user in after 13 days offline', async () => {
    const { phone } = await restartAfterOfflineDays(13);

    expect(phone.auth.store.getState().status).toBe('signed_in');
  });

  it('requires sign-in after 14 days offline', async () => {
    const { phone } = await restartAfterOfflineDays(14);

    expect(phone.auth.store.getState()).toEqual({
      status: 'signed_out',
      reason: 'offline_too_long',
    });
  });

  it('deletes nothing when it expires', async () => {
    const { team, phone, getServerForm } = await restartAfterOfflineDays(100);
    phone.network.setOffline(false);

    await phone.signIn(team.operator);

    expect(getServerForm().answers).toEqual({ pressure: 5 });
  });

  it('survives a clock that jumps a year ahead while the server is reachable', async () => {
    const { phone } = await openDraft();
    phone.clockOffsetMs = 365 * DAY_MS;

    await phone.restartApp();

    expect(phone.auth.store.getState().status).toBe('signed_in');
  });

  it('expires on time when the clock was a year ahead at sign-in', async () => {
    const { team, phone } = await openDraft();
    await phone.auth.signOut();
    phone.clockOffsetMs = 365 * DAY_MS;
    await phone.signIn(team.operator);
    phone.network.setOffline(true);

    team.advanceClocks(15 * DAY_MS);
    await phone.restartApp();

    expect(phone.auth.store.getState().status).toBe('signed_out');
  });
});

describe('a second user on the same phone', () => {
  async function switchUserWithUnsentWork() {
    const draft = await openDraft();
    await draft.phone.saveAnswers(draft.form, { pressure: 5 });
    await draft.phone.addPhoto(draft.form, 'photos');
    await draft.phone.session.favourites.setFavourite(draft.team.project.id, true);
    await draft.phone.auth.signOut();
    await draft.phone.signIn(draft.team.colleague);
    return draft;
  }

  it("does not see the first user's unsent answers", async () => {
    const { phone, form } = await switchUserWithUnsentWork();

    expect((await phone.getRecord('submissions', form.id)).answers).toEqual({});
  });

  it("does not see the first user's favourites", async () => {
    const { phone } = await switchUserWithUnsentWork();

    expect(phone.session.favourites.store.getState().projectIds).toEqual([]);
  });

  it("does not send the first user's work", async () => {
    const { getServerForm } = await switchUserWithUnsentWork();

    expect(getServerForm().answers).toEqual({});
  });

  it('leaves that work for the first user to send', async () => {
    const { team, phone, store, getServerForm } = await switchUserWithUnsentWork();

    await phone.auth.signOut();
    await phone.signIn(team.operator);

    expect(getServerForm().editStamps.pressure?.authorId).toBe(team.operator.id);
    expect(store.tables.media.size).toBe(1);
  });
});
