import { MAX_PHOTO_EDGE_PX } from '@rondel/domain';
import { launchImageLibrary } from 'react-native-image-picker';
import type { GalleryResult } from '../camera';
import { prepareGalleryPhotos } from '../prepareGalleryPhotos';
import { preparePhoto } from './preparePhoto';

export async function pickFromGallery(maxCount: number): Promise<GalleryResult> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(`Gallery picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  // Android's fallback picker ignores `selectionLimit`.
  const uris = assets.slice(0, maxCount).flatMap(asset => asset.uri ?? []);
  return prepareGalleryPhotos(uris, preparePhoto);
}
