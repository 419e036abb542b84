import type { DeriveId } from '../ids.ts';
import type { ActionItem } from '../records/action.ts';
import type { AuditEvent, ValueChange } from '../records/audit-event.ts';
import type { NotificationKind, NotificationTarget } from '../records/notification.ts';
import { hasLeadRights } from '../records/people.ts';
import type { AnswerValue, Submission } from '../records/submission.ts';
import type { Instant } from '../time.ts';
import type { Actor } from './change.ts';
import { ChangeRejection } from './rejection.ts';
import type { UnitOfWork } from './unit-of-work.ts';

/** What a handler knows while it applies one change. */
export interface HandlerContext {
  records: UnitOfWork;
  actor: Actor;
  deriveId: DeriveId;
  projectId: string;
  clientId: string;
  changedAt: Instant;
}

type AuditInput = Pick<AuditEvent, 'entityType' | 'entityId' | 'kind'> &
  Partial<Pick<AuditEvent, 'changes' | 'note'>>;

export function addAuditEvent(context: HandlerContext, input: AuditInput): void {
  const { actor } = context;
  context.records.saveRecord('auditEvents', {
    id: context.deriveId(`audit:${context.clientId}:${input.entityId}:${input.kind}`),
    projectId: context.projectId,
    changes: [],
    note: null,
    userId: actor.userId,
    apiKeyId: actor.apiKeyId,
    actorName: actor.name,
    isAfterAccessLoss: actor.hasLostAccess,
    at: context.changedAt,
    ...input,
  });
}

/** Returns one `ValueChange` for each of `properties` that differs between the two records. */
export function listPropertyChanges<Property extends string>(
  previous: Record<NoInfer<Property>, AnswerValue | null>,
  next: Record<NoInfer<Property>, AnswerValue | null>,
  properties: Property[],
): ValueChange[] {
  return properties
    .filter(property => previous[property] !== next[property])
    .map(field => ({ field, oldValue: previous[field], newValue: next[field] }));
}

export function isMember(context: HandlerContext, userId: string | null): userId is string {
  return context.records.snapshot.members.some(member => member.id === userId);
}

export function listLeadIds(context: HandlerContext): string[] {
  return context.records.snapshot.members
    .filter(member => hasLeadRights(member.role))
    .map(member => member.id);
}

/** Notifies each project member among `userIds` once. */
export function notifyUsers(
  context: HandlerContext,
  userIds: (string | null)[],
  kind: NotificationKind,
  target: NotificationTarget,
): void {
  for (const userId of userIds.filter(candidateId => isMember(context, candidateId))) {
    context.records.saveRecord('notifications', {
      id: context.deriveId(`notification:${context.clientId}:${kind}:${target.targetId}:${userId}`),
      userId,
      kind,
      actorName: context.actor.name,
      read: false,
      createdAt: context.changedAt,
      ...target,
    });
  }
}

export function excludeActor(
  context: HandlerContext,
  userIds: (string | null)[],
): (string | null)[] {
  return userIds.filter(userId => userId !== context.actor.userId);
}

export function buildSubmissionTarget(
  submission: Pick<Submission, 'id' | 'projectId'>,
  templateName: string,
): NotificationTarget {
  return {
    projectId: submission.projectId,
    targetType: 'submission',
    targetId: submission.id,
    fieldId: null,
    title: templateName,
  };
}

export function buildActionTarget(
  action: Pick<ActionItem, 'id' | 'projectId' | 'title'>,
): NotificationTarget {
  return {
    projectId: action.projectId,
    targetType: 'action',
    targetId: action.id,
    fieldId: null,
    title: action.title,
  };
}

export function getSubmissionTarget(
  context: HandlerContext,
  submission: Submission,
): NotificationTarget {
  return buildSubmissionTarget(submission, context.records.getTemplate(submission).name);
}

/** Returns `equipmentId` when the project holds it. An unknown id must not cause a rejection. */
export function resolveEquipmentId(
  context: HandlerContext,
  equipmentId: string | null,
): string | null {
  return equipmentId !== null && context.records.equipmentIds.has(equipmentId) ? equipmentId : null;
}

export function requireUserId(context: HandlerContext): string {
  if (context.actor.userId === null) {
    throw new ChangeRejection('forbidden');
  }
  return context.actor.userId;
}

export function requireLeadRights(context: HandlerContext): void {
  if (!hasLeadRights(context.actor.role)) {
    throw new ChangeRejection('forbidden');
  }
}

export function requireMember(context: HandlerContext, userId: string): void {
  if (!isMember(context, userId)) {
    throw new ChangeRejection('assignee_not_member');
  }
}
