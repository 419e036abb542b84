import { CachesDirectoryPath, read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@rondel/domain';
import { Platform } from 'react-native';
import { type Image, Images } from 'react-native-nitro-image';
import { logError } from '@/utils/logError';
import type { CapturedPhoto } from '../camera';
import { parseExifOrientation } from './exifOrientation';

const JPEG_QUALITIES = [85, 70, 55, 40, 25, 10];

/** By EXIF orientation: the clockwise rotation, then the horizontal flip, that make an image upright. */
const ORIENTATION_CORRECTIONS: Record<number, { degrees: number; isMirrored: boolean }> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

/** A JPEG's EXIF segment is at most 64 KiB and comes before its pixels. */
const METADATA_BYTES = 128 * 1024;

async function readOrientation(uri: string): Promise<number> {
  const bytes = Uint8Array.from(atob(await read(uri, METADATA_BYTES, 0, 'base64')), character =>
    character.charCodeAt(0),
  );
  return parseExifOrientation(bytes.buffer);
}

async function correctOrientation(image: Image, orientation: number): Promise<Image> {
  const correction = ORIENTATION_CORRECTIONS[orientation];
  if (!correction) {
    return image;
  }
  const rotatedImage = await image.rotateAsync(correction.degrees);
  return correction.isMirrored ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
}

async function saveWithinSizeLimit(image: Image): Promise<CapturedPhoto> {
  const { width, height } = image;
  for (const quality of JPEG_QUALITIES) {
    const path = await image.saveToTemporaryFileAsync('jpg', quality);
    if ((await stat(path)).size <= MAX_PHOTO_BYTES) {
      return { uri: `file://${path}`, width, height };
    }
    await unlink(path);
  }
  throw new Error(
    `Photo exceeds MAX_PHOTO_BYTES at every quality: width=${width}, height=${height}`,
  );
}

/** Some Android galleries hand over the user's own file instead of a copy in the cache directory. */
async function deleteTemporaryCopy(uri: string): Promise<void> {
  if (Platform.OS === 'ios' || uri.startsWith(`file://${CachesDirectoryPath}/`)) {
    await unlink(uri).catch(logError);
  }
}

/** Re-encodes the image at `sourceUri`, which also drops metadata such as its location. */
export async function preparePhoto(sourceUri: string): Promise<CapturedPhoto> {
  const source = await Images.loadFromFileAsync(sourceUri);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(source.width, source.height));
  // On iOS, resizing also applies the EXIF orientation to the pixels. Android's decoder ignores it.
  const resizedImage = await source.resizeAsync(
    Math.max(1, Math.round(source.width * scale)),
    Math.max(1, Math.round(source.height * scale)),
  );
  const photo = await saveWithinSizeLimit(
    Platform.OS === 'android'
      ? await correctOrientation(resizedImage, await readOrientation(sourceUri))
      : resizedImage,
  );
  await deleteTemporaryCopy(sourceUri);
  return photo;
}
