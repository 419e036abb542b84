import type { ExecutionStep } from '../index.ts';
import { TEST_TIME } from '../testing/index.ts';
import { getStepState, type LinkedForm, type StepState } from './execution.ts';

const YESTERDAY = '2027-01-07T09:00:00.000Z';
const STEP: ExecutionStep = {
  id: 'step',
  projectId: 'project',
  title: 'Isolate the pump',
  plannedAt: '2027-01-09T09:00:00.000Z',
  startedAt: null,
  actualAt: null,
  linkedSubmissionId: null,
};

describe('getStepState', () => {
  it.each<[StepState, string, Partial<ExecutionStep>, LinkedForm | null]>([
    ['planned', 'nothing has started', {}, null],
    ['running', 'it was started', { startedAt: YESTERDAY }, null],
    [
      'running',
      'its form awaits a countersignature',
      {},
      { status: 'submitted', progress: 100, signedAt: YESTERDAY },
    ],
    [
      'late',
      'it is still running after its planned time',
      { plannedAt: YESTERDAY, startedAt: YESTERDAY },
      null,
    ],
    ['finished', 'it has an actual time', { plannedAt: YESTERDAY, actualAt: TEST_TIME }, null],
    [
      'finished',
      'its form is signed',
      {},
      { status: 'signed', progress: 100, signedAt: YESTERDAY },
    ],
  ])('is %s when %s', (expectedState, _name, overrides, linkedForm) => {
    expect(getStepState({ ...STEP, ...overrides }, linkedForm, TEST_TIME)).toBe(expectedState);
  });
});
