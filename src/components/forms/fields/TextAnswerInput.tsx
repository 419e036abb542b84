import { MAX_DRAFT_TEXT_LENGTH } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../common/TextField';
import type { AnswerInputProps } from './AnswerProps';
import { useTypedText } from './useTypedText';

export function TextAnswerInput({ field, value, error }: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const { typedText, typeText, finishTyping } = useTypedText(field.id, text =>
    text === '' ? null : text,
  );
  return (
    <TextField
      label={field.label}
      isLabelHidden
      value={typedText ?? (typeof value === 'string' ? value : '')}
      placeholder={t('fields.textPlaceholder')}
      error={error}
      multiline
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      onChangeText={typeText}
      onBlur={finishTyping}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 72, maxHeight: 180 } });
