import { MAX_NAME_LENGTH } from '@rondel/domain';
import { z } from 'zod';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const INSTANT_YEAR_PATTERN = /^[1-8]/;
const DATE_YEAR_PATTERN = /^(19|2)/;
/** Matches a time that is already an `Instant`, as each answer's is. Converting it would be slow. */
const INSTANT_END_PATTERN = /\.\d{3}Z$/;

/** Lowercase, because ids are compared as strings with the ids that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .max(5000)
  .overwrite(ids => [...new Set(ids)]);

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

export const versionSchema = z.int().min(1).max(MAX_POSTGRES_INTEGER);

/** Accepts any UTC offset and yields the domain's `Instant` format. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => (INSTANT_END_PATTERN.test(text) ? text : new Date(text).toISOString()))
  .refine(text => INSTANT_YEAR_PATTERN.test(text), 'Expected a year from 1000 to 8999');

/** A narrower range than `instantSchema`'s, so that an instant derived from a date is valid. */
export const calendarDateSchema = z.iso
  .date()
  .refine(text => DATE_YEAR_PATTERN.test(text), 'Expected a year from 1900 to 2999');

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Use for every request string: it replaces NUL and lone surrogates, which PostgreSQL refuses. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .overwrite(text => text.toWellFormed().replaceAll('\0', '\uFFFD'));
}

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH).trim().min(1);

export const projectParamsSchema = z.object({ projectId: idSchema });
export type ProjectParams = z.infer<typeof projectParamsSchema>;

export const projectRecordParamsSchema = z.object({ projectId: idSchema, id: idSchema });
export type ProjectRecordParams = z.infer<typeof projectRecordParamsSchema>;
