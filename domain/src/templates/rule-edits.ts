import { MAX_NAME_LENGTH } from '../limits.ts';
import type {
  ActionRule,
  Condition,
  FailingValue,
  Field,
  TemplateContent,
} from '../records/template.ts';
import { buildDefaultCondition } from './condition-support.ts';
import { updateFields } from './edits.ts';
import { getFailingAnswer, hasFailingAnswer, indexFields } from './fields.ts';

export type RuleAssignment = Pick<ActionRule, 'dueDays' | 'assigneeRole'>;

export interface FailureRuleSettings extends RuleAssignment {
  /** Precedes the field's label in the action's title. */
  titlePrefix: string;
}

export const DEFAULT_RULE_ASSIGNMENT: RuleAssignment = { dueDays: 3, assigneeRole: 'operator' };

export function createRule(id: string, condition: Condition, actionTitle: string): ActionRule {
  return {
    id,
    ...condition,
    actionTitle: actionTitle.slice(0, MAX_NAME_LENGTH),
    ...DEFAULT_RULE_ASSIGNMENT,
  };
}

function pickFields(template: TemplateContent, fieldIds: string[]): Field[] {
  const fields = indexFields(template);
  return fieldIds.flatMap(id => fields.get(id) ?? []);
}

/** Returns the rules that fire on the failing answer of one of `fields`. */
function findFailureRules(template: TemplateContent, fields: Field[]): Set<ActionRule> {
  const failingAnswers = new Map(fields.map(field => [field.id, getFailingAnswer(field)]));
  return new Set(template.rules.filter(rule => rule.value === failingAnswers.get(rule.fieldId)));
}

/**
 * Sets the failing answer of the three-way fields among `fieldIds`. Rules on the previous failing
 * answer follow it: a matched rule fails a check, so both answers would fail otherwise.
 */
export function setFailingValues(
  template: TemplateContent,
  fieldIds: string[],
  failingValue: FailingValue,
): TemplateContent {
  const fields = pickFields(template, fieldIds).filter(({ type }) => type === 'ternary');
  const movedRules = findFailureRules(template, failingValue === 'none' ? [] : fields);
  return {
    ...updateFields(
      template,
      fields.map(({ id }) => id),
      { failingValue },
    ),
    rules: template.rules.map(rule =>
      movedRules.has(rule) ? { ...rule, value: failingValue } : rule,
    ),
  };
}

/** Gives each of `fieldIds` that has a failing answer exactly one rule on that answer. */
export function setFailureRules(
  template: TemplateContent,
  fieldIds: string[],
  { titlePrefix, ...assignment }: FailureRuleSettings,
): TemplateContent {
  const fields = pickFields(template, fieldIds).filter(hasFailingAnswer);
  const replacedRules = findFailureRules(template, fields);
  const newRules = fields.map(field => {
    const condition = buildDefaultCondition(field);
    const actionTitle = `${titlePrefix.trim()} ${field.label}`.trim();
    return {
      ...createRule(`${field.id}-${condition.value}`, condition, actionTitle),
      ...assignment,
    };
  });
  const newIds = new Set(newRules.map(({ id }) => id));
  const keptRules = template.rules.filter(rule => !replacedRules.has(rule) && !newIds.has(rule.id));
  return { ...template, rules: [...keptRules, ...newRules] };
}
