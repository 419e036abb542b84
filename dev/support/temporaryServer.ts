import getPort from 'get-port';
import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import waitOn from 'wait-on';
import type { ServiceUrls } from './ApiUser';
import { createDatabase, dropDatabase, getDatabaseUrl } from './postgres';

const HOST = '127.0.0.1';
/** As in the server's `start` script. */
const SERVER_ARGUMENTS = [
  '--heap-growing-percent=30',
  '--max-semi-space-size=8',
  'server/dist/main.js',
];
const START_TIMEOUT_MS = 90_000;

export interface TemporaryServer extends ServiceUrls {
  databaseUrl: string;
  serverEnvironment: Record<string, string>;
  serverProcess: ChildProcess;
  stop: () => Promise<void>;
}

function spawnNode(
  args: string[],
  environment: Record<string, string> = {},
  stdout: 'inherit' | number = 'inherit',
): ChildProcess {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...environment },
    stdio: ['inherit', stdout, 'inherit'],
  });
  process.once('exit', () => child.kill());
  return child;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) {
    await once(child, 'exit');
  }
}

/** Returns Node's arguments for a mail inbox on loopback. */
export function buildInboxArguments(
  smtpPort: number,
  inboxPort: number,
  mailDirectory: string,
): string[] {
  return [
    'node_modules/.bin/maildev',
    '--silent',
    `--ip=${HOST}`,
    `--web-ip=${HOST}`,
    `--smtp=${smtpPort}`,
    `--web=${inboxPort}`,
    `--mail-directory=${mailDirectory}`,
  ];
}

/**
 * Starts the built server and a mail inbox on free loopback ports, with a database of their own.
 * With `logPath`, the server logs every request to that file, as it does in production.
 */
export async function startTemporaryServer(logPath?: string): Promise<TemporaryServer> {
  const databaseName = `rondel_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'rondel-'));
  const [apiPort, smtpPort, inboxPort] = [
    await getPort({ host: HOST }),
    await getPort({ host: HOST }),
    await getPort({ host: HOST }),
  ];
  const apiUrl = `http://${HOST}:${apiPort}`;
  const inboxUrl = `http://${HOST}:${inboxPort}`;
  const serverEnvironment = {
    PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://${HOST}:${smtpPort}?ignoreTLS=true`,
    MAIL_FROM: 'rondel@plant.test',
    MEDIA_DIRECTORY: join(dataDirectory, 'media'),
    LOG_LEVEL: logPath ? 'info' : 'error',
    WEBHOOK_ALLOW_PRIVATE_ADDRESSES: 'true',
  };

  await createDatabase(databaseName);
  const inboxProcess = spawnNode(
    buildInboxArguments(smtpPort, inboxPort, join(dataDirectory, 'mail')),
  );
  const stdout = logPath ? openSync(logPath, 'w') : 'inherit';
  const serverProcess = spawnNode(SERVER_ARGUMENTS, serverEnvironment, stdout);
  const listening = waitOn({
    resources: [`tcp:${HOST}:${apiPort}`, `tcp:${HOST}:${inboxPort}`],
    interval: 100,
    window: 0,
    timeout: START_TIMEOUT_MS,
  });
  await Promise.race([listening, once(serverProcess, 'exit')]);
  if (serverProcess.exitCode !== null) {
    await stop();
    throw new Error(`The server exited during start-up: exitCode=${serverProcess.exitCode}`);
  }

  async function stop(): Promise<void> {
    await Promise.all([stopProcess(serverProcess), stopProcess(inboxProcess)]);
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true });
  }

  return { apiUrl, inboxUrl, databaseUrl, serverEnvironment, serverProcess, stop };
}
