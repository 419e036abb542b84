import { Injectable, Logger } from '@nestjs/common';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Database } from '../database/database.js';
import { formatErrorForLog } from '../http/error-logging.js';

const CHANNEL = 'stream_changed';
/** The key under which every listener is registered. */
const ALL_STREAMS = 'all';
const BATCH_DELAY_MS = 20;
const RECONNECT_DELAY_MS = 1000;

/** Wakes waiting requests on every instance, through LISTEN/NOTIFY. A signal carries no data. */
@Injectable()
export class StreamNotifier {
  private readonly logger = new Logger(StreamNotifier.name);
  /** Sets, because an `EventEmitter` searches all of an organisation's listeners to remove one. */
  private readonly listenersByStreamId = new Map<string, Set<() => void>>();
  private readonly unsentStreamIds = new Set<string>();
  private readonly shutdown = new AbortController();
  private listenLoop: Promise<void> | null = null;

  constructor(private readonly database: Database) {}

  startListening(): void {
    this.listenLoop = this.runListenLoop();
  }

  /** Call after the commit: NOTIFY inside a transaction serialises all commits. */
  announceChanges(streamIds: string[]): void {
    if (this.unsentStreamIds.size === 0 && streamIds.length > 0) {
      setTimeout(() => this.sendNotifications(), BATCH_DELAY_MS).unref();
    }
    streamIds.forEach(streamId => this.unsentStreamIds.add(streamId));
    if (this.shutdown.signal.aborted) {
      this.sendNotifications();
    }
  }

  /** Returns a function that unsubscribes. `listener` also runs whenever a signal may have been lost. */
  subscribeToStreams(streamIds: string[], listener: () => void): () => void {
    if (this.shutdown.signal.aborted) {
      listener();
    }
    const listenerSets = [...streamIds, ALL_STREAMS].map(streamId => {
      const listeners = this.listenersByStreamId.get(streamId) ?? new Set();
      this.listenersByStreamId.set(streamId, listeners);
      return listeners.add(listener);
    });
    return () => listenerSets.forEach(listeners => listeners.delete(listener));
  }

  /** Wakes every current and later subscriber, so that no long poll delays a shutdown. */
  async stopListening(): Promise<void> {
    this.sendNotifications();
    this.shutdown.abort();
    this.callListeners(ALL_STREAMS);
    await this.listenLoop;
  }

  private callListeners(streamId: string): void {
    this.listenersByStreamId.get(streamId)?.forEach(listener => listener());
  }

  private sendNotifications(): void {
    const streamIds = [...this.unsentStreamIds];
    this.unsentStreamIds.clear();
    if (streamIds.length > 0) {
      this.database.pool
        .query('select pg_notify($1, stream_id) from unnest($2::text[]) as stream_id', [
          CHANNEL,
          streamIds,
        ])
        .catch((error: unknown) => this.logger.warn(`NOTIFY failed: ${formatErrorForLog(error)}`));
    }
  }

  private async runListenLoop(): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      await this.listenUntilDisconnected(signal).catch(async (error: unknown) => {
        if (!signal.aborted) {
          this.logger.warn(`LISTEN failed: ${formatErrorForLog(error)}`);
          await delay(RECONNECT_DELAY_MS);
        }
      });
    }
  }

  private async listenUntilDisconnected(signal: AbortSignal): Promise<void> {
    const client = await this.database.pool.connect();
    try {
      client.on('notification', ({ payload }) => this.callListeners(payload ?? ALL_STREAMS));
      await client.query(`listen ${CHANNEL}`);
      this.callListeners(ALL_STREAMS);
      await once(client, 'end', { signal });
    } finally {
      client.release(true);
    }
  }
}
