import type { ActionItem } from '@rondel/domain';
import { buildAction } from '@rondel/domain/testing';
import { createTeam, type Team } from '../../../test/support/createTeam';
import { type ActionFilter, listActionGroups } from './actions';

const NO_FILTER = { projectId: null, assigneeId: null, overdueAt: null, needsAssignee: false };

async function listActionIds(
  team: Team,
  actions: Partial<ActionItem>[],
  filter: Partial<ActionFilter> = {},
  limit = 50,
) {
  const defaults = {
    projectId: team.project.id,
    assigneeId: team.operator.id,
    updatedAt: team.server.store.getNow(),
  };
  team.server.store.saveRecords({
    actions: actions.map(action => buildAction({ ...defaults, ...action })),
  });
  const { database } = (await team.openPhone(team.lead)).session;
  const groups = await database.runRead(db =>
    listActionGroups(db, { ...NO_FILTER, ...filter }, limit),
  );
  return groups.map(group => group.actions.map(action => action.id));
}

describe('listActionGroups', () => {
  const actions: Partial<ActionItem>[] = [
    { id: 'done', status: 'done', dueAt: '2027-01-01T09:00:00.000Z' },
    { id: 'later', dueAt: '2027-01-12T09:00:00.000Z' },
    { id: 'sooner', dueAt: '2027-01-10T09:00:00.000Z' },
    { id: 'reopened', status: 'reopened', dueAt: '2027-01-20T09:00:00.000Z' },
  ];

  it('lists reopened actions first, and each open group by due time', async () => {
    expect(await listActionIds(createTeam(), actions)).toEqual([
      ['reopened'],
      ['sooner', 'later'],
      ['done'],
    ]);
  });

  it('applies the limit across groups', async () => {
    expect(await listActionIds(createTeam(), actions, {}, 2)).toEqual([['reopened'], ['sooner']]);
  });

  it('counts only unfinished actions as overdue', async () => {
    const filter = { overdueAt: '2027-01-10T09:00:00.000Z' };

    expect(await listActionIds(createTeam(), actions, filter)).toEqual([['sooner']]);
  });

  it('lists the open actions of a removed user for reassignment', async () => {
    const team = createTeam();
    team.server.setUserRemoved(team.colleague.id, true);
    const removedUserAction = { id: 'unattended', assigneeId: team.colleague.id };

    expect(
      await listActionIds(team, [...actions, removedUserAction], { needsAssignee: true }),
    ).toEqual([['unattended']]);
  });
});
