import { seedOrganisation } from '../seed/seedOrganisation';
import { DEVELOPMENT_DATABASE_URL, queryDatabase } from '../support/postgres';
import { TEST_LOGINS } from '../testLogins';

const SUMMARY = `
Rondel is running.
  Phone preview  http://localhost:5174
  Console        http://localhost:5173/console/
  Mail inbox     http://127.0.0.1:1080
  API            http://127.0.0.1:3000
  Metro          http://localhost:8081
Sign in as ${Object.values(TEST_LOGINS)
  .map(login => login.email)
  .join(', ')}.
`;

async function seedEmptyDatabase(): Promise<void> {
  const rows = await queryDatabase(
    DEVELOPMENT_DATABASE_URL,
    'select 1 from users where email = $1',
    [TEST_LOGINS.admin.email],
  );
  if (rows.length === 0) {
    console.log('Seeding the development database...');
    await seedOrganisation({
      apiUrl: 'http://127.0.0.1:3000',
      inboxUrl: 'http://127.0.0.1:1080',
      serverEnvironment: {},
    });
  }
  console.log(SUMMARY);
}

void seedEmptyDatabase();
