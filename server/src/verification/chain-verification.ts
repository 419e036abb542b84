import { and, desc, eq, gt, gte, isNull, lt } from 'drizzle-orm';
import { auditEvents } from '../database/schema/streams.js';
import { submissions } from '../database/schema/submissions.js';
import { hashAuditRow } from '../records/hashes.js';
import type { VerificationContext } from './verification-context.js';
import type { Mismatch } from './verification.schemas.js';

const EVENT_BATCH_SIZE = 500;

type AuditRow = typeof auditEvents.$inferSelect;
type ChainLink = Pick<AuditRow, 'sequence' | 'hash'>;

async function readPreviousLink(
  { db, head }: VerificationContext,
  sequence: number,
): Promise<ChainLink> {
  const [link] = await db
    .select({ sequence: auditEvents.sequence, hash: auditEvents.hash })
    .from(auditEvents)
    .where(and(eq(auditEvents.streamId, head.id), lt(auditEvents.sequence, sequence)))
    .orderBy(desc(auditEvents.sequence))
    .limit(1);
  return link ?? { sequence: 0, hash: '' };
}

function readEventsAfter({ db, head }: VerificationContext, link: ChainLink): Promise<AuditRow[]> {
  return db
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.streamId, head.id), gt(auditEvents.sequence, link.sequence)))
    .orderBy(auditEvents.sequence)
    .limit(EVENT_BATCH_SIZE);
}

/** Recomputes the hash of every event from `firstSequence` up to the stream's head. */
export async function verifyChain(
  context: VerificationContext,
  firstSequence: number,
): Promise<Mismatch | null> {
  let previous = await readPreviousLink(context, firstSequence);
  let rows: AuditRow[];
  do {
    rows = await readEventsAfter(context, previous);
    for (const { hash, ...row } of rows) {
      const sequence = previous.sequence + 1;
      if (row.sequence !== sequence) {
        return { reason: 'event_missing', submissionId: null, sequence };
      }
      if (hashAuditRow(row, previous.hash) !== hash) {
        const submissionId = row.entityType === 'submission' ? row.entityId : null;
        return { reason: 'event_altered', submissionId, sequence };
      }
      previous = { sequence, hash };
      context.counts.eventCount += 1;
    }
  } while (rows.length === EVENT_BATCH_SIZE);

  if (previous.sequence < context.head.auditSequence) {
    return { reason: 'event_missing', submissionId: null, sequence: previous.sequence + 1 };
  }
  return previous.hash === context.head.auditHash
    ? null
    : { reason: 'event_altered', submissionId: null, sequence: previous.sequence };
}

/** Finds the first `signed` event from `firstSequence` on whose form is no longer in the project. */
export async function findMissingForm(
  { db, head }: VerificationContext,
  firstSequence: number,
): Promise<Mismatch | null> {
  const [event] = await db
    .select({ submissionId: auditEvents.entityId, sequence: auditEvents.sequence })
    .from(auditEvents)
    .leftJoin(
      submissions,
      and(eq(submissions.id, auditEvents.entityId), eq(submissions.projectId, head.id)),
    )
    .where(
      and(
        eq(auditEvents.streamId, head.id),
        gte(auditEvents.sequence, firstSequence),
        eq(auditEvents.kind, 'signed'),
        isNull(submissions.id),
      ),
    )
    .orderBy(auditEvents.sequence)
    .limit(1);
  return event ? { reason: 'form_missing', ...event } : null;
}
