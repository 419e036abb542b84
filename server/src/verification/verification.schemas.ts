import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';

const mismatchSchema = z
  .object({
    reason: z.enum([
      'content_altered',
      'form_missing',
      'signature_altered',
      'media_altered',
      'media_missing',
      'event_altered',
      'event_missing',
    ]),
    submissionId: idSchema.nullable().describe('The form that the record belongs to, if any.'),
    sequence: z.int().nullable().describe("An audit event's position in its project's chain."),
  })
  .meta({ id: 'RecordMismatch' });
export type Mismatch = z.infer<typeof mismatchSchema>;

export const verificationSchema = z
  .object({
    mismatch: mismatchSchema.nullable().describe('The first record that does not match.'),
    formCount: z.int(),
    signatureCount: z.int(),
    mediaCount: z.int(),
    pendingMediaCount: z.int().describe('Files that signed forms name and that have not arrived.'),
    eventCount: z.int(),
    headSequence: z.int(),
    headHash: z.string(),
    verifiedAt: instantSchema,
  })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

export type VerifiedCounts = Pick<
  Verification,
  'formCount' | 'signatureCount' | 'mediaCount' | 'pendingMediaCount' | 'eventCount'
>;
