import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { ANSWER_CONTROL_HEIGHT, Radius, Spacing } from '@/constants/layout';
import { FontFamily, MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { InlineError } from './InlineError';
import { Row } from './Row';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose card or placeholder already shows what it is. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="detail" weight="semibold" color="secondaryText">
          {label}
        </AppText>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          maxFontSizeMultiplier={MaxTextScale.content}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: Spacing.sm },
  frame: {
    paddingHorizontal: Spacing.lg,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: Radius.input,
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.tones.danger.solid },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: ANSWER_CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: Spacing.md,
    fontFamily: FontFamily.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
