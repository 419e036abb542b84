import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';

const MAX_TIMES_PER_DAY = 24;

const weekdaySchema = z.int().min(1).max(7).describe('1 is Monday and 7 is Sunday.');

const timesSchema = z
  .array(z.iso.time({ precision: -1 }))
  .min(1)
  .max(MAX_TIMES_PER_DAY)
  .overwrite(times => [...new Set(times)].toSorted())
  .describe("`HH:mm` in the project's time zone.");

export const recurrenceSchema = z
  .discriminatedUnion('frequency', [
    z.object({
      frequency: z.literal('daily'),
      weekdays: z
        .array(weekdaySchema)
        .min(1)
        .max(7)
        .overwrite(weekdays => [...new Set(weekdays)].toSorted((first, second) => first - second)),
      times: timesSchema,
    }),
    z.object({ frequency: z.literal('weekly'), weekday: weekdaySchema, times: timesSchema }),
    z.object({
      frequency: z.literal('monthly'),
      dayOfMonth: z.int().min(1).max(31).describe('A shorter month uses its last day.'),
      times: timesSchema,
    }),
  ])
  .meta({ id: 'Recurrence' });
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const scheduleInputSchema = z
  .object({
    templateId: idSchema,
    assigneeId: idSchema.nullable(),
    equipmentId: idSchema.nullable(),
    recurrence: recurrenceSchema,
    isPaused: z.boolean(),
  })
  .meta({ id: 'ScheduleInput' });
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const scheduleSchema = z
  .object({
    id: idSchema,
    ...scheduleInputSchema.shape,
    state: z.enum(['active', 'paused', 'template_unavailable', 'equipment_retired', 'ended']),
    equipmentTag: z.string().nullable(),
    nextDueAt: instantSchema.nullable(),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleListSchema = z.object({ items: z.array(scheduleSchema) });
