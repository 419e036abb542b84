import { formatDecimal, MAX_NAME_LENGTH, parseNumberAnswer } from '@rondel/domain';
import Diff from 'lucide-react-native/icons/diff';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { FontFamily } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { TextField } from '../../common/TextField';
import type { AnswerInputProps } from './AnswerProps';
import { useTypedText } from './useTypedText';

/** A sign or a separator that no digit follows yet. */
const NUMBER_PREFIX_PATTERN = /^(-[.,]?|[.,])$/;

export function NumberInput({ field, value, error }: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const inputRef = useRef<TextInput>(null);
  const { typedText, typeText, finishTyping } = useTypedText(field.id, parseNumberAnswer);
  const text =
    typedText ?? (typeof value === 'number' ? formatDecimal(value, locale) : String(value ?? ''));
  const canBeNegative = field.min === undefined || field.min < 0;

  function toggleSign(): void {
    inputRef.current?.focus();
    typeText(text.startsWith('-') ? text.slice(1) : `-${text}`);
  }

  return (
    <TextField
      ref={inputRef}
      label={field.label}
      isLabelHidden
      value={text}
      placeholder={t('fields.numberPlaceholder')}
      error={NUMBER_PREFIX_PATTERN.test(typedText ?? '') ? null : error}
      inputMode="decimal"
      enterKeyHint="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      maxLength={MAX_NAME_LENGTH}
      onChangeText={typeText}
      onBlur={finishTyping}
      style={text !== '' && styles.input}
      leading={
        // The decimal keypad has no minus key on iOS, nor on many Android phones.
        canBeNegative && (
          <View style={styles.signButton}>
            <IconButton
              icon={Diff}
              accessibilityLabel={t('fields.toggleSign')}
              onPress={toggleSign}
            />
          </View>
        )
      }
      trailing={field.unit ? <AppText color="mutedText">{field.unit}</AppText> : null}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FontFamily.semibold },
  signButton: { marginLeft: -Spacing.lg + 1 },
});
