import { buildChange, type ChangeInput } from '@rondel/domain';
import { buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { SyncApi } from '../support/SyncApi';
import type { GetTestServer } from '../support/testServers';

export function buildChanges(...inputs: ChangeInput[]) {
  return inputs.map(input => buildChange(input, randomUUID(), new Date().toISOString()));
}

/** Creates a project with one signed-in operator, and the key of a form that does not exist yet. */
export async function createProjectTeam(getServer: GetTestServer) {
  const server = await getServer();
  const groupIds = [(await server.createGroup(`Crew ${randomUUID()}`)).id];
  const { templateId } = await server.publishTemplate(
    buildTemplateContent({ rules: [buildRule()] }),
  );
  const { id: projectId } = await server.createProject({ groupIds, templateIds: [templateId] });
  const signInUser = async (userGroupIds: string[]) =>
    SyncApi.signIn(server, await server.inviteUser({ role: 'operator', groupIds: userGroupIds }));
  return {
    server,
    groupIds,
    projectId,
    form: { id: randomUUID(), projectId, templateId },
    operator: await signInUser(groupIds),
    signInColleague: () => signInUser(groupIds),
    signInNonMember: () => signInUser([]),
  };
}
