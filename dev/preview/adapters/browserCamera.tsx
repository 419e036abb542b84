import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@rondel/domain';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Camera, CapturedPhoto, GalleryResult, ViewfinderProps } from '@/platform/camera';
import { prepareGalleryPhotos } from '@/platform/prepareGalleryPhotos';
import { previewSettings } from '../previewSettings';

const SCENE_URI = new URL('./cameraScene.svg', import.meta.url).href;
const JPEG_QUALITIES = [0.85, 0.7, 0.55, 0.4, 0.25, 0.1];

/** The browser applies EXIF rotation when it decodes `uri`. */
async function compressImage(uri: string): Promise<CapturedPhoto> {
  const image = Object.assign(document.createElement('img'), { src: uri });
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.naturalWidth, image.naturalHeight));
  const canvas = new OffscreenCanvas(
    Math.round(image.naturalWidth * scale),
    Math.round(image.naturalHeight * scale),
  );
  const { width, height } = canvas;
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  for (const quality of JPEG_QUALITIES) {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    if (blob.size <= MAX_PHOTO_BYTES) {
      return { uri: URL.createObjectURL(blob), width, height };
    }
  }
  throw new Error(
    `Photo exceeds the size limit at every quality: width=${width}, height=${height}`,
  );
}

/** Shows and captures a drawn scene in place of a camera feed. */
function Viewfinder({ ref, isTorchOn, style, onError }: ViewfinderProps): ReactNode {
  useEffect(() => {
    if (previewSettings.getState().isCameraBroken) {
      onError(new Error('Simulated camera failure'));
    }
  }, [onError]);
  useImperativeHandle(ref, () => ({ capturePhoto: () => compressImage(SCENE_URI) }));
  return (
    <View style={style}>
      <Image
        source={{ uri: SCENE_URI }}
        style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : 0.8 }]}
      />
    </View>
  );
}

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function pickFromGallery(maxCount: number): Promise<GalleryResult> {
  if (previewSettings.getState().isGalleryDenied) {
    return { status: 'denied' };
  }
  const files = (await chooseFiles()).slice(0, maxCount);
  const uris = files.map(file => URL.createObjectURL(file));
  return prepareGalleryPhotos(uris, compressImage);
}

export const browserCamera: Camera = {
  requestPermission: async () => !previewSettings.getState().isCameraDenied,
  Viewfinder,
  pickFromGallery,
};
