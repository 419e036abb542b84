import { HOME_TILES, MAX_NAME_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, idSchema, nameSchema } from '../http/primitives.js';

export const studioSettingsSchema = z
  .object({
    name: nameSchema,
    logoMediaId: idSchema.nullable(),
    primaryColor: z
      .string()
      .toUpperCase()
      .regex(/^#[0-9A-Fa-f]{6}$/),
    homeTiles: z
      .array(z.enum(HOME_TILES))
      .max(HOME_TILES.length)
      .overwrite(tiles => [...new Set(tiles)]),
    reportHeader: buildTextSchema(MAX_NAME_LENGTH).trim(),
    reportFooter: buildTextSchema(MAX_NAME_LENGTH).trim(),
  })
  .meta({ id: 'StudioSettings' });
export type StudioSettings = z.infer<typeof studioSettingsSchema>;
