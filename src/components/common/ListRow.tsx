import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row inside a card or a sheet. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const content = (
    <Row gap="md" style={styles.row}>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" color="mutedText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.mutedText} />)}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: Spacing.xs },
  text: { flex: 1, paddingVertical: Spacing.xs },
});
