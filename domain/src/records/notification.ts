import type { Instant } from '../time.ts';

export const NOTIFICATION_KINDS = [
  'assigned',
  'due_soon',
  'overdue',
  'mention',
  'action_created',
  'action_reopened',
  'verification_requested',
  'countersign_requested',
  'conflict',
  'document_published',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_TARGET_TYPES = ['submission', 'action', 'document', 'template'] as const;

export interface NotificationTarget {
  projectId: string;
  targetType: (typeof NOTIFICATION_TARGET_TYPES)[number];
  targetId: string;
  /** Set for a mention in a field's thread. */
  fieldId: string | null;
  /** The target's name when the notification was created. */
  title: string;
}

export interface Notification extends NotificationTarget {
  id: string;
  userId: string;
  kind: NotificationKind;
  /** Null for reminders. */
  actorName: string | null;
  read: boolean;
  createdAt: Instant;
}
