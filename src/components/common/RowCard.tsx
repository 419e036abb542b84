import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

interface RowCardProps {
  leading: ReactNode;
  title: ReactNode;
  subtitle: ReactNode;
  /** Sits beside the text, or under it when there is no room. */
  tag?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** A compact card for a list of things to open. */
export function RowCard({
  leading,
  title,
  subtitle,
  tag,
  trailing,
  onPress,
  testID,
}: RowCardProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  return (
    <Card testID={testID} onPress={onPress} style={styles.card}>
      {!isCompact && leading}
      <Row canWrap gap="xs" style={styles.content}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="detail" color="mutedText" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {tag}
      </Row>
      {trailing ?? <ChevronRight size={18} color={colors.mutedText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Spacing.md },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
  fullWidth: { flexBasis: '100%' },
});
