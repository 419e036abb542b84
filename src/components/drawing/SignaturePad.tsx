import { LIGHT_PALETTE } from '@rondel/domain';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Radius, Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { DrawingSurface } from './DrawingSurface';
import { buildFreehandPath } from './strokePaths';

const CANVAS_SIZE = { width: 1400, height: 700 };
const INK_LAYERS = [{ color: LIGHT_PALETTE.ink, width: 10 }];

export interface SignaturePadProps {
  svgRef: Ref<Svg>;
  paths: string[];
  onAddPath: (path: string) => void;
  /** The caption under the line: who signs, in what role, and when. */
  name?: string;
  detail?: string;
  time?: string;
}

/** Takes its state from `useSignaturePad`. It is paper, so it has the light palette in both schemes. */
export function SignaturePad({
  name,
  detail,
  time,
  ...surfaceProps
}: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.paper}>
      <View style={styles.canvas}>
        {surfaceProps.paths.length === 0 && (
          <AppText
            aria-hidden
            align="center"
            maxFontSizeMultiplier={MaxTextScale.compact}
            style={[styles.hint, styles.mutedText]}
          >
            {t('media.signHere')}
          </AppText>
        )}
        <DrawingSurface
          accessibilityLabel={t('media.signaturePad')}
          canvasSize={CANVAS_SIZE}
          layers={INK_LAYERS}
          buildPath={buildFreehandPath}
          {...surfaceProps}
        />
      </View>
      <View style={styles.caption}>
        {/* iOS cannot dash a border on one side only. */}
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={LIGHT_PALETTE.strongBorder}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        </Svg>
        {name ? (
          <Row isSpread canWrap>
            <View style={styles.signer}>
              <AppText variant="cardTitle" color="ink">
                {name}
              </AppText>
              {detail ? (
                <AppText variant="detail" style={styles.mutedText}>
                  {detail}
                </AppText>
              ) : null}
            </View>
            <AppText variant="detail" style={styles.mutedText}>
              {time}
            </AppText>
          </Row>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paper: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: Radius.card,
    backgroundColor: colors.paper,
  },
  canvas: { width: '100%', aspectRatio: CANVAS_SIZE.width / CANVAS_SIZE.height },
  hint: { position: 'absolute', top: '45%', left: Spacing.lg, right: Spacing.lg },
  caption: { gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.lg },
  signer: { flexShrink: 1 },
  mutedText: { color: LIGHT_PALETTE.mutedText },
}));
