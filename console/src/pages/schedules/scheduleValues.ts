import type { Recurrence, Schedule, ScheduleInput } from '@rondel/api-client';
import type { AssignmentValues } from '../projects/AssignmentFields';

/** Holds the settings of every frequency, so that switching between them loses none. */
export interface ScheduleValues extends AssignmentValues {
  frequency: Recurrence['frequency'];
  weekdays: number[];
  weekday: number;
  dayOfMonth: number;
  times: string[];
  isPaused: boolean;
}

const DEFAULT_VALUES: ScheduleValues = {
  templateId: '',
  assigneeId: null,
  equipmentId: null,
  frequency: 'daily',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  weekday: 1,
  dayOfMonth: 1,
  times: ['08:00'],
  isPaused: false,
};

export function buildScheduleValues(schedule: Schedule | undefined): ScheduleValues {
  if (!schedule) {
    return DEFAULT_VALUES;
  }
  const { templateId, assigneeId, equipmentId, isPaused, recurrence } = schedule;
  return { ...DEFAULT_VALUES, ...recurrence, templateId, assigneeId, equipmentId, isPaused };
}

function buildRecurrence({
  frequency,
  weekdays,
  weekday,
  dayOfMonth,
  times,
}: ScheduleValues): Recurrence {
  switch (frequency) {
    case 'daily':
      return { frequency, weekdays, times };
    case 'weekly':
      return { frequency, weekday, times };
    case 'monthly':
      return { frequency, dayOfMonth, times };
  }
}

export function buildScheduleInput(values: ScheduleValues): ScheduleInput {
  const { templateId, assigneeId, equipmentId, isPaused } = values;
  return { templateId, assigneeId, equipmentId, isPaused, recurrence: buildRecurrence(values) };
}
