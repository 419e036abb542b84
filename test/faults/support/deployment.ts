import axios from 'axios';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { chmod, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listMails } from '../../../dev/support/mailInbox';
import { buildInboxArguments } from '../../../dev/support/temporaryServer';
import { createPostgresCluster } from './postgresCluster';
import { Service } from './Service';

const HOST = '127.0.0.1';
const BUCKET_NAME = 'media';

const reservePort = () => getPort({ host: HOST });

async function createObjectStore(directory: string) {
  const port = await reservePort();
  const url = `http://${HOST}:${port}`;
  const secretKey = randomBytes(16).toString('hex');
  await mkdir(join(directory, BUCKET_NAME), { recursive: true });
  const service = new Service({
    name: 'rclone serve s3 (rclone 1.65 or newer)',
    command: 'rclone',
    args: ['serve', 's3', `--addr=${HOST}:${port}`, `--auth-key=rondel,${secretKey}`, directory],
    checkReadiness: () => axios.get(url, { validateStatus: null }),
  });
  const serverEnvironment = {
    S3_BUCKET: BUCKET_NAME,
    S3_ENDPOINT: url,
    AWS_ACCESS_KEY_ID: 'rondel',
    AWS_SECRET_ACCESS_KEY: secretKey,
  };
  return Object.assign(service, { serverEnvironment });
}

async function createMailServer(directory: string) {
  const smtpPort = await reservePort();
  const inboxPort = await reservePort();
  const inboxUrl = `http://${HOST}:${inboxPort}`;
  const service = new Service({
    name: 'MailDev',
    command: process.execPath,
    args: buildInboxArguments(smtpPort, inboxPort, directory),
    checkReadiness: () => listMails(inboxUrl),
  });
  return Object.assign(service, { smtpPort, inboxUrl });
}

function createInstance(port: number, serverEnvironment: Record<string, string>) {
  const url = `http://${HOST}:${port}`;
  const service = new Service({
    name: `server on port ${port}`,
    command: process.execPath,
    args: ['server/dist/main.js'],
    options: { env: { ...serverEnvironment, NODE_ENV: 'production', PORT: String(port) } },
    checkReadiness: () => axios.get(`${url}/health`),
  });
  return Object.assign(service, { url });
}

export type Instance = ReturnType<typeof createInstance>;
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Two built servers with a PostgreSQL cluster, an object store and a mail server of their own. */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'rondel-faults-'));
  // PostgreSQL may run as another user, who must reach its data directory.
  await chmod(directory, 0o711);
  const objectStore = await createObjectStore(join(directory, 's3'));
  const mailServer = await createMailServer(join(directory, 'mail'));
  const postgres = await createPostgresCluster(directory, await reservePort());
  const serverEnvironment = {
    ...objectStore.serverEnvironment,
    PUBLIC_URL: `http://${HOST}`,
    DATABASE_URL: postgres.url,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://${HOST}:${mailServer.smtpPort}?ignoreTLS=true`,
    MAIL_FROM: 'rondel@plant.test',
    LOG_LEVEL: 'debug',
  };
  const firstInstance = createInstance(await reservePort(), serverEnvironment);
  const secondInstance = createInstance(await reservePort(), serverEnvironment);
  const services = [objectStore, mailServer, firstInstance, secondInstance];

  return {
    postgres,
    objectStore,
    mailServer,
    firstInstance,
    secondInstance,
    serverEnvironment,

    async startStoppedServices() {
      await postgres.start();
      await Promise.all(services.map(service => service.start()));
    },

    async dispose() {
      await Promise.all(services.map(service => service.stop()));
      await postgres.crash();
      await rm(directory, { recursive: true });
    },
  };
}
