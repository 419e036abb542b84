import type { ActionRule, Section, TemplateContent } from '@rondel/domain';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { referenceOrganisation, referenceUser } from './organisations.js';

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    name: text().notNull(),
    /** The builder's working copy. */
    draft: jsonb().$type<TemplateContent>().notNull(),
    /** Incremented by every save, for optimistic locking. */
    revision: integer().notNull().default(1),
    hasUnpublishedChanges: boolean().notNull().default(true),
    /** Null until the template is first published. */
    latestVersion: integer(),
    retiredAt: instant(),
    updatedBy: referenceUser(),
    updatedAt: instant().notNull().default(NOW),
  },
  table => [index().on(table.orgId)],
);

export const templateVersions = pgTable(
  'template_versions',
  {
    id: text().primaryKey(),
    orgId: referenceOrganisation(),
    templateId: uuid()
      .notNull()
      .references(() => templates.id),
    version: integer().notNull(),
    name: text().notNull(),
    /** `normalizeSearchText(name)`. */
    searchName: text().notNull(),
    sections: jsonb().$type<Section[]>().notNull(),
    rules: jsonb().$type<ActionRule[]>().notNull(),
    requiresCountersign: boolean().notNull(),
    isNestedOnly: boolean().notNull(),
    changeNote: text().notNull(),
    publishedBy: referenceUser(),
    publishedAt: instant().notNull().default(NOW),
  },
  table => [
    unique('template_versions_version_unique').on(table.templateId, table.version),
    index().on(table.orgId),
  ],
);
