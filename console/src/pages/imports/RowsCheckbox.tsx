import { Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ReviewRow } from './reviewRows';

export interface RowSelection {
  selectedKeys: ReadonlySet<string>;
  setSelectedKeys: (keys: ReadonlySet<string>) => void;
}

interface RowsCheckboxProps {
  label: string;
  rows: ReviewRow[];
  selection: RowSelection;
}

/** Selects or clears all of `rows`: one field, a section, or the whole import. */
export function RowsCheckbox({ label, rows, selection }: RowsCheckboxProps): ReactNode {
  const selectedCount = rows.filter(({ key }) => selection.selectedKeys.has(key)).length;
  const isChecked = selectedCount === rows.length;

  function toggleRows(): void {
    const keys = new Set(selection.selectedKeys);
    rows.forEach(({ key }) => (isChecked ? keys.delete(key) : keys.add(key)));
    selection.setSelectedKeys(keys);
  }

  return (
    <Checkbox
      label={label}
      radius="sm"
      style={{ overflowWrap: 'anywhere' }}
      checked={isChecked}
      indeterminate={selectedCount > 0 && !isChecked}
      onChange={toggleRows}
    />
  );
}
