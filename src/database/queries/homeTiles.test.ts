import type { HomeTile, RecordSet, Role } from '@rondel/domain';
import { buildAction, buildSubmission, TEST_TIME } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import { buildTileFilters } from './homeTiles';
import { readWorkSections } from './workSections';

const END_OF_DAY = '2027-01-08T23:59:59.999Z';
const NESTED_POSITION = { id: 'child', parentSubmissionId: 'form', rootSubmissionId: 'form' };

async function listTileIds(tile: HomeTile, role: Role, records: RecordSet) {
  const filters = buildTileFilters(tile, {
    user: { id: role, role },
    now: TEST_TIME,
    endOfDay: END_OF_DAY,
  });
  const sections = await readFromRecords(records, db => readWorkSections(db, filters));
  return sections.flatMap(section => section.items.map(item => item.id));
}

describe('deadline tiles', () => {
  const overdueActions = [
    buildAction({ id: 'colleague', assigneeId: 'colleague', dueAt: TEST_TIME }),
    buildAction({ id: 'own', assigneeId: 'operator', dueAt: TEST_TIME }),
    buildAction({ id: 'unassigned', assigneeId: null, dueAt: TEST_TIME }),
  ];

  it('lists as due today only what is still ahead today', async () => {
    const submissions = [
      buildSubmission({ id: 'now', dueAt: TEST_TIME }),
      buildSubmission({ id: 'tonight', dueAt: END_OF_DAY }),
      buildSubmission({ id: 'tomorrow', dueAt: '2027-01-09T00:00:00.000Z' }),
    ];

    expect(await listTileIds('due_today', 'lead', { submissions })).toEqual(['tonight']);
  });

  it('shows an operator their own and unassigned work', async () => {
    expect(await listTileIds('overdue', 'operator', { actions: overdueActions })).toEqual([
      'own',
      'unassigned',
    ]);
  });

  it("shows a lead the whole team's work", async () => {
    expect(await listTileIds('overdue', 'lead', { actions: overdueActions })).toEqual([
      'colleague',
      'own',
      'unassigned',
    ]);
  });

  it('does not count finished work as overdue', async () => {
    const records = {
      submissions: [buildSubmission({ status: 'submitted', dueAt: TEST_TIME })],
      actions: [buildAction({ status: 'done', dueAt: TEST_TIME })],
    };

    expect(await listTileIds('overdue', 'lead', records)).toEqual([]);
  });
});

describe('countersign queue', () => {
  const submitted = { status: 'submitted', signedBy: 'operator' } as const;

  it("leaves out the lead's own and corrected forms", async () => {
    const submissions = [
      buildSubmission({ ...submitted, id: 'waiting' }),
      buildSubmission({ ...submitted, id: 'own', signedBy: 'lead' }),
      buildSubmission({ ...submitted, id: 'corrected', supersededById: 'waiting' }),
    ];

    expect(await listTileIds('to_countersign', 'lead', { submissions })).toEqual(['waiting']);
  });

  it('includes a nested form', async () => {
    const submissions = [buildSubmission(), buildSubmission({ ...submitted, ...NESTED_POSITION })];

    expect(await listTileIds('to_countersign', 'lead', { submissions })).toEqual(['child']);
  });

  it('leaves out a nested form of an archived form', async () => {
    const submissions = [
      buildSubmission({ status: 'archived' }),
      buildSubmission({ ...submitted, ...NESTED_POSITION }),
    ];

    expect(await listTileIds('to_countersign', 'lead', { submissions })).toEqual([]);
  });
});
