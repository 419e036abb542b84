import { buildActionTarget } from './changes/index.ts';
import { buildReminders } from './reminders.ts';
import { buildAction } from './testing/index.ts';

describe('buildReminders', () => {
  it('fires due soon 24 h before the due time, and overdue at it', () => {
    const deadline = {
      target: buildActionTarget(buildAction()),
      assigneeId: 'operator',
      dueAt: '2027-01-11T09:00:00.000Z',
    };

    expect(buildReminders(deadline, name => name)).toMatchObject([
      { kind: 'due_soon', createdAt: '2027-01-10T09:00:00.000Z' },
      { kind: 'overdue', createdAt: '2027-01-11T09:00:00.000Z' },
    ]);
  });
});
