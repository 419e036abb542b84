import { canMatchConditions, type Condition, type Field, parseDecimal } from '@rondel/domain';
import type { QuestionType } from './question-types.js';

const COMPARISON_PATTERN = /^\$\{([^}]+)\} ?(=|<=?|>=?) ?(?:'([^']*)'|(-?[\d.]+))$/;
const SELECTED_PATTERN = /^selected ?\( ?(\$\{[^}]+\}) ?, ?('[^']*') ?\)$/;
const BOUND_PATTERN = /^\(? ?\. ?([<>])(=?) ?(-?[\d.]+) ?\)?$/;

export interface Question extends QuestionType {
  field: Field;
}

function buildCondition(
  { field, isInteger, answersByName }: Question,
  operator: string,
  operand: string,
): Condition | undefined {
  const fieldId = field.id;
  const condition = operator.startsWith('<') ? 'below' : 'above';
  if (operator === '=') {
    const value = answersByName ? (answersByName.get(operand) ?? '') : operand;
    return { fieldId, condition: 'equals', value };
  }
  if (!operator.endsWith('=')) {
    return { fieldId, condition, value: operand };
  }
  // Rondel's comparisons are strict. Between integers, `>= 5` is `> 4`.
  const value = Number(operand) + (condition === 'below' ? 1 : -1);
  return isInteger && Number.isInteger(value)
    ? { fieldId, condition, value: String(value) }
    : undefined;
}

/** Maps one comparison with one of `earlierQuestions`, which are keyed by name. Returns undefined for any other expression. */
export function parseRelevant(
  expression: string,
  earlierQuestions: ReadonlyMap<string, Question>,
): Condition | undefined {
  const comparison = expression
    .replace(/["‘’“”]/g, "'")
    .replace(/^\( ?(.*?) ?\)$/, '$1')
    .replace(SELECTED_PATTERN, '$1 = $2');
  const [, name = '', operator = '', text, digits] = COMPARISON_PATTERN.exec(comparison) ?? [];
  const question = earlierQuestions.get(name);
  const condition = question && buildCondition(question, operator, text ?? digits ?? '');
  return condition && canMatchConditions([condition], question.field) ? condition : undefined;
}

/** Maps `. >= 1 and . <= 9` to input bounds, which are inclusive. Returns undefined for any other expression. */
export function parseConstraint(
  expression: string,
  { type, isInteger }: QuestionType,
): Pick<Field, 'min' | 'max'> | undefined {
  const bounds: Pick<Field, 'min' | 'max'> = {};
  for (const comparison of expression.split(/\sand\s/i)) {
    const [, direction, equalsSign, digits = ''] = BOUND_PATTERN.exec(comparison) ?? [];
    const limit = parseDecimal(digits);
    if (
      type !== 'number' ||
      limit === null ||
      !(equalsSign || (isInteger && Number.isInteger(limit)))
    ) {
      return undefined;
    }
    const margin = equalsSign ? 0 : 1;
    if (direction === '>') {
      bounds.min = limit + margin;
    } else {
      bounds.max = limit - margin;
    }
  }
  return bounds;
}
