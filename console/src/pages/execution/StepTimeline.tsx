import { Box, Group, Text } from '@mantine/core';
import type { TrackedStep } from '@rondel/api-client';
import { DAY_MS, formatDuration } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@console/components/Panel';
import { useFormatters } from '@console/hooks/useFormatters';
import classes from './StepTimeline.module.css';

const TICK_FRACTIONS = [0.1, 0.5, 0.9];
const MARGIN_FRACTION = 0.04;

interface TimeRange {
  startMs: number;
  durationMs: number;
}

function calculateRange(steps: TrackedStep[], nowMs: number): TimeRange {
  const times = steps.flatMap(step => [
    Date.parse(step.plannedAt),
    getActualTime(step, nowMs) ?? Date.parse(step.plannedAt),
  ]);
  const spanMs = Math.max(...times) - Math.min(...times);
  const marginMs = Math.max(spanMs * MARGIN_FRACTION, 1.5 * DAY_MS);
  return { startMs: Math.min(...times) - marginMs, durationMs: spanMs + 2 * marginMs };
}

/** A late step's delay runs until now. A step that is not due yet has no actual time. */
function getActualTime({ finishedAt, state }: TrackedStep, nowMs: number): number | null {
  if (finishedAt) {
    return Date.parse(finishedAt);
  }
  return state === 'late' ? nowMs : null;
}

function formatOffset(timeMs: number, { startMs, durationMs }: TimeRange): string {
  return `${((timeMs - startMs) / durationMs) * 100}%`;
}

function isInRange(timeMs: number, { startMs, durationMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs <= startMs + durationMs;
}

function TimelineRow({
  step,
  range,
  nowMs,
}: {
  step: TrackedStep;
  range: TimeRange;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const plannedMs = Date.parse(step.plannedAt);
  const actualMs = getActualTime(step, nowMs) ?? plannedMs;
  const varianceMs = Math.abs(actualMs - plannedMs);
  const isLate = actualMs > plannedMs;
  const tone = isLate ? 'danger' : 'success';
  return (
    <div role="listitem" className={classes.row}>
      <Text size="sm" truncate>
        {step.title}
      </Text>
      <div className={classes.track}>
        {isInRange(nowMs, range) && (
          <Box className={classes.now} left={formatOffset(nowMs, range)} />
        )}
        <Box
          className={classes.bar}
          bg={tone}
          left={formatOffset(Math.min(plannedMs, actualMs), range)}
          w={`${(varianceMs / range.durationMs) * 100}%`}
        />
        <Box className={classes.planned} left={formatOffset(plannedMs, range)} />
        {step.finishedAt && <Box className={classes.actual} left={formatOffset(actualMs, range)} />}
      </div>
      <Text fz={13} fw={600} c={`${tone}.8`} ta="right">
        {isLate
          ? t('projects.steps.lateBy', { duration: formatDuration(varianceMs, locale) })
          : step.finishedAt && t('projects.steps.onTime')}
      </Text>
    </div>
  );
}

interface AxisProps {
  range: TimeRange;
  ticks: number[];
  formatTick: (timeMs: number) => string;
}

function Axis({ range, ticks, formatTick }: AxisProps): ReactNode {
  return (
    <div aria-hidden className={classes.row}>
      <div className={classes.axis}>
        {ticks.map(timeMs => (
          <Box key={timeMs} className={classes.tick} left={formatOffset(timeMs, range)}>
            {formatTick(timeMs)}
          </Box>
        ))}
      </div>
    </div>
  );
}

interface StepTimelineProps {
  steps: TrackedStep[];
  timeZone: string;
  nowMs: number;
}

export function StepTimeline({ steps, timeZone, nowMs }: StepTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const range = calculateRange(steps, nowMs);
  const ticks = TICK_FRACTIONS.map(fraction => range.startMs + fraction * range.durationMs);
  const legend = (
    <Group gap={8} fz={13} c="dimmed">
      <span className={classes.planned} />
      {t('projects.steps.planned')}
      <Box className={classes.actual} ml={8} />
      {t('projects.steps.actual')}
    </Group>
  );
  return (
    <Panel title={t('projects.steps.timeline')} actions={legend}>
      <div>
        <Axis
          range={range}
          ticks={isInRange(nowMs, range) ? [nowMs] : []}
          formatTick={() => t('projects.steps.now')}
        />
        <div role="list">
          {steps.map(step => (
            <TimelineRow key={step.id} step={step} range={range} nowMs={nowMs} />
          ))}
        </div>
        <Axis
          range={range}
          ticks={ticks}
          formatTick={timeMs => formatDate(new Date(timeMs).toISOString(), timeZone)}
        />
      </div>
    </Panel>
  );
}
