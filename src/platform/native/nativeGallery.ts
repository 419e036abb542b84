import { MAX_PHOTO_EDGE_PX } from '@rondel/domain';
import { launchImageLibrary } from 'react-native-image-picker';
import type { CapturedPhoto, GalleryResult } from '../camera';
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
  const photos: CapturedPhoto[] = [];
  // Android's fallback picker ignores `selectionLimit`. One photo is decoded at a time, to bound memory.
  for (const uri of assets.slice(0, maxCount).flatMap(asset => asset.uri ?? [])) {
    photos.push(await preparePhoto(uri));
  }
  return { status: 'picked', photos };
}
