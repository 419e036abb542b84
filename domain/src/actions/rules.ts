import type { OptionalAnswer } from '../forms/answers.ts';
import { listVisibleFields, matchesCondition } from '../forms/conditions.ts';
import type { Answers, AnswerValue } from '../records/submission.ts';
import type { ActionRule, Field, TemplateContent } from '../records/template.ts';

export interface RuleMatch {
  rule: ActionRule;
  field: Field;
  value: AnswerValue;
}

export function listMatchingRules(
  template: TemplateContent,
  field: Field,
  value: OptionalAnswer,
): ActionRule[] {
  return template.rules.filter(
    rule => rule.fieldId === field.id && matchesCondition(rule, field, value),
  );
}

/** Returns the rules that the visible answers match, in form order. */
export function listRuleMatches(template: TemplateContent, answers: Answers): RuleMatch[] {
  const ruleFieldIds = new Set(template.rules.map(rule => rule.fieldId));
  return listVisibleFields(template, answers)
    .filter(field => ruleFieldIds.has(field.id))
    .flatMap(field => {
      const value = answers[field.id];
      return value === undefined
        ? []
        : listMatchingRules(template, field, value).map(rule => ({ rule, field, value }));
    });
}
