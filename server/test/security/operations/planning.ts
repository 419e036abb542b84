import { randomUUID } from 'node:crypto';
import { ADMIN, ADMIN_LIST, ADMIN_RECORD, ADMIN_REFERENCE } from '../policies.js';
import type { Tenant } from '../tenant.js';
import { addressProjectList, FUTURE_INSTANT, type OperationRows } from './operation-row.js';

function buildPlan({ templateId }: Tenant) {
  const steps = [{ title: 'Inspect', templateId, role: 'operator', dayOffset: 1 }];
  return { name: `Plan ${randomUUID()}`, steps };
}

async function addressNewPlan(tenant: Tenant) {
  const { id } = await tenant.createResource('/admin/control-plans', buildPlan(tenant));
  return { path: { id } };
}

function buildStep({ formId }: Tenant) {
  return { title: 'Isolate the pump', plannedAt: FUTURE_INSTANT, linkedSubmissionId: formId };
}

function buildSchedule({ templateId, equipmentId, operator }: Tenant) {
  const recurrence = { frequency: 'monthly', dayOfMonth: 15, times: ['06:00'] };
  return { templateId, equipmentId, assigneeId: operator.id, recurrence, isPaused: true };
}

export async function addressNewStep(tenant: Tenant) {
  const { projectId, createResource } = tenant;
  const { id } = await createResource(`/admin/projects/${projectId}/steps`, buildStep(tenant));
  return { path: { projectId, id } };
}

async function addressNewSchedule(tenant: Tenant) {
  const { projectId, createResource } = tenant;
  const { id } = await createResource(
    `/admin/projects/${projectId}/schedules`,
    buildSchedule(tenant),
  );
  return { path: { projectId, id } };
}

async function addressNewDocument({ admin, projectId, image }: Tenant) {
  const { body } = await admin.http
    .post(`/admin/projects/${projectId}/documents`)
    .query({ title: `Drawing ${randomUUID()}` })
    .attach('file', image.content, image.name)
    .expect(201);
  return { path: { projectId, id: body.id } };
}

export const PLANNING_ROWS: OperationRows = {
  listControlPlans: [ADMIN],
  getControlPlan: [ADMIN_RECORD, addressNewPlan],
  createControlPlan: [ADMIN_REFERENCE, tenant => ({ body: buildPlan(tenant) })],
  updateControlPlan: [
    ADMIN_RECORD,
    async tenant => ({
      ...(await addressNewPlan(tenant)),
      body: { ...buildPlan(tenant), revision: 1 },
    }),
  ],
  deleteControlPlan: [ADMIN_RECORD, addressNewPlan],
  applyControlPlan: [
    ADMIN_RECORD,
    async tenant => ({
      ...(await addressNewPlan(tenant)),
      body: { projectId: tenant.projectId, startDate: '2099-01-01', dueTime: '08:00' },
    }),
  ],

  listExecutionSteps: [ADMIN_LIST, addressProjectList],
  createExecutionStep: [
    ADMIN_RECORD,
    tenant => ({ path: { projectId: tenant.projectId }, body: buildStep(tenant) }),
  ],
  updateExecutionStep: [
    ADMIN_RECORD,
    async tenant => ({ ...(await addressNewStep(tenant)), body: buildStep(tenant) }),
  ],
  deleteExecutionStep: [ADMIN_RECORD, addressNewStep],

  listSchedules: [ADMIN_RECORD, addressProjectList],
  createSchedule: [
    ADMIN_RECORD,
    tenant => ({ path: { projectId: tenant.projectId }, body: buildSchedule(tenant) }),
  ],
  updateSchedule: [
    ADMIN_RECORD,
    async tenant => ({ ...(await addressNewSchedule(tenant)), body: buildSchedule(tenant) }),
  ],
  deleteSchedule: [ADMIN_RECORD, addressNewSchedule],

  listDocuments: [ADMIN_LIST, addressProjectList],
  getDocument: [ADMIN_RECORD, addressNewDocument],
  createDocument: [
    ADMIN_RECORD,
    ({ projectId, image }) => ({
      path: { projectId },
      query: { title: `Drawing ${randomUUID()}` },
      file: image,
    }),
  ],
  reviseDocument: [
    ADMIN_RECORD,
    async tenant => ({ ...(await addressNewDocument(tenant)), file: tenant.image }),
  ],
  renameDocument: [
    ADMIN_RECORD,
    async tenant => ({ ...(await addressNewDocument(tenant)), body: { title: randomUUID() } }),
  ],
  deleteDocument: [ADMIN_RECORD, addressNewDocument],
};
