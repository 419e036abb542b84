import { areAnswersEqual } from '../forms/answers.ts';
import type { ActionItem } from '../records/action.ts';
import type { Submission } from '../records/submission.ts';
import type { RuleMatch } from './rules.ts';

/**
 * True when `original`, the form that a correction replaces, already raised the action of `match`.
 * `originalAction` is the action that the same rule created for `original`, if any.
 */
export function isRaisedByOriginal(
  original: Submission,
  originalAction: ActionItem | undefined,
  { field, value }: RuleMatch,
): boolean {
  return (
    original.signatureId !== null &&
    (areAnswersEqual(original.answers[field.id], value) ||
      areAnswersEqual(originalAction?.sourceAnswer?.value, value))
  );
}
