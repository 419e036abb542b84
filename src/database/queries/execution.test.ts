import { TEST_TIME } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import { listTimelineEntries } from './execution';

const STEP = {
  projectId: 'project',
  plannedAt: TEST_TIME,
  startedAt: null,
  actualAt: null,
  linkedSubmissionId: null,
};

it('keeps steps with the same planned time in creation order', async () => {
  const executionSteps = [
    { ...STEP, id: 'step2', title: 'Drain' },
    { ...STEP, id: 'step1', title: 'Isolate' },
  ];

  const entries = await readFromRecords({ executionSteps }, db =>
    listTimelineEntries(db, 'project'),
  );

  expect(entries.map(({ step }) => step.title)).toEqual(['Isolate', 'Drain']);
});
