import { ACTION_STATUSES, type ActionItem, FIELD_TYPES, type SourceAnswer } from '@rondel/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';
import { projectRecordShape } from './project.schemas.js';
import { answerValueSchema } from './submission.schemas.js';

const sourceAnswerSchema = z
  .object({
    templateId: idSchema,
    templateName: z.string(),
    fieldLabel: z.string(),
    fieldType: z.enum(FIELD_TYPES),
    unit: z.string().nullable(),
    value: answerValueSchema.nullable(),
    authorId: idSchema.nullable(),
    differsFromForm: z.boolean(),
    isFailing: z.boolean().optional(),
  })
  .meta({ id: 'SourceAnswer' }) satisfies z.ZodType<SourceAnswer>;

export const actionItemSchema = z
  .object({
    ...projectRecordShape,
    title: z.string(),
    status: z.enum(ACTION_STATUSES),
    assigneeId: idSchema.nullable(),
    dueAt: instantSchema,
    sourceSubmissionId: idSchema.nullable(),
    sourceFieldId: z.string().nullable(),
    sourceAnswer: sourceAnswerSchema.nullable(),
    equipmentId: idSchema.nullable(),
    createdBy: idSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    doneChangeId: idSchema.nullable(),
    doneAt: instantSchema.nullable(),
    verifiedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ActionItem' }) satisfies z.ZodType<ActionItem>;
