import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns.js';
import { referenceOrganisation, referenceUser } from './organisations.js';

/** Uninvited addresses get a row too, with no hash, so that every reply is the same for them. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  requestId: uuid().notNull().unique('sign_in_codes_request_id_unique'),
  codeHash: text(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const authClientEnum = pgEnum('auth_client', ['phone', 'console']);

/** One signed-in phone or browser. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    userId: referenceUser().notNull(),
    client: authClientEnum().notNull(),
    deviceId: text(),
    deviceName: text(),
    pushToken: text(),
    /** The generation of the newest refresh token that has been used. Older tokens are invalid. */
    refreshGeneration: integer().notNull().default(0),
    createdAt: instant().notNull().default(NOW),
    refreshedAt: instant().notNull().default(NOW),
    lastSyncAt: instant(),
    revokedAt: instant(),
  },
  table => [index().on(table.userId)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  resetsAt: instant().notNull(),
});
