import {
  ACTION_STATUSES,
  type Change,
  type FieldEdit,
  MAX_FIELDS_PER_TEMPLATE,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  RECEIPT_TARGET_TYPES,
} from '@rondel/domain';
import { z } from 'zod';
import {
  buildTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../http/primitives.js';
import { messageContentSchema } from '../records/activity.schemas.js';
import { localeSchema } from '../records/people.schemas.js';
import {
  answersSchema,
  answerValueSchema,
  photoListSchema,
  photoSchema,
} from '../records/submission.schemas.js';
import { shortIdSchema } from '../records/template.schemas.js';

const envelopeShape = {
  clientId: idSchema,
  entity: z.string().max(32),
  entityId: idSchema,
  projectId: idSchema,
  updatedAt: instantSchema,
};

function buildChangeSchema<Type extends string, Payload extends z.ZodRawShape>(
  type: Type,
  payloadShape: Payload,
): z.ZodObject<
  typeof envelopeShape & {
    type: z.ZodLiteral<Type>;
    payload: z.ZodObject<z.util.Writeable<Payload>>;
  }
> {
  return z.object({ ...envelopeShape, type: z.literal(type), payload: z.object(payloadShape) });
}

const optionalIdSchema = idSchema.nullable();
const reasonSchema = buildTextSchema(MAX_TEXT_LENGTH);
const assignmentShape = { assigneeId: optionalIdSchema, dueAt: instantSchema.nullable() };
const drawingShape = { mediaId: idSchema, deviceId: buildTextSchema(MAX_NAME_LENGTH) };

const fieldEditSchema = z
  .object({
    fieldId: shortIdSchema,
    value: answerValueSchema.nullable(),
    editId: shortIdSchema,
    editedAt: instantSchema,
    baseEditId: shortIdSchema.nullable(),
    basePhotos: photoListSchema.optional(),
  })
  .meta({ id: 'FieldEdit' }) satisfies z.ZodType<FieldEdit>;

export const changeSchema = z
  .discriminatedUnion('type', [
    buildChangeSchema('submission.create', {
      templateId: idSchema,
      templateVersion: versionSchema,
      nestedVersions: z.record(idSchema, versionSchema),
      ...assignmentShape,
      equipmentId: optionalIdSchema,
    }),
    buildChangeSchema('submission.create_nested', {
      parentSubmissionId: idSchema,
      parentFieldId: shortIdSchema,
      itemKey: z.string().regex(/^[\w-]{0,64}$/),
    }),
    buildChangeSchema('submission.correct', {
      originalId: idSchema,
      reason: reasonSchema,
      assigneeId: optionalIdSchema,
    }),
    buildChangeSchema('submission.answer', {
      edits: z.array(fieldEditSchema).min(1).max(MAX_FIELDS_PER_TEMPLATE),
    }),
    buildChangeSchema('submission.assign', assignmentShape),
    buildChangeSchema('submission.set_equipment', { equipmentId: optionalIdSchema }),
    buildChangeSchema('submission.sign', {
      answers: answersSchema,
      nestedSignatureIds: idListSchema,
      equipmentId: optionalIdSchema,
      ...drawingShape,
    }),
    buildChangeSchema('submission.countersign', { signatureId: idSchema, ...drawingShape }),
    buildChangeSchema('submission.archive', { reason: reasonSchema.nullable() }),
    buildChangeSchema('action.create', {
      title: nameSchema,
      assigneeId: optionalIdSchema,
      dueAt: instantSchema,
      sourceSubmissionId: optionalIdSchema,
      sourceFieldId: shortIdSchema.nullable(),
      equipmentId: optionalIdSchema,
    }),
    buildChangeSchema('action.transition', {
      status: z.enum(ACTION_STATUSES),
      comment: reasonSchema.nullable(),
      photo: photoSchema.nullable(),
      doneChangeId: optionalIdSchema,
    }),
    buildChangeSchema('action.update', {
      assigneeId: idSchema.optional(),
      dueAt: instantSchema.optional(),
      title: nameSchema.optional(),
    }),
    buildChangeSchema('message.create', messageContentSchema.shape),
    buildChangeSchema('notification.read', { notificationIds: idListSchema }),
    buildChangeSchema('favourite.set', { isFavourite: z.boolean() }),
    buildChangeSchema('receipt.create', {
      targetType: z.enum(RECEIPT_TARGET_TYPES),
      revision: versionSchema,
    }),
    buildChangeSchema('user.update', {
      locale: localeSchema.optional(),
      pushEnabled: z.boolean().optional(),
    }).extend({ projectId: z.null() }),
  ])
  .meta({ id: 'Change' }) satisfies z.ZodType<Change>;
