import type { FieldType } from '@rondel/domain';
import { isTernaryList, parseTernaryWord, normalizeKeyword } from '../vocabulary.js';
import type { SheetRecord } from './xlsform-sheets.js';

const SELECT_PATTERN =
  /^select[ _]?(one|1|multiple|all that apply)(?: from)? (?!file )(\S+)( or[ _](?:specify )?other)?$/i;

export interface QuestionType {
  type: FieldType;
  isInteger?: boolean;
  /** Rondel has no exact equivalent. */
  isApproximate?: boolean;
  /** Maps each choice's name to the answer that Rondel stores for it. */
  answersByName?: Map<string, string>;
}

const SIMPLE_TYPES = new Map<string, QuestionType>([
  ['text', { type: 'text' }],
  ['string', { type: 'text' }],
  ['integer', { type: 'number', isInteger: true }],
  ['int', { type: 'number', isInteger: true }],
  ['decimal', { type: 'number' }],
  ['date', { type: 'date' }],
  ['image', { type: 'photo' }],
  ['photo', { type: 'photo' }],
  ['range', { type: 'number', isApproximate: true }],
  ['datetime', { type: 'date', isApproximate: true }],
  ['time', { type: 'text', isApproximate: true }],
  ['barcode', { type: 'text', isApproximate: true }],
  ['phone number', { type: 'text', isApproximate: true }],
  ['acknowledge', { type: 'ternary', isApproximate: true }],
  ['trigger', { type: 'ternary', isApproximate: true }],
]);

function readSelectType(listName: string, choices: SheetRecord[]): QuestionType {
  const listChoices = choices
    .filter(({ values }) => values.get('listname') === listName)
    .map(({ values }) => {
      const name = values.get('name') ?? values.get('value') ?? '';
      return { name, label: values.get('label') ?? name };
    });
  const labels = listChoices.map(({ label }) => label);
  if (isTernaryList(labels)) {
    const answers = listChoices.map(
      ({ name, label }) => [name, parseTernaryWord(label) ?? ''] as const,
    );
    return { type: 'ternary', answersByName: new Map(answers) };
  }
  // Rondel stores an option's text, so choices that share a label are told apart by name.
  const answers = listChoices.map(
    ({ name, label }) =>
      [
        name,
        labels.indexOf(label) === labels.lastIndexOf(label) ? label : `${label} (${name})`,
      ] as const,
  );
  return { type: 'choice', answersByName: new Map(answers) };
}

/** Returns undefined for a type that has no counterpart, such as `geopoint`, `note` or `calculate`. */
export function readQuestionType(
  { values }: SheetRecord,
  choices: SheetRecord[],
): QuestionType | undefined {
  const typeText = values.get('type') ?? '';
  const [, selectKind = '', listName, otherSuffix] = SELECT_PATTERN.exec(typeText) ?? [];
  if (listName) {
    const isSingleChoice = ['one', '1'].includes(selectKind.toLowerCase());
    return {
      ...readSelectType(listName, choices),
      isApproximate: !isSingleChoice || otherSuffix !== undefined,
    };
  }
  const questionType = SIMPLE_TYPES.get(typeText.toLowerCase());
  const isSignature =
    questionType?.type === 'photo' &&
    normalizeKeyword(values.get('appearance') ?? '') === 'signature';
  return isSignature ? { type: 'signature' } : questionType;
}
