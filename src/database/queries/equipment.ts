import type { Equipment } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { equipment } from '../recordTables';
import { listRecords } from './records';

/** Sorts `P-2` before `P-10`. */
const tagCollator = new Intl.Collator(undefined, { numeric: true });

/** Includes retired equipment. */
export async function listProjectEquipment(db: Executor, projectId: string): Promise<Equipment[]> {
  const items = await listRecords(db, 'equipment', eq(equipment.projectId, projectId));
  return items.sort((first, second) => tagCollator.compare(first.tag, second.tag));
}
