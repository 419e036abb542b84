import { Group, type GroupProps } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './ButtonRow.module.css';

/** In a narrow window, the buttons fill each line that they wrap onto. */
export function ButtonRow(props: GroupProps): ReactNode {
  return <Group gap={8} className={classes.row} {...props} />;
}
