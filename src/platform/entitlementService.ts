import type { Organisation, Plan } from '@rondel/domain';

export interface EntitlementService {
  getStatus: () => Promise<Plan>;
}

/** Resolves to null before the first sync. */
export type OrganisationReader = () => Promise<Organisation | null>;
