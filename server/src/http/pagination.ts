import { MAX_NAME_LENGTH } from '@rondel/domain';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { buildTextSchema } from './primitives.js';

/** The query parameters of every console table. Extend it with `sort` and the table's filters. */
export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(200).default(25),
  order: z.enum(['asc', 'desc']).default('asc'),
  search: buildTextSchema(MAX_NAME_LENGTH).trim().optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}

export function buildPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; totalCount: z.ZodInt }> {
  return z.object({ items: z.array(itemSchema), totalCount: z.int() });
}

export function getPageOffset({ page, pageSize }: PageQuery): number {
  return (page - 1) * pageSize;
}

export function buildOrder(expression: SQLWrapper, { order }: PageQuery): SQL {
  return order === 'asc' ? asc(expression) : desc(expression);
}

/** Matches rows in which one of `columns` contains `search`, ignoring case and accents. */
export function containsText(columns: SQLWrapper[], search: string | undefined): SQL | undefined {
  if (!search) {
    return undefined;
  }
  return sql`strpos(lower(unaccent(concat_ws(' ', ${sql.join(columns, sql`, `)}))), lower(unaccent(${search}))) > 0`;
}
