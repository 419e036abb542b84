import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';

/** A muted line of detail, such as a site or a due time. */
export function IconLabel({ icon, label }: { icon: LucideIcon; label: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={styles.row}>
      <InlineIcon icon={icon} size={14} color={colors.mutedText} />
      <AppText variant="detail" color="mutedText" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, alignItems: 'flex-start' },
  label: { flexShrink: 1 },
});
