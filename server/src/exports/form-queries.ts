import type { Instant, Submission, TemplateVersion } from '@rondel/domain';
import { and, count, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isFormTemplate } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { inheritedStateColumns, roots } from '../database/root-forms.js';
import { equipment } from '../database/schema/equipment.js';
import { users } from '../database/schema/organisations.js';
import { projects } from '../database/schema/projects.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { selectExternalId } from '../integration-api/common/external-ids.js';
import { recordColumns } from '../records/record-columns.js';
import { type ContextRow, contextSelection } from './context-columns.js';
import { matchBatch } from './row-batches.js';

const countersignatures = alias(signatures, 'countersignatures');

const formSelection = {
  id: submissions.id,
  templateId: submissions.templateId,
  templateVersion: submissions.templateVersion,
  parentSubmissionId: submissions.parentSubmissionId,
  ...inheritedStateColumns,
  answers: submissions.answers,
  progress: submissions.progress,
  checkCount: submissions.checkCount,
  passedCheckCount: submissions.passedCheckCount,
  createdAt: submissions.createdAt,
  dueAt: submissions.dueAt,
  signedAt: submissions.signedAt,
};

const parentFieldLabel = sql<
  string | null
>`case when ${submissions.parentSubmissionId} is not null then (
  select jsonb_path_query_first(
    version.sections, '$[*].fields[*] ? (@.id == $id).label',
    jsonb_build_object('id', ${submissions.parentFieldId})) #>> '{}'
  from submissions parent join template_versions version
    on (version.template_id, version.version) = (parent.template_id, parent.template_version)
  where parent.id = ${submissions.parentSubmissionId}) end`;

export interface FormRow extends ContextRow, Pick<Submission, keyof typeof formSelection> {
  name: string;
  parentFieldLabel: string | null;
  signerName: string | null;
  countersignerName: string | null;
  countersignedAt: Instant | null;
}

export interface TemplateCount {
  templateId: string;
  name: string;
  rowCount: number;
}

/** Extends `condition` to the forms nested in its matches, except discarded items and their contents. */
export function includeNestedForms(orgId: string, condition: SQL | undefined): SQL {
  // Forms nest three levels deep, so the parent and the root are all of a form's ancestors. Inside
  // the last subquery, `submissions` names the ancestor, to which `condition` then applies.
  return sql`${submissions.orgId} = ${orgId} and (${condition} or (
    ${submissions.parentSubmissionId} is not null
    and not exists (
      select from submissions item
      where item.id in (${submissions.id}, ${submissions.parentSubmissionId})
        and item.parent_submission_id is not null and item.status = 'archived')
    and exists (
      select from unnest(array[${submissions.parentSubmissionId}, ${submissions.rootSubmissionId}]) as ancestor_id
      join submissions on submissions.id = ancestor_id
      where ${condition})))`;
}

/** Lists the templates of the matching forms by name, those of top-level forms first. */
export function countFormsByTemplate(
  db: Executor,
  condition: SQL | undefined,
): Promise<TemplateCount[]> {
  return db
    .select({ templateId: templates.id, name: templates.name, rowCount: count() })
    .from(submissions)
    .innerJoin(templates, eq(templates.id, submissions.templateId))
    .where(condition)
    .groupBy(templates.id)
    .orderBy(
      sql`every(${submissions.parentSubmissionId} is not null)`,
      templates.name,
      templates.id,
    );
}

export function readPublishedVersions(
  db: Executor,
  templateIds: string[],
): Promise<TemplateVersion[]> {
  return db
    .select(recordColumns.templates)
    .from(templateVersions)
    .where(inArray(templateVersions.templateId, templateIds))
    .orderBy(templateVersions.publishedAt, templateVersions.version, templateVersions.id);
}

export function readFormRows(db: Executor, condition: SQL | undefined): Promise<FormRow[]> {
  return db
    .select({
      ...formSelection,
      ...contextSelection,
      name: templateVersions.name,
      parentFieldLabel,
      externalId: selectExternalId(submissions, 'submissions'),
      signerName: signatures.userName,
      countersignerName: countersignatures.userName,
      countersignedAt: countersignatures.signedAt,
    })
    .from(submissions)
    .innerJoin(roots, eq(roots.id, submissions.rootSubmissionId))
    .innerJoin(templateVersions, isFormTemplate)
    .innerJoin(projects, eq(projects.id, submissions.projectId))
    .leftJoin(users, eq(users.id, submissions.assigneeId))
    .leftJoin(equipment, eq(equipment.id, submissions.equipmentId))
    .leftJoin(signatures, eq(signatures.id, submissions.signatureId))
    .leftJoin(
      countersignatures,
      and(
        eq(countersignatures.submissionId, submissions.id),
        eq(countersignatures.role, 'countersigner'),
      ),
    )
    .where(matchBatch(submissions, condition))
    .orderBy(submissions.createdAt, submissions.id);
}
