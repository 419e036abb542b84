import { OPEN_ACTION_STATUSES } from '@rondel/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { actions, submissions, templates } from '../recordTables';

export const IS_TOP_LEVEL = isNull(submissions.parentSubmissionId);

export const IS_TOP_LEVEL_DRAFT = and(eq(submissions.status, 'draft'), IS_TOP_LEVEL);

/** Archiving marks only the top form, so a nested form also depends on that form's status. */
export const IS_NOT_ARCHIVED = sql`submissions.status <> 'archived'
  and (select root.status from submissions root where root.id = submissions.root_submission_id) <> 'archived'`;

/** Joins `submissions` to the row of `templates` that each form was created on. */
export const IS_FORM_TEMPLATE = and(
  eq(templates.templateId, submissions.templateId),
  eq(templates.version, submissions.templateVersion),
);

export const IS_OPEN_ACTION = inArray(actions.status, OPEN_ACTION_STATUSES);
