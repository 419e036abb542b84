import {
  DEFAULT_HOME_TILES,
  DEFAULT_PRIMARY_COLOR,
  type HomeTile,
  LOCALES,
  PLANS,
  ROLES,
} from '@rondel/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';

export const planEnum = pgEnum('plan', PLANS);
export const roleEnum = pgEnum('role', ROLES);
export const localeEnum = pgEnum('locale', LOCALES);

export const organisations = pgTable(
  'organisations',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    plan: planEnum().notNull().default('active'),
    logoMediaId: uuid(),
    primaryColor: text().notNull().default(DEFAULT_PRIMARY_COLOR),
    homeTiles: text().array().$type<HomeTile[]>().notNull().default(DEFAULT_HOME_TILES),
    reportHeader: text().notNull().default(''),
    reportFooter: text().notNull().default(''),
    createdAt: instant().notNull().default(NOW),
  },
  table => [
    check('organisations_primary_color_check', sql`${table.primaryColor} ~ '^#[0-9A-Fa-f]{6}$'`),
  ],
);

/** The tenant column that every tenant row carries. */
export const referenceOrganisation = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: roleEnum().notNull(),
    locale: localeEnum().notNull().default('en'),
    pushEnabled: boolean().notNull().default(true),
    removedAt: instant(),
    createdAt: instant().notNull().default(NOW),
  },
  table => [
    index().on(table.orgId),
    check('users_email_check', sql`${table.email} = lower(${table.email})`),
  ],
);

export const referenceUser = () => uuid().references(() => users.id);

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    name: text().notNull(),
  },
  table => [uniqueIndex('groups_name_index').on(table.orgId, sql`lower(${table.name})`)],
);

export const groupMembers = pgTable(
  'group_members',
  {
    orgId: referenceOrganisation(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: referenceUser().notNull(),
  },
  table => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);
