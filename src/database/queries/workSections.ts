import {
  type ActionItem,
  SUBMISSION_STATUSES,
  type SubmissionStatus,
  type SubmissionSummary,
} from '@rondel/domain';
import { and, eq, inArray, isNotNull, isNull, not, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { IS_NOT_ARCHIVED, IS_OPEN_ACTION, IS_TOP_LEVEL, IS_TOP_LEVEL_DRAFT } from './conditions';
import { listProjectMembers } from './people';
import { inList } from './records';
import { EARLIEST_DUE_FIRST, listSubmissionSummaries, NEWEST_FIRST } from './submissionSummaries';

export const SECTION_PAGE_SIZE = 25;

export type WorkSectionKey = SubmissionStatus | 'forms' | 'actions' | 'openActions';
export type SectionLimits = Partial<Record<WorkSectionKey, number>>;

/** Selects one section of a list: forms or actions. */
export interface WorkFilter {
  key: WorkSectionKey;
  table: typeof submissions | typeof actions;
  condition: SQL | undefined;
  /** For forms. Actions are ordered by deadline. */
  order?: SQL[];
}

export type WorkItem =
  | { type: 'form'; id: string; summary: SubmissionSummary }
  | { type: 'action'; id: string; action: ActionItem };

export interface WorkSection {
  key: WorkSectionKey;
  totalCount: number;
  items: WorkItem[];
}

export async function listWorkItems(
  db: Executor,
  { table, condition, order }: WorkFilter,
  limit: number,
): Promise<WorkItem[]> {
  if (table === submissions) {
    const summaries = await listSubmissionSummaries(db, { condition, order, limit });
    return summaries.map(summary => ({ type: 'form', id: summary.id, summary }));
  }
  const rows = await db
    .select({ action: actions.data })
    .from(actions)
    .where(condition)
    .orderBy(actions.dueAt, actions.id)
    .limit(limit);
  return rows.map(({ action }) => ({ type: 'action', id: action.id, action }));
}

/** Leaves out empty sections. A section without a limit has one page of items. */
export async function readWorkSections(
  db: Executor,
  filters: WorkFilter[],
  limits: SectionLimits = {},
): Promise<WorkSection[]> {
  const sections: WorkSection[] = [];
  for (const filter of filters) {
    const totalCount = await db.$count(filter.table, filter.condition);
    if (totalCount > 0) {
      const items = await listWorkItems(db, filter, limits[filter.key] ?? SECTION_PAGE_SIZE);
      sections.push({ key: filter.key, totalCount, items });
    }
  }
  return sections;
}

export async function countWorkItems(db: Executor, filters: WorkFilter[]): Promise<number> {
  let itemCount = 0;
  for (const { table, condition } of filters) {
    itemCount += await db.$count(table, condition);
  }
  return itemCount;
}

/** A corrected form awaits no countersignature, so it is listed with the signed ones. */
function buildStatusCondition(status: SubmissionStatus): SQL | undefined {
  const hasStatus = eq(submissions.status, status);
  switch (status) {
    case 'submitted':
      return and(hasStatus, isNull(submissions.supersededById));
    case 'signed':
      return and(
        inArray(submissions.status, ['submitted', 'signed']),
        or(hasStatus, isNotNull(submissions.supersededById)),
      );
    default:
      return hasStatus;
  }
}

export function buildProjectFormFilters(projectId: string): WorkFilter[] {
  return SUBMISSION_STATUSES.map(status => ({
    key: status,
    table: submissions,
    condition: and(
      buildStatusCondition(status),
      eq(submissions.projectId, projectId),
      IS_TOP_LEVEL,
    ),
    order: status === 'draft' ? EARLIEST_DUE_FIRST : NEWEST_FIRST,
  }));
}

export function buildEquipmentFilters(equipmentId: string): WorkFilter[] {
  return [
    {
      key: 'openActions',
      table: actions,
      condition: and(IS_OPEN_ACTION, eq(actions.equipmentId, equipmentId)),
    },
    {
      key: 'forms',
      table: submissions,
      condition: and(eq(submissions.equipmentId, equipmentId), IS_NOT_ARCHIVED),
    },
  ];
}

/** Selects the open work whose assignee is no longer a member of the project. */
export async function readReassignmentFilters(
  db: Executor,
  projectId: string,
): Promise<WorkFilter[]> {
  const memberIds = (await listProjectMembers(db, projectId)).map(member => member.id);
  const hasFormerAssignee = (table: WorkFilter['table']): SQL | undefined =>
    and(
      eq(table.projectId, projectId),
      isNotNull(table.assigneeId),
      not(inList(table.assigneeId, memberIds)),
    );
  return [
    {
      key: 'forms',
      table: submissions,
      condition: and(IS_TOP_LEVEL_DRAFT, hasFormerAssignee(submissions)),
      order: EARLIEST_DUE_FIRST,
    },
    { key: 'actions', table: actions, condition: and(IS_OPEN_ACTION, hasFormerAssignee(actions)) },
  ];
}
