import type { Instant, Locale } from '@rondel/domain';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Cell } from './formats/sheet.js';
import type { ExportLabel } from './strings.js';

export const BATCH_SIZE = 500;

/** A column that every sheet of its kind has. */
export type FixedColumn<Row> = [label: ExportLabel, getCell: (row: Row, locale: Locale) => Cell];

/**
 * Reads `table` in creation order. `readBatch` must sort by `createdAt` and `id`, and return at most
 * `BATCH_SIZE` rows. Each batch is its own query, so a slow download holds no connection.
 */
export async function* readRowBatches<Row extends { id: string; createdAt: Instant }>(
  table: { id: Column; createdAt: Column },
  readBatch: (isUnread: SQL | undefined) => Promise<Row[]>,
  buildCells: (row: Row) => Cell[] | null,
): AsyncGenerator<Cell[][]> {
  let lastRow: Row | undefined;
  do {
    const rows = await readBatch(
      lastRow && sql`(${table.createdAt}, ${table.id}) > (${lastRow.createdAt}, ${lastRow.id})`,
    );
    yield rows.map(buildCells).filter(cells => cells !== null);
    lastRow = rows[BATCH_SIZE - 1];
  } while (lastRow);
}
