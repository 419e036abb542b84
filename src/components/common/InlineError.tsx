import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';

export function InlineError({ message }: { message: string | null | undefined }): ReactNode {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.row}>
      <InlineIcon icon={CircleAlert} size={16} color={colors.tones.danger.text} />
      <AppText variant="detail" weight="medium" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, message: { flex: 1 } });
