import axios from 'axios';
import { syncInOrder } from '../support/phoneSync';
import { type CreateScenario, ROWS_OF_ONE_FORM } from './support/faultSuite';
import {
  blockPushes,
  expireHeartbeats,
  signInOperator,
  stallMailServer,
  startLongPoll,
  waitForMail,
} from './support/requests';
import { waitUntil } from './support/waitUntil';

export function describeDatabaseFaults(createScenario: CreateScenario) {
  describe('when PostgreSQL crashes', () => {
    it('the health check answers 503', async () => {
      const { postgres, firstInstance } = await createScenario();

      await postgres.crash();

      await expect(axios.get(`${firstInstance.url}/health`)).rejects.toMatchObject({ status: 503 });
    });

    it('an acknowledged push is kept', async () => {
      const scenario = await createScenario();
      const phone = await scenario.openPhone(scenario.firstInstance);
      await scenario.signFailingForm(phone);
      await phone.syncNow();

      await scenario.postgres.crash();
      await scenario.postgres.start();

      expect(await scenario.countRows()).toEqual(ROWS_OF_ONE_FORM);
    });

    it('the push in progress is applied once after the restart', async () => {
      const scenario = await createScenario();
      const phone = await scenario.openPhone(scenario.firstInstance);
      await scenario.signFailingForm(phone);
      const lock = await blockPushes(scenario);
      const sync = phone.syncNow();
      await lock.waitForBlockedQuery();

      await scenario.postgres.crash();
      expect(await sync).toBe(false);
      await scenario.postgres.start();

      expect(await phone.syncNow()).toBe(true);
      expect(await scenario.countRows()).toEqual(ROWS_OF_ONE_FORM);
    });

    it('live updates between instances resume', async () => {
      const scenario = await createScenario();
      const { firstInstance, secondInstance, postgres } = scenario;
      const author = await signInOperator(scenario, firstInstance);
      const colleague = await signInOperator(scenario, secondInstance);
      await postgres.crash();
      await postgres.start();
      // Reconnecting ends every long poll, which would hide a missing notification.
      await waitUntil('both instances listen again', async () => {
        const connections = await postgres.runQuery(
          "select from pg_stat_activity where query = 'listen stream_changed' and state = 'idle'",
        );
        return connections.length === 2;
      });
      const longPoll = await startLongPoll(scenario, colleague);

      await author.pushChanges([scenario.buildFormCreation()]);

      expect(await longPoll.readReply()).toEqual({ hasChanges: true });
    });

    it('a job that fails during the outage is retried, and both instances keep running', async () => {
      const scenario = await createScenario();
      const { firstInstance, secondInstance, mailServer, postgres } = scenario;
      const stalledServer = await stallMailServer(scenario);
      const { email } = await scenario.inviteOperator();
      await stalledServer.waitForConnection();

      await postgres.crash();
      await stalledServer.close();
      await mailServer.start();
      await postgres.start();

      expect([firstInstance.isRunning, secondInstance.isRunning]).toEqual([true, true]);
      await expireHeartbeats(scenario);
      expect(await waitForMail(scenario, email)).toHaveLength(1);
    });
  });

  describe('when an older backup is restored', () => {
    it('phones send back the signed form and the work on its action', async () => {
      const scenario = await createScenario();
      const { firstInstance, secondInstance, postgres, project } = scenario;
      const phone = await scenario.openPhone(firstInstance);
      const colleague = await scenario.openPhone(secondInstance);
      await postgres.createBackup();
      const { form } = await scenario.signFailingForm(phone);
      await syncInOrder(phone, colleague);
      const action = (await colleague.listRecords('actions'))[0]!;
      const assignee = action.assigneeId === phone.session.user.id ? phone : colleague;
      await assignee.setActionStatus(action.id, 'in_progress');
      await assignee.syncNow();

      await Promise.all([firstInstance.stop('SIGTERM'), secondInstance.stop('SIGTERM')]);
      await postgres.restoreBackup();
      await scenario.startStoppedServices();
      await syncInOrder(colleague, phone, colleague, phone);

      expect(await scenario.countRows()).toEqual(ROWS_OF_ONE_FORM);
      expect(await colleague.getRecord('submissions', form.id)).toMatchObject({
        answers: form.answers,
        signatureId: form.signatureId,
      });
      expect(
        await postgres.runQuery('select status from actions where project_id = $1', [project.id]),
      ).toEqual([{ status: 'in_progress' }]);
      expect(await scenario.verifyProject()).toMatchObject({
        mismatch: null,
        formCount: 1,
        mediaCount: 2,
        pendingMediaCount: 0,
      });
    });
  });
}
