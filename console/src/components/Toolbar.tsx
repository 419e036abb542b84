import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { ButtonRow } from './ButtonRow';
import classes from './Toolbar.module.css';

/** The row above a table: its filters on the left and `actions` on the right. */
export function Toolbar({
  actions,
  children,
}: {
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Group gap={8}>
      <div className={classes.filters}>{children}</div>
      {actions && <ButtonRow>{actions}</ButtonRow>}
    </Group>
  );
}
