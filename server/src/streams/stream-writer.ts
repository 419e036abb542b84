import { Injectable } from '@nestjs/common';
import { Database, type Executor } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { flushStreams, Stream, type TransactionScope } from './stream.js';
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
    return this.writeStreams(async (db, lockedStreams) => {
      const stream = await Stream.acquireLock(db, orgId, projectId);
      lockedStreams.set(projectId, stream);
      return work(stream);
    });
  }

  /** Runs `work` in a transaction that has locked those of `projectIds` that were unlocked. */
  writeProjectsSkippingLocked<Result>(
    orgId: string,
    projectIds: string[],
    work: (scope: TransactionScope, streams: Stream[]) => Promise<Result>,
  ): Promise<Result> {
    return this.writeStreams(async (db, lockedStreams) => {
      const streams = await Stream.tryAcquireLocks(db, orgId, projectIds);
      streams.forEach(stream => lockedStreams.set(stream.id, stream));
      return work({ db, orgId }, streams);
    });
  }

  /**
   * Runs `work` in a transaction that holds the organisation's lock. Only such a transaction may
   * wait for several locks, which rules out deadlocks.
   */
  writeOrganisation<Result>(
    orgId: string,
    work: (stream: Stream, lockProject: LockProject) => Promise<Result>,
  ): Promise<Result> {
    return this.writeStreams(async (db, lockedStreams) => {
      async function lockStream(streamId: string): Promise<Stream> {
        const stream =
          lockedStreams.get(streamId) ?? (await Stream.acquireLock(db, orgId, streamId));
        lockedStreams.set(streamId, stream);
        return stream;
      }
      return work(await lockStream(orgId), lockStream);
    });
  }

  /** `work` adds each stream that it locks to `lockedStreams`, by id. */
  private async writeStreams<Result>(
    work: (db: Executor, lockedStreams: Map<string, Stream>) => Promise<Result>,
  ): Promise<Result> {
    const lockedStreams = new Map<string, Stream>();
    const result = await this.database.runTransaction(async db => {
      const workResult = await work(db, lockedStreams);
      await flushStreams(db, [...lockedStreams.values()]);
      return workResult;
    });
    if ([...lockedStreams.values()].some(stream => stream.hasAdvanced)) {
      // A phone that has just gained a project listens only to the organisation's stream, changed or not.
      this.notifier.announceChanges([...lockedStreams.keys()]);
    }
    return result;
  }
}
