import { z } from 'zod';
import { buildTextSchema } from '../http/primitives.js';

export const deviceRegistrationSchema = z
  .object({
    token: buildTextSchema(1000)
      .min(1)
      .nullable()
      .describe('Null when notification permission is denied.'),
  })
  .meta({ id: 'DeviceRegistration' });
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
