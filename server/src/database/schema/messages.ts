import {
  MESSAGE_TARGET_TYPES,
  NOTIFICATION_KINDS,
  NOTIFICATION_TARGET_TYPES,
  type Photo,
} from '@rondel/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { referenceUser } from './organisations.js';
import { buildProjectColumns } from './projects.js';

export const messageTargetTypeEnum = pgEnum('message_target_type', MESSAGE_TARGET_TYPES);
export const notificationKindEnum = pgEnum('notification_kind', NOTIFICATION_KINDS);
export const notificationTargetTypeEnum = pgEnum(
  'notification_target_type',
  NOTIFICATION_TARGET_TYPES,
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    ...buildProjectColumns(),
    targetType: messageTargetTypeEnum().notNull(),
    targetId: uuid().notNull(),
    fieldId: text(),
    authorId: referenceUser(),
    text: text().notNull(),
    photo: jsonb().$type<Photo>(),
    mentionedUserIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.targetId, table.createdAt),
    check(
      'messages_field_check',
      sql`(${table.targetType} = 'field') = (${table.fieldId} is not null)`,
    ),
  ],
);

export const notifications = pgTable('notifications', {
  id: uuid().primaryKey(),
  ...buildProjectColumns(),
  userId: referenceUser().notNull(),
  kind: notificationKindEnum().notNull(),
  targetType: notificationTargetTypeEnum().notNull(),
  targetId: uuid().notNull(),
  fieldId: text(),
  title: text().notNull(),
  actorName: text(),
  read: boolean().notNull(),
  createdAt: instant().notNull(),
});
