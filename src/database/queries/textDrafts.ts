import type { Photo } from '@rondel/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { textDrafts } from '../deviceTables';
import type { Executor } from '../LocalDatabase';

export interface TextDraft {
  text: string;
  photo: Photo | null;
}

export async function findTextDraft(db: Executor, key: string): Promise<TextDraft | null> {
  const [draft] = await db
    .select({ text: textDrafts.text, photo: textDrafts.photo })
    .from(textDrafts)
    .where(eq(textDrafts.key, key));
  return draft ?? null;
}

/** A draft that `update` leaves empty is deleted. */
export async function updateTextDraft(
  db: Executor,
  key: string,
  update: Partial<TextDraft>,
): Promise<void> {
  await db
    .insert(textDrafts)
    .values({ key, text: '', ...update })
    .onConflictDoUpdate({ target: textDrafts.key, set: update });
  await db.delete(textDrafts).where(and(eq(textDrafts.text, ''), isNull(textDrafts.photo)));
}
