import { LOCALES, MAX_IMPORT_TEMPLATE_COUNT } from '@rondel/domain';
import { z } from 'zod';
import { idSchema } from '../http/primitives.js';
import { templateContentSchema } from '../records/template.schemas.js';
import { templateSchema } from '../templates/templates.schemas.js';

const columnRoleSchema = z
  .enum([
    'label',
    'section',
    'type',
    'required',
    'helpText',
    'options',
    'unit',
    'lowerTolerance',
    'upperTolerance',
    'tolerance',
    'nominal',
    'failingValue',
    'actionTitle',
    'answer',
    'reading',
    'numbering',
    'ignored',
  ])
  .meta({ id: 'ImportColumnRole' });
export type ColumnRole = z.infer<typeof columnRoleSchema>;

const indexSchema = z.coerce.number<string>().int().min(0);

export const importOptionsSchema = z.object({
  locale: z.enum(LOCALES).default('en').describe('The language of generated titles.'),
  decimalSeparator: z
    .enum(['point', 'comma'])
    .optional()
    .describe('Decides numbers such as `1,500`, which are otherwise reported as ambiguous.'),
  mapping: z
    .string()
    .transform(text => text.split(',').map(entry => entry.split(':')))
    .pipe(z.array(z.tuple([indexSchema, indexSchema, columnRoleSchema])))
    .optional()
    .describe('Corrected column roles, as comma-separated `tableIndex:columnIndex:role` entries.'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importedTemplateSchema = templateContentSchema
  .safeExtend({ id: idSchema.describe('A placeholder that `nestedTemplateId` may name.') })
  .meta({ id: 'ImportedTemplate' });
export type ImportedTemplate = z.infer<typeof importedTemplateSchema>;

const importWarningSchema = z
  .object({
    code: z.enum([
      'row_skipped',
      'cell_ignored',
      'column_ignored',
      'image_skipped',
      'page_text_skipped',
      'note_skipped',
      'drop_down_skipped',
      'no_header',
      'no_questions',
      'section_assumed',
      'unknown_type',
      'missing_options',
      'invalid_tolerance',
      'ambiguous_number',
      'content_truncated',
      'unsupported_type',
      'approximated_type',
      'unsupported_expression',
      'unbalanced_group',
      'repeat_too_deep',
    ]),
    sheetName: z.string().nullable(),
    row: z
      .int()
      .nullable()
      .describe(
        'Counted from 1. In a Word document, paragraphs and table rows count. Null outside the rows, as in a page header.',
      ),
    value: z.string().describe('The text that the warning is about.'),
    message: z.string(),
  })
  .meta({ id: 'ImportWarning' });
export type ImportWarning = z.infer<typeof importWarningSchema>;

const importColumnSchema = z
  .object({ heading: z.string(), sample: z.string(), role: columnRoleSchema })
  .meta({ id: 'ImportColumn' });

const importTableSchema = z
  .object({
    sheetName: z.string().nullable(),
    row: z.int().describe('The row at which the table starts.'),
    columns: z.array(importColumnSchema),
  })
  .meta({ id: 'ImportTable' });

export const importResultSchema = z
  .object({
    templates: z.array(importedTemplateSchema),
    warnings: z.array(importWarningSchema),
    tables: z.array(importTableSchema).describe('The column mapping that was applied.'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

export const reviewedImportSchema = z
  .object({
    templates: z
      .array(importedTemplateSchema)
      .min(1)
      .max(MAX_IMPORT_TEMPLATE_COUNT)
      .refine(
        items => new Set(items.map(({ id }) => id)).size === items.length,
        'Expected distinct ids',
      ),
  })
  .meta({ id: 'ReviewedImport' });
export type ReviewedImport = z.infer<typeof reviewedImportSchema>;

export const savedImportSchema = z
  .object({ templates: z.array(templateSchema) })
  .meta({ id: 'SavedImport' });
export type SavedImport = z.infer<typeof savedImportSchema>;

export const sampleQuerySchema = importOptionsSchema.pick({ locale: true });
export type SampleQuery = z.infer<typeof sampleQuerySchema>;
