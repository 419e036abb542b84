import type { EntitlementService, OrganisationReader } from '@/platform/entitlementService';

/** Follows the organisation record unless `isLapsed` overrides it. */
export function createFakeEntitlementService(
  readOrganisation: OrganisationReader,
  isLapsed: () => boolean,
): EntitlementService {
  return {
    getStatus: async () => (isLapsed() ? 'lapsed' : ((await readOrganisation())?.plan ?? 'active')),
  };
}
