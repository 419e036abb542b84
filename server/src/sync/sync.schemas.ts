import {
  type ChangeOutcome,
  COLLECTIONS,
  MAX_CHANGES_PER_PUSH,
  REJECTION_CODES,
} from '@rondel/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';
import { recordSetSchema } from '../records/record-set.schemas.js';
import { changeSchema } from './change.schemas.js';

const malformedChangeSchema = z
  .object({ clientId: z.string().max(100) })
  .catch({ clientId: '' })
  .meta({
    id: 'MalformedChange',
    description: 'Rejected as `invalid_change` without blocking the other changes.',
  });

export const pushRequestSchema = z
  .object({
    sentAt: instantSchema.describe('The time of sending, on the clock that stamped the changes.'),
    changes: z
      .array(z.compile(z.union([changeSchema, malformedChangeSchema]), { strict: true }))
      .max(MAX_CHANGES_PER_PUSH),
  })
  .meta({ id: 'PushRequest' });
export type PushRequest = z.infer<typeof pushRequestSchema>;

const changeOutcomeSchema = z
  .object({
    clientId: z.string(),
    status: z.enum(['applied', 'rejected']),
    code: z.enum(REJECTION_CODES).optional(),
  })
  .meta({ id: 'ChangeOutcome' }) satisfies z.ZodType<ChangeOutcome>;

export const pushResultSchema = z
  .object({
    results: z.array(changeOutcomeSchema).describe('One outcome for each change, in order.'),
    records: recordSetSchema,
    serverTime: instantSchema,
  })
  .meta({ id: 'PushResult' });
export type PushResult = z.infer<typeof pushResultSchema>;

export const cursorQuerySchema = z.object({ since: z.string().max(100).optional() });
export type CursorQuery = z.infer<typeof cursorQuerySchema>;

export const syncPageSchema = z
  .object({
    cursor: z.string().nullable().describe('Null exactly when `requiresFullSync` is true.'),
    requiresFullSync: z
      .boolean()
      .describe('The cursor is unknown. Push again, then pull without one.'),
    hasMore: z.boolean(),
    hasMoreRecords: z.boolean().describe('False once only audit events remain.'),
    remainingVersionCount: z
      .int()
      .describe('An upper bound on the records still to pull, for showing progress.'),
    projectIds: z.array(idSchema).describe("All the user's current projects."),
    records: recordSetSchema,
    deletions: z.array(z.object({ collection: z.enum(COLLECTIONS), id: z.string() })),
    serverTime: instantSchema,
  })
  .meta({ id: 'SyncPage' });
export type SyncPage = z.infer<typeof syncPageSchema>;

export const waitResultSchema = z.object({ hasChanges: z.boolean() }).meta({ id: 'WaitResult' });
export type WaitResult = z.infer<typeof waitResultSchema>;
