import { Menu } from '@mantine/core';
import { FIELD_TYPES, type FieldType, insertField, type Section } from '@rondel/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../AddButton';
import type { BuilderCommands } from '../BuilderContext';
import { FIELD_TYPE_ICONS } from '../fieldTypeIcons';
import { generateShortId } from '../generateShortId';

export const AddFieldMenu = memo(function AddFieldMenu({
  section,
  editDraft,
  setSelection,
}: BuilderCommands & { section: Section }): ReactNode {
  const { t } = useTranslation();

  function addField(type: FieldType): void {
    const field = { id: generateShortId(), label: '', type, required: true };
    const position = { sectionId: section.id, index: section.fields.length };
    editDraft(draft => insertField(draft, field, position));
    setSelection({ fieldId: field.id, focusesInspector: true });
  }

  return (
    <Menu position="bottom-start" width={220} shadow="md" returnFocus={false}>
      <Menu.Target>
        <AddButton>{t('builder.addField')}</AddButton>
      </Menu.Target>
      <Menu.Dropdown>
        {FIELD_TYPES.map(type => {
          const Icon = FIELD_TYPE_ICONS[type];
          return (
            <Menu.Item key={type} leftSection={<Icon size={16} />} onClick={() => addField(type)}>
              {t(`builder.fieldTypes.${type}`)}
            </Menu.Item>
          );
        })}
      </Menu.Dropdown>
    </Menu>
  );
});
