import { useDraggable } from '@dnd-kit/core';
import { ActionIcon, UnstyledButton } from '@mantine/core';
import type { Field } from '@rondel/domain';
import { Flag, GripVertical, Repeat } from 'lucide-react';
import { type KeyboardEvent, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';
import type { Selection } from '../BuilderContext';
import { ConditionTag } from '../ConditionTag';
import { FIELD_TYPE_ICONS } from '../fieldTypeIcons';
import { isKeyboardClick } from '../isKeyboardClick';
import classes from './Outline.module.css';
import { ProblemTag } from './ProblemTag';

export type ShiftField = (field: Field, offset: -1 | 1) => void;

export interface FieldTagValues {
  ruleCount: number;
  conditionText?: string;
  nestedTemplateName?: string;
  hasProblem: boolean;
}

interface FieldRowProps extends FieldTagValues {
  field: Field;
  isSelected: boolean;
  onSelect: (selection: Selection) => void;
  onShift: ShiftField;
}

export function getHandleId(fieldId: string): string {
  return `field-handle-${fieldId}`;
}

function FieldTags({
  field,
  ruleCount,
  conditionText,
  nestedTemplateName,
  hasProblem,
}: FieldTagValues & { field: Field }): ReactNode {
  const { t } = useTranslation();
  return (
    <span className={classes.tags}>
      {hasProblem && <ProblemTag />}
      {conditionText && <ConditionTag conditionText={conditionText} />}
      {ruleCount > 0 && (
        <Tag tone="danger" icon={Flag}>
          {t('builder.tags.ruleCount', { count: ruleCount })}
        </Tag>
      )}
      {nestedTemplateName && (
        <Tag icon={field.isRepeating ? Repeat : undefined}>{nestedTemplateName}</Tag>
      )}
      {!field.required && <Tag>{t('builder.tags.optional')}</Tag>}
    </span>
  );
}

export const FieldRow = memo(function FieldRow({
  field,
  isSelected,
  onSelect,
  onShift,
  ...tagValues
}: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { attributes, listeners, setNodeRef, isDragging } = useDraggable({ id: field.id });
  const Icon = FIELD_TYPE_ICONS[field.type];
  const isBlank = field.label.trim() === '';
  const label = isBlank ? t('builder.untitledField') : field.label;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'ArrowUp' || event.key === 'ArrowDown') {
      event.preventDefault();
      onShift(field, event.key === 'ArrowUp' ? -1 : 1);
    }
  }

  return (
    <div
      ref={setNodeRef}
      role="listitem"
      aria-label={label}
      className={classes.row}
      data-selected={isSelected || undefined}
      data-dragging={isDragging || undefined}
    >
      <ActionIcon
        {...attributes}
        {...listeners}
        id={getHandleId(field.id)}
        className={classes.handle}
        c="dimmed"
        aria-label={t('builder.reorder.handle', { label })}
        onKeyDown={handleKeyDown}
      >
        <GripVertical size={16} />
      </ActionIcon>
      <UnstyledButton
        className={classes.rowButton}
        aria-current={isSelected}
        onClick={event => onSelect({ fieldId: field.id, focusesInspector: isKeyboardClick(event) })}
      >
        <span className={classes.icon} title={t(`builder.fieldTypes.${field.type}`)}>
          <Icon size={16} />
        </span>
        <span className={classes.summary}>
          <span className={classes.label} data-blank={isBlank || undefined}>
            {label}
          </span>
          <FieldTags field={field} {...tagValues} />
        </span>
      </UnstyledButton>
    </div>
  );
});
