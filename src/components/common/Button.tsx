import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText, type TextColor } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onSolid',
  plain: 'text',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLORS[variant]];
  const hidesIcon = useIsCompactLayout() && variant === 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[variant === 'primary' && styles.ring, style]}
    >
      <View style={[styles.body, styles[variant]]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          Icon && !hidesIcon && <Icon size={18} color={color} />
        )}
        <AppText
          variant={variant === 'primary' ? 'cardTitle' : 'body'}
          weight="semibold"
          color={LABEL_COLORS[variant]}
          align="center"
          maxFontSizeMultiplier={MaxTextScale.control}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { padding: 3, borderWidth: 1, borderColor: colors.mutedText, borderRadius: Radius.pill },
  body: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.fill },
  danger: { backgroundColor: colors.tones.danger.solid },
  plain: { paddingHorizontal: 0 },
}));
