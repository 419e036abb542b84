import type { Submission } from '@rondel/domain';
import { buildAction, buildSubmission, buildUser, TEST_TIME } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import {
  buildEquipmentFilters,
  buildProjectFormFilters,
  countWorkItems,
  readReassignmentFilters,
  readWorkSections,
} from './workSections';

function readProjectForms(submissions: Submission[]) {
  return readFromRecords({ submissions }, db =>
    readWorkSections(db, buildProjectFormFilters('project')),
  );
}

describe("a project's forms", () => {
  it('counts a whole section but reads one page of it', async () => {
    const submissions = Array.from({ length: 30 }, (_, index) =>
      buildSubmission({ id: `form${index}` }),
    );

    const [drafts] = await readProjectForms(submissions);

    expect([drafts?.totalCount, drafts?.items.length]).toEqual([30, 25]);
  });

  it('orders drafts by deadline, with undated ones last', async () => {
    const [drafts] = await readProjectForms([
      buildSubmission({ id: 'undated' }),
      buildSubmission({ id: 'later', dueAt: '2027-02-01T00:00:00.000Z' }),
      buildSubmission({ id: 'sooner', dueAt: TEST_TIME }),
    ]);

    expect(drafts?.items.map(item => item.id)).toEqual(['sooner', 'later', 'undated']);
  });

  it('does not list a corrected form as awaiting countersignature', async () => {
    const form = buildSubmission({ status: 'submitted', supersededById: 'correction' });

    expect(await readProjectForms([form])).toMatchObject([{ key: 'signed' }]);
  });

  it('leaves out nested forms', async () => {
    const child = buildSubmission({
      id: 'child',
      parentSubmissionId: 'form',
      rootSubmissionId: 'form',
    });

    expect(await readProjectForms([buildSubmission(), child])).toMatchObject([
      { items: [{ id: 'form' }] },
    ]);
  });
});

describe("an equipment item's forms", () => {
  it.each([
    ['draft', 1],
    ['archived', 0],
  ] as const)(
    'counts the nested forms under a top form with status %s as %i',
    async (status, expectedCount) => {
      const submissions = [
        buildSubmission({ status }),
        buildSubmission({
          id: 'child',
          parentSubmissionId: 'form',
          rootSubmissionId: 'form',
          equipmentId: 'pump',
        }),
      ];

      const formCount = await readFromRecords({ submissions }, db =>
        countWorkItems(db, buildEquipmentFilters('pump')),
      );

      expect(formCount).toBe(expectedCount);
    },
  );
});

describe('work to reassign', () => {
  it("lists only the open work of removed users and of users outside the project's groups", async () => {
    const records = {
      users: [
        buildUser(),
        buildUser({ id: 'removed', removedAt: TEST_TIME }),
        buildUser({ id: 'moved', groupIds: [] }),
      ],
      submissions: [
        buildSubmission({ id: 'draft', assigneeId: 'removed' }),
        buildSubmission({ assigneeId: null }),
      ],
      actions: [
        buildAction({ id: 'open', assigneeId: 'moved' }),
        buildAction({ id: 'done', assigneeId: 'moved', status: 'done' }),
        buildAction({ assigneeId: 'operator' }),
      ],
    };

    const sections = await readFromRecords(records, async db =>
      readWorkSections(db, await readReassignmentFilters(db, 'project')),
    );

    expect(sections).toMatchObject([{ items: [{ id: 'draft' }] }, { items: [{ id: 'open' }] }]);
  });
});
