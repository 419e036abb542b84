import type { Change, NotificationTarget, RejectionCode, TemplateVersion } from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { outbox, type OutboxRow, type UploadRow, uploads } from '../syncTables';
import { findRecord, findSubmissionTemplate } from './records';
import { updateUpload } from './uploads';

/** The server stores every other outcome, and would answer a retry with it again. */
const RETRYABLE_CHANGE_CODES: RejectionCode[] = ['record_not_found', 'no_access'];
const RETRYABLE_UPLOAD_CODES = ['forbidden', 'not_found'];

type IssueTarget = Pick<NotificationTarget, 'targetType' | 'targetId' | 'title'>;

interface IssueBase {
  /** The change's `clientId` or the upload's `mediaId`. */
  id: string;
  /** The form or the action, while it is on the phone. */
  target: IssueTarget | null;
  subjectName: string | null;
  canRetry: boolean;
}

export interface ChangeIssue extends IssueBase {
  kind: 'change';
  change: Change;
  code: RejectionCode;
  template: TemplateVersion | null;
}

export interface UploadIssue extends IssueBase {
  kind: 'upload';
  upload: UploadRow;
}

export type SyncIssue = ChangeIssue | UploadIssue;

async function findIssueTarget(db: Executor, targetId: string | null): Promise<IssueTarget | null> {
  if (targetId === null) {
    return null;
  }
  const action = await findRecord(db, 'actions', targetId);
  if (action) {
    return { targetType: 'action', targetId, title: action.title };
  }
  const submission = await findRecord(db, 'submissions', targetId);
  const template = submission && (await findSubmissionTemplate(db, submission));
  return template && { targetType: 'submission', targetId, title: template.name };
}

async function readChangeIssue(db: Executor, row: OutboxRow): Promise<ChangeIssue> {
  const { change, templateVersionId } = row;
  const code = row.rejectionCode ?? 'invalid_change';
  const template = templateVersionId ? await findRecord(db, 'templates', templateVersionId) : null;
  return {
    kind: 'change',
    id: row.clientId,
    target: await findIssueTarget(db, row.ownerId),
    subjectName: row.actionTitle ?? template?.name ?? null,
    canRetry: RETRYABLE_CHANGE_CODES.includes(code),
    change,
    code,
    template,
  };
}

async function readUploadIssue(db: Executor, upload: UploadRow): Promise<UploadIssue> {
  const target = await findIssueTarget(db, upload.ownerId);
  return {
    kind: 'upload',
    id: upload.mediaId,
    target,
    subjectName: target?.title ?? null,
    canRetry: RETRYABLE_UPLOAD_CODES.some(code => code === upload.rejectionCode),
    upload,
  };
}

/** Returns the rejected changes that the user has not dismissed, oldest first. */
export function listRejectedChanges(db: Executor): Promise<OutboxRow[]> {
  return db
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'rejected'), eq(outbox.isDismissed, false)))
    .orderBy(outbox.sequence);
}

export async function listSyncIssues(db: Executor): Promise<SyncIssue[]> {
  const issues: SyncIssue[] = [];
  for (const row of await listRejectedChanges(db)) {
    issues.push(await readChangeIssue(db, row));
  }
  const rejectedUploads = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.state, 'rejected'), eq(uploads.isDismissed, false)));
  for (const upload of rejectedUploads) {
    issues.push(await readUploadIssue(db, upload));
  }
  return issues;
}

export async function dismissSyncIssue(db: Executor, { kind, id }: SyncIssue): Promise<void> {
  await (kind === 'upload'
    ? updateUpload(db, id, { isDismissed: true })
    : db.update(outbox).set({ isDismissed: true }).where(eq(outbox.clientId, id)));
}

/** A change keeps its `clientId`, its time and its position in the outbox. */
export async function requeueSyncIssue(db: Executor, { kind, id }: SyncIssue): Promise<void> {
  await (kind === 'upload'
    ? updateUpload(db, id, { state: 'pending' })
    : db.update(outbox).set({ state: 'sent' }).where(eq(outbox.clientId, id)));
}
