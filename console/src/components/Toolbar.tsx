import { Group } from '@mantine/core';
import type { ReactNode } from 'react';

/** The row above a table: its filters on the left and `actions` on the right. */
export function Toolbar({
  actions,
  children,
}: {
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Group justify="space-between" gap={8}>
      <Group gap={8}>{children}</Group>
      {actions && <Group gap={8}>{actions}</Group>}
    </Group>
  );
}
