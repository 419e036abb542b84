import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../http/api-error.js';

export function throwUnsupportedFile(message: string): never {
  throw new ApiError('unsupported_media_type', {
    errors: [{ field: 'file', code: 'unsupported_type', message }],
  });
}

/** Reads the type from the first bytes of `content`, and throws unless it is allowed. */
export async function detectContentType(
  content: Buffer,
  allowedContentTypes: string[],
): Promise<string> {
  const contentType = (await fileTypeFromBuffer(content))?.mime;
  if (!contentType || !allowedContentTypes.includes(contentType)) {
    throwUnsupportedFile(`Expected file content of type ${allowedContentTypes.join(' or ')}`);
  }
  return contentType;
}
