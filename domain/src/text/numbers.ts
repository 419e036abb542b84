import { parseLocale } from './locale.ts';

const MAX_SIGNIFICANT_DIGITS = 16;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_SPACE_PATTERN = /(\d)\s(?=\d{3}(\D|$))/g;
const MINUS_SIGN_PATTERN = /^[−–]/;

/** Accepts a decimal point or comma, and spaces between thousands. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const compactText = text
    .trim()
    .replace(MINUS_SIGN_PATTERN, '-')
    .replace(THOUSANDS_SPACE_PATTERN, '$1');
  if (!DECIMAL_PATTERN.test(compactText)) {
    return null;
  }
  const value = Number(compactText.replace(',', '.'));
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

/** Formats without rounding or grouping, so `parseDecimal` returns the same value. */
export function formatDecimal(value: number, locale: string): string {
  const text = String(Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS)));
  // Hermes documents wrong significant digits before Android 10, so `Intl` only expands exponents.
  if (text.includes('e')) {
    return value.toLocaleString(locale, {
      useGrouping: false,
      maximumSignificantDigits: MAX_SIGNIFICANT_DIGITS,
    });
  }
  return parseLocale(locale) === 'fr' ? text.replace('.', ',') : text;
}

/** Returns 0-100, rounded down, and 0 when `totalCount` is 0. */
export function calculatePercentage(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((count * 100) / totalCount);
}
