import {
  assignForm,
  createGroup,
  createProject,
  type FormAssignment,
  type Invitation,
  inviteUser,
  type ProjectInput,
} from '@rondel/api-client';
import type { Role, TemplateContent, User } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { buildProject } from '@rondel/domain/testing';
import { ApiUser } from '../../dev/support/ApiUser';
import { createOrganisation } from '../../dev/support/createOrganisation';
import { getEnvironment } from './environment';

export function generateEmail(prefix: string) {
  return `${prefix}-${randomUUID().slice(0, 8)}@plant.test`;
}

/** An organisation that belongs to one test, set up through the CLI and the real API. */
export class TestOrganisation {
  private constructor(readonly admin: ApiUser) {}

  static async create() {
    const admin = { email: generateEmail('admin'), displayName: 'Plant Admin' };
    return new TestOrganisation(await createOrganisation(getEnvironment(), 'Test Plant', admin));
  }

  get id() {
    return this.admin.user.orgId;
  }

  get client() {
    return this.admin.client;
  }

  async createGroup(name: string) {
    return (await createGroup({ client: this.client, body: { name, memberIds: [] } })).data;
  }

  async inviteUser(role: Role, displayName: string, overrides: Partial<Invitation> = {}) {
    return (
      await inviteUser({
        client: this.client,
        body: { email: generateEmail(role), displayName, role, ...overrides },
      })
    ).data;
  }

  async createProject(overrides: Partial<ProjectInput> = {}) {
    const body = buildProject({ groupIds: [], templateIds: [], ...overrides });
    return (await createProject({ client: this.client, body })).data;
  }

  async assignForm(projectId: string, templateId: string, overrides: Partial<FormAssignment> = {}) {
    const body = { templateId, assigneeId: null, dueAt: null, ...overrides };
    return (await assignForm({ client: this.client, path: { id: projectId }, body })).data;
  }

  /** Creates the group "Maintenance" with an operator and a lead, and their project "Pump house". */
  async createTeam(template: TemplateContent) {
    const group = await this.createGroup('Maintenance');
    const groupIds = [group.id];
    const operator = await this.inviteUser('operator', 'Day Operator', { groupIds });
    const lead = await this.inviteUser('lead', 'Shift Lead', { groupIds });
    const templateId = await this.admin.publishTemplate(template);
    const project = await this.createProject({ groupIds, templateIds: [templateId] });
    return { group, operator, lead, templateId, project };
  }

  signInToApi(user: Pick<User, 'email'>) {
    return ApiUser.signIn(getEnvironment(), user.email);
  }
}
