import { CloseButton, Group, Input, Paper, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface RemovableCardProps {
  title: string;
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableCard({
  title,
  removeLabel,
  onRemove,
  children,
}: RemovableCardProps): ReactNode {
  return (
    <Paper role="group" aria-label={title} bg="var(--rondel-background)" p="sm" pt={8}>
      <Group justify="space-between" align="flex-end" wrap="nowrap">
        <Input.Label labelElement="div">{title}</Input.Label>
        <CloseButton size="sm" mb={4} aria-label={removeLabel} onClick={onRemove} />
      </Group>
      <Stack gap={10}>{children}</Stack>
    </Paper>
  );
}
