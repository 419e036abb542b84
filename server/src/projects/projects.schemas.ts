import { MAX_NAME_LENGTH } from '@rondel/domain';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  buildTextSchema,
  calendarDateSchema,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../http/primitives.js';

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(name => IANAZone.isValidZone(name), 'Expected an IANA time zone such as Europe/Paris');

export const projectInputSchema = z
  .object({
    name: nameSchema,
    site: buildTextSchema(MAX_NAME_LENGTH).trim(),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
    timeZone: timeZoneSchema,
    groupIds: idListSchema,
    templateIds: idListSchema,
  })
  .meta({ id: 'ProjectInput' });
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const formAssignmentSchema = z
  .object({
    templateId: idSchema,
    assigneeId: idSchema.nullable(),
    dueAt: instantSchema.nullable(),
    equipmentId: idSchema.nullable().default(null),
  })
  .meta({ id: 'FormAssignment' });
export type FormAssignment = z.infer<typeof formAssignmentSchema>;
