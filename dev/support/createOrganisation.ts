import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { User } from '@rondel/domain';
import { ApiUser, type ServiceUrls } from './ApiUser';

/** Creates an organisation with the built server's CLI, and returns its signed-in administrator. */
export async function createOrganisation(
  server: ServiceUrls & { serverEnvironment: Record<string, string> },
  name: string,
  admin: Pick<User, 'email' | 'displayName'>,
): Promise<ApiUser> {
  const args = [
    'server/dist/cli.js',
    'create-organisation',
    `--name=${name}`,
    `--admin-email=${admin.email}`,
    `--admin-name=${admin.displayName}`,
  ];
  const env = { ...process.env, ...server.serverEnvironment };
  await promisify(execFile)(process.execPath, args, { env });
  return ApiUser.signIn(server, admin.email);
}
