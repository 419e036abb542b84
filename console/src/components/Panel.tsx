import { Group, Paper, type PaperProps, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { ButtonRow } from './ButtonRow';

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
          <Group justify="space-between" gap={8}>
            <Title order={2}>{title}</Title>
            {actions && <ButtonRow justify="flex-end">{actions}</ButtonRow>}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
