import type { Instant } from '../time.ts';
import type { AnswerValue } from './submission.ts';

export const AUDIT_ENTITY_TYPES = [
  'submission',
  'action',
  'organisation',
  'user',
  'device',
  'group',
  'project',
  'template',
  'execution_step',
  'equipment',
  'document',
  'control_plan',
  'schedule',
  'api_key',
  'webhook',
] as const;
type AuditEntityType = (typeof AUDIT_ENTITY_TYPES)[number];

export const AUDIT_KINDS = [
  'created',
  'updated',
  'deleted',
  'answers_changed',
  'conflict_resolved',
  'answers_excluded',
  'signed',
  'countersigned',
  'signature_rejected',
  'correction_started',
  'superseded',
  'archived',
  'status_changed',
  'published',
  'retired',
  'removed',
  'restored',
  'revoked',
] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

/** The kind of the event that records a signature, by the signature's role. */
export const SIGNATURE_EVENT_KINDS = { signer: 'signed', countersigner: 'countersigned' } as const;

/**
 * For `conflict_resolved` and `answers_excluded`, `oldValue` is the value that the form does not
 * hold and `newValue` is the value that it kept.
 */
export interface ValueChange {
  /** A field id for the three answer kinds and `signed`, otherwise a property such as `dueAt`. */
  field: string;
  oldValue: AnswerValue | null;
  newValue: AnswerValue | null;
  /** Set when the edit's time differs from the event's. */
  editedAt?: Instant;
  oldAuthorId?: string | null;
  newAuthorId?: string | null;
}

export interface AuditEvent {
  id: string;
  /** Null for organisation-wide administrative events. */
  projectId: string | null;
  entityType: AuditEntityType;
  entityId: string;
  kind: AuditKind;
  changes: ValueChange[];
  /** The reason that the actor gave. */
  note: string | null;
  userId: string | null;
  apiKeyId: string | null;
  actorName: string;
  /** True when the change arrived after its author had lost access to the project. */
  isAfterAccessLoss: boolean;
  at: Instant;
}
