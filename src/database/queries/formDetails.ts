import {
  isEditable,
  listFieldItems,
  listTemplateVersionIds,
  type ActionItem,
  type AuditEvent,
  type AuditKind,
  type RecordSet,
  type Signature,
  type Submission,
  type TemplateVersion,
} from '@rondel/domain';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, auditEvents, signatures, submissions } from '../recordTables';
import { findRecord, inList, listRecords, listRecordsById } from './records';

const MERGE_EVENT_KINDS: AuditKind[] = ['conflict_resolved', 'answers_excluded'];

/** One form and the records around it that its screen shows. */
export interface FormDetails {
  submission: Submission;
  template: TemplateVersion;
  /** The versions that this form's tree uses, by template id. */
  templates: Record<string, TemplateVersion>;
  /** The forms that contain this one, starting with the top form. */
  ancestors: Submission[];
  children: Submission[];
  /** The children and the forms nested in them. */
  descendants: Submission[];
  /** For an item of a repeating field: all the field's items, this one included. */
  siblings: Submission[];
  isEditable: boolean;
  /** The form that this one corrects, when it is available. */
  original: Submission | null;
  originalActions: ActionItem[];
  /** An unsigned correction of the top form. */
  draftCorrection: Submission | null;
  signatures: Signature[];
  /** The actions of this form and of its descendants, by due time. */
  actions: ActionItem[];
  /** Resolved conflicts and excluded answers, oldest first. */
  mergeEvents: AuditEvent[];
}

function listAncestors(submission: Submission, tree: Map<string, Submission>): Submission[] {
  const parent = submission.parentSubmissionId ? tree.get(submission.parentSubmissionId) : null;
  return parent ? [...listAncestors(parent, tree), parent] : [];
}

function sortByInstant<Item>(items: Item[], getInstant: (item: Item) => string): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(getInstant(first)) - Date.parse(getInstant(second)),
  );
}

/** Returns null when `records` lacks the form or its template. */
export function buildFormDetails(records: RecordSet, submissionId: string): FormDetails | null {
  const forms = records.submissions ?? [];
  const formsById = new Map(forms.map(form => [form.id, form]));
  const submission = formsById.get(submissionId);
  if (!submission) {
    return null;
  }
  const ancestors = listAncestors(submission, formsById);
  const versionIds = listTemplateVersionIds(ancestors[0] ?? submission);
  const templates = Object.fromEntries(
    (records.templates ?? [])
      .filter(({ id }) => versionIds.includes(id))
      .map(version => [version.templateId, version]),
  );
  const template = templates[submission.templateId];
  if (!template) {
    return null;
  }

  const listChildren = (parentId: string | null): Submission[] =>
    forms.filter(form => form.parentSubmissionId === parentId);
  const listActions = (sources: Submission[]): ActionItem[] => {
    const sourceIds = new Set<string | null>(sources.map(({ id }) => id));
    return (records.actions ?? []).filter(action => sourceIds.has(action.sourceSubmissionId));
  };
  const descendants = forms.filter(form => listAncestors(form, formsById).includes(submission));
  const original = forms.find(({ id }) => id === submission.correctsSubmissionId) ?? null;
  return {
    submission,
    template,
    templates,
    ancestors,
    children: listChildren(submissionId),
    descendants,
    siblings:
      submission.itemKey && submission.parentFieldId
        ? listFieldItems(listChildren(submission.parentSubmissionId), submission.parentFieldId)
        : [],
    isEditable: isEditable(submission, formsById),
    original,
    originalActions: listActions(original ? [original] : []),
    draftCorrection:
      forms.find(
        form =>
          form.correctsSubmissionId === submission.rootSubmissionId && form.status === 'draft',
      ) ?? null,
    signatures: sortByInstant(
      (records.signatures ?? []).filter(signature => signature.submissionId === submissionId),
      signature => signature.signedAt,
    ),
    actions: sortByInstant(listActions([submission, ...descendants]), action => action.dueAt),
    mergeEvents: sortByInstant(
      (records.auditEvents ?? []).filter(
        event => event.entityId === submissionId && MERGE_EVENT_KINDS.includes(event.kind),
      ),
      event => event.at,
    ),
  };
}

/** Returns null when the form is not on this phone. */
export async function readFormDetails(
  db: Executor,
  submissionId: string,
): Promise<FormDetails | null> {
  const submission = await findRecord(db, 'submissions', submissionId);
  if (!submission) {
    return null;
  }
  const forms = await listRecords(
    db,
    'submissions',
    or(
      eq(submissions.rootSubmissionId, submission.rootSubmissionId),
      eq(submissions.correctsSubmissionId, submission.rootSubmissionId),
      eq(submissions.id, submission.correctsSubmissionId ?? submissionId),
    ),
  );
  const formIds = forms.map(({ id }) => id);
  const root = forms.find(({ id }) => id === submission.rootSubmissionId) ?? submission;
  const records: RecordSet = {
    submissions: forms,
    templates: await listRecordsById(db, 'templates', listTemplateVersionIds(root)),
    signatures: await listRecords(db, 'signatures', eq(signatures.submissionId, submissionId)),
    actions: await listRecords(db, 'actions', inList(actions.sourceSubmissionId, formIds)),
    auditEvents: await listRecords(
      db,
      'auditEvents',
      and(eq(auditEvents.entityId, submissionId), inArray(auditEvents.kind, MERGE_EVENT_KINDS)),
    ),
  };
  return buildFormDetails(records, submissionId);
}
