import { CALLER_NAMES, type CallerName } from './callers.js';

/** `allowed` is any 2xx status. */
type Outcome = 'allowed' | 400 | 401 | 403 | 404;

export type Policy = Record<CallerName, Outcome>;

function buildUniformPolicy(outcome: Outcome) {
  return Object.fromEntries(CALLER_NAMES.map(name => [name, outcome])) as Policy;
}

export const PUBLIC = buildUniformPolicy('allowed');

/** A current user on any plan, who gets only their own data. */
export const SYNC: Policy = {
  ...buildUniformPolicy(401),
  administrator: 'allowed',
  lead: 'allowed',
  operator: 'allowed',
  otherGroup: 'allowed',
  otherOrganisation: 'allowed',
  lapsedOrganisation: 'allowed',
};

export const USER: Policy = { ...SYNC, lapsedOrganisation: 403 };

export const PROJECT_MEMBER: Policy = { ...USER, otherGroup: 404, otherOrganisation: 404 };

/** A removed user's phone may still deliver the work that it holds. */
export const PROJECT_UPLOAD: Policy = {
  ...SYNC,
  removedUser: 'allowed',
  otherGroup: 403,
  otherOrganisation: 404,
  lapsedOrganisation: 404,
};

/** The request names no record, so another organisation's administrator acts on their own data. */
export const ADMIN: Policy = { ...USER, lead: 403, operator: 403, otherGroup: 403 };

/** The request's path names a record. */
export const ADMIN_RECORD: Policy = { ...ADMIN, otherOrganisation: 404 };

/** The request names a record only to select a list, which is empty for another organisation. */
export const ADMIN_LIST: Policy = ADMIN;

/** The request's body refers to records. */
export const ADMIN_REFERENCE: Policy = { ...ADMIN, otherOrganisation: 400 };

/** Each key gets only the records within its own scope. */
export const KEY_LIST: Policy = {
  ...buildUniformPolicy(401),
  writeKey: 'allowed',
  readKey: 'allowed',
  projectKey: 'allowed',
  otherProjectKey: 'allowed',
  otherOrganisationKey: 'allowed',
  lapsedOrganisationKey: 403,
};

export const KEY_RECORD: Policy = { ...KEY_LIST, otherProjectKey: 404, otherOrganisationKey: 404 };

export const KEY_UPDATE: Policy = { ...KEY_RECORD, readKey: 403 };

export const KEY_UPSERT: Policy = {
  ...KEY_UPDATE,
  otherProjectKey: 400,
  otherOrganisationKey: 400,
};

export const KEY_ORGANISATION_UPDATE: Policy = {
  ...KEY_UPDATE,
  projectKey: 403,
  otherProjectKey: 403,
};

export const KEY_ORGANISATION_UPSERT: Policy = {
  ...KEY_ORGANISATION_UPDATE,
  otherOrganisationKey: 400,
};
