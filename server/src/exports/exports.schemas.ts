import { LOCALES } from '@rondel/domain';
import { z } from 'zod';
import { actionFilterSchema, formFilterSchema } from '../supervision/filter.schemas.js';

const exportLocaleSchema = z
  .enum(LOCALES)
  .default('en')
  .describe('The language of headers and statuses. French CSV has semicolons and decimal commas.');

export const formExportQuerySchema = z.strictObject({
  format: z
    .enum(['xlsx', 'csv', 'zip'])
    .describe(
      '`xlsx` has a sheet for each template, nested ones included, and `zip` has the same sheets as CSV files. `csv` is one table of the matching forms.',
    ),
  locale: exportLocaleSchema,
  ...formFilterSchema.shape,
});
export type FormExportQuery = z.infer<typeof formExportQuerySchema>;
export type ExportFormat = FormExportQuery['format'];

export const actionExportQuerySchema = z.strictObject({
  format: z.enum(['xlsx', 'csv']),
  locale: exportLocaleSchema,
  ...actionFilterSchema.shape,
});
export type ActionExportQuery = z.infer<typeof actionExportQuerySchema>;
