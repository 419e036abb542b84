import { createFormatters } from './formatters.ts';

const INSTANT = '2026-07-01T22:30:00.000Z';

it('shows an instant in the default time zone', () => {
  expect(createFormatters('en', 'Europe/Paris').formatDateTime(INSTANT)).toBe('2 Jul 2026, 00:30');
});

it('prefers the time zone of the call to the default one', () => {
  const { formatDate } = createFormatters('fr', 'Europe/Paris');

  expect(formatDate(INSTANT, 'America/Toronto')).toBe('1 juil. 2026');
});

it('keeps a calendar date on its day west of UTC', () => {
  expect(createFormatters('en', 'America/Toronto').formatDate('2026-07-01')).toBe('1 Jul 2026');
});

it('prints a dash for a missing time', () => {
  expect(createFormatters('en').formatDateTime(null)).toBe('–');
});
