import { Code, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export function CodeBlock({ title, children }: { title: string; children: string }): ReactNode {
  return (
    <Stack gap={6}>
      <Title order={3}>{title}</Title>
      <Code block tabIndex={0} mah={280} p="sm" c="white" bg="var(--rondel-primary)" bdrs="md">
        {children}
      </Code>
    </Stack>
  );
}
