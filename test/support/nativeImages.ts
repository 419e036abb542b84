// A stand-in for react-native-nitro-image that works on real pixels.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp, { type Sharp } from 'sharp';
import { CachesDirectoryPath, parsePath } from './nativeFileSystem';

async function createImage(pipeline: Sharp): Promise<object> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const openPixels = () => sharp(data, { raw: info });
  return {
    width: info.width,
    height: info.height,
    resizeAsync: (width: number, height: number) =>
      createImage(openPixels().resize(width, height, { fit: 'fill' })),
    rotateAsync: (degrees: number) => createImage(openPixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => createImage(openPixels().flop()),
    async saveToTemporaryFileAsync(format: string, quality: number) {
      const path = `${CachesDirectoryPath}/${randomUUID()}.${format}`;
      await openPixels().jpeg({ quality }).toFile(path);
      return path;
    },
  };
}

export const Images = {
  /** UIImage applies the EXIF orientation, and Android's BitmapFactory does not. */
  loadFromFileAsync: (uri: string) =>
    createImage(sharp(parsePath(uri), { autoOrient: Platform.OS === 'ios' })),
};
