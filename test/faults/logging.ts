import type { CreateScenario } from './support/faultSuite';
import { waitUntil } from './support/waitUntil';

const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/;

export function describeLogging(createScenario: CreateScenario) {
  describe('the log at its most detailed level', () => {
    it('holds no sign-in code, token or secret', async () => {
      const scenario = await createScenario();
      const { firstInstance, secondInstance, serverEnvironment } = scenario;
      const phone = await scenario.openPhone(firstInstance);
      const { code } = JSON.parse(phone.network.listRequests('POST /auth/verify')[0]!.data);

      // A process id can have six digits too.
      const log = (firstInstance.output + secondInstance.output).replaceAll(/"pid":\d+/g, '');

      expect(log).toContain('"path":"/auth/verify"');
      expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
      expect(log).not.toMatch(JWT_PATTERN);
      expect(log).not.toContain(serverEnvironment.AUTH_SECRET);
      expect(log).not.toContain(serverEnvironment.AWS_SECRET_ACCESS_KEY);
    });

    it('holds no answer, even from a query that failed', async () => {
      const scenario = await createScenario();
      const { firstInstance, postgres, project } = scenario;
      const phone = await scenario.openPhone(firstInstance);
      await scenario.signFailingForm(phone, 'Confidential remark');
      await postgres.runQuery(
        `alter table submissions add constraint refuse_project check (project_id <> '${project.id}')`,
      );

      await phone.syncNow();
      await waitUntil('the failure is logged', () =>
        firstInstance.output.includes('refuse_project'),
      );

      expect(firstInstance.output).not.toContain('Confidential remark');
    });
  });
}
