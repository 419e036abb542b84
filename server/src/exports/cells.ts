import {
  type AnswerValue,
  DAY_MS,
  type Field,
  formatAnswer,
  type Instant,
  type Locale,
  MINUTE_MS,
} from '@rondel/domain';
import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import type { Cell } from './formats/sheet.js';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

/** Keyed by time zone and UTC day. Looking an offset up costs more than the rest of a row. */
const dayOffsetCache = new LRUCache<string, number>({ max: 4096 });

function getOffsetMinutes(timestamp: number, timeZone: string): number {
  const dayStart = Math.floor(timestamp / DAY_MS) * DAY_MS;
  const key = `${timeZone}:${dayStart}`;
  const cachedOffset = dayOffsetCache.get(key);
  if (cachedOffset !== undefined) {
    return cachedOffset;
  }
  const zone = IANAZone.create(timeZone);
  const startOffset = zone.offset(dayStart);
  if (startOffset !== zone.offset(dayStart + DAY_MS)) {
    return zone.offset(timestamp);
  }
  dayOffsetCache.set(key, startOffset);
  return startOffset;
}

/** Returns `instant` as a local time in `timeZone`. */
export function buildInstantCell(instant: Instant | null, timeZone: string): Cell {
  if (instant === null) {
    return null;
  }
  const timestamp = Date.parse(instant);
  const localTime = new Date(
    timestamp + getOffsetMinutes(timestamp, timeZone) * MINUTE_MS,
  ).toISOString();
  return { date: localTime.slice(0, 10), time: localTime.slice(11, 19) };
}

/** A photo field yields its number of photos, and a signature field the signer's name. */
export function buildAnswerCell(
  field: Pick<Field, 'type'>,
  value: AnswerValue | null | undefined,
  locale: Locale,
): Cell {
  if (value === undefined || value === null || typeof value === 'number') {
    return value ?? null;
  }
  if (typeof value !== 'string') {
    return Array.isArray(value) ? value.length : value.name;
  }
  if (field.type === 'date' && DATE_PATTERN.test(value)) {
    return { date: value, time: null };
  }
  return field.type === 'ternary' ? formatAnswer(field, value, locale) : value;
}
