import { formatDecimal } from '@rondel/domain';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { FontFamily } from '@/constants/typography';
import type { ReadingSeries } from '@/database/queries/readings';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeProvider';

const HEIGHT = 128;
const HORIZONTAL_INSET = 6;
/** Leaves room for the label of a limit at the top of the range. */
const VERTICAL_INSET = 20;
/** With more readings, only the failing ones get a dot. */
const MAX_DOT_COUNT = 30;

/** Maps the range of `values` linearly onto `start`-`end`. Equal values map to the middle. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return value => start + (end - start) * (span === 0 ? 0.5 : (value - minimum) / span);
}

export function ReadingChart({ series }: { series: ReadingSeries }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { locale } = useFormatters();
  const [width, setWidth] = useState(0);
  const { readings, limits, field } = series;
  const { info, danger } = colors.tones;

  const scaleX = createScale(
    readings.map(reading => Date.parse(reading.takenAt)),
    HORIZONTAL_INSET,
    width - HORIZONTAL_INSET,
  );
  const scaleY = createScale(
    [...readings.map(reading => reading.value), ...limits],
    HEIGHT - VERTICAL_INSET,
    VERTICAL_INSET,
  );
  const points = readings.map(reading => ({
    ...reading,
    x: scaleX(Date.parse(reading.takenAt)),
    y: scaleY(reading.value),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${points[0]?.x},${HEIGHT} ${linePoints} ${points.at(-1)?.x},${HEIGHT}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('equipment.chartLabel', { readingCount: readings.length, label: field.label })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon points={areaPoints} fill={info.tint} fillOpacity={0.5} />
        <Line x1={0} x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colors.border} strokeWidth={2} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={info.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {limits.map(limit => (
          <Fragment key={limit}>
            <Line
              x1={0}
              x2={width}
              y1={scaleY(limit)}
              y2={scaleY(limit)}
              stroke={danger.text}
              strokeDasharray="4 4"
            />
            <Text
              x={0}
              y={scaleY(limit) - 6}
              fill={danger.text}
              fontFamily={FontFamily.medium}
              fontSize={12}
            >
              {t('equipment.limit', { value: formatDecimal(limit, locale) })}
            </Text>
          </Fragment>
        ))}
        {points
          .filter(point => point.isFailing || points.length <= MAX_DOT_COUNT)
          .map(({ submissionId, x, y, isFailing }) => (
            <Circle
              key={submissionId}
              cx={x}
              cy={y}
              r={isFailing ? 5 : 3.5}
              fill={isFailing ? danger.solid : info.text}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
      </Svg>
    </View>
  );
}
