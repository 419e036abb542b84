import sharp from 'sharp';

export const PHOTO_SIZE = { width: 600, height: 800 };

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300" viewBox="0 0 300 150">
  <path d="M30 115C55 60 70 20 58 28S45 120 70 108 100 62 88 72s6 48 26 18 8 22 26 2 10 18 30-4 12 20 34 6 40-14 66-20"
    fill="none" stroke="#111827" stroke-width="2.5" stroke-linecap="round"/></svg>`;

export interface SeedImages {
  photo: Buffer;
  signature: Buffer;
}

export async function renderSeedImages(): Promise<SeedImages> {
  return {
    photo: await sharp('dev/preview/adapters/cameraScene.svg').resize(PHOTO_SIZE).jpeg().toBuffer(),
    signature: await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer(),
  };
}
