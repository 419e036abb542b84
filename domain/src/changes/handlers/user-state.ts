import type { User } from '../../records/people.ts';
import type { ChangeOf, ProfileChange } from '../change.ts';
import { type HandlerContext, requireUserId } from '../handler-context.ts';

export function markNotificationsRead(
  context: HandlerContext,
  { payload }: ChangeOf<'notification.read'>,
): void {
  const userId = requireUserId(context);
  const notificationIds = new Set(payload.notificationIds);
  for (const notification of context.records.listNotifications()) {
    if (
      notificationIds.has(notification.id) &&
      notification.userId === userId &&
      !notification.read
    ) {
      context.records.saveRecord('notifications', { ...notification, read: true });
    }
  }
}

export function setFavourite(
  context: HandlerContext,
  { projectId, payload }: ChangeOf<'favourite.set'>,
): void {
  const userId = requireUserId(context);
  context.records.saveRecord('favourites', {
    id: context.deriveId(`favourite:${userId}:${projectId}`),
    userId,
    projectId,
    isFavourite: payload.isFavourite,
    updatedAt: context.changedAt,
  });
}

export function createReadReceipt(
  context: HandlerContext,
  { projectId, entityId, payload }: ChangeOf<'receipt.create'>,
): void {
  const userId = requireUserId(context);
  context.records.saveRecord('readReceipts', {
    ...payload,
    id: context.deriveId(`receipt:${userId}:${projectId}:${entityId}:${payload.revision}`),
    userId,
    projectId,
    targetId: entityId,
    openedAt: context.changedAt,
  });
}

export function applyProfileChange<Profile extends Pick<User, 'locale' | 'pushEnabled'>>(
  user: Profile,
  { payload }: ProfileChange,
): Profile {
  return {
    ...user,
    locale: payload.locale ?? user.locale,
    pushEnabled: payload.pushEnabled ?? user.pushEnabled,
  };
}
