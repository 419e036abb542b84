import type { FieldEdit } from '../forms/merge.ts';
import type { Principal } from '../forms/permissions.ts';
import type { NestedPosition } from '../ids.ts';
import type { ActionStatus } from '../records/action.ts';
import type { MessageContent } from '../records/message.ts';
import type { User } from '../records/people.ts';
import type { ReadReceipt } from '../records/project.ts';
import type { Answers, Photo } from '../records/submission.ts';
import type { Instant } from '../time.ts';

/** The payload of each change that applies inside a project. */
export interface ChangePayloads {
  'submission.create': {
    templateId: string;
    templateVersion: number;
    nestedVersions: Record<string, number>;
    assigneeId: string | null;
    dueAt: Instant | null;
    equipmentId: string | null;
  };
  /** `entityId` must be `deriveNestedSubmissionId` of the payload. */
  'submission.create_nested': NestedPosition;
  /** `entityId` is the new draft. A lead requests a correction by naming another assignee. */
  'submission.correct': { originalId: string; reason: string; assigneeId: string | null };
  'submission.answer': { edits: FieldEdit[] };
  'submission.assign': { assigneeId: string | null; dueAt: Instant | null };
  'submission.set_equipment': { equipmentId: string | null };
  /** `answers` and `nestedSignatureIds` are what the signer saw. */
  'submission.sign': {
    answers: Answers;
    nestedSignatureIds: string[];
    equipmentId: string | null;
    mediaId: string;
    deviceId: string;
  };
  /** `signatureId` is the first signature that the countersigner saw. */
  'submission.countersign': { signatureId: string; mediaId: string; deviceId: string };
  /** `reason` may be null only when users discard their own draft. */
  'submission.archive': { reason: string | null };
  'action.create': {
    title: string;
    assigneeId: string | null;
    dueAt: Instant;
    sourceSubmissionId: string | null;
    sourceFieldId: string | null;
    equipmentId: string | null;
  };
  /** `doneChangeId` is the action's value as the actor saw it. */
  'action.transition': {
    status: ActionStatus;
    comment: string | null;
    photo: Photo | null;
    doneChangeId: string | null;
  };
  'action.update': { assigneeId?: string; dueAt?: Instant; title?: string };
  /** `entityId` is the thread's `targetId`. */
  'message.create': MessageContent;
  /** `entityId` is the project. */
  'notification.read': { notificationIds: string[] };
  /** `entityId` is the project. */
  'favourite.set': { isFavourite: boolean };
  /** `entityId` is the document or the template. */
  'receipt.create': Pick<ReadReceipt, 'targetType' | 'revision'>;
}

export type ProjectChangeType = keyof ChangePayloads;

interface ChangeEnvelope {
  /** The idempotency key. */
  clientId: string;
  /** The part of `type` before the dot. */
  entity: string;
  entityId: string;
  updatedAt: Instant;
}

export type ChangeOf<Type extends ProjectChangeType> = ChangeEnvelope & {
  type: Type;
  /** Selects the project to lock. A change to a record that another project holds is rejected. */
  projectId: string;
  payload: ChangePayloads[Type];
};

export type ProjectChange = { [Type in ProjectChangeType]: ChangeOf<Type> }[ProjectChangeType];

/** Changes the sender's own preferences. */
export interface ProfileChange extends ChangeEnvelope {
  type: 'user.update';
  projectId: null;
  payload: Partial<Pick<User, 'locale' | 'pushEnabled'>>;
}

export type Change = ProjectChange | ProfileChange;

type WithoutMetadata<Union> = Union extends Change
  ? Omit<Union, 'clientId' | 'entity' | 'updatedAt'>
  : never;

/** What a caller supplies to make a change. */
export type ChangeInput = WithoutMetadata<Change>;
export type ProjectChangeInput = WithoutMetadata<ProjectChange>;

export function buildChange<Input extends ChangeInput>(
  input: Input,
  clientId: string,
  updatedAt: Instant,
): Input & Omit<ChangeEnvelope, 'entityId'> {
  return { ...input, clientId, updatedAt, entity: input.type.slice(0, input.type.indexOf('.')) };
}

/** A user, an API key, or a scheduled job when both ids are null. */
export interface Actor extends Principal {
  apiKeyId: string | null;
  name: string;
  /** True while a user who lost access delivers the work that was already queued. */
  hasLostAccess: boolean;
}

export function buildUserActor(user: Pick<User, 'id' | 'displayName' | 'role'>): Actor {
  return {
    userId: user.id,
    apiKeyId: null,
    name: user.displayName,
    role: user.role,
    hasLostAccess: false,
  };
}
