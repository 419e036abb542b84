import { ActionIcon, Select, Textarea, Tooltip } from '@mantine/core';
import {
  changeFieldTypes,
  duplicateField,
  type Field,
  FIELD_TYPES,
  listFields,
  MAX_TEXT_LENGTH,
  removeFields,
} from '@rondel/domain';
import { Copy, Trash2 } from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@console/components/Panel';
import { useBuilder } from '../BuilderContext';
import { generateShortId } from '../generateShortId';
import { isKeyboardClick } from '../isKeyboardClick';
import { RuleList } from './RuleList';
import { SwitchRow } from './SwitchRow';
import { TypeSettings } from './TypeSettings';
import { useFieldUpdate } from './useFieldUpdate';
import { useProblemMessages } from './useProblemMessages';
import { VisibilityEditor } from './VisibilityEditor';

function FieldActions({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft, setSelection } = useBuilder();

  function insertCopy(): void {
    const copyId = generateShortId();
    editDraft(current => duplicateField(current, field, copyId));
    setSelection({ fieldId: copyId, focusesInspector: true });
  }

  function deleteField(event: MouseEvent): void {
    const fields = listFields(draft);
    const index = fields.indexOf(field);
    const adjacentField = fields[index + 1] ?? fields[index - 1];
    editDraft(current => removeFields(current, [field.id]));
    setSelection({ fieldId: adjacentField?.id, focusesInspector: isKeyboardClick(event) });
  }

  return (
    <>
      <Tooltip label={t('builder.field.duplicate')}>
        <ActionIcon aria-label={t('builder.field.duplicate')} onClick={insertCopy}>
          <Copy size={16} />
        </ActionIcon>
      </Tooltip>
      <Tooltip label={t('builder.field.delete')}>
        <ActionIcon aria-label={t('builder.field.delete')} onClick={deleteField}>
          <Trash2 size={16} />
        </ActionIcon>
      </Tooltip>
    </>
  );
}

export function FieldEditor({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft } = useBuilder();
  const applyChanges = useFieldUpdate(field.id);
  const getMessage = useProblemMessages({ fieldId: field.id });
  const fields = listFields(draft);

  return (
    <Panel title={t('builder.field.heading')} actions={<FieldActions field={field} />}>
      <Textarea
        label={t('builder.field.label')}
        autosize
        maxLength={MAX_TEXT_LENGTH}
        value={field.label}
        error={getMessage('blank_label', 'duplicate_id')}
        onChange={({ target }) => applyChanges({ label: target.value })}
      />
      <Select
        label={t('builder.field.type')}
        data={FIELD_TYPES.map(type => ({ value: type, label: t(`builder.fieldTypes.${type}`) }))}
        maxDropdownHeight={320}
        value={field.type}
        onChange={type => type && editDraft(current => changeFieldTypes(current, [field.id], type))}
      />
      <Textarea
        label={t('builder.field.helpText')}
        autosize
        maxLength={MAX_TEXT_LENGTH}
        value={field.helpText ?? ''}
        onChange={({ target }) => applyChanges({ helpText: target.value || undefined })}
      />
      <SwitchRow
        label={t('builder.field.required')}
        checked={field.required}
        onChange={required => applyChanges({ required })}
      />
      <TypeSettings field={field} />
      <RuleList field={field} />
      <VisibilityEditor
        target={{ fieldId: field.id }}
        condition={field.visibleIf}
        earlierFields={fields.slice(0, fields.indexOf(field))}
        onChange={visibleIf => applyChanges({ visibleIf })}
      />
    </Panel>
  );
}
