import type { User } from '@rondel/domain';

/** The seeded users. Their sign-in codes arrive in the local mail inbox and in the preview's toolbar. */
export const TEST_LOGINS = {
  admin: { email: 'admin@example.com', displayName: 'Demo Admin', role: 'admin' },
  lead: { email: 'lead@example.com', displayName: 'Demo Lead', role: 'lead' },
  operator: { email: 'operator@example.com', displayName: 'Demo Operator', role: 'operator' },
  operator2: { email: 'operator2@example.com', displayName: 'Night Shift', role: 'operator' },
} satisfies Record<string, Pick<User, 'email' | 'displayName' | 'role'>>;
