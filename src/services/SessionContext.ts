import type { Client } from '@rondel/api-client/client';
import type { User } from '@rondel/domain';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { Adapters } from '@/platform/adapters';
import type { SyncStatusStore } from '@/stores/syncStatusStore';
import type { TokenManager } from './auth/TokenManager';
import type { SyncClock } from './sync/SyncClock';

/** The resources that one signed-in user's services share. */
export interface SessionContext {
  adapters: Adapters;
  /** The user as they were at sign-in. The database holds the current record. */
  user: User;
  deviceId: string;
  database: LocalDatabase;
  databaseId: string;
  tokens: TokenManager;
  client: Client;
  clock: SyncClock;
  syncStatus: SyncStatusStore;
}
