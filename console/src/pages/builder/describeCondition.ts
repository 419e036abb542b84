import {
  type Condition,
  type Field,
  formatAnswer,
  type Locale,
  parseNumberAnswer,
} from '@rondel/domain';

const OPERATOR_PREFIXES = { equals: '', below: '< ', above: '> ' };

/** Returns the answers that match `condition`, such as `No` or `> 80 °C`. */
export function describeCondition(
  { condition, value }: Condition,
  field: Field,
  locale: Locale,
): string {
  const answer = field.type === 'number' ? parseNumberAnswer(value) : value;
  return OPERATOR_PREFIXES[condition] + (value === '' ? '…' : formatAnswer(field, answer, locale));
}
