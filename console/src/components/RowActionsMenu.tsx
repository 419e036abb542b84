import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

export interface RowAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isHidden?: boolean;
  onSelect: () => void;
}

export function RowActionsMenu({
  name,
  actions,
}: {
  name: string;
  actions: RowAction[];
}): ReactNode {
  const { t } = useTranslation();
  const buttonRef = useRef<HTMLButtonElement>(null);

  // A dialog returns the focus to the element that opened it, and the menu item is gone by then.
  function runAction(onSelect: () => void): void {
    buttonRef.current?.focus();
    onSelect();
  }

  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <ActionIcon ref={buttonRef} display="block" aria-label={t('common.optionsFor', { name })}>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions
          .filter(action => !action.isHidden)
          .map(({ label, icon: Icon, isDestructive, onSelect }) => (
            <Menu.Item
              key={label}
              leftSection={<Icon size={16} />}
              color={isDestructive ? 'danger' : undefined}
              onClick={() => runAction(onSelect)}
            >
              {label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
