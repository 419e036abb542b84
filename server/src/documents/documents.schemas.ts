import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema, nameSchema, versionSchema } from '../http/primitives.js';
import { projectDocumentSchema } from '../records/project.schemas.js';

export const documentTitleSchema = z.object({ title: nameSchema });
export type DocumentTitle = z.infer<typeof documentTitleSchema>;

export const documentQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['title', 'publishedAt']).default('title'),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

const documentListItemSchema = z
  .object({
    ...projectDocumentSchema.shape,
    readerCount: z.int().describe('Current members who have opened the current revision.'),
  })
  .meta({ id: 'DocumentListItem' });
export type DocumentListItem = z.infer<typeof documentListItemSchema>;

export const documentPageSchema = buildPageSchema(documentListItemSchema);

const documentRevisionSchema = z
  .object({
    revision: versionSchema,
    mediaId: idSchema,
    fileName: z.string(),
    publisherName: z.string(),
    publishedAt: instantSchema,
  })
  .meta({ id: 'DocumentRevision' });

export const documentDetailSchema = z
  .object({
    revisions: z.array(documentRevisionSchema).describe('Newest first.'),
    members: z.array(
      z.object({
        id: idSchema,
        displayName: z.string(),
        openedAt: instantSchema.nullable().describe('When the member opened the current revision.'),
      }),
    ),
  })
  .meta({ id: 'DocumentDetail' });
export type DocumentDetail = z.infer<typeof documentDetailSchema>;
