import { importFile, type ImportTask } from './import-file.js';
import { ImportRefusal, type RefusalCode } from './import-refusal.js';
import type { ImportResult } from './imports.schemas.js';

/** A refusal is returned as data, because an error loses its class between threads. */
export type ImportOutcome =
  { result: ImportResult } | { refusalCode: RefusalCode; rowNumber?: number };

export default async function runImportTask(task: ImportTask): Promise<ImportOutcome> {
  try {
    return { result: await importFile(task) };
  } catch (error) {
    if (error instanceof ImportRefusal) {
      return { refusalCode: error.code, rowNumber: error.details.rowNumber };
    }
    throw error;
  }
}
