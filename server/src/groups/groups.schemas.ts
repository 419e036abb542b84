import { z } from 'zod';
import { idListSchema, nameSchema } from '../http/primitives.js';

export const groupInputSchema = z
  .object({ name: nameSchema, memberIds: idListSchema })
  .meta({ id: 'GroupInput' });
export type GroupInput = z.infer<typeof groupInputSchema>;
