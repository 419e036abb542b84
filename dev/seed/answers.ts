import {
  addDays,
  type Answers,
  type AnswerValue,
  type Field,
  type Instant,
  listFields,
  pickVisibleAnswers,
  type TemplateContent,
} from '@rondel/domain';
import { hash, randomUUID } from 'node:crypto';
import { PHOTO_SIZE } from './images';

/** Returns a number from 0 up to 1 that depends only on `key`, so every seeded database looks the same. */
export function getFraction(key: string): number {
  return parseInt(hash('sha1', key).slice(0, 8), 16) / 2 ** 32;
}

export function pickItem<Item>(items: readonly Item[], key: string): Item | undefined {
  return items[Math.floor(getFraction(key) * items.length)];
}

function buildPassingAnswer(field: Field, key: string, at: Instant): AnswerValue | undefined {
  const { min = 0, max = 100 } = field;
  switch (field.type) {
    case 'ternary':
      return field.failingValue === 'yes' ? 'no' : 'yes';
    case 'number':
      return Number((min + (max - min) * (0.38 + 0.14 * getFraction(key))).toFixed(1));
    case 'choice':
      return pickItem(field.options ?? [], key);
    case 'date':
      return addDays(at, 7).slice(0, 10);
    case 'photo':
      return field.required ? [{ mediaId: randomUUID(), ...PHOTO_SIZE }] : undefined;
    default:
      return undefined;
  }
}

/** Answers every field that a signature needs. With `hasDefect`, one answer matches an action rule. */
export function buildAnswers(
  template: TemplateContent,
  key: string,
  at: Instant,
  hasDefect: boolean,
): Answers {
  const answers: Answers = Object.fromEntries(
    listFields(template).map(field => [
      field.id,
      buildPassingAnswer(field, key + field.id, at) ?? '',
    ]),
  );
  const rule = hasDefect ? pickItem(template.rules, `${key}:rule`) : undefined;
  if (rule) {
    answers[rule.fieldId] = rule.condition === 'above' ? Number(rule.value) + 6 : rule.value;
  }
  return pickVisibleAnswers(template, answers);
}
