import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ANSWER_CONTROL_HEIGHT, Radius, Spacing } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { InlineError } from './InlineError';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  isLabelHidden?: boolean;
  valueLabel: string | null;
  placeholder: string;
  icon?: LucideIcon;
  error?: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a `TextField`, and opens a picker. */
export function SelectField({
  label,
  isLabelHidden,
  valueLabel,
  placeholder,
  icon: Icon = ChevronDown,
  error,
  onPress,
  style,
}: SelectFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="detail" weight="semibold" color="secondaryText">
          {label}
        </AppText>
      )}
      <Touchable
        aria-label={`${label}, ${valueLabel ?? placeholder}`}
        onPress={onPress}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <AppText
          variant="cardTitle"
          weight="regular"
          color={valueLabel === null ? 'mutedText' : 'text'}
          style={styles.value}
        >
          {valueLabel ?? placeholder}
        </AppText>
        <Icon size={18} color={colors.mutedText} />
      </Touchable>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: Spacing.sm },
  frame: {
    minHeight: ANSWER_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: Radius.input,
    backgroundColor: colors.inputFill,
  },
  invalid: { borderColor: colors.tones.danger.solid },
  value: { flex: 1 },
}));
