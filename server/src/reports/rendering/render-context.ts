import { type Instant, isCalendarDate, LANGUAGE_TAGS } from '@rondel/domain';
import type { RenderTask } from '../report-data.js';
import { type ReportStrings, STRINGS } from './strings.js';

export const NO_VALUE = '–';

/** The formatters use the report's language and time zone, and print null as `NO_VALUE`. */
export interface RenderContext extends RenderTask {
  strings: ReportStrings;
  /** Takes an instant or a calendar date. */
  formatDate: (date: string) => string;
  formatDateTime: (instant: Instant | null) => string;
  formatPercentage: (percentage: number | null) => string;
}

export function createRenderContext(task: RenderTask): RenderContext {
  const languageTag = LANGUAGE_TAGS[task.locale];
  const { timeZone } = task.data;
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return {
    ...task,
    strings: STRINGS[task.locale],
    formatDate: date =>
      new Date(date).toLocaleDateString(languageTag, {
        dateStyle: 'medium',
        timeZone: isCalendarDate(date) ? 'UTC' : timeZone,
      }),
    formatDateTime: instant => (instant ? dateTimeFormat.format(new Date(instant)) : NO_VALUE),
    formatPercentage: percentage =>
      percentage === null ? NO_VALUE : percentFormat.format(percentage / 100),
  };
}
