import type { CalendarDate } from '@rondel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import moment from 'moment';
import {
  type CalendarItem,
  listCalendarItems,
  listOpenDeadlines,
  type TimeRange,
} from '@/database/queries/calendar';
import { formatCalendarDate } from '@/utils/calendarWeeks';
import { useLocalQuery } from './useLocalQuery';
import { useNow } from './useNow';

export type DayMarker = 'due' | 'overdue';

function buildTimeRange(first: moment.MomentInput, last: moment.MomentInput): TimeRange {
  return [moment(first).startOf('day').toISOString(), moment(last).endOf('day').toISOString()];
}

/** Marks the days with open work, from the first to the last of `dates`. */
export function useDayMarkers(dates: CalendarDate[]): Map<CalendarDate, DayMarker> {
  const now = useNow();
  const range = buildTimeRange(dates[0], dates.at(-1));
  const { data: deadlines = [] } = useLocalQuery({
    key: ['openDeadlines', range],
    read: db => listOpenDeadlines(db, range),
    keepsPreviousData: true,
  });
  const markers = new Map<CalendarDate, DayMarker>();
  for (const dueAt of deadlines) {
    const date = formatCalendarDate(dueAt);
    if (markers.get(date) !== 'overdue') {
      markers.set(date, dueAt <= now ? 'overdue' : 'due');
    }
  }
  return markers;
}

export function useDayItems(date: CalendarDate): UseQueryResult<CalendarItem[]> {
  const range = buildTimeRange(date, date);
  return useLocalQuery({
    key: ['calendarItems', range],
    read: db => listCalendarItems(db, range),
    keepsPreviousData: true,
  });
}
