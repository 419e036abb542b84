import {
  AUDIT_ENTITY_TYPES,
  AUDIT_KINDS,
  type AuditEvent,
  MAX_TEXT_LENGTH,
  type Message,
  MESSAGE_TARGET_TYPES,
  type MessageContent,
  type Notification,
  NOTIFICATION_KINDS,
  NOTIFICATION_TARGET_TYPES,
  type ValueChange,
} from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, idListSchema, idSchema, instantSchema } from '../http/primitives.js';
import { projectRecordShape } from './project.schemas.js';
import { answerValueSchema, photoSchema } from './submission.schemas.js';
import { shortIdSchema } from './template.schemas.js';

export const messageContentSchema = z.object({
  targetType: z.enum(MESSAGE_TARGET_TYPES),
  targetId: idSchema,
  fieldId: shortIdSchema.nullable(),
  text: buildTextSchema(MAX_TEXT_LENGTH),
  photo: photoSchema.nullable(),
  mentionedUserIds: idListSchema,
}) satisfies z.ZodType<MessageContent>;

export const messageSchema = z
  .object({
    ...projectRecordShape,
    ...messageContentSchema.shape,
    authorId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Message' }) satisfies z.ZodType<Message>;

export const notificationSchema = z
  .object({
    ...projectRecordShape,
    userId: idSchema,
    kind: z.enum(NOTIFICATION_KINDS),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES),
    targetId: idSchema,
    fieldId: z.string().nullable(),
    title: z.string(),
    actorName: z.string().nullable(),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' }) satisfies z.ZodType<Notification>;

const valueChangeSchema = z
  .object({
    field: z.string(),
    oldValue: answerValueSchema.nullable(),
    newValue: answerValueSchema.nullable(),
    editedAt: instantSchema.optional(),
    oldAuthorId: idSchema.nullish(),
    newAuthorId: idSchema.nullish(),
  })
  .meta({ id: 'ValueChange' }) satisfies z.ZodType<ValueChange>;

export const auditEventSchema = z
  .object({
    id: idSchema,
    projectId: idSchema.nullable(),
    entityType: z.enum(AUDIT_ENTITY_TYPES),
    entityId: idSchema,
    kind: z.enum(AUDIT_KINDS),
    changes: z.array(valueChangeSchema),
    note: z.string().nullable(),
    userId: idSchema.nullable(),
    apiKeyId: idSchema.nullable(),
    actorName: z.string(),
    isAfterAccessLoss: z.boolean(),
    at: instantSchema,
  })
  .meta({ id: 'AuditEvent' }) satisfies z.ZodType<AuditEvent>;
