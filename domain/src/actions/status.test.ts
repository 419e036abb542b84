import { buildAction, TEST_TIME } from '../testing/index.ts';
import { isActionOverdue, listAvailableStatuses } from './status.ts';

describe('isActionOverdue', () => {
  it.each([
    ['open', true],
    ['reopened', true],
    ['done', false],
  ] as const)('for a %s action at its due time is %s', (status, isOverdue) => {
    expect(isActionOverdue({ status, dueAt: TEST_TIME }, TEST_TIME)).toBe(isOverdue);
  });
});

describe('listAvailableStatuses', () => {
  it.each([
    ['lead', ['verified', 'reopened']],
    ['operator', []],
  ] as const)('offers the %s %j for a done action', (role, expectedStatuses) => {
    expect(listAvailableStatuses(buildAction({ status: 'done' }), { userId: role, role })).toEqual(
      expectedStatuses,
    );
  });
});
