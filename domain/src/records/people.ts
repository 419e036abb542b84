import type { Instant } from '../time.ts';

export const ROLES = ['operator', 'lead', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LOCALES = ['en', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

export const PLANS = ['active', 'lapsed'] as const;
export type Plan = (typeof PLANS)[number];

export const HOME_TILES = [
  'due_today',
  'overdue',
  'my_drafts',
  'to_countersign',
  'my_actions',
  'to_verify',
] as const;
export type HomeTile = (typeof HOME_TILES)[number];

export const DEFAULT_HOME_TILES: HomeTile[] = [
  'due_today',
  'overdue',
  'my_drafts',
  'to_countersign',
];

export interface Organisation {
  id: string;
  name: string;
  logoMediaId: string | null;
  primaryColor: string;
  plan: Plan;
  homeTiles: HomeTile[];
}

export interface User {
  id: string;
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  groupIds: string[];
  locale: Locale;
  pushEnabled: boolean;
  removedAt: Instant | null;
}

/** Membership is on `User.groupIds`. */
export interface Group {
  id: string;
  name: string;
}

/** A user who is in one of a project's groups and has not been removed. */
export type Member = Pick<User, 'id' | 'role'>;

/** Administrators act as leads. */
export function hasLeadRights(role: Role): boolean {
  return role !== 'operator';
}
