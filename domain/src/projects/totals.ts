import { isActionOpen } from '../actions/status.ts';
import type { ActionItem } from '../records/action.ts';
import type { ProjectTotals } from '../records/project.ts';
import type { Submission } from '../records/submission.ts';
import { calculatePercentage } from '../text/numbers.ts';

/** 1 adds a record to the totals and -1 removes it. */
export type Delta = 1 | -1;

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

export function addSubmissionToTotals<Totals extends ProjectTotals>(
  totals: Totals,
  submission: Submission,
  delta: Delta,
): Totals {
  if (submission.parentSubmissionId !== null || submission.status === 'archived') {
    return totals;
  }
  return {
    ...totals,
    formCount: totals.formCount + delta,
    formProgressSum: totals.formProgressSum + delta * submission.progress,
  };
}

export function addActionToTotals<Totals extends ProjectTotals>(
  totals: Totals,
  action: ActionItem,
  delta: Delta,
): Totals {
  return {
    ...totals,
    actionCount: totals.actionCount + delta,
    completedActionCount: totals.completedActionCount + (isActionOpen(action) ? 0 : delta),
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
