import {
  isProjectMember,
  loadSnapshot,
  needsOpenActionCounts,
  type ProjectChange,
  type ProjectSnapshot,
  type SnapshotReader,
} from '@rondel/domain';
import { and, count, eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { IS_OPEN_ACTION } from './conditions';
import { findRecord, inList, listRecords, listRecordsById } from './records';

function createSnapshotReader(db: Executor): SnapshotReader {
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
    filterEquipmentIds: async ids =>
      (await listRecordsById(db, 'equipment', ids)).map(({ id }) => id),
    // Only the server knows which files have arrived.
    filterStoredMediaIds: async ids => ids,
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
  projectId: string,
  changes: ProjectChange[],
): Promise<ProjectSnapshot | null> {
  const project = await findRecord(db, 'projects', projectId);
  if (!project) {
    return null;
  }
  const members = (await listRecords(db, 'users')).filter(user => isProjectMember(user, project));
  const context = { project, members, openActionCounts: new Map<string, number>() };
  const snapshot = await loadSnapshot(createSnapshotReader(db), context, changes);
  return needsOpenActionCounts(changes, snapshot.submissions)
    ? { ...snapshot, openActionCounts: await countOpenActions(db, projectId) }
    : snapshot;
}
