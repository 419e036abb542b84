import { filterBySearchText, type SearchCriteria, type SubmissionSummary } from '@rondel/domain';
import { and, desc, eq, inArray, like, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isFormTemplate } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { inheritedStateColumns, roots } from '../database/root-forms.js';
import { equipment } from '../database/schema/equipment.js';
import { projects } from '../database/schema/projects.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import type { SearchQuery } from './search.schemas.js';

export interface SearchScope {
  orgId: string;
  projectIds: string[];
}

const NEWEST_FIRST = [desc(submissions.updatedAt), submissions.id];
const parents = alias(submissions, 'parents');
const parentTemplates = alias(templateVersions, 'parent_templates');

/** Resolves the terms to template and equipment ids first, so that no form's row is compared as text. */
export async function buildSearchCondition(
  db: Executor,
  { orgId, projectIds }: SearchScope,
  { terms, referencePrefix }: SearchCriteria,
): Promise<SQL | undefined> {
  const templateRows = await db
    .select({
      templateId: templateVersions.templateId,
      searchName: templateVersions.searchName,
      versions: sql<number[]>`array_agg(${templateVersions.version})`,
    })
    .from(templateVersions)
    .where(eq(templateVersions.orgId, orgId))
    .groupBy(templateVersions.templateId, templateVersions.searchName);
  const equipmentRows = await db
    .select({ id: equipment.id, tag: equipment.tag, name: equipment.name })
    .from(equipment)
    .where(inArray(equipment.projectId, projectIds));

  const buildTermCondition = (term: string): SQL | undefined => {
    const templateConditions = filterBySearchText(templateRows, term, row => row.searchName).map(
      ({ templateId, versions }) =>
        and(eq(submissions.templateId, templateId), inArray(submissions.templateVersion, versions)),
    );
    const equipmentIds = filterBySearchText(
      equipmentRows,
      term,
      row => `${row.tag} ${row.name}`,
    ).map(row => row.id);
    const equipmentCondition =
      equipmentIds.length > 0
        ? sql`${submissions.equipmentId} = any(${sql.param(equipmentIds)})`
        : sql`false`;
    return or(...templateConditions, equipmentCondition);
  };

  return and(
    eq(submissions.orgId, orgId),
    inArray(submissions.projectId, projectIds),
    or(
      and(...terms.map(buildTermCondition)) ?? sql`false`,
      referencePrefix === null ? undefined : like(submissions.reference, `${referencePrefix}%`),
    ),
  );
}

export function listSubmissionSummaries(
  db: Executor,
  condition: SQL | undefined,
  { page, pageSize }: SearchQuery,
): Promise<SubmissionSummary[]> {
  const pageIds = db
    .select({ id: submissions.id })
    .from(submissions)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  return db
    .select({
      id: submissions.id,
      rootSubmissionId: submissions.rootSubmissionId,
      ...inheritedStateColumns,
      progress: submissions.progress,
      assigneeId: roots.assigneeId,
      dueAt: submissions.dueAt,
      signedBy: submissions.signedBy,
      signedAt: submissions.signedAt,
      correctsSubmissionId: submissions.correctsSubmissionId,
      updatedAt: submissions.updatedAt,
      projectName: projects.name,
      templateName: templateVersions.name,
      parentTemplateName: parentTemplates.name,
      equipmentTag: equipment.tag,
      equipmentName: equipment.name,
    })
    .from(submissions)
    .innerJoin(roots, eq(roots.id, submissions.rootSubmissionId))
    .innerJoin(projects, eq(projects.id, submissions.projectId))
    .innerJoin(templateVersions, isFormTemplate)
    .leftJoin(parents, eq(parents.id, submissions.parentSubmissionId))
    .leftJoin(
      parentTemplates,
      and(
        eq(parentTemplates.templateId, parents.templateId),
        eq(parentTemplates.version, parents.templateVersion),
      ),
    )
    .leftJoin(equipment, eq(equipment.id, submissions.equipmentId))
    .where(inArray(submissions.id, pageIds))
    .orderBy(...NEWEST_FIRST);
}
