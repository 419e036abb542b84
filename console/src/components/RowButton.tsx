import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from './Caption';

interface RowButtonProps {
  label: string;
  detail?: string | null;
  onClick: () => void;
}

/** The counterpart of `RowLink` for a record that opens in a dialog. */
export function RowButton({ label, detail, onClick }: RowButtonProps): ReactNode {
  return (
    <div style={{ overflowWrap: 'anywhere' }}>
      <Anchor component="button" type="button" size="sm" fw={600} ta="left" onClick={onClick}>
        {label}
      </Anchor>
      {detail && <Caption>{detail}</Caption>}
    </div>
  );
}
