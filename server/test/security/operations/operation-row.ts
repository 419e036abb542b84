import type { Policy } from '../policies.js';
import type { RequestParts } from '../send-request.js';
import type { Tenant } from '../tenant.js';

/** Returns a valid request about the tenant's records, after creating any that it uses up. */
export type BuildRequest = (tenant: Tenant) => RequestParts | Promise<RequestParts>;

/** By operation id. An operation without parameters needs no builder. */
export type OperationRows = Record<string, [Policy, BuildRequest?]>;

export const FUTURE_INSTANT = '2099-01-01T08:00:00.000Z';

export const addressProject: BuildRequest = ({ projectId }) => ({ path: { id: projectId } });
export const addressProjectList: BuildRequest = ({ projectId }) => ({ path: { projectId } });
export const addressForm: BuildRequest = ({ formId }) => ({ path: { id: formId } });
export const addressAction: BuildRequest = ({ actionId }) => ({ path: { id: actionId } });
export const filterByProject: BuildRequest = ({ projectId }) => ({ query: { projectId } });
