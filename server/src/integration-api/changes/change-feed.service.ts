import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { ApiKeyCaller } from '../../auth/access.js';
import { NOW } from '../../database/columns.js';
import { Database, READ_ONLY_SNAPSHOT } from '../../database/database.js';
import { requireRow } from '../../database/queries.js';
import { changeFeedCursors } from '../../database/schema/integration-api.js';
import type { StreamPositions } from '../../database/schema/streams.js';
import { buildFieldError } from '../../http/api-error.js';
import type { ChangeFeedPage, ChangeFeedQuery } from './change-feed.schemas.js';
import { readEntryPage } from './feed-entries.js';
import { readFeedItems } from './feed-items.js';

/** A cursor names a stored set of stream positions. It belongs to the organisation, so it outlives a key. */
@Injectable()
export class ChangeFeedService {
  constructor(private readonly database: Database) {}

  async readChanges(apiKey: ApiKeyCaller, query: ChangeFeedQuery): Promise<ChangeFeedPage> {
    const { cursor } = query;
    const positions = cursor ? await this.renewCursor(apiKey.orgId, cursor) : {};
    const { items, nextPositions, hasMore } = await this.database.runTransaction(async db => {
      const page = await readEntryPage(db, apiKey, positions, query);
      return { ...page, items: await readFeedItems(db, page.entries) };
    }, READ_ONLY_SNAPSHOT);
    const nextCursor =
      cursor && isDeepStrictEqual(nextPositions, positions)
        ? cursor
        : await this.insertCursor(apiKey.orgId, nextPositions);
    return { items, nextCursor, hasMore };
  }

  /** Postpones the cursor's expiry and returns its positions. */
  private async renewCursor(orgId: string, cursor: string): Promise<StreamPositions> {
    const [row] = await this.database.db
      .update(changeFeedCursors)
      .set({ lastUsedAt: NOW })
      .where(and(eq(changeFeedCursors.id, cursor), eq(changeFeedCursors.orgId, orgId)))
      .returning();
    if (!row) {
      throw buildFieldError(
        'cursor',
        'unknown_cursor',
        `cursor=${cursor} is unknown or has expired; omit it to read from the start`,
      );
    }
    return row.positions;
  }

  private async insertCursor(orgId: string, positions: StreamPositions): Promise<string> {
    const rows = await this.database.db
      .insert(changeFeedCursors)
      .values({ orgId, positions })
      .returning({ id: changeFeedCursors.id });
    return requireRow(rows).id;
  }
}
