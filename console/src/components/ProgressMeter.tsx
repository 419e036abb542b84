import { Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormatters } from '@console/hooks/useFormatters';

export function ProgressMeter({
  label,
  percentage,
}: {
  label: string;
  percentage: number;
}): ReactNode {
  const { formatPercentage } = useFormatters();
  return (
    <Group gap={8} wrap="nowrap" miw={120} maw={220}>
      <Progress
        aria-label={label}
        value={percentage}
        color={percentage === 100 ? 'success' : 'primary'}
        flex={1}
      />
      <Text size="sm" w={44}>
        {formatPercentage(percentage)}
      </Text>
    </Group>
  );
}
