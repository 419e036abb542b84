import { LOGO_CONTENT_TYPES } from '@rondel/domain';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../http/api-error.js';

const MAX_LOGO_EDGE_PX = 600;
const MAX_INPUT_PIXEL_COUNT = 25_000_000;

function throwUnsupportedLogo(message: string): never {
  throw new ApiError('unsupported_media_type', {
    errors: [{ field: 'file', code: 'unsupported_type', message }],
  });
}

/** Decodes `content` in full and returns an upright PNG, so that a damaged file cannot break reports. */
export async function normalizeLogo(content: Buffer): Promise<Buffer> {
  const contentType = (await fileTypeFromBuffer(content))?.mime;
  if (!contentType || !LOGO_CONTENT_TYPES.includes(contentType)) {
    throwUnsupportedLogo(`Expected file content of type ${LOGO_CONTENT_TYPES.join(' or ')}`);
  }
  const { default: sharp } = await import('sharp');
  return sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .autoOrient()
    .resize(MAX_LOGO_EDGE_PX, MAX_LOGO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch((error: Error) => throwUnsupportedLogo(`file cannot be decoded: ${error.message}`));
}
