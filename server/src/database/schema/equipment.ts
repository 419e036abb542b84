import { sql } from 'drizzle-orm';
import { boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { buildProjectColumns } from './projects.js';

export const equipment = pgTable(
  'equipment',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...buildProjectColumns(),
    tag: text().notNull(),
    name: text().notNull(),
    location: text().notNull(),
    isRetired: boolean().notNull().default(false),
  },
  table => [uniqueIndex('equipment_tag_index').on(table.projectId, sql`lower(${table.tag})`)],
);
