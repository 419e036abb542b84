import { MAX_TEXT_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  buildTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../http/primitives.js';
import { templateContentSchema } from '../records/template.schemas.js';

export const templateSchema = z
  .object({
    id: idSchema,
    draft: templateContentSchema,
    revision: versionSchema,
    hasUnpublishedChanges: z.boolean(),
    latestVersion: versionSchema.nullable(),
    retiredAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Template' });
export type Template = z.infer<typeof templateSchema>;

const revisionSchema = versionSchema.describe('The revision that the caller last read.');

export const draftUpdateSchema = z
  .object({ revision: revisionSchema, draft: templateContentSchema })
  .meta({ id: 'DraftUpdate' });
export type DraftUpdate = z.infer<typeof draftUpdateSchema>;

export const publicationSchema = z
  .object({
    revision: revisionSchema,
    changeNote: buildTextSchema(MAX_TEXT_LENGTH).trim().default(''),
  })
  .meta({ id: 'Publication' });
export type Publication = z.infer<typeof publicationSchema>;

export const duplicationSchema = z.object({ name: nameSchema }).meta({ id: 'TemplateDuplication' });
export type Duplication = z.infer<typeof duplicationSchema>;

export const templateQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['name', 'updatedAt']).default('name'),
  status: z
    .enum(['published', 'draft', 'retired'])
    .optional()
    .describe('`draft` has unpublished changes. Retired templates are listed only by `retired`.'),
});
export type TemplateQuery = z.infer<typeof templateQuerySchema>;

const templateSummarySchema = templateSchema
  .omit({ draft: true, revision: true })
  .extend({
    name: z.string(),
    isNestedOnly: z.boolean(),
    fieldCount: z.int(),
    projectCount: z.int(),
    updatedByName: z.string().nullable(),
  })
  .meta({ id: 'TemplateSummary' });

export const templatePageSchema = buildPageSchema(templateSummarySchema).meta({
  id: 'TemplatePage',
});
export type TemplatePage = z.infer<typeof templatePageSchema>;

const nestableTemplateSchema = templateSummarySchema
  .pick({ id: true, name: true, latestVersion: true, retiredAt: true })
  .meta({ id: 'NestableTemplate' });

export const nestableTemplateListSchema = z
  .object({ items: z.array(nestableTemplateSchema) })
  .meta({ id: 'NestableTemplateList' });
export type NestableTemplateList = z.infer<typeof nestableTemplateListSchema>;

const versionSummarySchema = z
  .object({
    version: versionSchema,
    changeNote: z.string(),
    fieldCount: z.int(),
    publishedByName: z.string().nullable(),
    publishedAt: instantSchema,
  })
  .meta({ id: 'TemplateVersionSummary' });

export const versionListSchema = z
  .object({ items: z.array(versionSummarySchema) })
  .meta({ id: 'TemplateVersionList' });
export type VersionList = z.infer<typeof versionListSchema>;

export const versionParamsSchema = z.object({
  id: idSchema,
  version: z.coerce.number().int().min(1),
});
export type VersionParams = z.infer<typeof versionParamsSchema>;
