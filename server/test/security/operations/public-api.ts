import { randomUUID } from 'node:crypto';
import {
  KEY_LIST,
  KEY_ORGANISATION_UPDATE,
  KEY_ORGANISATION_UPSERT,
  KEY_RECORD,
  KEY_UPDATE,
  KEY_UPSERT,
} from '../policies.js';
import type { Tenant } from '../tenant.js';
import { addressNewUser, buildEquipment, buildInvitation, buildProject } from './administration.js';
import { buildExportRequest } from './integrations.js';
import {
  addressAction,
  addressForm,
  addressProject,
  filterByProject,
  FUTURE_INSTANT,
  type OperationRows,
} from './operation-row.js';
import { addressNewStep } from './planning.js';

function buildWrite(body: object, id?: string) {
  return {
    path: id ? { id } : {},
    headers: { 'Idempotency-Key': randomUUID() },
    body: { externalId: randomUUID(), ...body },
  };
}

function buildForm({ equipmentId, operator }: Tenant) {
  return { equipmentId, assigneeId: operator.id, dueAt: FUTURE_INSTANT, answers: { seal: 'yes' } };
}

function buildAction({ operator }: Tenant) {
  return { title: 'Order a seal', assigneeId: operator.id, dueAt: FUTURE_INSTANT };
}

function buildStep({ formId }: Tenant) {
  return { title: 'Isolate the pump', plannedAt: FUTURE_INSTANT, formId };
}

export const PUBLIC_API_ROWS: OperationRows = {
  'v1.listForms': [KEY_LIST, filterByProject],
  'v1.getForm': [KEY_RECORD, addressForm],
  'v1.downloadFormPdf': [KEY_RECORD, addressForm],
  'v1.upsertForm': [
    KEY_UPSERT,
    tenant =>
      buildWrite({
        ...buildForm(tenant),
        projectId: tenant.projectId,
        templateId: tenant.templateId,
      }),
  ],
  'v1.updateForm': [
    KEY_UPDATE,
    async tenant => buildWrite(buildForm(tenant), (await tenant.project.createDraft()).id),
  ],

  'v1.listActions': [KEY_LIST, ({ projectId, formId }) => ({ query: { projectId, formId } })],
  'v1.getAction': [KEY_RECORD, addressAction],
  'v1.upsertAction': [
    KEY_UPSERT,
    tenant =>
      buildWrite({
        ...buildAction(tenant),
        projectId: tenant.projectId,
        equipmentId: tenant.equipmentId,
      }),
  ],
  'v1.updateAction': [KEY_UPDATE, tenant => buildWrite(buildAction(tenant), tenant.actionId)],
  'v1.markActionDone': [
    KEY_UPDATE,
    async ({ project }) => {
      const { actions } = await project.signForm({ seal: 'no' });
      return { path: { id: actions[0]!.id }, body: { comment: 'Seal replaced' } };
    },
  ],

  'v1.listProjects': [KEY_LIST],
  'v1.getProject': [KEY_RECORD, addressProject],
  'v1.upsertProject': [KEY_ORGANISATION_UPSERT, tenant => buildWrite(buildProject(tenant))],
  'v1.updateProject': [
    KEY_ORGANISATION_UPDATE,
    async tenant => buildWrite(buildProject(tenant), (await tenant.createTeamProject()).id),
  ],

  'v1.listEquipment': [KEY_LIST, filterByProject],
  'v1.getEquipment': [KEY_RECORD, ({ equipmentId }) => ({ path: { id: equipmentId } })],
  'v1.upsertEquipment': [
    KEY_UPSERT,
    ({ projectId }) => buildWrite({ ...buildEquipment(), projectId }),
  ],
  'v1.updateEquipment': [
    KEY_UPDATE,
    ({ equipmentId }) => buildWrite(buildEquipment(), equipmentId),
  ],

  'v1.listExecutionSteps': [KEY_LIST, filterByProject],
  'v1.getExecutionStep': [
    KEY_RECORD,
    async tenant => ({ path: { id: (await addressNewStep(tenant)).path.id } }),
  ],
  'v1.upsertExecutionStep': [
    KEY_UPSERT,
    tenant => buildWrite({ ...buildStep(tenant), projectId: tenant.projectId }),
  ],
  'v1.updateExecutionStep': [
    KEY_UPDATE,
    async tenant => buildWrite(buildStep(tenant), (await addressNewStep(tenant)).path.id),
  ],

  'v1.listUsers': [KEY_LIST],
  'v1.getUser': [KEY_RECORD, ({ operator }) => ({ path: { id: operator.id } })],
  'v1.upsertUser': [KEY_ORGANISATION_UPSERT, tenant => buildWrite(buildInvitation(tenant))],
  'v1.updateUser': [
    KEY_ORGANISATION_UPDATE,
    async tenant =>
      buildWrite(
        { displayName: 'Day Lead', groupIds: [tenant.groupId], isRemoved: false },
        (await addressNewUser(tenant)).path.id,
      ),
  ],

  'v1.listTemplates': [KEY_LIST],
  'v1.getTemplate': [KEY_RECORD, ({ templateId }) => ({ path: { id: templateId } })],
  'v1.listGroups': [KEY_LIST],
  'v1.listChanges': [KEY_LIST, filterByProject],
  'v1.listAuditEvents': [
    KEY_LIST,
    ({ projectId, formId }) => ({ query: { projectId, entityId: formId } }),
  ],
  'v1.downloadMedia': [KEY_RECORD, ({ mediaId }) => ({ path: { id: mediaId } })],
  'v1.exportForms': [KEY_LIST, buildExportRequest],
  'v1.exportActions': [KEY_LIST, buildExportRequest],
};
