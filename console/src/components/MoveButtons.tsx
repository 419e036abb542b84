import { ActionIcon, Group } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface MoveButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

/** Moves an item of an ordered list. A button at the list's end keeps its focus, so it is not `disabled`. */
export function MoveButtons({ name, index, itemCount, onMove }: MoveButtonsProps): ReactNode {
  const { t } = useTranslation();
  const moves = [
    { label: t('common.moveUp', { name }), icon: ArrowUp, targetIndex: index - 1 },
    { label: t('common.moveDown', { name }), icon: ArrowDown, targetIndex: index + 1 },
  ];
  return (
    <Group gap={0} wrap="nowrap">
      {moves.map(({ label, icon: Icon, targetIndex }, moveIndex) => {
        const isPossible = targetIndex >= 0 && targetIndex < itemCount;
        return (
          <ActionIcon
            key={moveIndex}
            aria-label={label}
            aria-disabled={!isPossible}
            opacity={isPossible ? 1 : 0.3}
            onClick={isPossible ? () => onMove(targetIndex) : undefined}
          >
            <Icon size={16} />
          </ActionIcon>
        );
      })}
    </Group>
  );
}
