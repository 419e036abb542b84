import type { TemplateVersion } from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import { isLatestVersion } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { recordColumns } from '../records/record-columns.js';
import type { Template } from './templates.schemas.js';

/** Returns the latest published version of each of the organisation's templates, by template id. */
export async function readLatestVersions(
  db: Executor,
  orgId: string,
): Promise<Map<string, TemplateVersion>> {
  const versions = await db
    .select(recordColumns.templates)
    .from(templates)
    .innerJoin(templateVersions, isLatestVersion)
    .where(eq(templates.orgId, orgId));
  return new Map(versions.map(version => [version.templateId, version]));
}

export function readTemplate(db: Executor, orgId: string, templateId: string): Promise<Template> {
  return db
    .select()
    .from(templates)
    .where(and(eq(templates.id, templateId), eq(templates.orgId, orgId)))
    .then(requireRow);
}
