import { MAX_NAME_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, idSchema } from '../../http/primitives.js';

export const externalIdSchema = buildTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .describe("The record's id in your system.");

export const resourceShape = { id: idSchema, externalId: externalIdSchema.nullable() };
export const projectResourceShape = { ...resourceShape, projectId: idSchema };
export const projectUpsertShape = { externalId: externalIdSchema.optional(), projectId: idSchema };

/** Strict, so that a misspelt filter is an error and not an unfiltered list. */
export const cursorQuerySchema = z.strictObject({
  cursor: idSchema.optional().describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type CursorQuery = z.infer<typeof cursorQuerySchema>;

export const resourceQuerySchema = cursorQuerySchema.extend({
  externalId: externalIdSchema.optional(),
});
export type ResourceQuery = z.infer<typeof resourceQuerySchema>;

export const projectResourceQuerySchema = resourceQuerySchema.extend({
  projectId: idSchema.optional(),
});
export type ProjectResourceQuery = z.infer<typeof projectResourceQuerySchema>;

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function buildCursorPageSchema(itemSchema: z.ZodType): z.ZodObject {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
  });
}
