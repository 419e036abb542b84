import { Logger } from '@nestjs/common';
import { errors } from 'flydrive';
import type { MediaRow, MediaService } from './media.service.js';

/** Like `MediaService.readContent`, but logs a file that the store cannot return and yields null. */
export async function readAvailableContent(
  mediaService: MediaService,
  row: MediaRow,
): Promise<Uint8Array | null> {
  try {
    return await mediaService.readContent(row);
  } catch (error) {
    if (!(error instanceof errors.E_CANNOT_READ_FILE)) {
      throw error;
    }
    new Logger('Media').warn(`Cannot read media: id=${row.id}, cause=${String(error.cause)}`);
    return null;
  }
}
