import { z } from 'zod';
import { idSchema } from '../http/primitives.js';
import { groupSchema, userSchema } from '../records/people.schemas.js';

export const optionsSchema = z
  .object({
    projects: z.array(z.object({ id: idSchema, name: z.string(), timeZone: z.string() })),
    users: z.array(userSchema).describe('Includes removed users, whose names stay on records.'),
    groups: z.array(groupSchema),
    templates: z
      .array(
        z.object({
          id: idSchema,
          name: z.string(),
          isNestedOnly: z.boolean(),
          isRetired: z.boolean(),
        }),
      )
      .describe('Published templates, as of their latest version.'),
  })
  .meta({ id: 'ConsoleOptions' });
export type ConsoleOptions = z.infer<typeof optionsSchema>;
