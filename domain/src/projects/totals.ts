import { isActionOpen } from '../actions/status.ts';
import type { ActionItem } from '../records/action.ts';
import type { ProjectTotals } from '../records/project.ts';
import type { Submission } from '../records/submission.ts';
import { calculatePercentage } from '../text/numbers.ts';

/** 1 adds a record to the totals and -1 removes it. */
export type Sign = 1 | -1;

/** Returns the mean progress of top-level, non-archived forms, rounded down. */
export function calculateProjectProgress(
  totals: Pick<ProjectTotals, 'formCount' | 'formProgressSum'>,
): number {
  return totals.formCount === 0 ? 0 : Math.floor(totals.formProgressSum / totals.formCount);
}

export function calculateActionPlanProgress(
  totals: Pick<ProjectTotals, 'actionCount' | 'completedActionCount'>,
): number {
  return calculatePercentage(totals.completedActionCount, totals.actionCount);
}

export function countSubmission<Totals extends ProjectTotals>(
  totals: Totals,
  submission: Submission,
  sign: Sign,
): Totals {
  if (submission.parentSubmissionId !== null || submission.status === 'archived') {
    return totals;
  }
  return {
    ...totals,
    formCount: totals.formCount + sign,
    formProgressSum: totals.formProgressSum + sign * submission.progress,
  };
}

export function countAction<Totals extends ProjectTotals>(
  totals: Totals,
  action: ActionItem,
  sign: Sign,
): Totals {
  return {
    ...totals,
    actionCount: totals.actionCount + sign,
    completedActionCount: totals.completedActionCount + (isActionOpen(action) ? 0 : sign),
  };
}

export function areTotalsEqual(first: ProjectTotals, second: ProjectTotals): boolean {
  return (
    first.formCount === second.formCount &&
    first.formProgressSum === second.formProgressSum &&
    first.actionCount === second.actionCount &&
    first.completedActionCount === second.completedActionCount
  );
}
