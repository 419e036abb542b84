import type { TemplateVersion } from '@rondel/domain';
import { inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isLatestVersion } from '../../database/conditions.js';
import type { Executor } from '../../database/database.js';
import { templates, templateVersions } from '../../database/schema/templates.js';
import { idSchema, versionSchema } from '../../http/primitives.js';
import { recordColumns } from '../../records/record-columns.js';
import { templateVersionSchema } from '../../records/template.schemas.js';
import type { ResourceDefinition } from '../common/resource-definition.js';

export const templateResourceSchema = templateVersionSchema
  .omit({ templateId: true })
  .extend({ id: idSchema })
  .meta({ id: 'TemplateResource' });
export type TemplateResource = z.infer<typeof templateResourceSchema>;

export const versionQuerySchema = z.strictObject({
  version: z.coerce
    .number()
    .pipe(versionSchema)
    .optional()
    .describe('Defaults to the latest published version.'),
});
export type VersionQuery = z.infer<typeof versionQuerySchema>;

export function buildTemplateResource({
  templateId,
  ...version
}: TemplateVersion): TemplateResource {
  return { ...version, id: templateId };
}

/** Matches the templates that the projects offer or have used, and those nested in them. */
function matchProjectTemplates(projectIds: string[]): SQL {
  return sql`${templates.id} in (
    with recursive reachable (template_id) as (
      select template_id from project_templates where project_id in ${projectIds}
      union select template_id from submissions where project_id in ${projectIds}
      union select (nested_id #>> '{}')::uuid
        from reachable join template_versions using (template_id),
          jsonb_path_query(sections, '$[*].fields[*].nestedTemplateId') as nested_id)
    select template_id from reachable)`;
}

async function readTemplates(db: Executor, ids: string[]): Promise<TemplateResource[]> {
  const versions = await db
    .select(recordColumns.templates)
    .from(templateVersions)
    .innerJoin(templates, isLatestVersion)
    .where(inArray(templates.id, ids));
  return versions.map(buildTemplateResource);
}

export const TEMPLATES: ResourceDefinition<TemplateResource> = {
  collection: 'templates',
  table: templates,
  sortColumns: [],
  matchProjects: matchProjectTemplates,
  readByIds: readTemplates,
};
