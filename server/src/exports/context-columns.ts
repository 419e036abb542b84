import type { Instant } from '@rondel/domain';
import { equipment } from '../database/schema/equipment.js';
import { users } from '../database/schema/organisations.js';
import { projects } from '../database/schema/projects.js';
import { buildInstantCell } from './cells.js';
import type { FixedColumn } from './row-batches.js';

/** What the row of a form and the row of an action have in common. */
export interface ContextRow {
  id: string;
  externalId: string | null;
  createdAt: Instant;
  dueAt: Instant | null;
  projectName: string;
  timeZone: string;
  assigneeName: string | null;
  equipmentTag: string | null;
  equipmentName: string | null;
}

export const contextSelection = {
  projectName: projects.name,
  timeZone: projects.timeZone,
  assigneeName: users.displayName,
  equipmentTag: equipment.tag,
  equipmentName: equipment.name,
};

export const ASSIGNMENT_COLUMNS: FixedColumn<ContextRow>[] = [
  ['project', row => row.projectName],
  ['equipmentTag', row => row.equipmentTag],
  ['equipmentName', row => row.equipmentName],
  ['assignee', row => row.assigneeName],
  ['createdAt', row => buildInstantCell(row.createdAt, row.timeZone)],
  ['dueAt', row => buildInstantCell(row.dueAt, row.timeZone)],
];

export const TECHNICAL_COLUMNS: FixedColumn<ContextRow>[] = [
  ['timeZone', row => row.timeZone],
  ['externalId', row => row.externalId],
  ['id', row => row.id],
];
