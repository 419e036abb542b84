import { WEBHOOK_EVENT_TYPES, type WebhookEventType } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { eq, sql } from 'drizzle-orm';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { serverConfig } from '../../src/config/server-config.js';
import { Database } from '../../src/database/database.js';
import { webhookDeliveries } from '../../src/database/schema/webhooks.js';
import { enqueueOverdueEvents } from '../../src/webhooks/overdue-events.js';
import { WebhookDispatcher } from '../../src/webhooks/webhook-dispatcher.js';
import type { Delivery } from '../../src/webhooks/webhooks.schemas.js';
import { issueApiKey } from '../support/test-api-key.js';
import { createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, getDaysAgo, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

// One test makes a request fail on purpose.
const server = await startTestServer({
  WEBHOOK_ALLOW_PRIVATE_ADDRESSES: 'true',
  LOG_LEVEL: 'silent',
});
const team = await createTeam(server);
const { admin } = team;
const apiKey = await issueApiKey(server, admin);
const project = await TestProject.create(team);

/** Starts a loopback receiver and subscribes it until the test ends. It answers with `receiver.status`. */
async function createWebhook(
  eventTypes: readonly WebhookEventType[] = WEBHOOK_EVENT_TYPES,
  host = '127.0.0.1',
) {
  const receiver = {
    status: 204,
    requests: [] as { body: string; headers: Record<string, string> }[],
  };
  const listener = createServer(async (request, response) => {
    receiver.requests.push({
      body: await text(request),
      headers: request.headers as Record<string, string>,
    });
    response.writeHead(receiver.status, { location: '/moved' }).end();
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://${host}:${(listener.address() as AddressInfo).port}/events?token=hidden`;
  const input = { name: 'Receiver', url, eventTypes, isEnabled: true };
  const { id, secret } = (await admin.http.post('/admin/webhooks').send(input).expect(201)).body;
  onTestFinished(async () => {
    await admin.http.delete(`/admin/webhooks/${id}`).expect(204);
    listener.close();
  });
  return { id, secret, input, receiver };
}

async function listDeliveries(webhook: { id: string }): Promise<Delivery[]> {
  return (
    await admin.http
      .get('/admin/webhook-deliveries')
      .query({ webhookId: webhook.id, order: 'asc' })
      .expect(200)
  ).body.items;
}

async function listEventTypes(webhook: { id: string }) {
  return (await listDeliveries(webhook)).map(delivery => delivery.eventType);
}

/** Returns the webhook's first delivery once it has `attemptCount` attempts. */
function waitForAttempts(webhook: { id: string }, attemptCount: number) {
  return vi.waitFor(
    async () => {
      const [delivery] = await listDeliveries(webhook);
      expect(delivery?.attempts).toHaveLength(attemptCount);
      return delivery!;
    },
    { timeout: 15_000, interval: 100 },
  );
}

async function sendTestEvent(webhook: { id: string }) {
  await admin.http.post(`/admin/webhooks/${webhook.id}/test`).expect(202);
  return waitForAttempts(webhook, 1);
}

/** Makes a pending delivery due with no job for it, as a crash would. */
async function resumeDelivery(id: string, failureCount: number) {
  await server.db
    .update(webhookDeliveries)
    .set({ nextAttemptAt: getDaysAgo(1), failureCount })
    .where(eq(webhookDeliveries.id, id));
  await server.app.get(WebhookDispatcher).resumeDueWebhooks();
}

function createAction(dueAt = getDaysAgo(-1)) {
  return apiKey.http
    .post('/v1/actions')
    .send({ projectId: project.id, title: 'Refit the guard', dueAt });
}

function checkOverdueActions() {
  return server.app.get(Database).runTransaction(enqueueOverdueEvents);
}

describe('events', () => {
  it('follows a form from signing to the verification of its action', async () => {
    const webhook = await createWebhook();

    const { actions } = await project.signForm({ seal: 'no' });
    await project.closeAction(actions[0]!, getDaysAgo(0));

    expect(await listEventTypes(webhook)).toEqual([
      'form.submitted',
      'form.signed',
      'action.created',
      'action.done',
      'action.verified',
    ]);
  });

  it('sends form.signed only with the countersignature that a form needs', async () => {
    const template = buildTemplateContent({ requiresCountersign: true });
    const strictProject = await TestProject.create(team, { template });
    const webhook = await createWebhook(['form.signed']);

    await strictProject.countersignForm(await strictProject.signForm());

    await waitForAttempts(webhook, 1);
    expect(JSON.parse(webhook.receiver.requests[0]!.body).data.signatures).toMatchObject([
      { role: 'signer' },
      { role: 'countersigner' },
    ]);
  });

  it('sends one event for a form and its nested forms', async () => {
    const roundProject = await TestProject.create(team, {
      template: buildRoundTemplate(team.templateId),
    });
    const webhook = await createWebhook(['form.signed']);

    await roundProject.signRound([{ seal: 'yes' }]);

    expect(await listEventTypes(webhook)).toEqual(['form.signed']);
  });

  it('reports a reopened action', async () => {
    const { body: action } = await createAction();
    await apiKey.http.post(`/v1/actions/${action.id}/done`).send({ comment: 'Refitted' });
    const webhook = await createWebhook();

    await team.lead.pushChanges({
      type: 'action.transition',
      projectId: project.id,
      entityId: action.id,
      payload: { status: 'reopened', comment: 'Still loose', photo: null, doneChangeId: null },
    });

    expect(await listEventTypes(webhook)).toEqual(['action.reopened']);
  });

  it('reports an overdue action once', async () => {
    const webhook = await createWebhook(['action.overdue']);
    await createAction(getDaysAgo(1));

    await checkOverdueActions();
    await checkOverdueActions();

    expect(await listEventTypes(webhook)).toEqual(['action.overdue']);
  });

  it('leaves out the actions that were overdue before the webhook existed', async () => {
    await createAction(getDaysAgo(1));
    const webhook = await createWebhook(['action.overdue']);

    await checkOverdueActions();

    expect(await listEventTypes(webhook)).toEqual([]);
  });

  it('enqueues nothing for a write that rolls back', async () => {
    const webhook = await createWebhook();
    await server.db.execute(sql`alter table idempotency_keys add check (key <> 'unstorable')`);

    await createAction().set('Idempotency-Key', 'unstorable').expect(500);

    expect(await listEventTypes(webhook)).toEqual([]);
  });

  it('enqueues nothing for a paused webhook', async () => {
    const webhook = await createWebhook();
    await admin.http
      .put(`/admin/webhooks/${webhook.id}`)
      .send({ ...webhook.input, isEnabled: false })
      .expect(204);

    await createAction().expect(201);

    expect(await listEventTypes(webhook)).toEqual([]);
  });
});

describe('delivery', () => {
  it('signs a body that holds the same form as the API', async () => {
    const webhook = await createWebhook(['form.signed']);
    const form = await project.signForm();
    await waitForAttempts(webhook, 1);
    const { body, headers } = webhook.receiver.requests[0]!;

    const event = new Webhook(webhook.secret).verify(body, headers);

    const { body: data } = await apiKey.http.get(`/v1/forms/${form.id}`);
    expect(event).toEqual({ type: 'form.signed', timestamp: data.signedAt, data });
  });

  it('schedules the first retry five seconds after a failure', async () => {
    const webhook = await createWebhook();
    webhook.receiver.status = 503;

    const { attempts, nextAttemptAt } = await sendTestEvent(webhook);

    const failedAt = Date.parse(attempts[0]!.at) + attempts[0]!.durationMs;
    expect(Date.parse(nextAttemptAt!) - failedAt).toBe(5000);
  });

  it('resumes a delivery whose job was lost', async () => {
    const webhook = await createWebhook();
    webhook.receiver.status = 503;
    const { id } = await sendTestEvent(webhook);
    webhook.receiver.status = 200;

    await resumeDelivery(id, 1);

    expect((await waitForAttempts(webhook, 2)).status).toBe('succeeded');
  });

  it('gives up at the tenth failure', async () => {
    const webhook = await createWebhook();
    webhook.receiver.status = 503;

    await resumeDelivery((await sendTestEvent(webhook)).id, 9);

    expect((await waitForAttempts(webhook, 2)).status).toBe('failed');
  });

  it('redelivers under the same webhook-id', async () => {
    const webhook = await createWebhook();
    const { id } = await sendTestEvent(webhook);

    await admin.http.post(`/admin/webhook-deliveries/${id}/redeliver`).expect(202);

    await waitForAttempts(webhook, 2);
    expect(webhook.receiver.requests.map(({ headers }) => headers['webhook-id'])).toEqual([id, id]);
  });

  it('follows no redirect', async () => {
    const webhook = await createWebhook();
    webhook.receiver.status = 307;

    const { attempts } = await sendTestEvent(webhook);

    expect(attempts).toMatchObject([{ outcome: 'http_error', responseStatus: 307 }]);
  });

  it.each(['127.0.0.1', 'localhost'])(
    'refuses %s unless private addresses are allowed',
    async host => {
      const config = server.app.get(serverConfig.KEY);
      const setting = vi
        .spyOn(config, 'WEBHOOK_ALLOW_PRIVATE_ADDRESSES', 'get')
        .mockReturnValue(false);
      onTestFinished(() => setting.mockRestore());
      const webhook = await createWebhook(WEBHOOK_EVENT_TYPES, host);

      const delivery = await sendTestEvent(webhook);

      expect(delivery).toMatchObject({
        status: 'failed',
        attempts: [{ outcome: 'private_address' }],
      });
      expect(webhook.receiver.requests).toEqual([]);
    },
  );

  it("keeps a URL's token out of the audit trail", async () => {
    const webhook = await createWebhook();

    const { body } = await apiKey.http.get('/v1/audit-events').query({ entityId: webhook.id });

    expect(body.items[0].changes[0].newValue).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  });
});
