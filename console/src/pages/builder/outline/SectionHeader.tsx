import { Group, Title, UnstyledButton } from '@mantine/core';
import { GitBranch, TriangleAlert } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';
import { SectionMenu, type SectionMenuProps } from './SectionMenu';

interface SectionHeaderProps extends SectionMenuProps {
  conditionText?: string;
  hasProblem: boolean;
}

export const SectionHeader = memo(function SectionHeader({
  conditionText,
  hasProblem,
  ...menuProps
}: SectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { section, title, setSelection } = menuProps;
  return (
    <Group justify="space-between" wrap="nowrap" gap={8} pt="sm">
      <Group gap={8} miw={0}>
        <Title order={2} miw={0}>
          <UnstyledButton
            fw="inherit"
            maw="100%"
            onClick={() => setSelection({ sectionId: section.id, focusesInspector: true })}
          >
            {title}
          </UnstyledButton>
        </Title>
        {hasProblem && (
          <Tag tone="warning" icon={TriangleAlert}>
            {t('builder.tags.problem')}
          </Tag>
        )}
        {conditionText && (
          <Tag tone="info" icon={GitBranch}>
            {t('builder.tags.condition', { conditionText })}
          </Tag>
        )}
      </Group>
      <SectionMenu {...menuProps} />
    </Group>
  );
});
