import { createFormatters, type Formatters } from '@rondel/domain';
import type { RenderTask } from '../report-data.js';
import { type ReportStrings, STRINGS } from './strings.js';

/** The formatters use the report's language and time zone. */
export interface RenderContext extends RenderTask, Formatters {
  strings: ReportStrings;
}

export function createRenderContext(task: RenderTask): RenderContext {
  const { locale, data } = task;
  return { ...task, ...createFormatters(locale, data.timeZone), strings: STRINGS[locale] };
}
