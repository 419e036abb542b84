import { createDatabase, DEVELOPMENT_DATABASE_URL, queryDatabase } from '../support/postgres';

const UNKNOWN_DATABASE_CODE = '3D000';

const { host, pathname } = new URL(DEVELOPMENT_DATABASE_URL);

async function createMissingDatabase(error: NodeJS.ErrnoException): Promise<void> {
  if (error.code !== UNKNOWN_DATABASE_CODE) {
    throw error;
  }
  await createDatabase(decodeURIComponent(pathname.slice(1)));
}

queryDatabase(DEVELOPMENT_DATABASE_URL, 'select 1')
  .catch(createMissingDatabase)
  .catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
    process.exitCode = 1;
  });
