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

type ChangeSubject = Pick<OutboxRow, 'ownerId' | 'templateVersionId' | 'actionTitle'>;

export interface LocalResult {
  records: RecordSet;
  /** The code of the first rejected change. */
  rejectionCode: RejectionCode | null;
  /** Keyed by `entityId`, for the changes to a form or an action. */
  subjects: Map<string, ChangeSubject>;
}

/** Returns one batch for each project, and one for the profile changes, each in its original order. */
export function groupChangesByProject(changes: Change[]): Change[][] {
  return [...new Set(changes.map(change => change.projectId))].map(projectId =>
    changes.filter(change => change.projectId === projectId),
  );
}

function indexSubjects(recordSets: RecordSet[]): Map<string, ChangeSubject> {
  const subjects = new Map<string, ChangeSubject>();
  for (const { submissions = [], actions = [] } of recordSets) {
    for (const { id, rootSubmissionId, templateId, templateVersion } of submissions) {
      const templateVersionId = getTemplateVersionId(templateId, templateVersion);
      subjects.set(id, { ownerId: rootSubmissionId, templateVersionId, actionTitle: null });
    }
    for (const { id, title } of actions) {
      subjects.set(id, { ownerId: id, templateVersionId: null, actionTitle: title });
    }
  }
  return subjects;
}

/** Runs the handlers of `batch`, whose changes share one `projectId`, without saving the result. */
export async function evaluateChanges(
  db: Executor,
  signedInUser: User,
  batch: Change[],
): Promise<LocalResult> {
  const user = (await findRecord(db, 'users', signedInUser.id)) ?? signedInUser;
  const projectId = batch[0]?.projectId;
  if (!projectId) {
    const profileChanges = batch.filter(change => change.type === 'user.update');
    const users = [profileChanges.reduce(applyProfileChange, user)];
    return { records: { users }, rejectionCode: null, subjects: new Map() };
  }
  const changes = batch.filter(change => change.type !== 'user.update');
  const snapshot = await readSnapshot(db, user, projectId, changes);
  if (!snapshot) {
    return { records: {}, rejectionCode: 'record_not_found', subjects: new Map() };
  }

  const { outcomes, records } = applyChanges(snapshot, changes, buildUserActor(user), deriveId);
  return {
    records: {
      ...records,
      notifications: records.notifications.filter(notification => notification.userId === user.id),
    },
    rejectionCode: outcomes.find(outcome => outcome.code)?.code ?? null,
    subjects: indexSubjects([snapshot, records]),
  };
}
