import type { VirtualItem } from '@tanstack/react-virtual';
import type { CSSProperties } from 'react';
import type { TemplateRow } from './templateRows';

interface RowVirtualizer {
  getVirtualItems: () => VirtualItem[];
  getTotalSize: () => number;
}

export type IndexedRow = TemplateRow & { rowIndex: number };

interface RowWindow {
  windowRows: IndexedRow[];
  /** For the element that holds `windowRows`. Its padding replaces the other rows. */
  windowStyle: CSSProperties;
}

/** Returns those of `rows` that are on screen or near it. */
export function getRowWindow(virtualizer: RowVirtualizer, rows: TemplateRow[]): RowWindow {
  const items = virtualizer.getVirtualItems();
  return {
    windowRows: items.flatMap(({ index }) => {
      const row = rows[index];
      return row ? { ...row, rowIndex: index } : [];
    }),
    windowStyle: {
      paddingTop: items[0]?.start ?? 0,
      paddingBottom: virtualizer.getTotalSize() - (items.at(-1)?.end ?? 0),
      // The virtualiser corrects the scroll position itself when it measures a row.
      overflowAnchor: 'none',
    },
  };
}
