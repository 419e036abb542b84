import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { Caller } from '../auth/access.js';
import { Database, type Executor, READ_ONLY_SNAPSHOT } from '../database/database.js';
import type { StreamPosition, StreamPositions } from '../database/schema/streams.js';
import { DevicesService } from '../devices/devices.service.js';
import { JobQueue } from '../jobs/job-queue.js';
import { StreamNotifier } from '../streams/stream-notifier.js';
import { deleteExpiredCursors, insertCursor, readCursor, readStreamHeads } from './cursors.js';
import { type FeedPage, readFeedPage, type StreamProgress } from './feed-page.js';
import type { SyncPage } from './sync.schemas.js';

const WAIT_TIMEOUT_MS = 25_000;
const START_POSITION: StreamPosition = { version: 0, auditSequence: 0 };
const EMPTY_PAGE: FeedPage = { records: {}, deletions: [] };

/** A stream missing from `positions` starts at zero, so joining a group backfills its projects. */
async function readStreamProgress(
  db: Executor,
  caller: Caller,
  positions: StreamPositions,
): Promise<StreamProgress[]> {
  return Object.entries(await readStreamHeads(db, caller)).map(([streamId, head]) => {
    const position = positions[streamId] ?? START_POSITION;
    // On a lapsed plan only the organisation's stream advances; it tells the phone about the plan.
    const isPaused = caller.plan === 'lapsed' && streamId !== caller.orgId;
    return { streamId, position: { ...position }, head: isPaused ? position : head };
  });
}

@Injectable()
export class PullService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly devices: DevicesService,
    private readonly jobQueue: JobQueue,
    private readonly notifier: StreamNotifier,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerCronJob('delete_expired_sync_cursors', '23 3 * * *', () =>
      deleteExpiredCursors(this.database.db),
    );
  }

  async pullPage(caller: Caller, since: string | undefined): Promise<SyncPage> {
    const { startPositions, streams, page } = await this.database.runTransaction(async db => {
      const positions = await readCursor(db, caller, since);
      const progress = await readStreamProgress(db, caller, positions ?? {});
      const feedPage = positions ? await readFeedPage(db, progress, caller.userId) : EMPTY_PAGE;
      return { startPositions: positions, streams: progress, page: feedPage };
    }, READ_ONLY_SNAPSHOT);
    await this.devices.recordSyncTime(caller);

    const remainingVersionCount = streams.reduce(
      (sum, { position, head }) => sum + head.version - position.version,
      0,
    );
    return {
      cursor: startPositions && (await this.advanceCursor(caller, since, startPositions, streams)),
      requiresFullSync: startPositions === null,
      hasMore: streams.some(({ position, head }) => !isDeepStrictEqual(position, head)),
      hasMoreRecords: remainingVersionCount > 0,
      remainingVersionCount,
      projectIds: streams
        .map(stream => stream.streamId)
        .filter(streamId => streamId !== caller.orgId),
      ...page,
      serverTime: new Date().toISOString(),
    };
  }

  /** Resolves to true as soon as a pull from `since` may return something, or to false at the timeout. */
  async waitForChanges(caller: Caller, since: string | undefined): Promise<boolean> {
    const positions = (await readCursor(this.database.db, caller, since)) ?? {};
    let unsubscribe: (() => void) | undefined;
    let timer: NodeJS.Timeout | undefined;
    // Subscribing before the comparison leaves no gap in which a change is missed.
    const signal = new Promise<boolean>(resolve => {
      unsubscribe = this.notifier.subscribeToStreams(Object.keys(positions), () => resolve(true));
      timer = setTimeout(() => resolve(false), WAIT_TIMEOUT_MS);
    });
    try {
      const streams = await readStreamProgress(this.database.db, caller, positions);
      const heads = Object.fromEntries(streams.map(({ streamId, head }) => [streamId, head]));
      return !isDeepStrictEqual(positions, heads) || (await signal);
    } finally {
      unsubscribe?.();
      clearTimeout(timer);
    }
  }

  private async advanceCursor(
    caller: Caller,
    since: string | undefined,
    startPositions: StreamPositions,
    streams: StreamProgress[],
  ): Promise<string> {
    const positions = Object.fromEntries(
      streams.map(({ streamId, position }) => [streamId, position]),
    );
    return since && isDeepStrictEqual(positions, startPositions)
      ? since
      : insertCursor(this.database.db, caller, positions, since);
  }
}
