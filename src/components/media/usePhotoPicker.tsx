import type { Photo } from '@rondel/domain';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/useAdapters';
import { useMediaWriter } from '@/hooks/useMedia';
import type { CapturedPhoto } from '@/platform/camera';
import { logError } from '@/utils/logError';
import { useOverlays } from '../overlay/OverlayContext';
import { PhotoCapture } from './PhotoCapture';

const IMPORT_MUTATION_KEY = ['photoImport'];

export type PhotoSource = 'camera' | 'gallery';

/** Both functions resolve to the photos that were stored. They show a failure and never reject. */
export interface PhotoPicker {
  takePhoto: () => Promise<Photo[]>;
  pickFromGallery: (maxCount: number) => Promise<Photo[]>;
  /** The source to which the latest attempt was denied access. */
  deniedSource: PhotoSource | null;
  isImporting: boolean;
}

/** True while any picker has a photo on its way. Submitting meanwhile would leave that photo out. */
export function useIsImportingPhoto(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { camera } = useAdapters();
  const media = useMediaWriter();
  const { showOverlay, showToast } = useOverlays();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function openCamera(): Promise<CapturedPhoto[]> {
    if (!(await camera.requestPermission())) {
      setDeniedSource('camera');
      return [];
    }
    const photo = await showOverlay<CapturedPhoto>({
      title: t('media.camera.title'),
      presentation: 'fullScreen',
      renderContent: close => <PhotoCapture onClose={close} />,
    });
    return photo ? [photo] : [];
  }

  async function openGallery(maxCount: number): Promise<CapturedPhoto[]> {
    const result = await camera.pickFromGallery(maxCount);
    if (result.status === 'denied') {
      setDeniedSource('gallery');
      return [];
    }
    if (result.failedCount > 0) {
      showToast({ tone: 'danger', message: t('media.unreadable', { count: result.failedCount }) });
    }
    return result.photos;
  }

  async function importPhotos(choosePhotos: () => Promise<CapturedPhoto[]>): Promise<Photo[]> {
    const photos: Photo[] = [];
    setDeniedSource(null);
    try {
      for (const capturedPhoto of await choosePhotos()) {
        photos.push(await media.savePhoto(capturedPhoto));
      }
    } catch (error) {
      logError(error);
      showToast({ tone: 'danger', message: t('media.importFailed') });
    }
    return photos;
  }

  const photoImport = useMutation({ mutationKey: IMPORT_MUTATION_KEY, mutationFn: importPhotos });

  return {
    takePhoto: () => photoImport.mutateAsync(openCamera),
    pickFromGallery: maxCount => photoImport.mutateAsync(() => openGallery(maxCount)),
    deniedSource,
    isImporting: photoImport.isPending,
  };
}
