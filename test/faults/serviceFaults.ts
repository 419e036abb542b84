import { type CreateScenario, ROWS_OF_ONE_FORM } from './support/faultSuite';
import { requestSignInCode, waitForMail } from './support/requests';
import { waitUntil } from './support/waitUntil';

export function describeServiceFaults(createScenario: CreateScenario) {
  describe('when SMTP is down', () => {
    it('an invitation and a sign-in code are each sent once after it returns', async () => {
      const scenario = await createScenario();
      await scenario.mailServer.stop();
      const { email } = await scenario.inviteOperator();
      expect(await requestSignInCode(scenario.secondInstance, email)).toBe(200);
      await waitUntil('both jobs have failed', async () => {
        const jobs = await scenario.postgres.runQuery(
          'select from graphile_worker.jobs where last_error is not null',
        );
        return jobs.length >= 2;
      });

      await scenario.mailServer.start();

      expect(await waitForMail(scenario, email)).toHaveLength(2);
    });
  });

  describe('when the object store is down', () => {
    async function syncDuringOutage() {
      const scenario = await createScenario();
      const phone = await scenario.openPhone(scenario.firstInstance);
      const { photo } = await scenario.signFailingForm(phone);
      await scenario.objectStore.stop();
      return { scenario, phone, photo, isSynced: await phone.syncNow() };
    }

    it('a signed form arrives without its images', async () => {
      const { scenario } = await syncDuringOutage();

      expect(await scenario.countRows()).toEqual(ROWS_OF_ONE_FORM);
    });

    it('a phone keeps a photo and uploads it later', async () => {
      const { scenario, phone, photo, isSynced } = await syncDuringOutage();
      expect(isSynced).toBe(false);

      await scenario.objectStore.start();
      await phone.syncNow();

      expect(
        await scenario.postgres.runQuery('select from media where id = $1', [photo.mediaId]),
      ).toHaveLength(1);
    });
  });
}
