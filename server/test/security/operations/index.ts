import { OPENAPI_OPERATIONS } from '../openapi-operations.js';
import { ADMINISTRATION_ROWS } from './administration.js';
import { INTEGRATION_ROWS } from './integrations.js';
import type { BuildRequest, OperationRows } from './operation-row.js';
import { PHONE_ROWS } from './phone.js';
import { PLANNING_ROWS } from './planning.js';
import { PUBLIC_API_ROWS } from './public-api.js';
import { SUPERVISION_ROWS } from './supervision.js';
import { TEMPLATE_ROWS } from './templates.js';

export const OPERATION_ROWS: OperationRows = {
  ...PHONE_ROWS,
  ...ADMINISTRATION_ROWS,
  ...PLANNING_ROWS,
  ...SUPERVISION_ROWS,
  ...TEMPLATE_ROWS,
  ...INTEGRATION_ROWS,
  ...PUBLIC_API_ROWS,
};

const buildEmptyRequest: BuildRequest = () => ({});

/** The documented operations that have a row. */
export const OPERATIONS = OPENAPI_OPERATIONS.flatMap(operation => {
  const [policy, buildRequest = buildEmptyRequest] = OPERATION_ROWS[operation.id] ?? [];
  return policy ? [{ ...operation, policy, buildRequest }] : [];
});

export type Operation = (typeof OPERATIONS)[number];
