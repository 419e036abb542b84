import type { SqliteConnection } from '@/platform/sqlite';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[][],
): Promise<void> {
  const rows = await connection.executeQuery('pragma user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  for (const [index, statements] of migrations.entries()) {
    if (index >= appliedCount) {
      for (const statement of [
        'begin',
        ...statements,
        `pragma user_version = ${index + 1}`,
        'commit',
      ]) {
        await connection.executeQuery(statement, []);
      }
    }
  }
}
