import { FIELD_TYPES, MAX_TEXT_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, idSchema, instantSchema } from '../../http/primitives.js';
import { signatureSchema, submissionSchema } from '../../records/submission.schemas.js';
import { shortIdSchema } from '../../records/template.schemas.js';
import { formFilterSchema } from '../../supervision/filter.schemas.js';
import {
  projectResourceShape,
  projectUpsertShape,
  resourceQuerySchema,
} from '../common/common.schemas.js';
import { answerContentShape } from './answer-content.js';

const formAnswerSchema = z
  .object({
    fieldId: z.string(),
    section: z.string(),
    label: z.string(),
    type: z.enum(FIELD_TYPES),
    unit: z.string().nullable(),
    ...answerContentShape,
    result: z
      .enum(['passed', 'failed'])
      .nullable()
      .describe('Null unless it is an answered check.'),
    nestedFormIds: z.array(idSchema).describe("A nested field's items, in order."),
  })
  .meta({ id: 'FormAnswer' });
export type FormAnswer = z.infer<typeof formAnswerSchema>;

const formSignatureSchema = signatureSchema
  .pick({ role: true, userId: true, userName: true, signedAt: true })
  .extend({ mediaUrl: z.string() })
  .meta({ id: 'FormSignature' });

const formEntrySchema = z
  .object({
    ...projectResourceShape,
    reference: z.string().describe('The short code that users see, such as `7K3Q-9DXA`.'),
    name: z.string(),
    ...submissionSchema.pick({
      templateId: true,
      templateVersion: true,
      status: true,
      progress: true,
      assigneeId: true,
      dueAt: true,
      equipmentId: true,
      createdAt: true,
      updatedAt: true,
      signedAt: true,
      parentFieldId: true,
      correctionReason: true,
      supersededById: true,
      archiveReason: true,
    }).shape,
    parentFormId: idSchema.nullable(),
    correctsFormId: idSchema.nullable(),
    requiresCountersign: z.boolean(),
    score: z
      .int()
      .nullable()
      .describe('The percentage of checks passed, set at the first signature.'),
    contentHash: z.string().nullable().describe('The SHA-256 of the signed content.'),
    pdfUrl: z.string(),
    signatures: z.array(formSignatureSchema),
    answers: z.array(formAnswerSchema).describe('One for each visible field, in form order.'),
  })
  .meta({ id: 'FormEntry' });
export type FormEntry = z.infer<typeof formEntrySchema>;

export const formResourceSchema = formEntrySchema
  .extend({ nestedForms: z.array(formEntrySchema).describe('The nested forms of every level.') })
  .meta({ id: 'FormResource' });
export type FormResource = z.infer<typeof formResourceSchema>;

export const formQuerySchema = resourceQuerySchema.extend(formFilterSchema.shape);
export type FormQuery = z.infer<typeof formQuerySchema>;

export const formUpsertSchema = z
  .strictObject({
    ...projectUpsertShape,
    templateId: idSchema,
    assigneeId: idSchema.nullish(),
    dueAt: instantSchema.nullish(),
    equipmentId: idSchema.nullish(),
    answers: z
      .record(shortIdSchema, z.union([buildTextSchema(MAX_TEXT_LENGTH), z.number()]).nullable())
      .optional()
      .describe(
        'Prefilled values by field id. A field that a person has edited keeps their answer.',
      ),
  })
  .meta({ id: 'FormUpsert' });
export type FormUpsert = z.infer<typeof formUpsertSchema>;

export const formPatchSchema = formUpsertSchema
  .omit({ projectId: true, templateId: true })
  .partial()
  .meta({ id: 'FormPatch' });
export type FormPatch = z.infer<typeof formPatchSchema>;
