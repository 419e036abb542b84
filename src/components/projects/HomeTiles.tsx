import { HOME_TILE_TONES, type HomeTile } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Spacing } from '@/constants/layout';
import { useHomeTiles, useTileCount } from '@/hooks/useHomeTiles';
import { useStackNavigation } from '@/navigation/Stack';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';

/** The screen width that two tiles need at normal text size. With less, each tile is one line. */
const MIN_TWO_COLUMN_WIDTH = 290;

const TILE_ICONS: Record<HomeTile, LucideIcon> = {
  due_today: Clock,
  overdue: TriangleAlert,
  my_drafts: PencilLine,
  to_countersign: Signature,
  my_actions: Flag,
  to_verify: BadgeCheck,
};

function CountTile({ tile }: { tile: HomeTile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const count = useTileCount(tile);
  const tone = HOME_TILE_TONES[tile];
  const { tint } = useTheme().colors.tones[tone];
  const label = (
    <AppText variant="detail" weight="semibold" style={isSingleColumn && styles.inlineLabel}>
      {t(`projects.tiles.${tile}`)}
    </AppText>
  );
  return (
    <Card
      onPress={() => navigation.navigate('WorkList', { tile })}
      style={[styles.tile, isSingleColumn && styles.fullWidth]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={tile} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0.4" stopColor={tint} stopOpacity={0} />
              <Stop offset="1" stopColor={tint} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${tile})`} />
        </Svg>
      </View>
      <Row gap="md" isSpread>
        <AppText variant="title" tone={tone}>
          {count ?? '–'}
        </AppText>
        {isSingleColumn && label}
        <IconTile icon={TILE_ICONS[tile]} tone={tone} isSolid size={36} />
      </Row>
      {!isSingleColumn && label}
    </Card>
  );
}

export function HomeTiles(): ReactNode {
  return (
    <View style={styles.grid}>
      {useHomeTiles().map(tile => (
        <CountTile key={tile} tile={tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md, marginBottom: Spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    paddingVertical: 10,
    paddingHorizontal: 14,
    overflow: 'hidden',
  },
  fullWidth: { flexBasis: '100%' },
  inlineLabel: { flex: 1 },
});
