import {
  listAnswerMediaIds,
  SIGNATURE_EVENT_KINDS,
  SIGNATURE_ROLES,
  type Signature,
  type Submission,
} from '@rondel/domain';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import { isFormTemplate } from '../database/conditions.js';
import { media } from '../database/schema/media.js';
import { auditEvents } from '../database/schema/streams.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import type { MediaRow } from '../media/media.service.js';
import { hashSignature, hashSignedContent } from '../records/hashes.js';
import { recordColumns } from '../records/record-columns.js';
import type { VerificationContext } from './verification-context.js';
import type { Mismatch } from './verification.schemas.js';

const FORM_BATCH_SIZE = 200;

const parents = alias(submissions, 'parents');

type Reason = Mismatch['reason'];

interface StoredForm {
  submission: Submission;
  contentHash: string | null;
  parentRootId: string | null;
  requiresCountersign: boolean | null;
  signatures: Signature[];
  /** The form's `signed` and `countersigned` events. */
  events: (typeof auditEvents.$inferSelect)[];
}

async function readForms(
  { db, head }: VerificationContext,
  condition: SQL | undefined,
): Promise<StoredForm[]> {
  const rows = await db
    .select({
      submission: recordColumns.submissions,
      contentHash: submissions.contentHash,
      parentRootId: parents.rootSubmissionId,
      requiresCountersign: templateVersions.requiresCountersign,
    })
    .from(submissions)
    .leftJoin(templateVersions, isFormTemplate)
    .leftJoin(parents, eq(parents.id, submissions.parentSubmissionId))
    .where(and(eq(submissions.projectId, head.id), condition))
    .orderBy(submissions.createdAt, submissions.id)
    .limit(FORM_BATCH_SIZE);
  const ids = rows.map(row => row.submission.id);
  const signatureRows = await db
    .select(recordColumns.signatures)
    .from(signatures)
    .where(inArray(signatures.submissionId, ids));
  const eventRows = await db
    .select()
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.streamId, head.id),
        inArray(auditEvents.entityId, ids),
        inArray(auditEvents.kind, Object.values(SIGNATURE_EVENT_KINDS)),
      ),
    );
  return rows.map(row => ({
    ...row,
    signatures: signatureRows.filter(signature => signature.submissionId === row.submission.id),
    events: eventRows.filter(event => event.entityId === row.submission.id),
  }));
}

/** Any trace of a signature counts, so resetting a form's own columns does not hide it. */
function hasSignatureTrace({ submission, ...form }: StoredForm): boolean {
  return (
    submission.status === 'submitted' ||
    submission.status === 'signed' ||
    submission.signatureId !== null ||
    form.signatures.length > 0 ||
    form.events.length > 0
  );
}

function verifyContent({
  submission,
  contentHash,
  parentRootId,
  events,
}: StoredForm): Reason | null {
  const actualHash = hashSignedContent(submission);
  const chainedHash = events.find(event => event.kind === 'signed')?.contentHash;
  const isInParentTree = submission.rootSubmissionId === (parentRootId ?? submission.id);
  return isInParentTree && actualHash === contentHash && actualHash === chainedHash
    ? null
    : 'content_altered';
}

function verifySignatures(form: StoredForm): Reason | null {
  const areChained = SIGNATURE_ROLES.every(role => {
    const signature = form.signatures.find(candidate => candidate.role === role);
    const event = form.events.find(({ kind }) => kind === SIGNATURE_EVENT_KINDS[role]);
    return event?.signatureHash === (signature && hashSignature(signature));
  });
  const lacksCountersignature =
    form.requiresCountersign && form.signatures.length < SIGNATURE_ROLES.length;
  const expectedStatus = lacksCountersignature ? 'submitted' : 'signed';
  const hasExpectedStatus = [expectedStatus, 'archived'].includes(form.submission.status);
  return areChained && hasExpectedStatus ? null : 'signature_altered';
}

function listMediaIds(form: StoredForm): string[] {
  return [
    ...listAnswerMediaIds(form.submission.answers),
    ...form.signatures.map(signature => signature.mediaId),
  ];
}

async function readMediaRows(
  { db, head }: VerificationContext,
  forms: StoredForm[],
): Promise<Map<string, MediaRow>> {
  const mediaIds = sql.param(forms.flatMap(listMediaIds));
  const rows = await db
    .select()
    .from(media)
    .where(and(eq(media.orgId, head.orgId), sql`${media.id} = any(${mediaIds})`));
  return new Map(rows.map(row => [row.id, row]));
}

async function verifyMedia(
  { counts, readFile }: VerificationContext,
  form: StoredForm,
  mediaRows: Map<string, MediaRow>,
): Promise<Reason | null> {
  const mediaIds = new Set(listMediaIds(form));
  const rows = [...mediaIds].flatMap(mediaId => mediaRows.get(mediaId) ?? []);
  for (const row of rows) {
    const content = await readFile(row);
    if (!content) {
      return 'media_missing';
    }
    if (hash('sha256', content) !== row.sha256) {
      return 'media_altered';
    }
  }
  counts.mediaCount += rows.length;
  counts.pendingMediaCount += mediaIds.size - rows.length;
  return null;
}

/** Verifies the content, signatures and media of the project's signed forms that match `condition`. */
export async function verifyForms(
  context: VerificationContext,
  condition?: SQL,
): Promise<Mismatch | null> {
  let forms: StoredForm[] = [];
  do {
    const lastForm = forms.at(-1)?.submission;
    const isUnread =
      lastForm &&
      sql`(${submissions.createdAt}, ${submissions.id}) > (${lastForm.createdAt}, ${lastForm.id})`;
    forms = await readForms(context, and(condition, isUnread));
    const mediaRows = await readMediaRows(context, forms);
    for (const form of forms.filter(hasSignatureTrace)) {
      const reason =
        verifyContent(form) ??
        verifySignatures(form) ??
        (await verifyMedia(context, form, mediaRows));
      if (reason) {
        return { reason, submissionId: form.submission.id, sequence: null };
      }
      context.counts.formCount += 1;
      context.counts.signatureCount += form.signatures.length;
    }
  } while (forms.length === FORM_BATCH_SIZE);
  return null;
}
