import { isBlank, type OptionalAnswer } from '../forms/answers.ts';
import type { Locale } from '../records/people.ts';
import { type Field, TERNARY_VALUES } from '../records/template.ts';
import { isCalendarDate } from '../time.ts';
import { createFormatters } from './formatters.ts';
import { formatDecimal } from './numbers.ts';

const LABELS = {
  en: { yes: 'Yes', no: 'No', na: 'N/A', blank: 'No answer' },
  fr: { yes: 'Oui', no: 'Non', na: 'N/A', blank: 'Sans réponse' },
};

function formatTextAnswer(field: Pick<Field, 'type'>, text: string, locale: Locale): string {
  const ternaryValue = TERNARY_VALUES.find(value => value === text);
  if (field.type === 'ternary' && ternaryValue) {
    return LABELS[locale][ternaryValue];
  }
  if (field.type === 'date' && isCalendarDate(text)) {
    return createFormatters(locale).formatDate(text);
  }
  return text;
}

/** Returns an answer as the phone, the console and reports all word it. */
export function formatAnswer(
  field: Pick<Field, 'type' | 'unit'>,
  value: OptionalAnswer,
  locale: Locale,
): string {
  if (value === null || value === undefined || isBlank(value)) {
    return LABELS[locale].blank;
  }
  if (typeof value === 'string') {
    return formatTextAnswer(field, value, locale);
  }
  if (typeof value === 'number') {
    return `${formatDecimal(value, locale)} ${field.unit ?? ''}`.trim();
  }
  if (Array.isArray(value)) {
    return value.length === 1 ? '1 photo' : `${value.length} photos`;
  }
  return value.name;
}
