import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  isSelected: boolean;
  /** `checkbox` for a filter that toggles, `radio` for one of several. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  iconTone?: Tone;
  trailingIcon?: LucideIcon;
}

export function Pill({
  label,
  onPress,
  isSelected,
  role = 'button',
  icon: Icon,
  iconTone = 'neutral',
  trailingIcon: TrailingIcon,
}: PillProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = isSelected ? colors.onPrimary : colors.tones[iconTone].text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, isSelected && styles.selected]}>
        {Icon && <Icon size={16} color={iconColor} />}
        <AppText
          weight="medium"
          color={isSelected ? 'onPrimary' : 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={MaxTextScale.header}
          style={styles.label}
        >
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={16} color={iconColor} />}
      </Row>
    </Touchable>
  );
}

/** Scrolls pills from edge to edge inside a padded header. */
export function PillRow({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: Radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14 },
  scroller: { flexGrow: 0, marginHorizontal: -Spacing.lg },
  scrollerContent: { gap: Spacing.sm, paddingHorizontal: Spacing.lg },
}));
