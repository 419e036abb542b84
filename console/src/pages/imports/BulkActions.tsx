import { ActionIcon, Button, Group, Menu, Tooltip } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  changeFieldTypes,
  FAILING_VALUES,
  type Field,
  FIELD_TYPES,
  hasFailingAnswer,
  removeFields,
  setFailingValues,
  setFailureRules,
  updateFields,
} from '@rondel/domain';
import { ChevronDown, Flag, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkRuleDialog } from './BulkRuleDialog';
import type { BulkEdit } from './reviewRows';

interface BulkMenuProps {
  label: string;
  disabled: boolean;
  items: { label: string; editFields: BulkEdit }[];
  onEdit: (editFields: BulkEdit) => void;
}

function BulkMenu({ label, disabled, items, onEdit }: BulkMenuProps): ReactNode {
  return (
    <Menu shadow="md" position="bottom-start">
      <Menu.Target>
        <Button
          size="xs"
          px={10}
          variant="default"
          rightSection={<ChevronDown size={14} />}
          disabled={disabled}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {items.map(item => (
          <Menu.Item key={item.label} onClick={() => onEdit(item.editFields)}>
            {item.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function BulkActions({
  fields: selectedFields,
  onEdit,
}: {
  fields: Field[];
  onEdit: BulkMenuProps['onEdit'];
}): ReactNode {
  const { t } = useTranslation();
  const [isRuleOpen, ruleDialog] = useDisclosure();
  const isEmpty = selectedFields.length === 0;
  const checkFields = selectedFields.filter(hasFailingAnswer);
  return (
    <Group gap={6}>
      <BulkMenu
        label={t('builder.field.type')}
        disabled={isEmpty}
        onEdit={onEdit}
        items={FIELD_TYPES.map(type => ({
          label: t(`builder.fieldTypes.${type}`),
          editFields: (template, fieldIds) => changeFieldTypes(template, fieldIds, type),
        }))}
      />
      <BulkMenu
        label={t('builder.field.required')}
        disabled={isEmpty}
        onEdit={onEdit}
        items={[true, false].map(required => ({
          label: t(required ? 'builder.field.required' : 'builder.tags.optional'),
          editFields: (template, fieldIds) => updateFields(template, fieldIds, { required }),
        }))}
      />
      <BulkMenu
        label={t('builder.field.failingValue')}
        disabled={!selectedFields.some(({ type }) => type === 'ternary')}
        onEdit={onEdit}
        items={FAILING_VALUES.map(value => ({
          label: t(`builder.failingValues.${value}`),
          editFields: (template, fieldIds) => setFailingValues(template, fieldIds, value),
        }))}
      />
      <Button
        size="xs"
        px={10}
        variant="default"
        leftSection={<Flag size={14} />}
        disabled={checkFields.length === 0}
        onClick={ruleDialog.open}
      >
        {t('imports.rule.open')}
      </Button>
      <Tooltip label={t('imports.removeFields')}>
        <ActionIcon
          aria-label={t('imports.removeFields')}
          variant="default"
          size={30}
          radius="xl"
          disabled={isEmpty}
          onClick={() => onEdit(removeFields)}
        >
          <Trash2 size={14} />
        </ActionIcon>
      </Tooltip>
      {isRuleOpen && (
        <BulkRuleDialog
          fields={checkFields}
          onClose={ruleDialog.close}
          onSubmit={settings => {
            onEdit((template, fieldIds) => setFailureRules(template, fieldIds, settings));
            ruleDialog.close();
          }}
        />
      )}
    </Group>
  );
}
