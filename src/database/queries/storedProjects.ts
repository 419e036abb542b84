import type { Executor } from '../LocalDatabase';
import { projectRecordTables, projects } from '../recordTables';
import { inList } from './records';
import { readSyncMetadata, updateSyncMetadata } from './syncMetadata';
import { readSyncSummary } from './syncSummary';

export async function addStoredProjectIds(db: Executor, projectIds: string[]): Promise<void> {
  const { storedProjectIds } = await readSyncMetadata(db);
  const newIds = projectIds.filter(id => !storedProjectIds.includes(id));
  if (newIds.length > 0) {
    await updateSyncMetadata(db, { storedProjectIds: [...storedProjectIds, ...newIds] });
  }
}

/** Returns the stored projects outside `currentProjectIds` that have nothing left to deliver. */
export async function listLostProjectIds(
  db: Executor,
  currentProjectIds: string[],
): Promise<string[]> {
  const { storedProjectIds } = await readSyncMetadata(db);
  const lostIds = storedProjectIds.filter(id => !currentProjectIds.includes(id));
  const unsyncedIds = lostIds.length > 0 ? (await readSyncSummary(db)).unsyncedProjectIds : [];
  return lostIds.filter(id => !unsyncedIds.includes(id));
}

export async function deleteLostProjects(db: Executor, currentProjectIds: string[]): Promise<void> {
  const lostIds = await listLostProjectIds(db, currentProjectIds);
  await db.delete(projects).where(inList(projects.id, lostIds));
  for (const table of Object.values(projectRecordTables)) {
    await db.delete(table).where(inList(table.projectId, lostIds));
  }
  const { storedProjectIds } = await readSyncMetadata(db);
  await updateSyncMetadata(db, {
    storedProjectIds: storedProjectIds.filter(id => !lostIds.includes(id)),
  });
}
