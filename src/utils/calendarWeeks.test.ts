import { createFormatters } from '@/i18n/formatters';
import { listMonthWeeks } from './calendarWeeks';

const { createMoment } = createFormatters('fr');

describe('listMonthWeeks', () => {
  it.each([
    ['2027-01-08', '2026-12-28', '2027-01-31'],
    ['2027-02-28', '2027-02-01', '2027-02-28'],
    ['2027-05-01', '2027-04-26', '2027-06-06'],
  ])('covers the month of %s from Monday %s to Sunday %s', (date, expectedFirst, expectedLast) => {
    const dates = listMonthWeeks(createMoment(date)).flat();

    expect([dates[0], dates.at(-1)]).toEqual([expectedFirst, expectedLast]);
  });
});
