import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/access.js';
import { NOW } from '../database/columns.js';
import { Database } from '../database/database.js';
import { authSessions } from '../database/schema/auth.js';

@Injectable()
export class DevicesService {
  constructor(private readonly database: Database) {}

  async savePushToken(caller: Caller, pushToken: string | null): Promise<void> {
    await this.database.db
      .update(authSessions)
      .set({ pushToken })
      .where(eq(authSessions.id, caller.authSessionId));
  }

  /** Writes at most once a minute, so that most pulls stay read-only. */
  async recordSyncTime({ authSessionId, lastSyncAt }: Caller): Promise<void> {
    if (lastSyncAt === null || Date.now() - Date.parse(lastSyncAt) > MINUTE_MS) {
      await this.database.db
        .update(authSessions)
        .set({ lastSyncAt: NOW })
        .where(eq(authSessions.id, authSessionId));
    }
  }
}
