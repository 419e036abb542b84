import type { ActionItem, ProjectChange, Submission } from '@rondel/domain';
import type { Executor } from '../database/database.js';
import { readRecords } from '../records/record-reader.js';
import type { ProjectPush } from './push-queue.js';

/** The records in the reply to a push. */
export interface MergedRecords {
  submissions: Submission[];
  actions: ActionItem[];
}

export const NO_RECORDS: MergedRecords = { submissions: [], actions: [] };

/** Returns `written`, plus the stored records of the changes that wrote none: retries and rejections. */
export async function readMergedRecords(
  db: Executor,
  changes: ProjectChange[],
  written: MergedRecords[],
): Promise<MergedRecords> {
  const submissions = written.flatMap(records => records.submissions);
  const actions = written.flatMap(records => records.actions);
  const writtenIds = new Set([...submissions, ...actions].map(record => record.id));
  const ids = changes.map(change => change.entityId).filter(id => !writtenIds.has(id));
  if (ids.length > 0) {
    submissions.push(...(await readRecords(db, 'submissions', ids)));
    actions.push(...(await readRecords(db, 'actions', ids)));
  }
  return { submissions, actions };
}

/** Returns the records that `push` names and the actions of those forms, if its sender may read them. */
export function pickPushRecords(records: MergedRecords, push: ProjectPush): MergedRecords {
  if (push.actor.hasLostAccess) {
    return NO_RECORDS;
  }
  const ids = new Set<string | null>(push.changes.map(change => change.entityId));
  return {
    submissions: records.submissions.filter(
      ({ id, projectId }) => projectId === push.projectId && ids.has(id),
    ),
    actions: records.actions.filter(
      ({ id, projectId, sourceSubmissionId }) =>
        projectId === push.projectId && (ids.has(id) || ids.has(sourceSubmissionId)),
    ),
  };
}
