import { inArray } from 'drizzle-orm';
import { reviewedConflicts } from '../deviceTables';
import type { Executor } from '../LocalDatabase';

export async function countUnreviewedConflicts(
  db: Executor,
  auditEventIds: string[],
): Promise<number> {
  const reviewedRows = await db
    .select()
    .from(reviewedConflicts)
    .where(inArray(reviewedConflicts.auditEventId, auditEventIds));
  return auditEventIds.length - reviewedRows.length;
}

export async function insertReviewedConflicts(
  db: Executor,
  auditEventIds: string[],
): Promise<void> {
  for (const auditEventId of auditEventIds) {
    await db.insert(reviewedConflicts).values({ auditEventId }).onConflictDoNothing();
  }
}
