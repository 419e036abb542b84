import { Input, Select, SimpleGrid, TextInput } from '@mantine/core';
import {
  type Condition,
  type Field,
  formatAnswer,
  MAX_NAME_LENGTH,
  OPERATORS_BY_FIELD_TYPE,
} from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';

interface ConditionInputsProps {
  /** The field whose answer is compared. */
  field: Field;
  condition: Condition;
  error?: string;
  onChange: (changes: Partial<Condition>) => void;
}

function ValueInput({ field, condition, error, onChange }: ConditionInputsProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const inputProps = { 'aria-label': t('builder.condition.value'), error: Boolean(error) };
  if (field.type !== 'ternary' && field.type !== 'choice') {
    return (
      <TextInput
        {...inputProps}
        type={field.type === 'date' ? 'date' : 'text'}
        placeholder={field.unit}
        maxLength={MAX_NAME_LENGTH}
        value={condition.value}
        onChange={({ target }) => onChange({ value: target.value })}
      />
    );
  }
  const values =
    field.type === 'ternary' ? ['yes', 'no'] : [...new Set(field.options)].filter(Boolean);
  return (
    <Select
      {...inputProps}
      data={values.map(value => ({ value, label: formatAnswer(field, value, locale) }))}
      value={values.includes(condition.value) ? condition.value : null}
      onChange={value => value && onChange({ value })}
    />
  );
}

export function ConditionInputs(props: ConditionInputsProps): ReactNode {
  const { t } = useTranslation();
  const { field, condition, error, onChange } = props;
  const operators = OPERATORS_BY_FIELD_TYPE[field.type];
  return (
    <div>
      <SimpleGrid cols={2} spacing={8}>
        <Select
          aria-label={t('builder.condition.operator')}
          data={operators.map(value => ({ value, label: t(`builder.operators.${value}`) }))}
          value={operators.includes(condition.condition) ? condition.condition : null}
          onChange={operator => operator && onChange({ condition: operator })}
        />
        <ValueInput {...props} />
      </SimpleGrid>
      {error && <Input.Error mt={6}>{error}</Input.Error>}
    </div>
  );
}
