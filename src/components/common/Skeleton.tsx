import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';
import { Card } from './Card';

const CARD_OPACITIES = [1, 0.7, 0.4];
const LINE_WIDTHS = ['65%', '40%', '100%'] as const;

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: Spacing.md, padding: Spacing.lg },
  card: { gap: Spacing.md },
  line: { height: 16, borderRadius: Radius.tag, backgroundColor: colors.fill },
}));
