import { API_KEY_PERMISSIONS } from '@rondel/domain';
import { z } from 'zod';
import { idListSchema, idSchema, instantSchema, nameSchema } from '../http/primitives.js';

const apiKeyInputShape = {
  name: nameSchema,
  permission: z.enum(API_KEY_PERMISSIONS),
  projectIds: idListSchema.min(1).nullable().describe('Null covers the whole organisation.'),
};

export const apiKeyInputSchema = z.object(apiKeyInputShape).meta({ id: 'ApiKeyInput' });
export type ApiKeyInput = z.infer<typeof apiKeyInputSchema>;

const apiKeySchema = z
  .object({
    id: idSchema,
    ...apiKeyInputShape,
    secretSuffix: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable(),
    revokedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ApiKey' });
export type ApiKey = z.infer<typeof apiKeySchema>;

export const issuedApiKeySchema = apiKeySchema
  .extend({ secret: z.string().describe('Returned only by this response.') })
  .meta({ id: 'IssuedApiKey' });
export type IssuedApiKey = z.infer<typeof issuedApiKeySchema>;

export const apiKeyListSchema = z.object({ items: z.array(apiKeySchema) });
