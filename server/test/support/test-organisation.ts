import type { Project, Role, TemplateContent } from '@rondel/domain';
import { buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { OrganisationsService } from '../../src/organisations/organisations.service.js';
import type { ProjectInput } from '../../src/projects/projects.schemas.js';
import type { TestServer } from './test-server.js';
import { signIn, type TestUser } from './test-user.js';

export function generateEmail(prefix: string) {
  return `${prefix}-${randomUUID().slice(0, 8)}@plant.test`;
}

/** Creates an empty organisation and returns its signed-in administrator. */
export async function createOrganisation(server: TestServer) {
  const adminEmail = generateEmail('admin');
  await server.app
    .get(OrganisationsService)
    .createOrganisation({ name: 'Test Plant', adminEmail, adminName: 'Test admin', locale: 'en' });
  return signIn(server, adminEmail);
}

export async function inviteAndSignIn(
  server: TestServer,
  admin: TestUser,
  role: Role,
  groupIds: string[],
) {
  const email = generateEmail(role);
  await admin.http
    .post('/admin/users')
    .send({ email, displayName: `Test ${role}`, role, groupIds })
    .expect(201);
  return signIn(server, email);
}

export async function createGroup(
  admin: TestUser,
  name = `Group ${randomUUID()}`,
): Promise<string> {
  return (await admin.http.post('/admin/groups').send({ name, memberIds: [] }).expect(201)).body.id;
}

/** Returns the template's id. */
export async function publishTemplate(admin: TestUser, content: TemplateContent): Promise<string> {
  const { id, revision } = (await admin.http.post('/admin/templates').send(content).expect(201))
    .body;
  await admin.http.post(`/admin/templates/${id}/publish`).send({ revision }).expect(200);
  return id;
}

export function buildProjectInput(overrides: Partial<ProjectInput> = {}): ProjectInput {
  return {
    name: 'Pump house',
    site: 'North plant',
    startDate: '2027-01-01',
    endDate: null,
    timeZone: 'UTC',
    groupIds: [],
    templateIds: [],
    ...overrides,
  };
}

export async function createProject(
  admin: TestUser,
  overrides: Partial<ProjectInput> = {},
): Promise<Project> {
  return (await admin.http.post('/admin/projects').send(buildProjectInput(overrides)).expect(201))
    .body;
}

export type TestTeam = Awaited<ReturnType<typeof createTeam>>;

/**
 * Creates an organisation with one group of a lead and an operator, and one template whose ternary
 * field `seal` raises an action on `no`. `createTeamProject` gives each test a project of its own.
 */
export async function createTeam(server: TestServer) {
  const admin = await createOrganisation(server);
  const groupId = await createGroup(admin);
  const [lead, operator, templateId] = await Promise.all([
    inviteAndSignIn(server, admin, 'lead', [groupId]),
    inviteAndSignIn(server, admin, 'operator', [groupId]),
    publishTemplate(admin, buildTemplateContent({ rules: [buildRule()] })),
  ]);
  const createTeamProject = (overrides: Partial<ProjectInput> = {}) =>
    createProject(admin, { groupIds: [groupId], templateIds: [templateId], ...overrides });
  return { admin, lead, operator, groupId, templateId, createTeamProject };
}
