import {
  type Equipment,
  type ExecutionStep,
  type Favourite,
  type Project,
  type ProjectDocument,
  type ReadReceipt,
  RECEIPT_TARGET_TYPES,
} from '@rondel/domain';
import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, versionSchema } from '../http/primitives.js';

/** The properties of every record that belongs to a project. */
export const projectRecordShape = { id: idSchema, projectId: idSchema };

export const projectSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    site: z.string(),
    groupIds: z.array(idSchema),
    templateIds: z.array(idSchema),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
    timeZone: z.string(),
    formCount: z.int(),
    formProgressSum: z.int(),
    actionCount: z.int(),
    completedActionCount: z.int(),
  })
  .meta({ id: 'Project' }) satisfies z.ZodType<Project>;

export const favouriteSchema = z
  .object({
    ...projectRecordShape,
    userId: idSchema,
    isFavourite: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Favourite' }) satisfies z.ZodType<Favourite>;

export const executionStepSchema = z
  .object({
    ...projectRecordShape,
    title: z.string(),
    plannedAt: instantSchema,
    startedAt: instantSchema.nullable(),
    actualAt: instantSchema.nullable(),
    linkedSubmissionId: idSchema.nullable(),
  })
  .meta({ id: 'ExecutionStep' }) satisfies z.ZodType<ExecutionStep>;

export const equipmentSchema = z
  .object({
    ...projectRecordShape,
    tag: z.string(),
    name: z.string(),
    location: z.string(),
    isRetired: z.boolean(),
  })
  .meta({ id: 'Equipment' }) satisfies z.ZodType<Equipment>;

export const projectDocumentSchema = z
  .object({
    ...projectRecordShape,
    title: z.string(),
    revision: versionSchema,
    mediaId: idSchema,
    contentType: z.string(),
    byteCount: z.int(),
    publishedAt: instantSchema,
  })
  .meta({ id: 'ProjectDocument' }) satisfies z.ZodType<ProjectDocument>;

export const readReceiptSchema = z
  .object({
    ...projectRecordShape,
    userId: idSchema,
    targetType: z.enum(RECEIPT_TARGET_TYPES),
    targetId: idSchema,
    revision: versionSchema,
    openedAt: instantSchema,
  })
  .meta({ id: 'ReadReceipt' }) satisfies z.ZodType<ReadReceipt>;
