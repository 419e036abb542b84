import { pushChanges, type PushResult } from '@rondel/api-client';
import {
  type Change,
  type ChangeOutcome,
  MAX_CHANGES_PER_PUSH,
  type RejectionCode,
} from '@rondel/domain';
import { isAxiosError } from 'axios';
import { listChanges, markChangesSent, saveOutcomes } from '@/database/queries/outbox';
import type { OutboxState } from '@/database/syncTables';
import { getProblem, isPermanentRefusal, shouldHalveBatch } from '../api/apiErrors';
import type { SessionContext } from '../SessionContext';

/** A push in which no change applied has a 4xx status and the usual body. */
function getRejectedOutcomes(error: unknown): ChangeOutcome[] | undefined {
  return isAxiosError<Partial<PushResult> | undefined>(error)
    ? error.response?.data?.results
    : undefined;
}

/** Returns null when sending the same request again may succeed. A proxy's 413 has no problem code. */
function getRefusalCode(error: unknown): RejectionCode | null {
  const problemCode = getProblem(error)?.code;
  if (problemCode === 'forbidden') {
    return 'no_access';
  }
  return problemCode === 'payload_too_large' || isPermanentRefusal(error) ? 'invalid_change' : null;
}

export class ChangePusher {
  private batchSize = MAX_CHANGES_PER_PUSH;

  constructor(private readonly context: SessionContext) {}

  /** Pushes in order until the server has answered every change that is in one of `states`. */
  async pushOutbox(states: OutboxState[]): Promise<void> {
    const { database, clock } = this.context;
    let hasMore = (await database.runRead(db => listChanges(db, states, 1))).length > 0;
    while (hasMore) {
      const limit = this.batchSize;
      const changes = await database.runWrite(async db => {
        const batch = await listChanges(db, states, limit);
        await markChangesSent(
          db,
          batch.map(change => change.clientId),
        );
        return batch;
      });
      const outcomes = changes.length > 0 ? await this.sendBatch(changes) : [];
      await database.runWrite(db => saveOutcomes(db, outcomes, clock.getNow()));
      // Changes made during the request wait for the next sync, so that editing cannot starve the pull.
      hasMore = changes.length === limit || outcomes.length < changes.length;
    }
    this.batchSize = MAX_CHANGES_PER_PUSH;
  }

  /** Returns an outcome for each change, or none when the batch must be sent again in smaller parts. */
  private async sendBatch(changes: Change[]): Promise<ChangeOutcome[]> {
    const { client, clock } = this.context;
    try {
      const { data } = await pushChanges({
        client,
        body: { sentAt: clock.createStamp(), changes },
      });
      return data.results;
    } catch (error) {
      const rejectedOutcomes = getRejectedOutcomes(error);
      if (rejectedOutcomes) {
        return rejectedOutcomes;
      }
      const code = getRefusalCode(error);
      if (code && changes.length === 1) {
        return changes.map(({ clientId }) => ({ clientId, status: 'rejected', code }));
      }
      if (code || shouldHalveBatch(error)) {
        this.batchSize = Math.ceil(changes.length / 2);
      }
      if (!code) {
        throw error;
      }
      // Halving isolates the one change that makes the server refuse a whole request.
      return [];
    }
  }
}
