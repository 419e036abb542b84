import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { documents } from './documents.js';
import { media } from './media.js';
import { buildProjectColumns } from './projects.js';

/** Every revision of a document, the current one included. */
export const documentRevisions = pgTable(
  'document_revisions',
  {
    ...buildProjectColumns(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    fileName: text().notNull(),
    publisherName: text().notNull(),
    publishedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.documentId, table.revision] })],
);
