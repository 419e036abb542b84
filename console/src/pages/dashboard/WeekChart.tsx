import { Box, useMatches } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Panel } from '@console/components/Panel';
import { buildFormsPath } from '@console/pages/supervision/listPaths';
import classes from './Dashboard.module.css';
import type { FigureProps } from './figureProps';

const MAX_LABEL_COUNTS = { base: 6, xs: 12 };
/** With more bars, a count appears only on hover or focus. */
const MAX_COUNTED_WEEKS = 12;

/** Each bar is a link, so that the chart works by keyboard and with a screen reader. */
export function WeekChart({ dashboard: { weeks }, projectId }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...weeks.map(week => week.signedCount));
  const labelStep = Math.ceil(weeks.length / useMatches(MAX_LABEL_COUNTS));
  return (
    <Panel title={t('dashboard.signedPerWeek')} h="100%">
      <Box className={classes.weeks} mod={{ dense: weeks.length > MAX_COUNTED_WEEKS }}>
        {weeks.map(({ weekNumber, start, end, signedCount }, index) => (
          <Link
            key={start}
            className={classes.week}
            aria-label={t('dashboard.weekSummary', { weekNumber, count: signedCount })}
            to={buildFormsPath({
              projectId,
              view: 'completed',
              signedFrom: start,
              signedBefore: end,
              sort: 'signedAt',
            })}
          >
            <span
              className={classes.weekBar}
              style={{ height: `${(100 * signedCount) / maxCount}%` }}
            >
              <span className={classes.weekCount}>{signedCount}</span>
            </span>
            {(weeks.length - 1 - index) % labelStep === 0 && (
              <span>{t('dashboard.week', { weekNumber })}</span>
            )}
          </Link>
        ))}
      </Box>
    </Panel>
  );
}
