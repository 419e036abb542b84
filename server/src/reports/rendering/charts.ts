import { ACTION_STATUS_TONES, formatActionStatus, LIGHT_PALETTE, type Tone } from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import type { Dashboard } from '../../dashboard/dashboard.schemas.js';
import { buildCaptioned, buildSection, CONTENT_WIDTH_PT, SMALL_TEXT } from './blocks.js';
import type { RenderContext } from './render-context.js';
import { buildText } from './text-runs.js';

const COLUMN_GAP_PT = 24;
const BAR_WIDTH_PT = (CONTENT_WIDTH_PT - COLUMN_GAP_PT) / 2;
const CHART_HEIGHT_PT = 70;
const MAX_PREFIXED_WEEK_COUNT = 14;

interface Bar {
  label: string;
  caption?: string;
  count: number;
  tone?: Tone;
}

export function buildSideBySide(left: Content, right: Content): Content {
  const columns = [left, right].map(content => ({ width: BAR_WIDTH_PT, stack: [content] }));
  return { columns, columnGap: COLUMN_GAP_PT, unbreakable: true };
}

/** Fills one column of `buildSideBySide`. */
export function buildBarList(bars: Bar[]): Content {
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const shape = { type: 'rect', x: 0, y: 2, h: 4, r: 2 } as const;
  return bars.map(({ label, caption, count, tone }): Content => {
    const track = { ...shape, w: BAR_WIDTH_PT, color: LIGHT_PALETTE.border };
    const fill = {
      ...shape,
      w: Math.max(shape.h, (BAR_WIDTH_PT * count) / maxCount),
      color: tone ? LIGHT_PALETTE.tones[tone].solid : LIGHT_PALETTE.primary,
    };
    return [
      {
        columns: [
          { width: '85%', stack: [buildCaptioned(buildText(label), caption)] },
          { text: String(count), bold: true, alignment: 'right' },
        ],
      },
      { canvas: count > 0 ? [track, fill] : [track], marginBottom: 6 },
    ];
  });
}

export function buildWeekChart({ strings }: RenderContext, weeks: Dashboard['weeks']): Content {
  const maxCount = Math.max(1, ...weeks.map(week => week.signedCount));
  const width = CONTENT_WIDTH_PT / weeks.length;
  const isDense = weeks.length > MAX_PREFIXED_WEEK_COUNT;
  const labelStyle = {
    ...SMALL_TEXT,
    alignment: 'center',
    noWrap: true,
    fontSize: Math.min(7.5, width / 2),
  } as const;
  const columns = weeks.map(({ weekNumber, signedCount }, index) => {
    const height = Math.max(0.5, (CHART_HEIGHT_PT * signedCount) / maxCount);
    const color = index === weeks.length - 1 ? LIGHT_PALETTE.primary : LIGHT_PALETTE.strongBorder;
    const stack: Content[] = [
      { text: String(signedCount), ...labelStyle, marginTop: CHART_HEIGHT_PT - height },
      { canvas: [{ type: 'rect', x: width * 0.15, y: 0, w: width * 0.7, h: height, color }] },
      {
        text: isDense ? String(weekNumber) : strings.formatWeek(weekNumber),
        ...labelStyle,
        marginTop: 2,
      },
    ];
    return { width, stack };
  });
  return buildSection(strings.signedPerWeek, { columns });
}

export function buildFindingCharts(
  { strings, locale }: RenderContext,
  { actionCounts, failedChecks }: Pick<Dashboard, 'actionCounts' | 'failedChecks'>,
): Content {
  const actionBars = actionCounts.map(({ status, actionCount }) => ({
    label: formatActionStatus(status, locale),
    count: actionCount,
    tone: ACTION_STATUS_TONES[status],
  }));
  const checkBars = failedChecks.map(({ label, templateName, failureCount }) => ({
    label,
    caption: templateName,
    count: failureCount,
  }));
  return buildSideBySide(
    buildSection(strings.actionsByStatus, buildBarList(actionBars)),
    buildSection(
      strings.mostFailedChecks,
      checkBars.length > 0 ? buildBarList(checkBars) : strings.noFailedChecks,
    ),
  );
}
