import {
  applyChanges,
  applyProfileChange,
  buildUserActor,
  type Change,
  getTemplateVersionId,
  type RecordSet,
  type RejectionCode,
  type User,
} from '@rondel/domain';
import type { Executor } from '@/database/LocalDatabase';
import { findRecord } from '@/database/queries/records';
import { readSnapshot } from '@/database/queries/snapshot';
import type { OutboxRow } from '@/database/syncTables';
import { deriveId } from '@/utils/deriveId';

export type ChangeSubject = Pick<OutboxRow, 'ownerId' | 'templateVersionId' | 'actionTitle'>;

export interface LocalResult {
  records: RecordSet;
  rejectionCode: RejectionCode | null;
  subject: ChangeSubject;
}

const NO_SUBJECT: ChangeSubject = { ownerId: null, templateVersionId: null, actionTitle: null };

/** Runs the handler of `change` on the phone's records and returns the result without saving it. */
export async function evaluateChange(
  db: Executor,
  signedInUser: User,
  change: Change,
): Promise<LocalResult> {
  const user = (await findRecord(db, 'users', signedInUser.id)) ?? signedInUser;
  if (change.type === 'user.update') {
    return {
      records: { users: [applyProfileChange(user, change)] },
      rejectionCode: null,
      subject: NO_SUBJECT,
    };
  }
  const snapshot = await readSnapshot(db, change);
  if (!snapshot) {
    return { records: {}, rejectionCode: 'record_not_found', subject: NO_SUBJECT };
  }

  const { outcomes, records } = applyChanges(snapshot, [change], buildUserActor(user), deriveId);
  const isEntity = (record: { id: string }): boolean => record.id === change.entityId;
  const submission = records.submissions.find(isEntity) ?? snapshot.submissions.find(isEntity);
  const action = records.actions.find(isEntity) ?? snapshot.actions.find(isEntity);
  return {
    records: {
      ...records,
      notifications: records.notifications.filter(notification => notification.userId === user.id),
    },
    rejectionCode: outcomes[0]?.code ?? null,
    subject: {
      ownerId: submission?.rootSubmissionId ?? action?.id ?? null,
      templateVersionId: submission
        ? getTemplateVersionId(submission.templateId, submission.templateVersion)
        : null,
      actionTitle: action?.title ?? null,
    },
  };
}
