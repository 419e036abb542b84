import {
  type ActionItem,
  buildChange,
  getShownContent,
  isSameContent,
  listFieldItems,
  type ProjectChangeInput,
  type ShownContent,
  type Submission,
  type TemplateVersion,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { NIL as NIL_ID, v4 as generateRandomId } from 'uuid';
import type { Executor } from '@/database/LocalDatabase';
import {
  findRecord,
  findSubmissionTemplate,
  listRecords,
  listRecordsById,
} from '@/database/queries/records';
import { submissions } from '@/database/recordTables';
import { evaluateChanges } from '../changes/evaluateChanges';
import type { SessionContext } from '../SessionContext';

export interface SigningRequest {
  /** `sign_items` signs several items of one repeating field with one drawing. */
  mode: 'sign' | 'sign_items' | 'countersign';
  submissionIds: string[];
  /** What the form's screen showed. Without it the signature covers the stored content. */
  shownContent?: ShownContent;
}

interface SubjectForm {
  submission: Submission;
  children: Submission[];
  content: ShownContent;
  /** The position among its field's items, from 1. It is 0 for a top-level form. */
  itemNumber: number;
  equipmentTag: string | null;
}

/** A snapshot of the forms that one drawing signs. */
export interface SigningSubject extends Pick<SigningRequest, 'mode'> {
  rootSubmissionId: string;
  template: TemplateVersion;
  forms: SubjectForm[];
  plannedActions: ActionItem[];
}

type SigningContext = Pick<SessionContext, 'user' | 'clock' | 'deviceId'>;

export function buildSignatureInput(
  mode: SigningRequest['mode'],
  { submission, content }: SubjectForm,
  drawing: { mediaId: string; deviceId: string },
): ProjectChangeInput {
  const { projectId, id: entityId, signatureId } = submission;
  return mode === 'countersign'
    ? {
        type: 'submission.countersign',
        projectId,
        entityId,
        payload: { ...drawing, signatureId: signatureId ?? NIL_ID },
      }
    : { type: 'submission.sign', projectId, entityId, payload: { ...drawing, ...content } };
}

async function readForms(
  db: Executor,
  { rootSubmissionId, template }: Pick<SigningSubject, 'rootSubmissionId' | 'template'>,
  submissionIds: string[],
): Promise<SubjectForm[]> {
  const tree = await listRecords(
    db,
    'submissions',
    eq(submissions.rootSubmissionId, rootSubmissionId),
  );
  const equipment = await listRecordsById(
    db,
    'equipment',
    tree.flatMap(form => form.equipmentId ?? []),
  );
  const listChildren = (parentId: string | null | undefined): Submission[] =>
    tree.filter(form => form.parentSubmissionId === parentId);
  const forms = submissionIds.flatMap(id => tree.find(form => form.id === id) ?? []);
  const items = listFieldItems(
    listChildren(forms[0]?.parentSubmissionId),
    forms[0]?.parentFieldId ?? '',
  );

  return forms.map(submission => {
    const { id, answers, equipmentId } = submission;
    const children = listChildren(id);
    return {
      submission,
      children,
      content: getShownContent({ template, answers, children }, equipmentId),
      itemNumber: items.indexOf(submission) + 1,
      equipmentTag: equipment.find(item => item.id === equipmentId)?.tag ?? null,
    };
  });
}

/** Runs the signing handler on `forms` without saving its result. */
async function listPlannedActions(
  db: Executor,
  { user, clock, deviceId }: SigningContext,
  forms: SubjectForm[],
): Promise<ActionItem[]> {
  const drawing = { mediaId: NIL_ID, deviceId };
  const changes = forms.map(form =>
    buildChange(buildSignatureInput('sign', form, drawing), generateRandomId(), clock.getNow()),
  );
  return (await evaluateChanges(db, user, changes)).records.actions ?? [];
}

/** Returns null when the forms are not on this phone. */
export async function readSigningSubject(
  db: Executor,
  context: SigningContext,
  { mode, submissionIds, shownContent }: SigningRequest,
): Promise<SigningSubject | null> {
  const firstForm = await findRecord(db, 'submissions', submissionIds[0] ?? NIL_ID);
  const template = firstForm && (await findSubmissionTemplate(db, firstForm));
  if (!template) {
    return null;
  }
  const { rootSubmissionId } = firstForm;
  const forms = (await readForms(db, { rootSubmissionId, template }, submissionIds)).map(form => ({
    ...form,
    // The form's screen shows new equipment only once it is stored, which can be after Submit.
    // The signing screen names the stored equipment instead.
    content: { ...(shownContent ?? form.content), equipmentId: form.content.equipmentId },
  }));
  const plannedActions = mode === 'countersign' ? [] : await listPlannedActions(db, context, forms);
  return { mode, rootSubmissionId, template, forms, plannedActions };
}

/** True when a stored form no longer holds the content in `subject`. */
export async function hasSubjectChanged(db: Executor, subject: SigningSubject): Promise<boolean> {
  const storedForms = await readForms(
    db,
    subject,
    subject.forms.map(form => form.submission.id),
  );
  return subject.forms.some(({ content }, index) => {
    const storedForm = storedForms[index];
    return !storedForm || !isSameContent(content, storedForm.content);
  });
}
