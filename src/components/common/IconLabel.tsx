import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Row } from './Row';

/** A muted line of detail, such as a site or a due time. */
export function IconLabel({
  icon: Icon,
  label,
}: {
  icon: LucideIcon;
  label: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon size={14} color={colors.mutedText} />
      <AppText variant="detail" color="mutedText" style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
