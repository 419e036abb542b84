import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { organisations } from '../../src/database/schema/organisations.js';
import { createOrganisation } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';
import { signIn } from '../support/test-user.js';

const server = await startTestServer();

describe('the CLI', { timeout: 90_000 }, () => {
  function runCli(...args: string[]) {
    return promisify(execFile)(process.execPath, ['dist/cli.js', ...args]);
  }

  function createWithCli(email: string) {
    return runCli(
      'create-organisation',
      '--name=North Plant',
      '--admin-name=Plant Admin',
      `--admin-email=${email}`,
    );
  }

  it('creates an organisation whose administrator signs in', async () => {
    const { stdout } = await createWithCli('first-admin@plant.test');

    expect(await signIn(server, 'first-admin@plant.test')).toMatchObject({
      orgId: stdout.trim(),
      role: 'admin',
    });
  });

  it('names an invalid option and exits with 1', async () => {
    await expect(createWithCli('plant.test')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('adminEmail'),
    });
  });

  it('creates nothing for an address that another organisation uses', async () => {
    const { email } = await createOrganisation(server);
    const organisationCount = await server.db.$count(organisations);

    await expect(createWithCli(email)).rejects.toMatchObject({ code: 1 });

    expect(await server.db.$count(organisations)).toBe(organisationCount);
  });

  it('lapses a plan, which applies to signed-in users at once', async () => {
    const admin = await createOrganisation(server);

    await runCli('set-plan', `--organisation=${admin.orgId}`, '--plan=lapsed');

    expect((await admin.http.get('/admin/users')).body.code).toBe('plan_lapsed');
  });
});
