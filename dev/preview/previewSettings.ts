import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { type NetworkConditions, NORMAL_CONDITIONS } from '../fakes/networkConditions';

export interface PreviewSettings extends NetworkConditions {
  isCameraDenied: boolean;
  isGalleryDenied: boolean;
  areNotificationsDenied: boolean;
  isPlanLapsed: boolean;
  isDiskFull: boolean;
}

/** The toolbar's switches. They survive a reload, as a phone's settings survive a restart. */
export const previewSettings = createStore<PreviewSettings>()(
  persist(
    (): PreviewSettings => ({
      ...NORMAL_CONDITIONS,
      isCameraDenied: false,
      isGalleryDenied: false,
      areNotificationsDenied: false,
      isPlanLapsed: false,
      isDiskFull: false,
    }),
    { name: 'preview-settings' },
  ),
);

export function assertDiskSpace(): void {
  if (previewSettings.getState().isDiskFull) {
    throw new Error('Simulated write failure: the disk is full');
  }
}
