import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the built server's CLI with `serverEnvironment`, and returns its output. */
export async function runServerCli(
  serverEnvironment: Record<string, string>,
  args: string[],
): Promise<string> {
  const env = { ...process.env, ...serverEnvironment };
  const { stdout } = await promisify(execFile)(process.execPath, ['server/dist/cli.js', ...args], {
    env,
  });
  return stdout.trim();
}
