/** Scheduled forms that were signed by their scheduled time, signed after it, or are unsigned after it. */
export const SCHEDULE_VIEWS = ['on_time', 'late', 'missed'] as const;
export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

/**
 * The named subsets of the console's list of forms. Each dashboard figure counts one of them.
 * - `active`: not archived.
 * - `completed`: has a signature, and is neither archived nor superseded.
 * - `failed`: completed with at least one failed check.
 */
export const FORM_VIEWS = [
  'active',
  'overdue',
  'awaiting_countersignature',
  'completed',
  'failed',
  ...SCHEDULE_VIEWS,
] as const;
export type FormView = (typeof FORM_VIEWS)[number];

/** `unfinished` holds the actions that are open, in progress or reopened. */
export const ACTION_VIEWS = ['unfinished', 'overdue'] as const;
export type ActionView = (typeof ACTION_VIEWS)[number];
