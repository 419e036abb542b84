import { Group, Title, UnstyledButton } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { ConditionTag } from '../ConditionTag';
import { ProblemTag } from './ProblemTag';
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
        {hasProblem && <ProblemTag />}
        {conditionText && <ConditionTag conditionText={conditionText} />}
      </Group>
      <SectionMenu {...menuProps} />
    </Group>
  );
});
