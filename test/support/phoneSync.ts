import { outbox } from '@/database/syncTables';
import type { TestPhone } from './TestPhone';

export async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) {
    await phone.syncNow();
  }
}

export function listOutboxRows(phone: TestPhone) {
  return phone.session.database.runRead(db => db.select().from(outbox));
}

export async function getSyncState(phone: TestPhone, id: string) {
  return (await phone.readSyncSummary()).syncStates[id] ?? 'synced';
}
