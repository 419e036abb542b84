import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ButtonRow } from './ButtonRow';

interface PageProps {
  title: string;
  /** The list that this page belongs to. */
  parent?: { label: string; to: string };
  /** Tags beside the title. */
  status?: ReactNode;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  parent,
  status,
  description,
  actions,
  children,
}: PageProps): ReactNode {
  useDocumentTitle(`${title} · Rondel`);
  return (
    <Stack>
      <Group justify="space-between" mih={40}>
        <Stack gap={0} miw={0} flex="1 1 auto" align="flex-start">
          {parent && (
            <Anchor component={Link} to={parent.to} c="dimmed" fz={13}>
              {parent.label}
            </Anchor>
          )}
          <Group gap="4px 12px" maw="100%">
            <Title order={1} miw={0} fz={{ base: 20, xs: 24 }}>
              {title}
            </Title>
            {status}
          </Group>
          {description && (
            <Text size="sm" c="dimmed" w={{ sm: 0 }} miw="100%">
              {description}
            </Text>
          )}
        </Stack>
        {actions && <ButtonRow ml="auto">{actions}</ButtonRow>}
      </Group>
      {children}
    </Stack>
  );
}
