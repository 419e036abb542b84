import { Paper, Table } from '@mantine/core';
import type { ReactNode } from 'react';

/** Keeps typing responsive in a list of thousands of rows. */
const MAX_PREVIEW_ROW_COUNT = 500;

/** Shows how pasted text was split into rows and columns. */
export function PastePreview({
  headers,
  rows,
}: {
  headers: string[];
  rows: string[][];
}): ReactNode {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Paper withBorder px={4} pt={4}>
      <Table.ScrollContainer type="native" minWidth={400} maxHeight={190} tabIndex={0}>
        <Table
          stickyHeader
          fz={13}
          data={{ head: headers, body: rows.slice(0, MAX_PREVIEW_ROW_COUNT) }}
        />
      </Table.ScrollContainer>
    </Paper>
  );
}
