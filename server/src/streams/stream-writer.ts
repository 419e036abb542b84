import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { Stream } from './stream.js';
import { StreamNotifier } from './stream-notifier.js';

/** Locks a project in the current transaction. Throws `not_found` outside the organisation. */
export type LockProject = (projectId: string) => Promise<Stream>;

/** Runs every write that phones or the audit trail must see. */
@Injectable()
export class StreamWriter {
  constructor(
    private readonly database: Database,
    private readonly notifier: StreamNotifier,
  ) {}

  /** Runs `work` in a transaction that holds the project's lock. */
  async writeProject<Result>(
    orgId: string,
    projectId: string,
    work: (stream: Stream) => Promise<Result>,
  ): Promise<Result> {
    if (projectId === orgId) {
      throw new ApiError('not_found');
    }
    return this.writeStreams(orgId, async lockStream => work(await lockStream(projectId)));
  }

  /**
   * Runs `work` in a transaction that holds the organisation's lock. Only such a transaction may
   * lock several projects, which rules out deadlocks.
   */
  writeOrganisation<Result>(
    orgId: string,
    work: (stream: Stream, lockProject: LockProject) => Promise<Result>,
  ): Promise<Result> {
    return this.writeStreams(orgId, async lockStream => work(await lockStream(orgId), lockStream));
  }

  private async writeStreams<Result>(
    orgId: string,
    work: (lockStream: LockProject) => Promise<Result>,
  ): Promise<Result> {
    const lockedStreams = new Map<string, Stream>();
    let hasWrites = false;
    const result = await this.database.runTransaction(async db => {
      const workResult = await work(async streamId => {
        const stream =
          lockedStreams.get(streamId) ?? (await Stream.acquireLock(db, orgId, streamId));
        lockedStreams.set(streamId, stream);
        return stream;
      });
      for (const stream of lockedStreams.values()) {
        if (await stream.flushWrites()) {
          hasWrites = true;
        }
      }
      return workResult;
    });
    if (hasWrites) {
      // A phone that has just gained a project listens only to the organisation's stream, changed or not.
      this.notifier.announceChanges([...lockedStreams.keys()]);
    }
    return result;
  }
}
