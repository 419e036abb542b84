import { type MantineBreakpoint, Table, Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';
import type { TableState } from '@console/hooks/useTableState';
import classes from './DataTable.module.css';

export interface Column<Row, Sort extends string = never> {
  header: string;
  /** For a column of buttons. */
  isHeaderHidden?: boolean;
  /** For dates and other short values that must not wrap. */
  isSingleLine?: boolean;
  /** Leaves a secondary column out of a narrower window. */
  visibleFrom?: MantineBreakpoint;
  sort?: Sort;
  width?: number | string;
  renderCell: (row: Row) => ReactNode;
}

interface DataTableProps<Row, Sort extends string> {
  label: string;
  columns: Column<Row, Sort>[];
  rows: Row[];
  state?: TableState<Sort>;
}

function HeaderCell<Row, Sort extends string>({
  column,
  state,
}: {
  column: Column<Row, Sort>;
  state?: TableState<Sort>;
}): ReactNode {
  const { header, isHeaderHidden, sort, visibleFrom, width } = column;
  if (!sort || !state) {
    return (
      <Table.Th w={width} visibleFrom={visibleFrom}>
        {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
      </Table.Th>
    );
  }
  const isSorted = state.query.sort === sort;
  const direction = state.query.order === 'asc' ? 'ascending' : 'descending';
  const Arrow = direction === 'ascending' ? ArrowUp : ArrowDown;
  return (
    <Table.Th w={width} visibleFrom={visibleFrom} aria-sort={isSorted ? direction : undefined}>
      <UnstyledButton className={classes.sortButton} onClick={() => state.toggleSort(sort)}>
        {header}
        {isSorted && <Arrow size={13} />}
      </UnstyledButton>
    </Table.Th>
  );
}

function CellContent({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? (
    <Text component="div" inherit lineClamp={3} title={children}>
      {children}
    </Text>
  ) : (
    <div>{children}</div>
  );
}

/** In a narrow window, each row is drawn as its title over a list of labelled values. */
export function DataTable<Row extends { id: string }, Sort extends string = never>({
  label,
  columns,
  rows,
  state,
}: DataTableProps<Row, Sort>): ReactNode {
  const titleColumn = columns.find(column => !column.isHeaderHidden);
  return (
    <Table.ScrollContainer type="native" minWidth={0}>
      <Table aria-label={label} className={classes.table} verticalSpacing={10}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(column => (
              <HeaderCell key={column.header} column={column} state={state} />
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={row.id}>
              {columns.map(column => (
                <Table.Td
                  key={column.header}
                  visibleFrom={column.visibleFrom}
                  data-single-line={column.isSingleLine}
                  data-title={column === titleColumn || undefined}
                  data-label={
                    column === titleColumn || column.isHeaderHidden ? undefined : column.header
                  }
                >
                  <CellContent>{column.renderCell(row)}</CellContent>
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
