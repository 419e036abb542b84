import { TextInput } from '@mantine/core';
import { formatDecimal, isBlank, parseDecimal } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';

interface BoundInputProps {
  label: string;
  value: number | undefined;
  hasError: boolean;
  onChange: (value: number | undefined) => void;
}

/** Reads numbers as the phone does, with a decimal point or comma. */
export function BoundInput({ label, value, hasError, onChange }: BoundInputProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [typedText, setTypedText] = useState('');
  const formattedText = value === undefined ? '' : formatDecimal(value, locale);
  // Typed text such as `2,` stays until `value` is changed from elsewhere, as undo does.
  const text = (parseDecimal(typedText) ?? undefined) === value ? typedText : formattedText;
  return (
    <TextInput
      label={label}
      value={text}
      error={value === undefined && !isBlank(text) ? t('builder.field.notANumber') : hasError}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(parseDecimal(target.value) ?? undefined);
      }}
    />
  );
}
