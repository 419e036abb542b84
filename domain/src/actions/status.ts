import type { Principal } from '../forms/permissions.ts';
import type { ActionItem, ActionStatus } from '../records/action.ts';
import { hasLeadRights } from '../records/people.ts';
import type { Instant } from '../time.ts';

export const OPEN_ACTION_STATUSES: ActionStatus[] = ['open', 'in_progress', 'reopened'];

const NEXT_STATUSES: Record<ActionStatus, ActionStatus[]> = {
  open: ['in_progress'],
  in_progress: ['done'],
  done: ['verified', 'reopened'],
  reopened: ['in_progress'],
  verified: [],
};

export function isActionOpen(action: Pick<ActionItem, 'status'>): boolean {
  return OPEN_ACTION_STATUSES.includes(action.status);
}

export function isActionOverdue(
  action: Pick<ActionItem, 'status' | 'dueAt'>,
  now: Instant,
): boolean {
  return isActionOpen(action) && action.dueAt <= now;
}

export function isValidTransition(from: ActionStatus, to: ActionStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Only a person with lead rights verifies or reopens. The assignee or a lead does the work. */
export function canSetActionStatus(
  action: Pick<ActionItem, 'assigneeId'>,
  status: ActionStatus,
  { userId, role }: Principal,
): boolean {
  if (status === 'verified' || status === 'reopened') {
    return userId !== null && hasLeadRights(role);
  }
  return hasLeadRights(role) || action.assigneeId === userId;
}

export function listAvailableStatuses(action: ActionItem, principal: Principal): ActionStatus[] {
  return NEXT_STATUSES[action.status].filter(status =>
    canSetActionStatus(action, status, principal),
  );
}

/** Finishing an action takes a comment or a photo. Reopening it always takes a comment. */
export function isCommentRequired(status: ActionStatus, hasPhoto: boolean): boolean {
  return status === 'reopened' || (status === 'done' && !hasPhoto);
}
