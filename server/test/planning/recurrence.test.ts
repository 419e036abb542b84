import { Settings } from 'luxon';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { findNextDueTime, listDueTimes } from '../../src/schedules/recurrence.js';
import type { Recurrence } from '../../src/schedules/schedules.schemas.js';

function buildDailyRecurrence(times: string[], weekdays = [1, 2, 3, 4, 5, 6, 7]): Recurrence {
  return { frequency: 'daily', weekdays, times };
}

function listDueTimesBetween(
  recurrence: Recurrence,
  timeZone: string,
  firstDate: string,
  lastDate: string,
) {
  return listDueTimes(
    recurrence,
    timeZone,
    `${firstDate}T00:00:00.000Z`,
    `${lastDate}T23:59:00.000Z`,
  );
}

afterEach(() => {
  vi.useRealTimers();
});

describe('listDueTimes', () => {
  it('lists each time on the chosen weekdays only', () => {
    expect(
      listDueTimesBetween(
        buildDailyRecurrence(['06:00', '14:00'], [1, 5]),
        'UTC',
        '2027-01-08',
        '2027-01-12',
      ),
    ).toEqual([
      '2027-01-08T06:00:00.000Z',
      '2027-01-08T14:00:00.000Z',
      '2027-01-11T06:00:00.000Z',
      '2027-01-11T14:00:00.000Z',
    ]);
  });

  it('takes the weekday from the time zone', () => {
    const recurrence: Recurrence = { frequency: 'weekly', weekday: 1, times: ['08:00'] };

    expect(listDueTimesBetween(recurrence, 'Pacific/Auckland', '2027-01-08', '2027-01-14')).toEqual(
      ['2027-01-10T19:00:00.000Z'],
    );
  });

  it('keeps the local time across a daylight-saving change', () => {
    expect(
      listDueTimesBetween(
        buildDailyRecurrence(['08:00']),
        'Europe/Paris',
        '2027-03-27',
        '2027-03-28',
      ),
    ).toEqual(['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z']);
  });

  it('moves a skipped local time forward by the gap', () => {
    expect(
      listDueTimesBetween(
        buildDailyRecurrence(['02:30']),
        'Europe/Paris',
        '2027-03-28',
        '2027-03-28',
      ),
    ).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  it('lists a skipped time once when it moves onto another due time', () => {
    expect(
      listDueTimesBetween(
        buildDailyRecurrence(['02:30', '03:30']),
        'Europe/Paris',
        '2027-03-28',
        '2027-03-28',
      ),
    ).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  it.each(['2027-07-01', '2027-12-01'])(
    'takes the first of a repeated local time when it runs on %s',
    currentDate => {
      vi.setSystemTime(currentDate);
      Settings.resetCaches();

      expect(
        listDueTimesBetween(
          buildDailyRecurrence(['02:30']),
          'Europe/Paris',
          '2027-10-31',
          '2027-10-31',
        ),
      ).toEqual(['2027-10-31T00:30:00.000Z']);
    },
  );

  it('uses the last day of a shorter month', () => {
    const recurrence: Recurrence = { frequency: 'monthly', dayOfMonth: 31, times: ['09:00'] };

    expect(listDueTimesBetween(recurrence, 'UTC', '2028-02-01', '2028-04-30')).toEqual([
      '2028-02-29T09:00:00.000Z',
      '2028-03-31T09:00:00.000Z',
      '2028-04-30T09:00:00.000Z',
    ]);
  });

  it('excludes the start of the range and includes its end', () => {
    expect(
      listDueTimes(
        buildDailyRecurrence(['08:00']),
        'UTC',
        '2027-01-08T08:00:00.000Z',
        '2027-01-09T08:00:00.000Z',
      ),
    ).toEqual(['2027-01-09T08:00:00.000Z']);
  });
});

describe('findNextDueTime', () => {
  it('finds a due time in the next month', () => {
    const recurrence: Recurrence = { frequency: 'monthly', dayOfMonth: 1, times: ['09:00'] };

    expect(findNextDueTime(recurrence, 'UTC', '2027-01-01T09:00:00.000Z')).toBe(
      '2027-02-01T09:00:00.000Z',
    );
  });
});
