import {
  calculateComplianceScore,
  formatReference,
  type FormContent,
  getCheckResult,
  getFormVersionId,
  inheritRootState,
  listFieldItems,
  listVisibleItems,
  listVisibleSections,
  type Signature,
  type Submission,
  type TemplateVersion,
} from '@rondel/domain';
import { inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { signatures, submissions } from '../../database/schema/submissions.js';
import { recordColumns } from '../../records/record-columns.js';
import { readRecords } from '../../records/record-reader.js';
import { selectExternalId } from '../common/external-ids.js';
import { indexById, type ResourceDefinition } from '../common/resource-definition.js';
import { buildAnswerContent, getMediaUrl } from './answer-content.js';
import type { FormAnswer, FormEntry, FormResource } from './form.schemas.js';

type FormRow = Submission & Pick<FormEntry, 'externalId' | 'contentHash'>;

/** Everything in the trees that hold the requested forms. */
interface FormTrees {
  childrenByParentId: Map<string | null, FormRow[]>;
  signaturesByFormId: Map<string, Signature[]>;
  templatesById: Map<string, TemplateVersion>;
  formsById: Map<string, FormRow>;
}

function groupRows<Row, Key>(rows: Row[], getKey: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row)) ?? [];
    group.push(row);
    groups.set(getKey(row), group);
  }
  return groups;
}

async function readFormTrees(db: Executor, ids: string[]): Promise<FormTrees> {
  const rootIds = db
    .select({ id: submissions.rootSubmissionId })
    .from(submissions)
    .where(inArray(submissions.id, ids));
  const isInTrees = sql`${submissions.rootSubmissionId} = any(array${rootIds})`;
  const forms = await db
    .select({
      ...recordColumns.submissions,
      contentHash: submissions.contentHash,
      externalId: selectExternalId(submissions, 'submissions'),
    })
    .from(submissions)
    .where(isInTrees);
  const signedIds = forms.filter(form => form.signatureId !== null).map(form => form.id);
  const signatureRows = await db
    .select(recordColumns.signatures)
    .from(signatures)
    .where(sql`${signatures.submissionId} = any(${sql.param(signedIds)})`)
    .orderBy(signatures.role);
  return {
    formsById: indexById(forms),
    childrenByParentId: groupRows(forms, form => form.parentSubmissionId),
    signaturesByFormId: groupRows(signatureRows, signature => signature.submissionId),
    templatesById: indexById(
      await readRecords(db, 'templates', [...new Set(forms.map(getFormVersionId))]),
    ),
  };
}

function getFormContent(trees: FormTrees, form: FormRow): FormContent {
  const template = trees.templatesById.get(getFormVersionId(form));
  if (!template) {
    throw new Error(`Template version not found: id=${getFormVersionId(form)}`);
  }
  return { template, answers: form.answers, children: trees.childrenByParentId.get(form.id) ?? [] };
}

function listAnswers({ template, answers, children }: FormContent): FormAnswer[] {
  return listVisibleSections(template, answers).flatMap(section =>
    section.fields.map(field => ({
      fieldId: field.id,
      section: section.title,
      label: field.label,
      type: field.type,
      unit: field.unit ?? null,
      ...buildAnswerContent(answers[field.id]),
      result: getCheckResult(template, field, answers[field.id]),
      nestedFormIds: listFieldItems(children, field.id).map(item => item.id),
    })),
  );
}

function buildFormEntry(trees: FormTrees, form: FormRow): FormEntry {
  const content = getFormContent(trees, form);
  return {
    ...form,
    ...inheritRootState(form, [trees.formsById.get(form.rootSubmissionId) ?? form]),
    reference: formatReference(form.id),
    name: content.template.name,
    parentFormId: form.parentSubmissionId,
    correctsFormId: form.correctsSubmissionId,
    requiresCountersign: content.template.requiresCountersign,
    score: calculateComplianceScore(form),
    pdfUrl: `/v1/forms/${form.id}/pdf`,
    signatures: (trees.signaturesByFormId.get(form.id) ?? []).map(signature => ({
      ...signature,
      mediaUrl: getMediaUrl(signature.mediaId),
    })),
    answers: listAnswers(content),
  };
}

function listDescendants(trees: FormTrees, form: FormRow): FormRow[] {
  return listVisibleItems(getFormContent(trees, form))
    .flatMap(item => trees.formsById.get(item.id) ?? [])
    .flatMap(item => [item, ...listDescendants(trees, item)]);
}

async function readForms(db: Executor, ids: string[]): Promise<FormResource[]> {
  const trees = await readFormTrees(db, ids);
  return ids
    .flatMap(id => trees.formsById.get(id) ?? [])
    .map(form => ({
      ...buildFormEntry(trees, form),
      nestedForms: listDescendants(trees, form).map(item => buildFormEntry(trees, item)),
    }));
}

export const FORMS = {
  collection: 'submissions',
  table: submissions,
  sortColumns: [submissions.createdAt],
  matchProjects: projectIds => inArray(submissions.projectId, projectIds),
  readByIds: readForms,
} satisfies ResourceDefinition<FormResource>;
