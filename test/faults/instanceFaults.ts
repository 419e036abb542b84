import { downloadMedia } from '@rondel/api-client';
import axios from 'axios';
import { dropRequest } from '../support/TestNetwork';
import { type CreateScenario, ROWS_OF_ONE_FORM } from './support/faultSuite';
import {
  blockPushes,
  expireHeartbeats,
  requestSignInCode,
  signInOperator,
  stallMailServer,
  startLongPoll,
  waitForMail,
} from './support/requests';
import { isFulfilled, waitUntil } from './support/waitUntil';

/** Below the long poll's 25 seconds and the 72 seconds for which a connection is kept alive. */
const MAX_SHUTDOWN_MS = 15_000;

export function describeInstanceFaults(createScenario: CreateScenario) {
  describe('two instances', () => {
    it('share one rate limit', async () => {
      const { firstInstance, secondInstance } = await createScenario();
      for (let index = 0; index < 10; index += 1) {
        await requestSignInCode(firstInstance, 'limited@plant.test');
      }

      expect(await requestSignInCode(secondInstance, 'limited@plant.test')).toBe(429);
    });

    it('share the media in the object store', async () => {
      const scenario = await createScenario();
      const phone = await scenario.openPhone(scenario.firstInstance);
      const { photo } = await scenario.signFailingForm(phone);
      await phone.syncNow();
      const { client } = await signInOperator(scenario, scenario.secondInstance);

      const { status } = await downloadMedia({ client, path: { id: photo.mediaId } });

      expect(status).toBe(200);
    });
  });

  describe('when an instance is killed', () => {
    it('a push that it had not committed is applied once by the other instance', async () => {
      const scenario = await createScenario();
      const phone = await scenario.openPhone(scenario.firstInstance);
      await scenario.signFailingForm(phone);
      const lock = await blockPushes(scenario);
      const sync = phone.syncNow();
      await lock.waitForBlockedQuery();

      await scenario.firstInstance.stop('SIGKILL');
      await lock.release();
      await sync;

      expect(await phone.syncNow()).toBe(true);
      expect(await scenario.countRows()).toEqual(ROWS_OF_ONE_FORM);
    });

    it('a push that it had committed but not acknowledged is not applied again', async () => {
      const scenario = await createScenario();
      const phone = await scenario.openPhone(scenario.firstInstance);
      await scenario.signFailingForm(phone);
      phone.network.interceptRequests('POST /sync/push', async (forward, config) => {
        await forward();
        await scenario.firstInstance.stop('SIGKILL');
        return dropRequest(forward, config);
      });
      await phone.syncNow();

      expect(await phone.syncNow()).toBe(true);
      expect(await scenario.countRows()).toEqual(ROWS_OF_ONE_FORM);
    });

    it('the other instance runs the job that it held', async () => {
      const scenario = await createScenario();
      const { firstInstance, secondInstance, mailServer } = scenario;
      const stalledServer = await stallMailServer(scenario);
      await secondInstance.stop();
      const { email } = await scenario.inviteOperator();
      await stalledServer.waitForConnection();

      await firstInstance.stop('SIGKILL');
      await stalledServer.close();
      await expireHeartbeats(scenario);
      await mailServer.start();
      await secondInstance.start();

      expect(await waitForMail(scenario, email)).toHaveLength(1);
    });
  });

  describe('on SIGTERM an instance', () => {
    it('answers its waiting long polls and exits', async () => {
      const scenario = await createScenario();
      const longPoll = await startLongPoll(
        scenario,
        await signInOperator(scenario, scenario.firstInstance),
      );

      const startMs = Date.now();
      await scenario.firstInstance.stop('SIGTERM');

      expect(Date.now() - startMs).toBeLessThan(MAX_SHUTDOWN_MS);
      expect(await longPoll.readReply()).toEqual({ hasChanges: true });
    });

    it('finishes the push in progress and exits', async () => {
      const scenario = await createScenario();
      const { firstInstance } = scenario;
      const operator = await signInOperator(scenario, firstInstance);
      const lock = await blockPushes(scenario);
      const push = operator.pushChanges([scenario.buildFormCreation()]);
      await lock.waitForBlockedQuery();

      const startMs = Date.now();
      const exit = firstInstance.stop('SIGTERM');
      await waitUntil(
        'new requests are refused',
        async () => !(await isFulfilled(axios.get(`${firstInstance.url}/health`))),
      );
      await lock.release();
      await exit;

      expect(Date.now() - startMs).toBeLessThan(MAX_SHUTDOWN_MS);
      expect((await push).results).toMatchObject([{ status: 'applied' }]);
    });
  });
}
