import { buildProject, buildSubmission } from '../testing/index.ts';
import {
  calculateActionPlanProgress,
  calculateProjectProgress,
  addSubmissionToTotals,
} from './totals.ts';

describe('project progress', () => {
  it('is the mean of its forms, rounded down', () => {
    expect(calculateProjectProgress({ formCount: 3, formProgressSum: 200 })).toBe(66);
  });

  it('is 0 without forms', () => {
    expect(calculateProjectProgress({ formCount: 0, formProgressSum: 0 })).toBe(0);
  });

  it('does not count a nested form', () => {
    const nestedForm = buildSubmission({ parentSubmissionId: 'parent', progress: 100 });

    expect(addSubmissionToTotals(buildProject(), nestedForm, 1)).toMatchObject({
      formCount: 0,
      formProgressSum: 0,
    });
  });
});

describe('action plan progress', () => {
  it('is the share of completed actions', () => {
    expect(calculateActionPlanProgress({ actionCount: 8, completedActionCount: 2 })).toBe(25);
  });
});
