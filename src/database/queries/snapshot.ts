import {
  areAllDraftAnswers,
  isProjectMember,
  loadStoredRecords,
  type ProjectChange,
  type ProjectSnapshot,
  type RecordReader,
  type User,
} from '@rondel/domain';
import { and, count, eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { IS_OPEN_ACTION } from './conditions';
import { findRecord, inList, listRecords, listRecordsById } from './records';

function createRecordReader(db: Executor, projectId: string): RecordReader {
  return {
    listSubmissionTrees: ids =>
      listRecords(
        db,
        'submissions',
        sql`root_submission_id in (select root_submission_id from ${submissions} where ${inList(submissions.id, ids)})`,
      ),
    listActions: ids =>
      listRecords(
        db,
        'actions',
        or(inList(actions.id, ids), inList(actions.sourceSubmissionId, ids)),
      ),
    listTemplates: ids => listRecordsById(db, 'templates', ids),
    listNotifications: ids => listRecordsById(db, 'notifications', ids),
    listEquipment: ids => listRecordsById(db, 'equipment', ids),
    // Only the server knows which files have arrived.
    listStoredMedia: async ids => ids.map(id => ({ id, projectId })),
  };
}

async function countOpenActions(db: Executor, projectId: string): Promise<Map<string, number>> {
  const rows = await db
    .select({ assigneeId: actions.assigneeId, openCount: count() })
    .from(actions)
    .where(and(IS_OPEN_ACTION, eq(actions.projectId, projectId)))
    .groupBy(actions.assigneeId);
  return new Map(
    rows.flatMap(({ assigneeId, openCount }) => (assigneeId ? [[assigneeId, openCount]] : [])),
  );
}

/** Returns null when the project is not on this phone. */
export async function readSnapshot(
  db: Executor,
  user: User,
  projectId: string,
  changes: ProjectChange[],
): Promise<ProjectSnapshot | null> {
  const project = await findRecord(db, 'projects', projectId);
  if (!project) {
    return null;
  }
  const records = await loadStoredRecords(createRecordReader(db, projectId), changes);
  if (areAllDraftAnswers(changes, records.submissions)) {
    // Draft answers select no assignee, and the phone keeps only the notifications of its own user.
    return { project, members: [user], openActionCounts: new Map(), ...records };
  }
  const users = await listRecords(db, 'users');
  return {
    project,
    members: users.filter(candidate => isProjectMember(candidate, project)),
    openActionCounts: await countOpenActions(db, projectId),
    ...records,
  };
}
