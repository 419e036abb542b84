import { API_KEY_PERMISSIONS } from '@rondel/domain';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { referenceOrganisation } from './organisations.js';

export const apiKeyPermissionEnum = pgEnum('api_key_permission', API_KEY_PERMISSIONS);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    name: text().notNull(),
    permission: apiKeyPermissionEnum().notNull(),
    /** Null for a key that covers the whole organisation. */
    projectIds: uuid().array(),
    secretHash: text().notNull().unique('api_keys_secret_hash_unique'),
    /** The secret's last characters, by which an administrator recognises it. */
    secretSuffix: text().notNull(),
    createdAt: instant().notNull().default(NOW),
    lastUsedAt: instant(),
    revokedAt: instant(),
  },
  table => [index().on(table.orgId)],
);
