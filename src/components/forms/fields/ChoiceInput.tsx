import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { InlineError } from '../../common/InlineError';
import { SelectField } from '../../common/SelectField';
import { usePrompts } from '../../overlay/usePrompts';
import { useFormContext } from '../FormContext';
import { AnswerOption } from './AnswerOption';
import type { AnswerInputProps } from './AnswerProps';

const MAX_INLINE_OPTION_COUNT = 5;

/** A short list takes one tap. A longer one opens in a sheet. */
export function ChoiceInput({ field, value, error }: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useFormContext();
  const { selectOption } = usePrompts();
  const options = field.options ?? [];
  const selectedValue = typeof value === 'string' ? value : null;

  async function openOptions(): Promise<void> {
    const chosenValue = await selectOption<string | null>({
      title: field.label,
      options: options.map(option => ({ value: option, label: option })),
      selectedValue,
    });
    if (chosenValue !== undefined) {
      await editor.setAnswer(field.id, chosenValue);
    }
  }

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <SelectField
        label={field.label}
        isLabelHidden
        valueLabel={selectedValue}
        placeholder={t('fields.chooseOption')}
        error={error}
        onPress={openOptions}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {options.map(option => (
          <AnswerOption
            key={option}
            field={field}
            value={value}
            option={option}
            style={styles.option}
          />
        ))}
      </View>
      <InlineError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: Spacing.sm },
  option: {
    justifyContent: 'flex-start',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
});
