import type { Tone } from '../palettes.ts';
import type { ActionStatus } from '../records/action.ts';
import type { HomeTile } from '../records/people.ts';
import type { Submission, SubmissionStatus } from '../records/submission.ts';
import type { StepState } from './execution.ts';
import type { ScheduleView } from './list-views.ts';

export type FormState = SubmissionStatus | 'superseded';

export const FORM_STATE_TONES: Record<FormState, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  signed: 'success',
  archived: 'neutral',
  superseded: 'warning',
};

export const ACTION_STATUS_TONES: Record<ActionStatus, Tone> = {
  open: 'neutral',
  in_progress: 'warning',
  reopened: 'danger',
  done: 'info',
  verified: 'success',
};

export const STEP_STATE_TONES: Record<StepState, Tone> = {
  planned: 'neutral',
  running: 'info',
  finished: 'success',
  late: 'danger',
};

export const SCHEDULE_VIEW_TONES: Record<ScheduleView, Tone> = {
  on_time: 'success',
  late: 'warning',
  missed: 'danger',
};

export const HOME_TILE_TONES: Record<HomeTile, Tone> = {
  due_today: 'info',
  overdue: 'danger',
  my_drafts: 'warning',
  to_countersign: 'accent',
  my_actions: 'accent',
  to_verify: 'success',
};

/** Returns the status to show. A superseded form keeps its stored status, which would mislead. */
export function getFormState({
  status,
  supersededById,
}: Pick<Submission, 'status' | 'supersededById'>): FormState {
  return supersededById !== null && status !== 'archived' ? 'superseded' : status;
}
