import { Group, Paper, type PaperProps, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps extends PaperProps {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, actions, children, ...paperProps }: PanelProps): ReactNode {
  return (
    <Paper
      component="section"
      aria-label={title}
      withBorder
      radius="lg"
      p="md"
      miw={0}
      {...paperProps}
    >
      <Stack gap="sm" h="100%">
        {title && (
          <Group justify="space-between">
            <Title order={2}>{title}</Title>
            {actions && <Group gap={8}>{actions}</Group>}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
