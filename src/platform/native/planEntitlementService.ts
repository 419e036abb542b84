import type { EntitlementService, OrganisationReader } from '../entitlementService';

/** Before the first sync the plan counts as active, because the server refuses a lapsed sign-in. */
export function createPlanEntitlementService(
  readOrganisation: OrganisationReader,
): EntitlementService {
  return { getStatus: async () => (await readOrganisation())?.plan ?? 'active' };
}
