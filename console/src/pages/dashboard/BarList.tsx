import { Anchor, Group, Progress, Stack, Text } from '@mantine/core';
import type { Tone } from '@rondel/domain';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormatters } from '@console/hooks/useFormatters';

interface Bar {
  label: string;
  tooltip?: string;
  count: number;
  tone?: Tone;
  to: string;
}

export function BarList({ bars }: { bars: Bar[] }): ReactNode {
  const { formatCount } = useFormatters();
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  return (
    <Stack gap={14}>
      {bars.map(({ label, tooltip, count, tone, to }) => (
        <Anchor key={to} component={Link} to={to} title={tooltip}>
          <Group justify="space-between" wrap="nowrap" gap={8} mb={5}>
            <Text size="sm" truncate>
              {label}
            </Text>
            <Text size="sm" fw={600}>
              {formatCount(count)}
            </Text>
          </Group>
          <Progress aria-hidden value={(100 * count) / maxCount} color={tone} />
        </Anchor>
      ))}
    </Stack>
  );
}
