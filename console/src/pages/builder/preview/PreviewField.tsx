import { Input, Text } from '@mantine/core';
import { type ActionRule, formatAnswer, validateAnswer } from '@rondel/domain';
import { Flag } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';
import classes from './PhonePreview.module.css';
import { PreviewInput, type PreviewInputProps } from './PreviewInput';

function NumberError({ field, value }: Pick<PreviewInputProps, 'field' | 'value'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const error = validateAnswer(field, value);
  if (error !== 'below_min' && error !== 'above_max') {
    return error && <Input.Error>{t('builder.field.notANumber')}</Input.Error>;
  }
  const bound = formatAnswer(field, error === 'below_min' ? field.min : field.max, locale);
  return <Input.Error>{t(`builder.preview.${error}`, { bound })}</Input.Error>;
}

interface PreviewFieldProps extends PreviewInputProps {
  matchingRules?: ActionRule[];
}

export const PreviewField = memo(function PreviewField({
  matchingRules,
  ...inputProps
}: PreviewFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, value } = inputProps;
  const label = field.label.trim() || t('builder.untitledField');
  return (
    <div role="group" aria-label={label} className={classes.card}>
      <div>
        <Text fz={13} fw={500}>
          {label}
          {!field.required && (
            <Text span fz={11} c="dimmed">{` · ${t('builder.tags.optional')}`}</Text>
          )}
        </Text>
        {field.helpText && (
          <Text fz={11} c="dimmed">
            {field.helpText}
          </Text>
        )}
      </div>
      <PreviewInput {...inputProps} />
      {field.type === 'number' && <NumberError field={field} value={value} />}
      {matchingRules?.map(({ id, actionTitle, dueDays }) => (
        <div key={id} className={classes.ruleNotice}>
          <Flag size={14} />
          {t('builder.preview.ruleNotice', { actionTitle, count: dueDays })}
        </div>
      ))}
    </div>
  );
});
