import type { Instant } from '../time.ts';
import type { Photo } from './submission.ts';

export const MESSAGE_TARGET_TYPES = ['submission', 'field', 'action'] as const;

export interface MessageTarget {
  targetType: (typeof MESSAGE_TARGET_TYPES)[number];
  /** An action id, or a submission id for both `submission` and `field`. */
  targetId: string;
  fieldId: string | null;
}

export interface MessageContent extends MessageTarget {
  text: string;
  photo: Photo | null;
  mentionedUserIds: string[];
}

export interface Message extends MessageContent {
  /** The `clientId` of the change that made it. */
  id: string;
  projectId: string;
  /** Null when an API key wrote the message. */
  authorId: string | null;
  createdAt: Instant;
}
