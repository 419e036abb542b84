import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncMetadata } from '@/database/syncTables';

export interface SyncStatus extends Pick<
  SyncMetadata,
  'lastSyncAt' | 'syncFailingSince' | 'uploadFailingSince'
> {
  isOnline: boolean;
  isSyncing: boolean;
  isUploading: boolean;
  /** 0-100, for the running pull. */
  pullProgress: number;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore({
  lastSyncAt,
  syncFailingSince,
  uploadFailingSince,
}: SyncMetadata): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    lastSyncAt,
    syncFailingSince,
    uploadFailingSince,
    isOnline: true,
    isSyncing: false,
    isUploading: false,
    pullProgress: 0,
  }));
}
