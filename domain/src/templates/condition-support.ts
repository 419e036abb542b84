import { matchesCondition } from '../forms/conditions.ts';
import {
  type Condition,
  CONDITION_OPERATORS,
  type ConditionOperator,
  type Field,
  type FieldType,
} from '../records/template.ts';
import { parseDecimal } from '../text/numbers.ts';
import { addDays, isCalendarDate } from '../time.ts';
import { getFailingAnswer } from './fields.ts';

export const OPERATORS_BY_FIELD_TYPE: Record<FieldType, readonly ConditionOperator[]> = {
  text: ['equals'],
  number: CONDITION_OPERATORS,
  ternary: ['equals'],
  choice: ['equals'],
  date: CONDITION_OPERATORS,
  photo: [],
  nested: [],
  signature: [],
};

export function supportsConditions(field: Field): boolean {
  return OPERATORS_BY_FIELD_TYPE[field.type].length > 0;
}

/** Returns the condition that an editor starts from. Its `value` is blank when there is no default. */
export function buildDefaultCondition(field: Field): Condition {
  if (field.type === 'ternary') {
    return { fieldId: field.id, condition: 'equals', value: getFailingAnswer(field) ?? 'no' };
  }
  return { fieldId: field.id, condition: field.type === 'number' ? 'above' : 'equals', value: '' };
}

/** Returns one answer at, between and beyond the operands and bounds: every case that can differ. */
function listBoundaryAnswers(conditions: Condition[], field: Field): (string | number)[] {
  const operands = conditions.map(condition => condition.value);
  if (field.type === 'number') {
    const limits = [...operands.map(parseDecimal), field.min, field.max].flatMap(
      limit => limit ?? [],
    );
    return limits.flatMap(limit => [
      limit - 1,
      limit + 1,
      ...limits.map(otherLimit => (limit + otherLimit) / 2),
    ]);
  }
  if (field.type === 'date') {
    return operands
      .filter(isCalendarDate)
      .flatMap(date => [-1, 0, 1].map(dayCount => addDays(date, dayCount).slice(0, 10)));
  }
  return operands;
}

/** Returns whether some valid answer to `field` matches all of `conditions`. */
export function canMatchConditions(conditions: Condition[], field: Field): boolean {
  return listBoundaryAnswers(conditions, field).some(answer =>
    conditions.every(condition => matchesCondition(condition, field, answer)),
  );
}
