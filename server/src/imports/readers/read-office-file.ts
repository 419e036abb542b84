import { MAX_IMPORT_UNPACKED_MEGABYTES } from '@rondel/domain';
import { type Unzipped, unzipSync, zipSync } from 'fflate';
import { ImportRefusal } from '../import-refusal.js';
import { listSkippedContent } from './list-skipped-content.js';
import { prepareWorksheets } from './prepare-worksheets.js';
import type { SourceFile, SourceSheet } from './source-sheet.js';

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

/** The parsers unpack without a limit, so they get an archive of the checked parts only. */
function packParts(parts: Unzipped): Buffer {
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function readParts(parts: Unzipped): Promise<SourceSheet[]> {
  if ('xl/workbook.xml' in parts) {
    const { readWorkbook } = await import('./read-workbook.js');
    return readWorkbook(packParts(prepareWorksheets(parts)));
  }
  if (Object.keys(parts).some(name => name.startsWith('word/'))) {
    const { readWordDocument } = await import('./read-word-document.js');
    return [await readWordDocument(packParts(parts))];
  }
  throw new ImportRefusal('unsupported_format');
}

export async function readOfficeFile(content: Buffer): Promise<SourceFile> {
  try {
    const parts = unpackXmlParts(content);
    return { sheets: await readParts(parts), skippedContent: listSkippedContent(parts) };
  } catch (error) {
    throw error instanceof ImportRefusal
      ? error
      : new ImportRefusal('damaged_file', { cause: error });
  }
}
