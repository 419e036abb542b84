import { MAX_IMPORT_UNPACKED_MEGABYTES } from '@rondel/domain';
import { type Unzipped, unzipSync, zipSync } from 'fflate';
import { ImportRefusal } from '../import-refusal.js';
import type { SourceSheet } from './source-sheet.js';

const MAX_UNPACKED_BYTES = MAX_IMPORT_UNPACKED_MEGABYTES * 1024 * 1024;

/** fflate never unpacks an entry beyond its declared size, so checking those sizes is enough. */
function unpackXmlParts(content: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(content, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new ImportRefusal('unpacked_too_large');
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

async function readParts(parts: Unzipped): Promise<SourceSheet[]> {
  // The parsers unpack without a limit, so they get an archive of the checked parts only.
  const archive = Buffer.from(zipSync(parts, { level: 0 }));
  if ('xl/workbook.xml' in parts) {
    const { readWorkbook } = await import('./read-workbook.js');
    return readWorkbook(archive);
  }
  if (Object.keys(parts).some(name => name.startsWith('word/'))) {
    const { readWordDocument } = await import('./read-word-document.js');
    return [await readWordDocument(archive)];
  }
  throw new ImportRefusal('unsupported_format');
}

export async function readOfficeFile(content: Buffer): Promise<SourceSheet[]> {
  try {
    return await readParts(unpackXmlParts(content));
  } catch (error) {
    throw error instanceof ImportRefusal
      ? error
      : new ImportRefusal('damaged_file', { cause: error });
  }
}
