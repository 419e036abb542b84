export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const SIGNATURE_CONTENT_TYPE = 'image/png';
/** The organisation record does not name the logo's type, and image decoders go by content. */
export const LOGO_CONTENT_TYPE = 'image/png';

/** iOS picks an image decoder and a document viewer by extension. */
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export interface MediaFile {
  mediaId: string;
  contentType: string;
}

export function getMediaDirectory(userId: string): string {
  return `media/${userId}`;
}

export function getMediaPath(userId: string, { mediaId, contentType }: MediaFile): string {
  return `${getMediaDirectory(userId)}/${mediaId}.${EXTENSIONS[contentType] ?? 'bin'}`;
}
