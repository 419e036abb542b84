import { MAX_TEXT_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, idSchema, instantSchema, versionSchema } from '../http/primitives.js';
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
