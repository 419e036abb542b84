import type { ChangeText } from '@rondel/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** A labelled value, after the struck-out value that it replaced. */
export function TextChangeRow({ label, oldText, newText }: ChangeText): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={
        oldText === null ? undefined : t('history.changedFromTo', { label, oldText, newText })
      }
    >
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <Row gap="xs" canWrap>
        {oldText !== null && (
          <>
            <AppText selectable color="mutedText" style={styles.oldText}>
              {oldText}
            </AppText>
            <ArrowRight size={14} color={colors.mutedText} />
          </>
        )}
        <AppText selectable weight="semibold" style={styles.newText}>
          {newText}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  oldText: { flexShrink: 1, textDecorationLine: 'line-through' },
  newText: { flexShrink: 1 },
});
