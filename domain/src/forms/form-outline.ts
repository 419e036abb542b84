import { getFormVersionId } from '../ids.ts';
import type { ActionItem } from '../records/action.ts';
import type { RecordSet } from '../records/collections.ts';
import type { Equipment } from '../records/project.ts';
import { SIGNATURE_ROLES, type Signature, type Submission } from '../records/submission.ts';
import type { Field, TemplateVersion } from '../records/template.ts';
import type { OptionalAnswer } from './answers.ts';
import { listVisibleSections } from './conditions.ts';
import { listFieldItems } from './form-content.ts';
import { type CheckCounts, getCheckResult } from './score.ts';

export interface OutlineEntry {
  field: Field;
  value: OptionalAnswer;
  result: 'passed' | 'failed' | null;
  /** The forms of a nested field. */
  items: FormOutline[];
}

/** A form's visible fields and nested forms, as the console and reports present them. */
export interface FormOutline {
  submission: Submission;
  template: TemplateVersion;
  /** The template's name, numbered for an item of a repeating field. */
  title: string;
  equipment: Equipment | null;
  /** The signer comes first. */
  signatures: Signature[];
  sections: { id: string; title: string; entries: OutlineEntry[] }[];
}

export interface FailedCheck extends OutlineEntry {
  form: FormOutline;
}

/** `records` must hold the forms nested in `submission` and the template version of each form. */
export function buildFormOutline(
  records: RecordSet,
  submission: Submission,
  itemNumber?: number,
): FormOutline {
  const { submissions = [], templates = [], signatures = [], equipment = [] } = records;
  const versionId = getFormVersionId(submission);
  const template = templates.find(({ id }) => id === versionId);
  if (!template) {
    throw new Error(`Template version not found in records: id=${versionId}`);
  }
  const children = submissions.filter(child => child.parentSubmissionId === submission.id);
  const buildEntry = (field: Field): OutlineEntry => ({
    field,
    value: submission.answers[field.id],
    result: getCheckResult(template, field, submission.answers[field.id]),
    items: listFieldItems(children, field.id).map((item, index) =>
      buildFormOutline(records, item, field.isRepeating ? index + 1 : undefined),
    ),
  });
  return {
    submission,
    template,
    title: itemNumber === undefined ? template.name : `${template.name} ${itemNumber}`,
    equipment: equipment.find(({ id }) => id === submission.equipmentId) ?? null,
    signatures: signatures
      .filter(signature => signature.submissionId === submission.id)
      .sort(
        (first, second) =>
          SIGNATURE_ROLES.indexOf(first.role) - SIGNATURE_ROLES.indexOf(second.role),
      ),
    sections: listVisibleSections(template, submission.answers).map(({ id, title, fields }) => ({
      id,
      title,
      entries: fields.map(buildEntry),
    })),
  };
}

/** Returns the entries of `form` itself, without those of its nested forms. */
export function listOutlineEntries(form: FormOutline): OutlineEntry[] {
  return form.sections.flatMap(section => section.entries);
}

/** Returns `form` and every form nested in it, in reading order. */
export function listOutlineForms(form: FormOutline): FormOutline[] {
  return [
    form,
    ...listOutlineEntries(form).flatMap(({ items }) => items.flatMap(listOutlineForms)),
  ];
}

/** Covers nested forms, and unlike the counts on a submission it also covers a draft. */
export function summarizeOutlineChecks(
  outline: FormOutline,
): CheckCounts & { failedChecks: FailedCheck[] } {
  const checks = listOutlineForms(outline).flatMap(form =>
    listOutlineEntries(form)
      .filter(entry => entry.result !== null)
      .map(entry => ({ ...entry, form })),
  );
  const failedChecks = checks.filter(check => check.result === 'failed');
  return {
    checkCount: checks.length,
    passedCheckCount: checks.length - failedChecks.length,
    failedChecks,
  };
}

/** Returns the title with the equipment's tag, for example `Extinguisher 3 · EXT-12`. */
export function formatOutlineTitle({ title, equipment }: FormOutline): string {
  return equipment ? `${title} · ${equipment.tag}` : title;
}

/** Returns the `actions` that were raised from `outline` or from a form nested in it. */
export function listOutlineActions(outline: FormOutline, actions: ActionItem[]): ActionItem[] {
  if (outline.submission.parentSubmissionId === null) {
    // The whole tree's actions include those of discarded items, which the outline leaves out.
    return actions;
  }
  const formIds = new Set(listOutlineForms(outline).map(form => form.submission.id));
  return actions.filter(action => formIds.has(action.sourceSubmissionId ?? ''));
}

/** Archiving and superseding mark only the top form. This applies them to a nested `submission`. */
export function inheritRootState(submission: Submission, tree: Submission[]): Submission {
  const root = tree.find(({ id }) => id === submission.rootSubmissionId) ?? submission;
  const { status, archiveReason } = root.status === 'archived' ? root : submission;
  return { ...submission, status, archiveReason, supersededById: root.supersededById };
}
