import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from './Caption';
import classes from './DividedList.module.css';

/** Its children are `li` elements, such as `ListRow`. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return <ul className={classes.dividedList}>{children}</ul>;
}

interface ListRowProps {
  title: ReactNode;
  caption?: ReactNode;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({ title, caption, children }: ListRowProps): ReactNode {
  return (
    <Group component="li" gap="4px 8px">
      <Box flex="1 1 160px" miw={0}>
        {title}
        {caption && <Caption>{caption}</Caption>}
      </Box>
      {children}
    </Group>
  );
}
