import { Injectable } from '@nestjs/common';
import { getTemplateVersionId, type TemplateVersion } from '@rondel/domain';
import { and, desc, eq, isNotNull, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { users } from '../database/schema/organisations.js';
import { projectTemplates } from '../database/schema/projects.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { buildOrder, containsText, getPageOffset } from '../http/pagination.js';
import { recordColumns } from '../records/record-columns.js';
import { readTemplate } from './template-queries.js';
import type {
  NestableTemplateList,
  Template,
  TemplatePage,
  TemplateQuery,
  VersionList,
  VersionParams,
} from './templates.schemas.js';

const SORT_EXPRESSIONS = {
  name: sql`lower(unaccent(${templates.name}))`,
  updatedAt: templates.updatedAt,
};

const IS_ACTIVE = isNull(templates.retiredAt);

const STATUS_CONDITIONS = {
  published: and(IS_ACTIVE, isNotNull(templates.latestVersion)),
  draft: and(IS_ACTIVE, eq(templates.hasUnpublishedChanges, true)),
  retired: isNotNull(templates.retiredAt),
};

function countFields(sections: SQLWrapper): SQL<number> {
  return sql<number>`jsonb_array_length(jsonb_path_query_array(${sections}, '$[*].fields[*].id'))`;
}

@Injectable()
export class TemplatesRepository {
  constructor(private readonly database: Database) {}

  async listTemplates(orgId: string, query: TemplateQuery): Promise<TemplatePage> {
    const { db } = this.database;
    const condition = and(
      eq(templates.orgId, orgId),
      query.status ? STATUS_CONDITIONS[query.status] : IS_ACTIVE,
      containsText([templates.name], query.search),
    );
    const items = await db
      .select({
        id: templates.id,
        name: templates.name,
        hasUnpublishedChanges: templates.hasUnpublishedChanges,
        latestVersion: templates.latestVersion,
        retiredAt: templates.retiredAt,
        updatedAt: templates.updatedAt,
        updatedByName: users.displayName,
        isNestedOnly: sql<boolean>`${templates.draft} -> 'isNestedOnly'`,
        fieldCount: countFields(sql`${templates.draft} -> 'sections'`),
        projectCount: db.$count(projectTemplates, eq(projectTemplates.templateId, templates.id)),
      })
      .from(templates)
      .leftJoin(users, eq(users.id, templates.updatedBy))
      .where(condition)
      .orderBy(buildOrder(SORT_EXPRESSIONS[query.sort], query), templates.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query));
    return { items, totalCount: await db.$count(templates, condition) };
  }

  /** Includes unpublished and retired templates, because a draft may name either. */
  async listNestableTemplates(orgId: string): Promise<NestableTemplateList> {
    const { id, name, latestVersion, retiredAt } = templates;
    const items = await this.database.db
      .select({ id, name, latestVersion, retiredAt })
      .from(templates)
      .where(eq(templates.orgId, orgId))
      .orderBy(SORT_EXPRESSIONS.name, id);
    return { items };
  }

  getTemplate(orgId: string, templateId: string): Promise<Template> {
    return readTemplate(this.database.db, orgId, templateId);
  }

  async listVersions(orgId: string, templateId: string): Promise<VersionList> {
    const template = await this.getTemplate(orgId, templateId);
    const items = await this.database.db
      .select({
        version: templateVersions.version,
        changeNote: templateVersions.changeNote,
        fieldCount: countFields(templateVersions.sections),
        publishedByName: users.displayName,
        publishedAt: templateVersions.publishedAt,
      })
      .from(templateVersions)
      .leftJoin(users, eq(users.id, templateVersions.publishedBy))
      .where(eq(templateVersions.templateId, template.id))
      .orderBy(desc(templateVersions.version));
    return { items };
  }

  getVersion(orgId: string, { id, version }: VersionParams): Promise<TemplateVersion> {
    const versionId = getTemplateVersionId(id, version);
    return this.database.db
      .select(recordColumns.templates)
      .from(templateVersions)
      .where(and(eq(templateVersions.id, versionId), eq(templateVersions.orgId, orgId)))
      .then(requireRow);
  }
}
