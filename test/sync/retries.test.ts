import { MINUTE_MS } from '@rondel/domain';
import { NORMAL_CONDITIONS } from '../../dev/fakes/networkConditions';
import { openDraft } from '../support/openDraft';
import { getSyncState, syncInOrder } from '../support/phoneSync';
import { dropRequest, replyWithStatus, timeOutRequest } from '../support/TestNetwork';
import type { TestPhone } from '../support/TestPhone';

const PUSH_ROUTE = 'POST /sync/push';

/** Leaves out the push that created the draft. */
function listPushSizes(phone: TestPhone) {
  const requests = phone.network.listRequests(PUSH_ROUTE).slice(1);
  return requests.map(request => JSON.parse(request.data).changes.length);
}

async function openEditedDraft() {
  const draft = await openDraft();
  await draft.phone.saveAnswers(draft.form, { pressure: 5 });
  return draft;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a failed push', () => {
  it.each([
    ['a timeout', timeOutRequest],
    ['an unreachable server', dropRequest],
    ['a 503', replyWithStatus(503, 'unavailable')],
    ['a 408', replyWithStatus(408)],
    ["a proxy's 413", replyWithStatus(413)],
    ['a 429', replyWithStatus(429, 'rate_limited')],
    ["a captive portal's page", replyWithStatus(200)],
    ["a captive portal's 403", replyWithStatus(403)],
  ])('is sent again 5 s after %s', async (_name, fault) => {
    const { phone, getServerForm } = await openEditedDraft();
    phone.network.interceptRequests(PUSH_ROUTE, fault);
    await phone.syncNow();

    await jest.advanceTimersByTimeAsync(4999);
    expect(getServerForm().answers).toEqual({});
    await jest.advanceTimersByTimeAsync(1);
    expect(getServerForm().answers).toEqual({ pressure: 5 });
  });

  it('is retried after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const { phone } = await openEditedDraft();
    const startMs = Date.now();
    phone.network.interceptRequests(PUSH_ROUTE, ...Array(10).fill(dropRequest));

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

    const retries = phone.network.listRequests(PUSH_ROUTE).slice(2);
    const elapsedSeconds = retries.map(
      ({ data }) => (Date.parse(JSON.parse(data).sentAt) - startMs) / 1000,
    );
    expect(elapsedSeconds).toEqual([5, 35, 155, 755, 1355]);
  });

  it('times out after 30 s', async () => {
    const { phone } = await openEditedDraft();
    phone.network.conditions = { ...NORMAL_CONDITIONS, delayMs: MINUTE_MS };

    const isSynced = phone.syncNow();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await isSynced).toBe(false);
  });

  it.each([
    ['a timeout', timeOutRequest],
    ['a 413', replyWithStatus(413)],
  ])('is halved after %s', async (_name, fault) => {
    const { team, phone } = await openDraft();
    await Promise.all([1, 2, 3, 4].map(() => phone.createForm(team)));
    phone.network.interceptRequests(PUSH_ROUTE, fault);

    await syncInOrder(phone, phone);

    expect(listPushSizes(phone)).toEqual([4, 2, 2]);
  });

  it('keeps the time of the first failure across a restart', async () => {
    const { team, phone } = await openEditedDraft();
    const firstFailureAt = new Date().toISOString();
    phone.network.setOffline(true);
    await phone.syncNow();

    team.advanceClocks(MINUTE_MS);
    await phone.restartApp();
    await phone.syncNow();

    expect(phone.session.syncStatus.getState().syncFailingSince).toBe(firstFailureAt);
  });

  it('becomes a conflict and is not retried after another 4xx', async () => {
    const { phone, form } = await openEditedDraft();
    phone.network.interceptRequests(PUSH_ROUTE, replyWithStatus(403, 'forbidden'));

    await syncInOrder(phone, phone);

    expect(await getSyncState(phone, form.id)).toBe('conflict');
    expect(listPushSizes(phone)).toEqual([1]);
  });

  it.each([
    [400, 'invalid_request'],
    [413, 'payload_too_large'],
  ])(
    'does not let a change that the server refuses with %d block the next',
    async (status, code) => {
      const { team, phone, store } = await openEditedDraft();
      await phone.createForm(team);
      const refusal = replyWithStatus(status, code);
      phone.network.interceptRequests(PUSH_ROUTE, refusal, refusal);

      await phone.syncNow();

      expect(store.listRecords('submissions')).toHaveLength(2);
    },
  );
});

describe('a sync', () => {
  it('starts on reconnect', async () => {
    const { phone, getServerForm } = await openEditedDraft();
    phone.network.setOffline(true);

    phone.network.setOffline(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getServerForm().answers).toEqual({ pressure: 5 });
  });

  it('that fails on reconnect is retried after 5 s, however long the phone was offline', async () => {
    const { phone, getServerForm } = await openEditedDraft();
    phone.network.setOffline(true);
    await syncInOrder(phone, phone, phone);
    phone.network.interceptRequests(PUSH_ROUTE, dropRequest);

    phone.network.setOffline(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getServerForm().answers).toEqual({ pressure: 5 });
  });

  it("carries an edit to a colleague's open app within a second", async () => {
    const { team, phone, form } = await openDraft();
    const colleague = await team.openPhone(team.colleague);
    phone.session.scheduler.setForeground(true);
    colleague.session.scheduler.setForeground(true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    await phone.saveAnswers(form, { pressure: 5 });
    await jest.advanceTimersByTimeAsync(1000);

    expect((await colleague.getRecord('submissions', form.id)).answers).toEqual({ pressure: 5 });
  });
});
