import {
  type CalendarDate,
  type Field,
  formatAnswer,
  type Instant,
  type Locale,
  type OptionalAnswer,
} from '@rondel/domain';
import moment, { type Moment, type MomentInput } from 'moment';
import 'moment/locale/en-gb';
import 'moment/locale/fr';
import { i18n } from './i18n';

const MOMENT_LOCALES: Record<Locale, string> = { en: 'en-gb', fr: 'fr' };
const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Times are in the phone's time zone. */
export interface Formatters {
  locale: Locale;
  /** Returns a moment in the user's language, with that language's first weekday. */
  createMoment: (input: MomentInput) => Moment;
  /** Calendar days from the day of `now` to that of `date`: 0 for today, -1 for yesterday. */
  getDayOffset: (date: Instant | CalendarDate, now: Instant) => number;
  /** `8 Jan 2027` */
  formatDate: (date: Instant | CalendarDate) => string;
  /** `09:41` */
  formatTime: (instant: Instant) => string;
  /** `8 Jan 2027, 09:41` */
  formatDateTime: (instant: Instant) => string;
  /** `Today`, `Yesterday`, `Mon 11 Jan`, or with the year when it differs from that of `now`. */
  formatDay: (date: Instant | CalendarDate, now: Instant) => string;
  /** `Today, 16:00` */
  formatDayTime: (instant: Instant, now: Instant) => string;
  /** `16:00` on the day of `now`, and otherwise `Yesterday, 16:00`. */
  formatRecentTime: (instant: Instant, now: Instant) => string;
  /** `72%` */
  formatPercentage: (percentage: number) => string;
  /** `No`, `68.5 °C`, `2 photos` */
  formatAnswer: (field: Pick<Field, 'type' | 'unit'>, value: OptionalAnswer) => string;
}

export function createFormatters(locale: Locale): Formatters {
  const t = i18n.getFixedT(locale);
  const createMoment: Formatters['createMoment'] = input =>
    moment(input).locale(MOMENT_LOCALES[locale]);
  const formatDate: Formatters['formatDate'] = date => createMoment(date).format('D MMM YYYY');
  const formatTime: Formatters['formatTime'] = instant => createMoment(instant).format('HH:mm');

  const getDayOffset: Formatters['getDayOffset'] = (date, now) =>
    createMoment(date).startOf('day').diff(createMoment(now).startOf('day'), 'days');

  const formatDay: Formatters['formatDay'] = (date, now) => {
    const day = createMoment(date);
    const relativeKey = RELATIVE_DAY_KEYS[getDayOffset(date, now) + 1];
    if (relativeKey) {
      return t(relativeKey);
    }
    return day.isSame(now, 'year') ? day.format('ddd D MMM') : formatDate(date);
  };
  const formatDayTime: Formatters['formatDayTime'] = (instant, now) =>
    `${formatDay(instant, now)}, ${formatTime(instant)}`;

  return {
    locale,
    createMoment,
    getDayOffset,
    formatDate,
    formatTime,
    formatDay,
    formatDateTime: instant => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatDayTime,
    formatRecentTime: (instant, now) =>
      getDayOffset(instant, now) === 0 ? formatTime(instant) : formatDayTime(instant, now),
    formatPercentage: percentage => t('common.percentage', { percentage }),
    formatAnswer: (field, value) => formatAnswer(field, value, locale),
  };
}
