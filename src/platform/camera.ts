import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** An upright JPEG in a temporary file, within `MAX_PHOTO_EDGE_PX` and `MAX_PHOTO_BYTES`. */
export interface CapturedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  capturePhoto: () => Promise<CapturedPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  style: StyleProp<ViewStyle>;
  /** The camera is missing or failed to start. */
  onError: (error: Error) => void;
}

/** `failedCount` is the number of chosen files that could not be decoded. */
export type GalleryResult =
  { status: 'picked'; photos: CapturedPhoto[]; failedCount: number } | { status: 'denied' };

export interface Camera {
  /** Prompts when the user has not decided yet, and returns whether access is granted. */
  requestPermission: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Cancelling yields an empty `photos` list. */
  pickFromGallery: (maxCount: number) => Promise<GalleryResult>;
}
