import { parseSearchCriteria, type ActionView, type FormView } from '@rondel/domain';
import {
  and,
  arrayContains,
  type Column,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { NOW } from '../database/columns.js';
import { compareIfSet } from '../database/filters.js';
import { actions } from '../database/schema/actions.js';
import { equipment } from '../database/schema/equipment.js';
import { scheduleOccurrences } from '../database/schema/schedules.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { containsText } from '../http/pagination.js';
import type { ActionFilter, FormFilter } from './filter.schemas.js';

type Condition = SQL | undefined;

const isCompleted = and(
  inArray(submissions.status, ['submitted', 'signed']),
  isNull(submissions.supersededById),
);

/** An archived or superseded form still matches: neither changes whether the work was done in time. */
function matchOccurrence(condition: Condition): SQL {
  return sql`exists (
    select from ${scheduleOccurrences}
    where ${scheduleOccurrences.submissionId} = ${submissions.id} and ${condition})`;
}

/** Archiving is a draft's last update. A draft archived before it was due is cancelled, not missed. */
const isMissed = and(
  isNull(submissions.signedAt),
  matchOccurrence(
    and(
      lte(scheduleOccurrences.dueAt, NOW),
      or(eq(submissions.status, 'draft'), gt(submissions.updatedAt, scheduleOccurrences.dueAt)),
    ),
  ),
);

export const FORM_VIEW_CONDITIONS: Record<FormView, Condition> = {
  active: ne(submissions.status, 'archived'),
  overdue: and(eq(submissions.status, 'draft'), lte(submissions.dueAt, NOW)),
  awaiting_countersignature: and(isCompleted, eq(submissions.status, 'submitted')),
  completed: isCompleted,
  failed: and(isCompleted, lt(submissions.passedCheckCount, submissions.checkCount)),
  on_time: matchOccurrence(lte(submissions.signedAt, scheduleOccurrences.dueAt)),
  late: matchOccurrence(gt(submissions.signedAt, scheduleOccurrences.dueAt)),
  missed: isMissed,
};

export const ACTION_VIEW_CONDITIONS: Record<ActionView, Condition> = {
  unfinished: isNull(actions.doneAt),
  overdue: and(isNull(actions.doneAt), lte(actions.dueAt, NOW)),
};

function matchEquipment(orgId: string, column: Column, search: string): SQL {
  const isMatch = containsText([equipment.tag, equipment.name], search);
  return sql`${column} in (select id from ${equipment} where org_id = ${orgId} and ${isMatch})`;
}

function matchFormSearch(orgId: string, search: string): Condition {
  const { referencePrefix } = parseSearchCriteria(search);
  return or(
    sql`(${submissions.templateId}, ${submissions.templateVersion}) in (
      select template_id, version from ${templateVersions}
      where org_id = ${orgId} and ${containsText([templateVersions.name], search)})`,
    referencePrefix ? sql`starts_with(${submissions.reference}, ${referencePrefix})` : undefined,
    matchEquipment(orgId, submissions.equipmentId, search),
  );
}

/**
 * Archiving and superseding mark only the containing form, so a nested form follows its ancestors.
 * It counts as completed only once they are signed, as it does in the compliance score.
 */
function buildAncestorCondition(view: FormView): Condition {
  const excludedStatuses =
    view === 'completed' || view === 'failed' ? ['draft', 'archived'] : ['archived'];
  const isCounted = (ancestorId: SQL): SQL => sql`not exists (
    select from submissions ancestor
    where ancestor.id = ${ancestorId}
      and (ancestor.status in ${excludedStatuses} or ancestor.superseded_by_id is not null))`;
  return and(
    isCounted(sql`submissions.parent_submission_id`),
    isCounted(sql`nullif(submissions.root_submission_id, submissions.id)`),
  );
}

/** Nested forms are rows of their own only under a filter that can single them out. */
function includesNestedForms({ search, templateId, equipmentId, view }: FormFilter): boolean {
  return Boolean(search || templateId || equipmentId) || view === 'awaiting_countersignature';
}

/** The condition on `submissions` that lists, dashboard figures and exports share. */
export function buildFormCondition(
  orgId: string,
  filter: FormFilter,
  hasNestedForms = includesNestedForms(filter),
): Condition {
  const { view, search, failedFieldId, scheduledFrom } = filter;
  return and(
    eq(submissions.orgId, orgId),
    compareIfSet(eq, submissions.projectId, filter.projectId),
    compareIfSet(eq, submissions.templateId, filter.templateId),
    compareIfSet(eq, submissions.status, filter.status),
    compareIfSet(eq, submissions.assigneeId, filter.assigneeId),
    compareIfSet(eq, submissions.equipmentId, filter.equipmentId),
    compareIfSet(gte, submissions.signedAt, filter.signedFrom),
    compareIfSet(lt, submissions.signedAt, filter.signedBefore),
    scheduledFrom ? matchOccurrence(gte(scheduleOccurrences.dueAt, scheduledFrom)) : undefined,
    failedFieldId ? arrayContains(submissions.failedFieldIds, [failedFieldId]) : undefined,
    search ? matchFormSearch(orgId, search) : undefined,
    view && FORM_VIEW_CONDITIONS[view],
    hasNestedForms ? view && buildAncestorCondition(view) : isNull(submissions.parentSubmissionId),
  );
}

/** The condition on `actions` that lists, dashboard figures and exports share. */
export function buildActionCondition(orgId: string, filter: ActionFilter): Condition {
  const { view, search } = filter;
  return and(
    eq(actions.orgId, orgId),
    compareIfSet(eq, actions.projectId, filter.projectId),
    compareIfSet(eq, actions.status, filter.status),
    compareIfSet(eq, actions.assigneeId, filter.assigneeId),
    compareIfSet(eq, actions.equipmentId, filter.equipmentId),
    compareIfSet(gte, actions.verifiedAt, filter.verifiedFrom),
    search
      ? or(
          containsText([actions.title], search),
          matchEquipment(orgId, actions.equipmentId, search),
        )
      : undefined,
    view && ACTION_VIEW_CONDITIONS[view],
  );
}
