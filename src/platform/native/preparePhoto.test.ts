import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'node:buffer';
import { existsSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import sharp, { type Sharp } from 'sharp';
import { preparePhoto } from './preparePhoto';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/support/nativeFileSystem'),
);
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('../../../test/support/nativeImages'),
);
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

// The tests reuse one file name.
sharp.cache(false);

afterEach(() => jest.restoreAllMocks());

function buildImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'black' } });
}

/** Only the top left quarter is white. */
function buildMarkedImage(width: number, height: number) {
  const quarter = '<rect width="50%" height="50%" fill="white"/>';
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${quarter}</svg>`));
}

async function saveJpeg(image: Sharp, directory = CachesDirectoryPath) {
  await image.jpeg({ quality: 95 }).toFile(`${directory}/source.jpg`);
  return `file://${directory}/source.jpg`;
}

async function findWhiteCorner(uri: string) {
  const pixels = await sharp(fileURLToPath(uri))
    .resize(2, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right'][
    pixels.findIndex(value => value > 128)
  ];
}

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('stores a 4000x3000 JPEG with EXIF orientation 6 upright, as 1200x1600 and at most 1 MB', async () => {
    const uri = await saveJpeg(buildMarkedImage(4000, 3000).withMetadata({ orientation: 6 }));

    const photo = await preparePhoto(uri);

    expect(photo).toMatchObject({ width: 1200, height: 1600 });
    expect(await findWhiteCorner(photo.uri)).toBe('top right');
    expect(statSync(fileURLToPath(photo.uri)).size).toBeLessThanOrEqual(1_000_000);
  });

  it.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [4, 'bottom left'],
    [5, 'top left'],
    [6, 'top right'],
    [7, 'bottom right'],
    [8, 'bottom left'],
  ])('moves the first pixel of EXIF orientation %i to the %s', async (orientation, corner) => {
    const uri = await saveJpeg(buildMarkedImage(64, 32).withMetadata({ orientation }));

    expect(await findWhiteCorner((await preparePhoto(uri)).uri)).toBe(corner);
  });

  it('deletes the temporary source file', async () => {
    const uri = await saveJpeg(buildImage(40, 30));

    await preparePhoto(uri);

    expect(existsSync(fileURLToPath(uri))).toBe(false);
  });
});

it('keeps an Android source file outside the cache directory', async () => {
  const uri = await saveJpeg(buildImage(40, 30), DocumentDirectoryPath);

  await preparePhoto(uri);

  expect(existsSync(fileURLToPath(uri))).toBe(true);
});

it('does not enlarge a small photo', async () => {
  const uri = await saveJpeg(buildImage(640, 480));

  expect(await preparePhoto(uri)).toMatchObject({ width: 640, height: 480 });
});

it('lowers the quality of a noisy photo until it is at most 1 MB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const uri = await saveJpeg(
    sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'black', noise } }),
  );

  const photo = await preparePhoto(uri);

  expect(statSync(fileURLToPath(photo.uri)).size).toBeLessThanOrEqual(1_000_000);
});
