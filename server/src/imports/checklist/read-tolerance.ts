import { parseDecimal } from '@rondel/domain';
import type { ImportContext } from '../import-context.js';
import type { ColumnRole, ImportOptions } from '../imports.schemas.js';
import { type ChecklistLine, getSetting } from './checklist-line.js';

export const TOLERANCE_ROLES = [
  'nominal',
  'lowerTolerance',
  'upperTolerance',
  'tolerance',
] as const;

const QUANTITY_PATTERN =
  /^([-+−–]?[.,]?\d[\d.,'’ ]*?)(?:e([-+]?\d+))? ?([\p{L}°%][\p{L}°%/.·²³]*[23]?(?:\/\p{L}+)?)?$/iu;
const AMBIGUOUS_NUMBER_PATTERN = /^\D?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER_PATTERN = /^\D?[1-9]\d{0,2}([.,'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const LOWER_LIMIT_PATTERN = /^(?:>=?|≥|min(?:i|imum)?\b\.?) ?(.+)$|^(.+) min(?:i|imum)$/i;
const UPPER_LIMIT_PATTERN = /^(?:<=?|≤|max(?:i|imum)?\b\.?) ?(.+)$|^(.+) max(?:i|imum)?\.?$/i;
const DEVIATION_PATTERN = /^(.*?) ?(?:±|\+\/?-) ?(.+)$/;
const RANGE_PATTERN =
  /^(?:de |from |entre |between )?(.*?\d.*?) ?(?:[-–—…]|\.\.+| (?:to|à|et|and) ) ?(.+)$/i;

export interface Tolerance {
  lower?: number;
  upper?: number;
  unit?: string;
}

class ToleranceError extends Error {
  constructor(readonly code: 'invalid_tolerance' | 'ambiguous_number') {
    super(`Tolerance is unreadable: code=${code}`);
  }
}

function parseNumber(
  text: string,
  decimalSeparator: ImportOptions['decimalSeparator'],
): number | null {
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    if (!decimalSeparator) {
      throw new ToleranceError('ambiguous_number');
    }
    return parseDecimal(text.replace(decimalSeparator === 'point' ? ',' : '.', ''));
  }
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  return parseDecimal(groupSeparator ? text.replaceAll(groupSeparator, '') : text);
}

/** Removes the binary rounding error of a sum such as 0.1 + 0.2. */
function roundLimit(value: number | undefined): number | undefined {
  return value === undefined ? undefined : Number(value.toPrecision(14));
}

function matchLimit(pattern: RegExp, text: string): string | undefined {
  const match = pattern.exec(text);
  return match?.[1] ?? match?.[2];
}

/** Reads the quantities of one row, which must all be in the same unit. */
class ToleranceReader {
  private unit: string | undefined;

  constructor(
    private readonly context: ImportContext,
    private readonly line: ChecklistLine,
  ) {
    this.unit = getSetting(line, 'unit') || undefined;
  }

  readLimits(): Tolerance {
    const rangeText = getSetting(this.line, 'tolerance');
    const columnLimits = this.readLimitColumns();
    const hasColumnLimit = (columnLimits.lower ?? columnLimits.upper) !== undefined;
    const { lower, upper } = hasColumnLimit ? columnLimits : this.readRange(rangeText);
    if ((lower ?? upper) === undefined || (lower ?? -Infinity) > (upper ?? Infinity)) {
      throw new ToleranceError('invalid_tolerance');
    }
    if (hasColumnLimit && rangeText) {
      this.context.addWarning('cell_ignored', this.line.row, rangeText);
    }
    return { lower: roundLimit(lower), upper: roundLimit(upper), unit: this.unit };
  }

  private readLimitColumns(): Tolerance {
    const nominal = this.readColumn('nominal');
    const nominalUnit = this.unit;
    const lower = this.readColumn('lowerTolerance', LOWER_LIMIT_PATTERN);
    const upper = this.readColumn('upperTolerance', UPPER_LIMIT_PATTERN);
    const includesValue = (value: number): boolean =>
      (lower ?? -Infinity) <= value && value <= (upper ?? Infinity);
    if (nominal === undefined || includesValue(nominal)) {
      return { lower, upper };
    }
    // Limits around zero that exclude the nominal value are deviations from it: 50, -0.1, +0.2.
    if (lower === undefined || upper === undefined || !includesValue(0)) {
      throw new ToleranceError('invalid_tolerance');
    }
    // Without a unit, `50, -5%, +5%` is either 45 to 55 percent or 47.5 to 52.5.
    if (this.unit === '%' && !nominalUnit) {
      throw new ToleranceError('invalid_tolerance');
    }
    return { lower: nominal + lower, upper: nominal + upper };
  }

  private readRange(text: string): Tolerance {
    const [, nominalText, deviationText] = DEVIATION_PATTERN.exec(text) ?? [];
    if (deviationText) {
      return this.readDeviation(nominalText, deviationText);
    }
    const lowerText = matchLimit(LOWER_LIMIT_PATTERN, text);
    if (lowerText) {
      return { lower: this.readQuantity(lowerText) };
    }
    const upperText = matchLimit(UPPER_LIMIT_PATTERN, text);
    if (upperText) {
      return { upper: this.readQuantity(upperText) };
    }
    const [, startText = '', endText = ''] = RANGE_PATTERN.exec(text) ?? [];
    return { lower: this.readQuantity(startText), upper: this.readQuantity(endText) };
  }

  private readDeviation(nominalText: string | undefined, deviationText: string): Tolerance {
    const nominal = nominalText ? this.readQuantity(nominalText) : this.readColumn('nominal');
    // Without a unit, `50 ± 5 %` is either 45 to 55 percent or 47.5 to 52.5.
    if (nominal === undefined || (deviationText.endsWith('%') && !this.unit)) {
      throw new ToleranceError('invalid_tolerance');
    }
    const deviation =
      deviationText.endsWith('%') && this.unit !== '%'
        ? Math.abs((nominal * this.readQuantity(deviationText.slice(0, -1))) / 100)
        : this.readQuantity(deviationText);
    return { lower: nominal - deviation, upper: nominal + deviation };
  }

  private readColumn(role: ColumnRole, limitPattern?: RegExp): number | undefined {
    const { row, roles } = this.line;
    const text = getSetting(this.line, role);
    if (text === '') {
      return undefined;
    }
    return row.numericIndexes?.includes(roles.indexOf(role))
      ? this.readQuantity(text, 'point')
      : this.readQuantity((limitPattern && matchLimit(limitPattern, text)) ?? text);
  }

  private readQuantity(
    text: string,
    decimalSeparator = this.context.options.decimalSeparator,
  ): number {
    const [, digits = '', exponent, unit] = QUANTITY_PATTERN.exec(text.trim()) ?? [];
    // A mantissa has no thousands separator, so `1.450E+03` is not ambiguous.
    const mantissa = exponent ? parseDecimal(digits) : parseNumber(digits, decimalSeparator);
    const value = (mantissa ?? Infinity) * 10 ** Number(exponent ?? 0);
    this.unit ??= unit;
    const hasOtherUnit = unit !== undefined && unit.toLowerCase() !== this.unit?.toLowerCase();
    if (!Number.isSafeInteger(Math.trunc(value)) || hasOtherUnit) {
      throw new ToleranceError('invalid_tolerance');
    }
    return value;
  }
}

/** Returns no limits, with a warning, when the row's tolerance cannot be read with certainty. */
export function readTolerance(context: ImportContext, line: ChecklistLine): Tolerance {
  const texts = TOLERANCE_ROLES.flatMap(role => getSetting(line, role) || []);
  try {
    return texts.length === 0 ? {} : new ToleranceReader(context, line).readLimits();
  } catch (error) {
    if (!(error instanceof ToleranceError)) {
      throw error;
    }
    context.addWarning(error.code, line.row, texts.join(' | '));
    return {};
  }
}
