import { buildAction, buildSubmission } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import { listCalendarItems, listOpenDeadlines, type TimeRange } from './calendar';

const DAY: TimeRange = ['2027-01-08T00:00:00.000Z', '2027-01-08T23:59:59.999Z'];
const records = {
  submissions: [
    buildSubmission({ id: 'draft', dueAt: '2027-01-08T16:00:00.000Z' }),
    buildSubmission({ id: 'signed', dueAt: '2027-01-08T00:00:00.000Z', status: 'signed' }),
    buildSubmission({ id: 'archived', dueAt: '2027-01-08T09:00:00.000Z', status: 'archived' }),
  ],
  actions: [
    buildAction({ id: 'action', dueAt: '2027-01-08T12:00:00.000Z' }),
    buildAction({ id: 'nextDay', dueAt: '2027-01-09T00:00:00.000Z' }),
  ],
};

describe('calendar queries', () => {
  it("merges a day's forms and actions by deadline", async () => {
    const items = await readFromRecords(records, db => listCalendarItems(db, DAY));

    expect(items.map(item => item.id)).toEqual(['signed', 'action', 'draft']);
  });

  it('returns the deadlines of open work only', async () => {
    const deadlines = await readFromRecords(records, db => listOpenDeadlines(db, DAY));

    expect(deadlines.sort()).toEqual(['2027-01-08T12:00:00.000Z', '2027-01-08T16:00:00.000Z']);
  });
});
