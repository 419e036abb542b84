import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { referenceOrganisation, referenceUser } from './organisations.js';
import { referenceProject } from './projects.js';

/** Records from phones refer to media without a foreign key, because they may arrive first. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    orgId: referenceOrganisation(),
    /** Null for the organisation's logo. */
    projectId: referenceProject(),
    storageKey: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    uploadedBy: referenceUser(),
    createdAt: instant().notNull().default(NOW),
  },
  table => [index().on(table.projectId)],
);
