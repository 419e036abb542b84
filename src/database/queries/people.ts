import { isProjectMember, type Organisation, type User } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { users } from '../recordTables';
import { findRecord, listRecords } from './records';

export async function findOrganisation(db: Executor): Promise<Organisation | null> {
  const [organisation] = await listRecords(db, 'organisations');
  return organisation ?? null;
}

/** Returns the project's current members, sorted by name. */
export async function listProjectMembers(db: Executor, projectId: string): Promise<User[]> {
  const project = await findRecord(db, 'projects', projectId);
  const allUsers = await listRecords(db, 'users');
  return allUsers
    .filter(user => project !== null && isProjectMember(user, project))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** Returns each user's name by id, including removed users. */
export async function readUserNames(db: Executor): Promise<Record<string, string>> {
  return Object.fromEntries(
    await db.values<[string, string]>(sql`select id, data ->> 'displayName' from ${users}`),
  );
}
