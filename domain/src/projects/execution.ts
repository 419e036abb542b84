import type { ExecutionStep } from '../records/project.ts';
import type { Submission } from '../records/submission.ts';
import type { Instant } from '../time.ts';

export const STEP_STATES = ['planned', 'running', 'finished', 'late'] as const;
export type StepState = (typeof STEP_STATES)[number];

export type LinkedForm = Pick<Submission, 'status' | 'progress' | 'signedAt'>;

export function getStepFinishTime(
  step: ExecutionStep,
  linkedForm: LinkedForm | null,
): Instant | null {
  return step.actualAt ?? (linkedForm?.status === 'signed' ? linkedForm.signedAt : null);
}

export function getStepState(
  step: ExecutionStep,
  linkedForm: LinkedForm | null,
  now: Instant,
): StepState {
  if (getStepFinishTime(step, linkedForm) !== null) {
    return 'finished';
  }
  if (now > step.plannedAt) {
    return 'late';
  }
  return step.startedAt !== null || (linkedForm?.progress ?? 0) > 0 ? 'running' : 'planned';
}
