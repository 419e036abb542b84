import {
  createGroup,
  createProject,
  inviteUser,
  removeUser,
  restoreUser,
  updateUser,
} from '@rondel/api-client';
import type { Group, Project, TemplateContent, TemplateVersion, User } from '@rondel/domain';
import { buildProject, buildTemplate } from '@rondel/domain/testing';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import type { ApiUser } from '../../dev/support/ApiUser';
import { createOrganisation } from '../../dev/support/createOrganisation';
import { takeSignInCode } from '../../dev/support/mailInbox';
import { startTemporaryServer, type TemporaryServer } from '../../dev/support/temporaryServer';
import type { ServerConnection } from './TestDevice';

const START_TIMEOUT_MS = 120_000;
/** The CLI takes seconds to create an organisation, and each use adds users that every phone pulls. */
const USES_PER_ORGANISATION = 25;

type Awaitable<Value> = Value | Promise<Value>;

/** An organisation on either server, with its administrator's operations. Tests may share it. */
export interface TestServer extends ServerConnection {
  createGroup: (name: string) => Awaitable<Group>;
  inviteUser: (user: Pick<User, 'role' | 'groupIds'>) => Awaitable<User>;
  updateUser: (userId: string, update: Pick<User, 'groupIds'>) => Awaitable<unknown>;
  setUserRemoved: (userId: string, isRemoved: boolean) => Awaitable<unknown>;
  publishTemplate: (content: TemplateContent) => Awaitable<TemplateVersion>;
  createProject: (project: Pick<Project, 'groupIds' | 'templateIds'>) => Awaitable<Project>;
}

export type GetTestServer = () => Promise<TestServer>;

const generateEmail = () => `${randomUUID()}@plant.test`;

export async function createTestServer(
  server: Pick<TemporaryServer, 'apiUrl' | 'inboxUrl' | 'serverEnvironment'>,
): Promise<TestServer & { admin: ApiUser }> {
  // Unread invitations would slow down every later search for a sign-in code.
  await axios.delete(`${server.inboxUrl}/api/email/all`);
  const admin = await createOrganisation(server, 'Test Plant', {
    email: generateEmail(),
    displayName: 'Plant Admin',
  });
  const { client } = admin;
  return {
    admin,
    apiUrl: server.apiUrl,
    httpAdapter: axios.getAdapter('http'),
    takeSignInCode: address => takeSignInCode(server.inboxUrl, address),
    createGroup: async name => (await createGroup({ client, body: { name, memberIds: [] } })).data,
    inviteUser: async user => {
      const body = { ...user, email: generateEmail(), displayName: 'Team Member' };
      return (await inviteUser({ client, body })).data;
    },
    updateUser: (id, body) => updateUser({ client, path: { id }, body }),
    setUserRemoved: (id, isRemoved) =>
      isRemoved ? removeUser({ client, path: { id } }) : restoreUser({ client, path: { id } }),
    publishTemplate: async content =>
      buildTemplate({ ...content, templateId: await admin.publishTemplate(content) }),
    createProject: async project =>
      (await createProject({ client, body: buildProject(project) })).data,
  };
}

/** Declares the same tests for each server. The real one needs PostgreSQL and a built server. */
export function describeEachServer(
  declareTests: (getServer: GetTestServer, isReal: boolean) => void,
) {
  describe('in-memory server', () => {
    // Small pages make most pulls span several.
    declareTests(async () => Object.assign(new InMemoryServer(), { pageRecordCount: 12 }), false);
  });

  describe('real server', () => {
    let server: TemporaryServer;
    let organisation: TestServer;
    let useCount = 0;
    beforeAll(async () => {
      server = await startTemporaryServer();
    }, START_TIMEOUT_MS);
    afterAll(() => server.stop());

    declareTests(async () => {
      if (useCount % USES_PER_ORGANISATION === 0) {
        organisation = await createTestServer(server);
      }
      useCount += 1;
      return organisation;
    }, true);
  });
}
