import { Box, Grid, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './Records.module.css';

/** Joins the parts of a caption, leaving out empty ones. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text fz={13} c="dimmed" className={classes.caption}>
      {children}
    </Text>
  );
}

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

/** Leaves out the properties that have no value. */
export function PropertyList({
  properties,
}: {
  properties: [label: string, value: ReactNode][];
}): ReactNode {
  return (
    <dl className={classes.properties}>
      {properties
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function TwoColumnLayout({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 8 }}>
        <Stack>{children}</Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 4 }}>
        <Stack>{aside}</Stack>
      </Grid.Col>
    </Grid>
  );
}
