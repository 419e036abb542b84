import { ActionIcon, Menu } from '@mantine/core';
import { moveSection, removeSection, type Section } from '@rondel/domain';
import { ArrowDown, ArrowUp, Ellipsis, Pencil, Trash2 } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuilderCommands } from '../BuilderContext';

export interface SectionMenuProps extends BuilderCommands {
  section: Section;
  title: string;
  index: number;
  isLast: boolean;
}

export function SectionMenu({
  section,
  title,
  index,
  isLast,
  editDraft,
  setSelection,
}: SectionMenuProps): ReactNode {
  const { t } = useTranslation();
  const buttonRef = useRef<HTMLButtonElement>(null);

  function shiftSection(offset: -1 | 1): void {
    editDraft(current => moveSection(current, section, index + offset));
    buttonRef.current?.focus();
  }

  return (
    <Menu position="bottom-end" shadow="md" returnFocus={false}>
      <Menu.Target>
        <ActionIcon ref={buttonRef} aria-label={t('common.optionsFor', { name: title })}>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<Pencil size={16} />}
          onClick={() => setSelection({ sectionId: section.id, focusesInspector: true })}
        >
          {t('builder.section.edit')}
        </Menu.Item>
        <Menu.Item
          leftSection={<ArrowUp size={16} />}
          disabled={index === 0}
          onClick={() => shiftSection(-1)}
        >
          {t('builder.section.moveUp')}
        </Menu.Item>
        <Menu.Item
          leftSection={<ArrowDown size={16} />}
          disabled={isLast}
          onClick={() => shiftSection(1)}
        >
          {t('builder.section.moveDown')}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Item
          color="danger"
          leftSection={<Trash2 size={16} />}
          onClick={() => editDraft(current => removeSection(current, section))}
        >
          {t('builder.section.delete')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
