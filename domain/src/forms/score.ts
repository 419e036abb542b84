import { listMatchingRules } from '../actions/rules.ts';
import type { Submission } from '../records/submission.ts';
import type { Field, TemplateContent } from '../records/template.ts';
import { getFailingAnswer, hasFailingAnswer } from '../templates/fields.ts';
import { calculatePercentage } from '../text/numbers.ts';
import { isAnswered, type OptionalAnswer } from './answers.ts';
import { listVisibleFields } from './conditions.ts';
import { type FormContent, listVisibleItems } from './form-content.ts';

export type CheckCounts = Pick<Submission, 'checkCount' | 'passedCheckCount'>;
type CheckSummary = CheckCounts & Pick<Submission, 'failedFieldIds'>;

/** A check is a field that can fail: it has a failing value or an action rule. */
function isCheck(template: TemplateContent, field: Field): boolean {
  return hasFailingAnswer(field) || template.rules.some(rule => rule.fieldId === field.id);
}

/** Returns null for N/A, for an unanswered field and for a field that is not a check. */
export function getCheckResult(
  template: TemplateContent,
  field: Field,
  value: OptionalAnswer,
): 'passed' | 'failed' | null {
  const isNotApplicable = field.type === 'ternary' && value === 'na';
  if (!isAnswered(field, value) || isNotApplicable || !isCheck(template, field)) {
    return null;
  }
  const isFailing =
    value === getFailingAnswer(field) || listMatchingRules(template, field, value).length > 0;
  return isFailing ? 'failed' : 'passed';
}

export function summarizeChecks(form: FormContent): CheckSummary {
  const summary: CheckSummary = { checkCount: 0, passedCheckCount: 0, failedFieldIds: [] };
  for (const field of listVisibleFields(form.template, form.answers)) {
    const result = getCheckResult(form.template, field, form.answers[field.id]);
    if (result === 'passed') {
      summary.passedCheckCount += 1;
    } else if (result === 'failed') {
      summary.failedFieldIds.push(field.id);
    }
  }
  summary.checkCount = summary.passedCheckCount + summary.failedFieldIds.length;
  for (const item of listVisibleItems(form)) {
    summary.checkCount += item.checkCount;
    summary.passedCheckCount += item.passedCheckCount;
  }
  return summary;
}

export function countFailedChecks({ checkCount, passedCheckCount }: CheckCounts): number {
  return checkCount - passedCheckCount;
}

/** Returns 0-100, rounded down, or null when no check was answered. */
export function calculateComplianceScore(counts: CheckCounts): number | null {
  return counts.checkCount === 0
    ? null
    : calculatePercentage(counts.passedCheckCount, counts.checkCount);
}
