import { ADMIN, ADMIN_LIST, ADMIN_RECORD } from '../policies.js';
import type { Tenant } from '../tenant.js';
import {
  addressAction,
  addressForm,
  addressProject,
  filterByProject,
  type OperationRows,
} from './operation-row.js';

function filterByEquipment({ projectId, equipmentId }: Tenant) {
  return { query: { projectId, equipmentId } };
}

export const SUPERVISION_ROWS: OperationRows = {
  getDashboard: [ADMIN_RECORD, filterByProject],
  getSetupProgress: [ADMIN],
  listAuditLog: [ADMIN_LIST, filterByProject],
  listFormRows: [ADMIN_LIST, filterByEquipment],
  getFormDetail: [ADMIN_RECORD, addressForm],
  listActionRows: [ADMIN_LIST, filterByEquipment],
  getActionDetail: [ADMIN_RECORD, addressAction],
  getProjectActivity: [ADMIN_LIST, addressProject],
  verifyForm: [ADMIN_RECORD, addressForm],
  verifyProject: [ADMIN_RECORD, addressProject],
  downloadFormReport: [ADMIN_RECORD, addressForm],
  downloadProjectReport: [ADMIN_RECORD, addressProject],
  downloadDashboardReport: [ADMIN_RECORD, filterByProject],
};
