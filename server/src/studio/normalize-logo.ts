import { LOGO_CONTENT_TYPES } from '@rondel/domain';
import { detectContentType, throwUnsupportedFile } from '../media/content-type.js';

const MAX_LOGO_EDGE_PX = 600;
const MAX_INPUT_PIXEL_COUNT = 25_000_000;

/** Decodes `content` in full and returns an upright PNG, so that a damaged file cannot break reports. */
export async function normalizeLogo(content: Buffer): Promise<Buffer> {
  await detectContentType(content, LOGO_CONTENT_TYPES);
  const { default: sharp } = await import('sharp');
  return sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .autoOrient()
    .resize(MAX_LOGO_EDGE_PX, MAX_LOGO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch((error: Error) => throwUnsupportedFile(`file cannot be decoded: ${error.message}`));
}
