import { buildCreateInput } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import type { GetTestServer } from '../support/testServers';
import { buildChanges, createProjectTeam } from './createProjectTeam';

export function describeAuthContract(getServer: GetTestServer) {
  describe('/auth', () => {
    it('gives an uninvited address the usual reply', async () => {
      const { operator } = await createProjectTeam(getServer);

      const reply = await operator.sendPost('/auth/start', { email: 'uninvited@plant.test' });

      expect(reply).toMatchObject({ status: 200, data: { expiresInSeconds: 600 } });
    });

    it('answers 401 for a code that was not sent', async () => {
      const { operator } = await createProjectTeam(getServer);
      const { email } = operator.authSession.user;

      const reply = await operator.sendPost('/auth/verify', { email, code: '123456' });

      expect(reply).toMatchObject({ status: 401, data: { code: 'invalid_code' } });
    });

    it('accepts a refresh token until its successor is used', async () => {
      const { operator } = await createProjectTeam(getServer);
      const sendRefresh = (refreshToken: unknown) =>
        operator.sendPost('/auth/refresh', { refreshToken });
      await sendRefresh(operator.authSession.refreshToken);

      const retry = await sendRefresh(operator.authSession.refreshToken);
      await sendRefresh(retry.data.refreshToken);
      const lateRetry = await sendRefresh(operator.authSession.refreshToken);

      expect([retry.status, lateRetry.status]).toEqual([200, 401]);
    });

    it('revokes the access token at sign-out', async () => {
      const { operator } = await createProjectTeam(getServer);

      await operator.sendPost('/auth/logout', { refreshToken: operator.authSession.refreshToken });

      expect(await operator.sendGet('/sync')).toMatchObject({
        status: 401,
        data: { code: 'unauthenticated' },
      });
    });
  });

  describe('POST /devices', () => {
    it('accepts a push token', async () => {
      const { operator } = await createProjectTeam(getServer);

      expect((await operator.sendPost('/devices', { token: 'installation' })).status).toBe(204);
    });
  });

  describe('a removed user', () => {
    async function createRemovedOperator() {
      const team = await createProjectTeam(getServer);
      await team.server.setUserRemoved(team.operator.userId, true);
      return team;
    }

    it('gets 401 user_removed for a pull', async () => {
      const { operator } = await createRemovedOperator();

      expect(await operator.sendGet('/sync')).toMatchObject({
        status: 401,
        data: { code: 'user_removed' },
      });
    });

    it('can still refresh', async () => {
      const { operator } = await createRemovedOperator();
      const { refreshToken } = operator.authSession;

      expect((await operator.sendPost('/auth/refresh', { refreshToken })).status).toBe(200);
    });

    it('can still push, without getting a record back', async () => {
      const { operator, form } = await createRemovedOperator();

      expect(await operator.pushChanges(buildChanges(buildCreateInput(form)))).toMatchObject({
        status: 200,
        data: { records: { submissions: [], actions: [] } },
      });
    });

    it('can still upload', async () => {
      const { operator, projectId } = await createRemovedOperator();

      expect((await operator.uploadImage(projectId, randomUUID())).status).toBe(201);
    });
  });
}
