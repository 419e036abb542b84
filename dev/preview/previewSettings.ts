import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { type NetworkConditions, NORMAL_CONDITIONS } from '../fakes/networkConditions';

const PAUSE_POLL_INTERVAL_MS = 100;

export interface PreviewSettings extends NetworkConditions {
  isCameraDenied: boolean;
  isCameraBroken: boolean;
  isGalleryDenied: boolean;
  areNotificationsDenied: boolean;
  isPlanLapsed: boolean;
  isDiskFull: boolean;
  databaseReadMode: 'normal' | 'paused' | 'failing';
  fontScale: number;
}

/** The toolbar's switches. They survive a reload, as a phone's settings survive a restart. */
export const previewSettings = createStore<PreviewSettings>()(
  persist(
    (): PreviewSettings => ({
      ...NORMAL_CONDITIONS,
      isCameraDenied: false,
      isCameraBroken: false,
      isGalleryDenied: false,
      areNotificationsDenied: false,
      isPlanLapsed: false,
      isDiskFull: false,
      databaseReadMode: 'normal',
      fontScale: 1,
    }),
    { name: 'preview-settings' },
  ),
);

export function assertDiskSpace(): void {
  if (previewSettings.getState().isDiskFull) {
    throw new Error('Simulated write failure: the disk is full');
  }
}

/** Waits while database reads are paused, and rejects while they are failing. */
export async function applyDatabaseReadMode(): Promise<void> {
  while (previewSettings.getState().databaseReadMode === 'paused') {
    await new Promise(resolve => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
  }
  if (previewSettings.getState().databaseReadMode === 'failing') {
    throw new Error('Simulated read failure');
  }
}
