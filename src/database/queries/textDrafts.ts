import type { Photo } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { textDrafts } from '../deviceTables';
import type { Executor } from '../LocalDatabase';

export interface TextDraft {
  text: string;
  photo: Photo | null;
}

export async function findTextDraft(db: Executor, key: string): Promise<TextDraft | null> {
  const [draft] = await db.select({ text: textDrafts.text, photo: textDrafts.photo }).from(textDrafts).where(eq(textDrafts.key, key));
  return draft ?? null;
}

/** Saving an empty draft deletes it. */
export async function saveTextDraft(db: Executor, key: string, draft: TextDraft): Promise<void> {
  await db.delete(textDrafts).where(eq(textDrafts.key, key));
  if (draft.text !== '' || draft.photo !== null) {
    await db.insert(textDrafts).values({ key, ...draft });
  }
}
