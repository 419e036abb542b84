import type { SubmissionStatus, SubmissionSummary } from '@rondel/domain';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../LocalDatabase';
import { equipment, projects, submissions, templates } from '../recordTables';
import { IS_FORM_TEMPLATE } from './conditions';

export const NEWEST_FIRST = [desc(submissions.updatedAt)];
export const EARLIEST_DUE_FIRST = [sql`${submissions.dueAt} nulls last`, ...NEWEST_FIRST];

const parents = alias(submissions, 'parents');
const roots = alias(submissions, 'roots');
const parentTemplates = alias(templates, 'parent_templates');

/** Archiving marks only the top form. */
const INHERITED_STATUS = sql<SubmissionStatus>`case when ${roots.status} = 'archived' then 'archived' else ${submissions.status} end`;

interface SummarySelection {
  /** May refer to `submissions` only, like `order`. */
  condition: SQL | undefined;
  order?: SQL[];
  limit: number;
}

/** Selects the ids first, so that only the returned rows are joined. */
export function listSubmissionSummaries(
  db: Executor,
  { condition, order = NEWEST_FIRST, limit }: SummarySelection,
): Promise<SubmissionSummary[]> {
  const selectedIds = db
    .select({ id: submissions.id })
    .from(submissions)
    .where(condition)
    .orderBy(...order, desc(submissions.id))
    .limit(limit);
  const { id, rootSubmissionId, progress, dueAt, signedBy, signedAt, updatedAt } = submissions;
  return db
    .select({
      id,
      rootSubmissionId,
      status: INHERITED_STATUS,
      progress,
      dueAt,
      signedBy,
      signedAt,
      updatedAt,
      correctsSubmissionId: submissions.correctsSubmissionId,
      assigneeId: roots.assigneeId,
      supersededById: roots.supersededById,
      projectName: sql<string>`${projects.data} ->> 'name'`,
      templateName: templates.name,
      parentTemplateName: parentTemplates.name,
      equipmentTag: sql<string | null>`${equipment.data} ->> 'tag'`,
      equipmentName: sql<string | null>`${equipment.data} ->> 'name'`,
    })
    .from(submissions)
    .innerJoin(projects, eq(projects.id, submissions.projectId))
    .innerJoin(templates, IS_FORM_TEMPLATE)
    .leftJoin(roots, eq(roots.id, submissions.rootSubmissionId))
    .leftJoin(parents, eq(parents.id, submissions.parentSubmissionId))
    .leftJoin(
      parentTemplates,
      and(
        eq(parentTemplates.templateId, parents.templateId),
        eq(parentTemplates.version, parents.templateVersion),
      ),
    )
    .leftJoin(equipment, eq(equipment.id, submissions.equipmentId))
    .where(inArray(submissions.id, selectedIds))
    .orderBy(...order, desc(submissions.id));
}
