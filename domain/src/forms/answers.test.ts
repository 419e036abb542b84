import type { AnswerError, AnswerValue, Field } from '../index.ts';
import { buildField, buildPhoto } from '../testing/index.ts';
import { isAnswered, parseNumberAnswer, validateAnswer } from './answers.ts';

const PRESSURE = { type: 'number', min: 0, max: 10 } as const;

describe('validateAnswer', () => {
  it.each<[string, AnswerError | null, Partial<Field>, AnswerValue]>([
    ['the minimum', null, PRESSURE, 0],
    ['the maximum', null, PRESSURE, 10],
    ['a number below the minimum', 'below_min', PRESSURE, -0.1],
    ['a number above the maximum', 'above_max', PRESSURE, 10.1],
    ['text in a number field', 'not_a_number', PRESSURE, '1,2.3'],
    ['2,000 characters', null, { type: 'text' }, 'a'.repeat(2000)],
    ['2,001 characters', 'too_long', { type: 'text' }, 'a'.repeat(2001)],
    ['a fourth three-way value', 'unknown_option', { type: 'ternary' }, 'maybe'],
    ['an unlisted choice', 'unknown_option', { type: 'choice', options: ['Low'] }, 'High'],
    ['29 February of a leap year', null, { type: 'date' }, '2028-02-29'],
    ['29 February of another year', 'invalid_date', { type: 'date' }, '2027-02-29'],
    ['eleven photos', 'too_many_photos', { type: 'photo' }, Array(11).fill(buildPhoto('photo'))],
    [
      'a signature without a name',
      'wrong_type',
      { type: 'signature' },
      { name: ' ', mediaId: 'drawing' },
    ],
  ])('for %s returns %s', (_name, expectedError, field, value) => {
    expect(validateAnswer(buildField(field), value)).toBe(expectedError);
  });
});

describe('isAnswered', () => {
  it.each<[string, Partial<Field>, AnswerValue]>([
    ['blank text', { type: 'text' }, ' \n'],
    ['an empty photo list', { type: 'photo' }, []],
    ['a number outside its bounds', PRESSURE, 11],
  ])('is false for %s', (_name, field, value) => {
    expect(isAnswered(buildField(field), value)).toBe(false);
  });
});

describe('parseNumberAnswer', () => {
  it.each([
    ['1,23', 1.23],
    ['1.23', 1.23],
    ['−4', -4],
    ['1 250,5', 1250.5],
    ['1,2.3', '1,2.3'],
    ['1e3', '1e3'],
    [' ', null],
  ])('converts %j to %j', (text, expectedAnswer) => {
    expect(parseNumberAnswer(text)).toBe(expectedAnswer);
  });
});
