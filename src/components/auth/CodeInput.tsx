import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { AppText } from '../common/AppText';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One nearly transparent input lies over six boxes, so that paste and autofill work natively. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View style={styles.boxes}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.box, index === activeIndex && styles.active, isInvalid && styles.invalid]}
        >
          <AppText variant="heading" maxFontSizeMultiplier={MaxTextScale.header}>
            {code[index]}
          </AppText>
        </View>
      ))}
      <TextInput
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: Spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: Radius.input,
    backgroundColor: colors.inputFill,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.tones.danger.solid },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
