import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useOptions } from '@console/hooks/useOptions';
import { Tag } from './Tag';

const MAX_TAG_COUNT = 3;

/** Names the first few of a list of users, groups or projects, and counts the others. */
export function NameTags({ ids, emptyText }: { ids: string[]; emptyText: string }): ReactNode {
  const { getName } = useOptions();
  if (ids.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {emptyText}
      </Text>
    );
  }
  const tags = ids
    .map(id => ({ id, name: getName(id) ?? '' }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Group gap={4}>
      {tags.slice(0, MAX_TAG_COUNT).map(({ id, name }) => (
        <Tag key={id}>
          <Text span inherit truncate display="block" maw={{ base: 140, xs: 200 }} title={name}>
            {name}
          </Text>
        </Tag>
      ))}
      {ids.length > MAX_TAG_COUNT && <Tag>+{ids.length - MAX_TAG_COUNT}</Tag>}
    </Group>
  );
}
