import type { AnswerValue } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { submissions } from '../recordTables';

export interface StoredAnswer {
  projectId: string;
  value: AnswerValue | null;
  /** The edit that wrote `value`. */
  editId: string | null;
}

/** Reads one field without parsing its whole form. Returns null when the form is not on this phone. */
export async function findStoredAnswer(
  db: Executor,
  submissionId: string,
  fieldId: string,
): Promise<StoredAnswer | null> {
  const key = JSON.stringify(fieldId);
  const [row] = await db.values<[string, string | null, string | null]>(sql`
    select project_id, data -> ${`$.answers.${key}`}, data ->> ${`$.editStamps.${key}.editId`}
    from ${submissions} where id = ${submissionId}`);
  if (!row) {
    return null;
  }
  const [projectId, valueJson, editId] = row;
  return { projectId, value: JSON.parse(valueJson ?? 'null'), editId };
}
