import { NestFactory } from '@nestjs/core';
import { PLANS } from '@rondel/domain';
import { program } from 'commander';
import { z } from 'zod';
import { loadServerConfig } from './config/server-config.js';
import { migrateDatabase } from './database/migrate.js';
import { ApiError } from './http/api-error.js';
import { formatErrorForLog } from './http/error-logging.js';
import { emailSchema, idSchema, nameSchema } from './http/primitives.js';
import { OrganisationsModule } from './organisations/organisations.module.js';
import { OrganisationsService } from './organisations/organisations.service.js';
import { localeSchema } from './records/people.schemas.js';

const createOptionsSchema = z.object({
  name: nameSchema,
  adminEmail: emailSchema,
  adminName: nameSchema,
  locale: localeSchema,
});
const planOptionsSchema = z.object({ organisation: idSchema, plan: z.enum(PLANS) });

async function runWithService<Result>(
  work: (service: OrganisationsService) => Promise<Result>,
): Promise<Result> {
  await migrateDatabase(loadServerConfig().DATABASE_URL);
  const context = await NestFactory.createApplicationContext(OrganisationsModule, {
    logger: ['error'],
  });
  try {
    return await work(context.get(OrganisationsService));
  } finally {
    await context.close();
  }
}

function formatCliError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  return error instanceof ApiError ? error.message : formatErrorForLog(error);
}

program.name('rondel');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() => migrateDatabase(loadServerConfig().DATABASE_URL));

program
  .command('create-organisation')
  .description('create an organisation, invite its first administrator, and print its id')
  .requiredOption('--name <name>')
  .requiredOption('--admin-email <email>')
  .requiredOption('--admin-name <name>')
  .option('--locale <locale>', "the administrator's language: en or fr", 'en')
  .action(async (options: unknown) => {
    const input = createOptionsSchema.parse(options);
    console.log(await runWithService(service => service.createOrganisation(input)));
  });

program
  .command('set-plan')
  .description("set an organisation's subscription status")
  .requiredOption('--organisation <id>')
  .requiredOption('--plan <plan>', PLANS.join(' or '))
  .action(async (options: unknown) => {
    const { organisation, plan } = planOptionsSchema.parse(options);
    await runWithService(service => service.setPlan(organisation, plan));
  });

await program.parseAsync().catch((error: unknown) => program.error(formatCliError(error)));
