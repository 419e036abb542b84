import { z } from 'zod';
import { idSchema } from '../http/primitives.js';

export const mediaUploadQuerySchema = z.object({
  id: idSchema.describe('Chosen by the client, so that a retry stores nothing twice.'),
  projectId: idSchema,
});
export type MediaUploadQuery = z.infer<typeof mediaUploadQuerySchema>;

export const mediaSchema = z
  .object({ id: idSchema, contentType: z.string(), byteCount: z.int(), sha256: z.string() })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;
