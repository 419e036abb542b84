import type { Instant, Locale } from '@rondel/domain';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Cell } from './formats/sheet.js';
import type { ExportLabel } from './strings.js';

const BATCH_SIZE = 500;

/** A column that every sheet of its kind has. */
export type FixedColumn<Row> = [label: ExportLabel, getCell: (row: Row, locale: Locale) => Cell];

type OrderedTable = { id: Column; createdAt: Column };
type OrderedRow = { id: string; createdAt: Instant };

/** Must select its rows with `matchBatch`, and sort them by `createdAt` and `id`. */
type BatchReader<Row> = (isUnread: SQL | undefined) => Promise<Row[]>;

/** Matches the first rows that satisfy `condition`. Selecting their ids first limits any join to them. */
export function matchBatch({ id, createdAt }: OrderedTable, condition: SQL = sql`true`): SQL {
  return sql`${id} = any(array(
    select ${id} from ${id.table} where ${condition} order by ${createdAt}, ${id} limit ${BATCH_SIZE}))`;
}

async function* queryBatches<Row extends OrderedRow>(
  table: OrderedTable,
  readBatch: BatchReader<Row>,
): AsyncGenerator<Row[]> {
  let lastRow: Row | undefined;
  do {
    const rows = await readBatch(
      lastRow && sql`(${table.createdAt}, ${table.id}) > (${lastRow.createdAt}, ${lastRow.id})`,
    );
    yield rows;
    lastRow = rows[BATCH_SIZE - 1];
  } while (lastRow);
}

/** Reads `table` in creation order. Each batch is its own query, so a slow download holds no connection. */
export async function* readRowBatches<Row extends OrderedRow>(
  table: OrderedTable,
  readBatch: BatchReader<Row>,
  buildCells: (row: Row) => Cell[] | null,
): AsyncGenerator<Cell[][]> {
  const batches: AsyncIterable<Row[]> = Readable.from(queryBatches(table, readBatch), {
    highWaterMark: 1,
  });
  for await (const rows of batches) {
    // Lets the stream send the next query, which PostgreSQL then runs while these rows are formatted.
    await setImmediate();
    yield rows.map(buildCells).filter(cells => cells !== null);
  }
}
