import { Grid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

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
