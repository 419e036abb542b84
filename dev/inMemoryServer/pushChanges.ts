import type { PushResult } from '@rondel/api-client';
import {
  applyChanges,
  applyProfileChange,
  buildUserActor,
  type Change,
  type ChangeOutcome,
  correctClockSkew,
  type Instant,
  isActionOpen,
  isProjectMember,
  type ProjectSnapshot,
  type User,
} from '@rondel/domain';
import { deriveId } from '@/utils/deriveId';
import type { ServerStore } from './ServerStore';

function readSnapshot(store: ServerStore, projectId: string): ProjectSnapshot {
  const project = store.getRecord('projects', projectId);
  const actions = store.listRecords('actions');
  const openActions = actions.filter(
    action => action.projectId === projectId && isActionOpen(action),
  );
  const members = store.listRecords('users').filter(user => isProjectMember(user, project));
  return {
    project,
    members,
    actions,
    openActionCounts: new Map(
      members.map(({ id }) => [id, openActions.filter(action => action.assigneeId === id).length]),
    ),
    templates: store.listRecords('templates'),
    submissions: store.listRecords('submissions'),
    notifications: store.listRecords('notifications'),
    equipmentKeys: store.listRecords('equipment'),
    storedMediaKeys: [...store.tables.media].map(([id, file]) => ({
      id,
      projectId: file.projectId,
    })),
  };
}

function applyChange(store: ServerStore, user: User, change: Change): ChangeOutcome[] {
  if (change.type === 'user.update') {
    store.saveRecords({ users: [applyProfileChange(store.getRecord('users', user.id), change)] });
    return [{ clientId: change.clientId, status: 'applied' }];
  }
  const hasLostAccess = store.getProjectAccess(user, change.projectId) === 'upload_only';
  const { outcomes, records } = applyChanges(
    readSnapshot(store, change.projectId),
    [change],
    { ...buildUserActor(user), hasLostAccess },
    deriveId,
  );
  store.saveRecords(records);
  return outcomes;
}

function applyChangeOnce(store: ServerStore, user: User, change: Change): ChangeOutcome[] {
  const { clientId, projectId } = change;
  const access = projectId === null ? 'member' : store.getProjectAccess(user, projectId);
  if (access === 'denied' || access === 'not_found') {
    const code = access === 'denied' ? 'no_access' : 'record_not_found';
    return [{ clientId, status: 'rejected', code }];
  }
  const storedOutcome = store.tables.outcomes.get(clientId);
  const outcomes = storedOutcome ? [storedOutcome] : applyChange(store, user, change);
  outcomes
    .filter(outcome => outcome.code !== 'record_not_found')
    .forEach(outcome => store.tables.outcomes.set(clientId, outcome));
  return outcomes;
}

export function pushChanges(
  store: ServerStore,
  user: User,
  { sentAt, changes }: { sentAt: Instant; changes: Change[] },
): PushResult {
  const serverTime = store.getNow();
  const results = changes.flatMap(change =>
    applyChangeOnce(store, user, correctClockSkew(change, sentAt, serverTime)),
  );
  const projectIds = store.listProjectIds(user);
  const isReturned = ({ id, projectId }: { id: string; projectId: string }): boolean =>
    projectIds.includes(projectId) && changes.some(change => change.entityId === id);
  const records = {
    submissions: store.listRecords('submissions').filter(isReturned),
    actions: store.listRecords('actions').filter(isReturned),
  };
  return { results, records, serverTime };
}
