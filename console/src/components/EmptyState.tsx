import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'info',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={4} py={40} px="md" ta="center">
      <ThemeIcon variant="light" color={tone} size={52} radius={16} mb={8}>
        <Icon size={24} />
      </ThemeIcon>
      <Text fw={600}>{title}</Text>
      <Text size="sm" c="dimmed" maw={420} style={{ textWrap: 'balance' }}>
        {message}
      </Text>
      {children && (
        <Group gap={8} mt="sm">
          {children}
        </Group>
      )}
    </Stack>
  );
}
