import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { groups, referenceOrganisation, referenceUser } from './organisations.js';
import { templates } from './templates.js';

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    name: text().notNull(),
    site: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    timeZone: text().notNull(),
    formCount: integer().notNull().default(0),
    formProgressSum: bigint({ mode: 'number' }).notNull().default(0),
    actionCount: integer().notNull().default(0),
    completedActionCount: integer().notNull().default(0),
    /** Keyed by assignee id. Stored so that assigning an action does not count the open ones. */
    openActionCounts: jsonb().$type<Record<string, number>>().notNull().default({}),
    createdAt: instant().notNull().default(NOW),
  },
  table => [
    index().on(table.orgId),
    check('projects_dates_check', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

export const referenceProject = () => uuid().references(() => projects.id);

/**
 * The tenant and project columns of a row that belongs to one project. A foreign key on `orgId`
 * would make every concurrent write lock the organisation's row.
 */
export const buildProjectColumns = () => ({
  orgId: uuid().notNull(),
  projectId: referenceProject().notNull(),
});

export const projectGroups = pgTable(
  'project_groups',
  {
    ...buildProjectColumns(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.projectId, table.groupId] }), index().on(table.groupId)],
);

export const projectTemplates = pgTable(
  'project_templates',
  {
    ...buildProjectColumns(),
    templateId: uuid()
      .notNull()
      .references(() => templates.id),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.templateId] }),
    index().on(table.templateId),
  ],
);

/** Derived from groups by `refreshProjectMembers`. A former member keeps a row with `accessLostAt`. */
export const projectMembers = pgTable(
  'project_members',
  { ...buildProjectColumns(), userId: referenceUser().notNull(), accessLostAt: instant() },
  table => [
    primaryKey({ columns: [table.projectId, table.userId] }),
    index().on(table.userId),
    index().on(table.orgId),
  ],
);

export const favourites = pgTable(
  'favourites',
  {
    id: uuid().primaryKey(),
    ...buildProjectColumns(),
    userId: referenceUser().notNull(),
    isFavourite: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [uniqueIndex().on(table.userId, table.projectId)],
);
