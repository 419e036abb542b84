import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './Caption.module.css';

export function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text fz={13} c="dimmed" className={classes.caption}>
      {children}
    </Text>
  );
}
