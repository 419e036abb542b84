import { pullRecords, waitForChanges } from '@rondel/api-client';
import axios from 'axios';
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { ApiUser } from '../../../dev/support/ApiUser';
import { listMails } from '../../../dev/support/mailInbox';
import type { Instance } from './deployment';
import type { Scenario } from './faultSuite';
import { waitUntil } from './waitUntil';

export async function signInOperator(scenario: Scenario, instance: Instance) {
  const { email } = await scenario.inviteOperator();
  return ApiUser.signIn({ apiUrl: instance.url, inboxUrl: scenario.mailServer.inboxUrl }, email);
}

/** Returns the HTTP status. */
export async function requestSignInCode({ url }: Instance, email: string) {
  return (await axios.post(`${url}/auth/start`, { email }, { validateStatus: null })).status;
}

/** Resolves once the server has subscribed the long poll to the user's streams. */
export async function startLongPoll({ postgres }: Scenario, { client }: ApiUser) {
  let page = (await pullRecords({ client })).data;
  while (page.hasMore) {
    page = (await pullRecords({ client, query: { since: page.cursor! } })).data;
  }
  // The server reads `streams` after it subscribes, so a wait for this lock shows the subscription.
  const lock = await postgres.lockTable('streams', 'access exclusive');
  const reply = waitForChanges({ client, query: { since: page.cursor! } });
  await lock.waitForBlockedQuery();
  await lock.release();
  return { readReply: async () => (await reply).data };
}

/** Makes a push wait after it has written its records, and before it commits. */
export function blockPushes({ postgres }: Scenario) {
  return postgres.lockTable('processed_changes', 'exclusive');
}

function waitForMailJobs({ postgres }: Scenario) {
  return waitUntil('no mail job remains', async () => {
    const jobs = await postgres.runQuery(
      "select from graphile_worker.jobs where task_identifier in ('send_invitation', 'send_sign_in_code')",
    );
    return jobs.length === 0;
  });
}

/** Returns the mail to `email` once the queue has sent everything. */
export async function waitForMail(scenario: Scenario, email: string) {
  await waitForMailJobs(scenario);
  const mails = await listMails(scenario.mailServer.inboxUrl);
  return mails.filter(mail => mail.to[0]?.address === email);
}

/** Skips the minute for which a worker that holds a job may miss its heartbeats. */
export function expireHeartbeats({ postgres }: Scenario) {
  return postgres.runQuery(
    `update job_workers set heartbeat_at = heartbeat_at - interval '1 minute'
     where id in (select locked_by from graphile_worker.jobs)`,
  );
}

/** Replaces the mail server with one that accepts connections and never replies. */
export async function stallMailServer(scenario: Scenario) {
  const { mailServer } = scenario;
  await waitForMailJobs(scenario);
  await mailServer.stop();
  const sockets: Socket[] = [];
  const server = createServer(socket => sockets.push(socket));
  await once(server.listen(mailServer.smtpPort, '127.0.0.1'), 'listening');
  return {
    waitForConnection: () => waitUntil('a job connects to SMTP', () => sockets.length > 0),
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
