import {
  type AnswerValue,
  MAX_DRAFT_TEXT_LENGTH,
  MAX_MARKUP_PATH_COUNT,
  MAX_MARKUP_PATH_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHOTOS_PER_FIELD,
  type Photo,
  type Signature,
  SIGNATURE_ROLES,
  type Submission,
  SUBMISSION_STATUSES,
} from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, idSchema, instantSchema, versionSchema } from '../http/primitives.js';
import { roleSchema } from './people.schemas.js';
import { projectRecordShape } from './project.schemas.js';
import { shortIdSchema } from './template.schemas.js';

const pixelCountSchema = z.int().min(1).max(20_000);

/** Only move, line and quadratic commands, so the data is safe inside an SVG attribute. */
const markupPathSchema = z
  .string()
  .max(MAX_MARKUP_PATH_LENGTH)
  .regex(/^M[MLQ\d .,-]*$/);

export const photoSchema = z
  .object({
    mediaId: idSchema,
    width: pixelCountSchema,
    height: pixelCountSchema,
    markupPaths: z.array(markupPathSchema).max(MAX_MARKUP_PATH_COUNT).optional(),
  })
  .meta({ id: 'Photo' }) satisfies z.ZodType<Photo>;

/** Wider than a valid answer, so that an over-long draft value is stored and flagged, not refused. */
export const photoListSchema = z.array(photoSchema).max(5 * MAX_PHOTOS_PER_FIELD);

export const answerValueSchema = z
  .union([
    buildTextSchema(MAX_DRAFT_TEXT_LENGTH),
    z.number(),
    photoListSchema,
    z.object({ name: buildTextSchema(MAX_NAME_LENGTH), mediaId: idSchema }),
  ])
  .meta({ id: 'AnswerValue' }) satisfies z.ZodType<AnswerValue>;

export const answersSchema = z.record(shortIdSchema, answerValueSchema);

export const submissionSchema = z
  .object({
    ...projectRecordShape,
    templateId: idSchema,
    templateVersion: versionSchema,
    nestedVersions: z.record(idSchema, versionSchema),
    rootSubmissionId: idSchema,
    parentSubmissionId: idSchema.nullable(),
    parentFieldId: z.string().nullable(),
    itemKey: z.string().nullable(),
    status: z.enum(SUBMISSION_STATUSES),
    answers: answersSchema,
    editStamps: z.record(
      z.string(),
      z.object({ editId: z.string(), authorId: idSchema.nullable(), editedAt: instantSchema }),
    ),
    progress: z.int(),
    assigneeId: idSchema.nullable(),
    dueAt: instantSchema.nullable(),
    equipmentId: idSchema.nullable(),
    createdBy: idSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    signatureId: idSchema.nullable(),
    signedBy: idSchema.nullable(),
    signedAt: instantSchema.nullable(),
    checkCount: z.int(),
    passedCheckCount: z.int(),
    failedFieldIds: z.array(z.string()),
    correctsSubmissionId: idSchema.nullable(),
    correctionReason: z.string().nullable(),
    supersededById: idSchema.nullable(),
    archiveReason: z.string().nullable(),
  })
  .meta({ id: 'Submission' }) satisfies z.ZodType<Submission>;

export const signatureSchema = z
  .object({
    ...projectRecordShape,
    submissionId: idSchema,
    userId: idSchema,
    userName: z.string(),
    userRole: roleSchema,
    role: z.enum(SIGNATURE_ROLES),
    mediaId: idSchema,
    signedAt: instantSchema,
    deviceId: z.string(),
  })
  .meta({ id: 'Signature' }) satisfies z.ZodType<Signature>;
