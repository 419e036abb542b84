import { Group, Text } from '@mantine/core';
import { UserMinus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';
import { useOptions } from '@console/hooks/useOptions';
import { useProjectContext } from './useProjectContext';

export function AssigneeName({ assigneeId }: { assigneeId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useOptions();
  const { members } = useProjectContext();
  if (!assigneeId) {
    return (
      <Text size="sm" c="dimmed">
        {t('common.unassigned')}
      </Text>
    );
  }
  return (
    <Group gap={8}>
      {getName(assigneeId)}
      {!members.some(member => member.id === assigneeId) && (
        <Tag tone="warning" icon={UserMinus}>
          {t('projects.leftProject')}
        </Tag>
      )}
    </Group>
  );
}
