import { issueApiKey } from '../../support/test-api-key.js';
import { ADMIN, ADMIN_LIST, ADMIN_RECORD, ADMIN_REFERENCE } from '../policies.js';
import type { Tenant } from '../tenant.js';
import type { OperationRows } from './operation-row.js';

export function buildExportRequest({ projectId, equipmentId }: Tenant) {
  return { query: { format: 'csv', projectId, equipmentId } };
}

function buildWebhook({ webhookUrl }: Tenant) {
  return {
    name: 'Maintenance system',
    url: webhookUrl,
    eventTypes: ['action.reopened'],
    isEnabled: true,
  };
}

/** Keeps the organisation under its limit on webhooks. */
async function deleteWebhooks({ admin }: Tenant) {
  for (const { id } of (await admin.http.get('/admin/webhooks')).body.items) {
    await admin.http.delete(`/admin/webhooks/${id}`).expect(204);
  }
}

async function addressNewWebhook(tenant: Tenant) {
  await deleteWebhooks(tenant);
  const { id } = await tenant.createResource('/admin/webhooks', buildWebhook(tenant));
  return { path: { id } };
}

async function createDelivery(tenant: Tenant) {
  const { path } = await addressNewWebhook(tenant);
  await tenant.createResource(`/admin/webhooks/${path.id}/test`);
  return (await tenant.admin.http.get('/admin/webhook-deliveries')).body.items[0];
}

async function addressNewDelivery(tenant: Tenant) {
  return { path: { id: (await createDelivery(tenant)).id } };
}

export const INTEGRATION_ROWS: OperationRows = {
  listApiKeys: [ADMIN],
  issueApiKey: [
    ADMIN_REFERENCE,
    ({ projectId }) => ({
      body: { name: 'Reporting', permission: 'read', projectIds: [projectId] },
    }),
  ],
  revokeApiKey: [
    ADMIN_RECORD,
    async ({ server, admin }) => ({ path: { id: (await issueApiKey(server, admin)).id } }),
  ],

  exportForms: [ADMIN_LIST, buildExportRequest],
  exportActions: [ADMIN_LIST, buildExportRequest],

  listWebhooks: [ADMIN],
  createWebhook: [
    ADMIN,
    async tenant => {
      await deleteWebhooks(tenant);
      return { body: buildWebhook(tenant) };
    },
  ],
  updateWebhook: [
    ADMIN_RECORD,
    async tenant => ({ ...(await addressNewWebhook(tenant)), body: buildWebhook(tenant) }),
  ],
  deleteWebhook: [ADMIN_RECORD, addressNewWebhook],
  replaceWebhookSecret: [ADMIN_RECORD, addressNewWebhook],
  sendTestEvent: [ADMIN_RECORD, addressNewWebhook],
  listDeliveries: [
    ADMIN_LIST,
    async tenant => ({ query: { webhookId: (await createDelivery(tenant)).webhookId } }),
  ],
  getDelivery: [ADMIN_RECORD, addressNewDelivery],
  redeliverEvent: [ADMIN_RECORD, addressNewDelivery],
};
