import { OrganisationsService } from '../../src/organisations/organisations.service.js';
import { issueApiKey } from '../support/test-api-key.js';
import {
  createGroup,
  createOrganisation,
  createProject,
  inviteAndSignIn,
} from '../support/test-organisation.js';
import type { OpenApiOperation } from './openapi-operations.js';
import type { Tenant } from './tenant.js';

export const CALLER_NAMES = [
  'anonymous',
  'refreshToken',
  'operator',
  'lead',
  'administrator',
  'otherGroup',
  'otherOrganisation',
  'removedUser',
  'lapsedOrganisation',
  'readKey',
  'writeKey',
  'projectKey',
  'otherProjectKey',
  'otherOrganisationKey',
  'revokedKey',
  'lapsedOrganisationKey',
] as const;

export type CallerName = (typeof CALLER_NAMES)[number];

/** Returns the bearer token of each kind of caller, as seen from `tenant`. */
export async function createCallerTokens(
  tenant: Tenant,
  otherTenant: Tenant,
): Promise<Record<CallerName, string | null>> {
  const { server, admin, groupId } = tenant;
  const otherGroupLead = await inviteAndSignIn(server, admin, 'lead', [await createGroup(admin)]);
  const removedAdmin = await inviteAndSignIn(server, admin, 'admin', [groupId]);
  await admin.http.post(`/admin/users/${removedAdmin.id}/remove`).expect(200);
  const lapsedAdmin = await createOrganisation(server);
  const lapsedKey = await issueApiKey(server, lapsedAdmin);
  await server.app.get(OrganisationsService).setPlan(lapsedAdmin.orgId, 'lapsed');
  const revokedKey = await issueApiKey(server, admin);
  await admin.http.delete(`/admin/api-keys/${revokedKey.id}`).expect(204);
  const issueProjectKey = async (projectId: string) =>
    (await issueApiKey(server, admin, { projectIds: [projectId] })).secret;

  return {
    anonymous: null,
    refreshToken: admin.authSession.refreshToken,
    operator: tenant.operator.authSession.accessToken,
    lead: tenant.lead.authSession.accessToken,
    administrator: admin.authSession.accessToken,
    otherGroup: otherGroupLead.authSession.accessToken,
    otherOrganisation: otherTenant.admin.authSession.accessToken,
    removedUser: removedAdmin.authSession.accessToken,
    lapsedOrganisation: lapsedAdmin.authSession.accessToken,
    readKey: (await issueApiKey(server, admin, { permission: 'read' })).secret,
    writeKey: tenant.apiKey,
    projectKey: await issueProjectKey(tenant.projectId),
    otherProjectKey: await issueProjectKey((await createProject(admin)).id),
    otherOrganisationKey: otherTenant.apiKey,
    revokedKey: revokedKey.secret,
    lapsedOrganisationKey: lapsedKey.secret,
  };
}

/** Returns the tenant's token with the most rights over `operation`. */
export function getOwnerToken(tenant: Tenant, operation: OpenApiOperation) {
  return operation.id.startsWith('v1.') ? tenant.apiKey : tenant.admin.authSession.accessToken;
}
