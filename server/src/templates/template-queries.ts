import type { TemplateVersion } from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { recordColumns } from '../records/record-columns.js';

/** Returns the latest published version of each of the organisation's templates, by template id. */
export async function readLatestVersions(
  db: Executor,
  orgId: string,
): Promise<Map<string, TemplateVersion>> {
  const versions = await db
    .select(recordColumns.templates)
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.templateId, templates.id),
        eq(templateVersions.version, templates.latestVersion),
      ),
    )
    .where(eq(templates.orgId, orgId));
  return new Map(versions.map(version => [version.templateId, version]));
}
