import { randomUUID } from 'node:crypto';
import {
  buildProjectInput,
  createGroup,
  generateEmail,
  inviteAndSignIn,
} from '../../support/test-organisation.js';
import { ADMIN, ADMIN_LIST, ADMIN_RECORD, ADMIN_REFERENCE } from '../policies.js';
import type { Tenant } from '../tenant.js';
import {
  addressProject,
  addressProjectList,
  FUTURE_INSTANT,
  type OperationRows,
} from './operation-row.js';

export function buildInvitation({ groupId }: Tenant) {
  const email = generateEmail('lead');
  return { email, displayName: 'Night Lead', role: 'lead', locale: 'fr', groupIds: [groupId] };
}

export async function addressNewUser(tenant: Tenant) {
  const { id } = await tenant.createResource('/admin/users', buildInvitation(tenant));
  return { path: { id } };
}

function buildGroup({ lead }: Tenant) {
  return { name: `Crew ${randomUUID()}`, memberIds: [lead.id] };
}

export function buildProject({ groupId, templateId }: Tenant) {
  return buildProjectInput({
    endDate: '2099-12-31',
    groupIds: [groupId],
    templateIds: [templateId],
  });
}

export function buildEquipment() {
  return { tag: `P-${randomUUID()}`, name: 'Feed pump', location: 'Bay 2' };
}

export const ADMINISTRATION_ROWS: OperationRows = {
  getOptions: [ADMIN],

  listUsers: [ADMIN_LIST, ({ groupId }) => ({ query: { groupId } })],
  inviteUser: [ADMIN_REFERENCE, tenant => ({ body: buildInvitation(tenant) })],
  inviteUsers: [ADMIN_REFERENCE, tenant => ({ body: { invitations: [buildInvitation(tenant)] } })],
  resendInvitation: [ADMIN_RECORD, addressNewUser],
  updateUser: [
    ADMIN_RECORD,
    async tenant => ({
      ...(await addressNewUser(tenant)),
      body: { displayName: 'Day Lead', role: 'lead', groupIds: [tenant.groupId] },
    }),
  ],
  removeUser: [ADMIN_RECORD, addressNewUser],
  restoreUser: [
    ADMIN_RECORD,
    async tenant => {
      const { path } = await addressNewUser(tenant);
      await tenant.admin.http.post(`/admin/users/${path.id}/remove`).expect(200);
      return { path };
    },
  ],
  listUserDevices: [ADMIN_LIST, ({ operator }) => ({ path: { id: operator.id } })],
  revokeUserDevice: [
    ADMIN_RECORD,
    async ({ server, admin }) => {
      const { id } = await inviteAndSignIn(server, admin, 'operator', []);
      const { items } = (await admin.http.get(`/admin/users/${id}/devices`)).body;
      return { path: { id, authSessionId: items[0].id } };
    },
  ],

  listGroups: [ADMIN],
  createGroup: [ADMIN_REFERENCE, tenant => ({ body: buildGroup(tenant) })],
  updateGroup: [
    ADMIN_RECORD,
    async tenant => ({ path: { id: await createGroup(tenant.admin) }, body: buildGroup(tenant) }),
  ],
  deleteGroup: [ADMIN_RECORD, async ({ admin }) => ({ path: { id: await createGroup(admin) } })],

  listProjects: [ADMIN_LIST, ({ groupId }) => ({ query: { groupId } })],
  getProject: [ADMIN_RECORD, addressProject],
  createProject: [ADMIN_REFERENCE, tenant => ({ body: buildProject(tenant) })],
  updateProject: [
    ADMIN_RECORD,
    async tenant => ({
      path: { id: (await tenant.createTeamProject()).id },
      body: buildProject(tenant),
    }),
  ],
  assignForm: [
    ADMIN_RECORD,
    ({ projectId, templateId, equipmentId, operator }) => ({
      path: { id: projectId },
      body: { templateId, equipmentId, assigneeId: operator.id, dueAt: FUTURE_INSTANT },
    }),
  ],
  listOpenWork: [ADMIN_LIST, addressProjectList],
  reassignWork: [
    ADMIN_RECORD,
    async ({ project, lead }) => ({
      path: { projectId: project.id },
      body: { ids: [(await project.createDraft()).id], assigneeId: lead.id },
    }),
  ],

  listEquipment: [ADMIN_LIST, addressProjectList],
  createEquipment: [
    ADMIN_RECORD,
    ({ projectId }) => ({ path: { projectId }, body: buildEquipment() }),
  ],
  importEquipment: [
    ADMIN_RECORD,
    ({ projectId }) => ({ path: { projectId }, body: { rows: [buildEquipment()] } }),
  ],
  updateEquipment: [
    ADMIN_RECORD,
    async ({ project }) => ({
      path: { projectId: project.id, id: await project.addEquipment(randomUUID()) },
      body: { ...buildEquipment(), isRetired: true },
    }),
  ],

  getStudioSettings: [ADMIN],
  uploadLogo: [ADMIN, ({ image }) => ({ file: image })],
  updateStudioSettings: [
    ADMIN_REFERENCE,
    async ({ admin, image }) => {
      const upload = admin.http
        .post('/admin/studio/logo')
        .attach('file', image.content, image.name);
      const body = {
        name: 'Test Plant',
        logoMediaId: (await upload.expect(201)).body.id,
        primaryColor: '#1D4ED8',
        homeTiles: ['due_today', 'overdue'],
        reportHeader: 'North plant',
        reportFooter: 'Controlled copy',
      };
      return { body };
    },
  ],
};
