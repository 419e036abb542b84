import { logError } from '@/utils/logError';
import type { CapturedPhoto, GalleryResult } from './camera';

/** Decodes one of `uris` at a time, to bound memory. A file that fails is counted and skipped. */
export async function prepareGalleryPhotos(
  uris: string[],
  preparePhoto: (uri: string) => Promise<CapturedPhoto>,
): Promise<GalleryResult> {
  const photos: CapturedPhoto[] = [];
  for (const uri of uris) {
    try {
      photos.push(await preparePhoto(uri));
    } catch (error) {
      logError(error);
    }
  }
  return { status: 'picked', photos, failedCount: uris.length - photos.length };
}
