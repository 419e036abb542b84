import { Param, Query } from '@nestjs/common';
import { getTemplateVersionId } from '@rondel/domain';
import { isNotNull } from 'drizzle-orm';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { Database } from '../../database/database.js';
import { templates } from '../../database/schema/templates.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import { readRecord } from '../../records/record-reader.js';
import { type CursorPage, type CursorQuery, cursorQuerySchema } from '../common/common.schemas.js';
import { GetOperation, IntegrationController, ListOperation } from '../common/operations.js';
import { readResource, readResourcePage } from '../common/resource-definition.js';
import {
  buildTemplateResource,
  type TemplateResource,
  templateResourceSchema,
  TEMPLATES,
  type VersionQuery,
  versionQuerySchema,
} from './template-resource.js';

@IntegrationController('v1/templates', 'Templates')
export class TemplatesApiController {
  constructor(private readonly database: Database) {}

  @ListOperation('List the latest version of each published template', templateResourceSchema)
  listTemplates(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: cursorQuerySchema }) query: CursorQuery,
  ): Promise<CursorPage<TemplateResource>> {
    return readResourcePage(this.database.db, apiKey, TEMPLATES, query, [
      isNotNull(templates.latestVersion),
    ]);
  }

  @GetOperation('Get a template with its fields', templateResourceSchema)
  async getTemplate(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<TemplateResource> {
    const { db } = this.database;
    const latest = await readResource(db, apiKey, TEMPLATES, id);
    return version === undefined
      ? latest
      : buildTemplateResource(await readRecord(db, 'templates', getTemplateVersionId(id, version)));
  }
}
