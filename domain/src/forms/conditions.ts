import type { Answers } from '../records/submission.ts';
import type { Condition, Field, Section, TemplateContent } from '../records/template.ts';
import { listFields } from '../templates/fields.ts';
import { parseDecimal } from '../text/numbers.ts';
import { normalizeSearchText } from '../text/search.ts';
import { isAnswered, isBlank, type OptionalAnswer } from './answers.ts';

function compareValues<Value extends number | string>(
  { condition }: Condition,
  value: Value,
  operand: Value,
): boolean {
  switch (condition) {
    case 'equals':
      return value === operand;
    case 'below':
      return value < operand;
    case 'above':
      return value > operand;
  }
}

/** The matcher for action rules and visibility. N/A, blank and invalid values match nothing. */
export function matchesCondition(
  condition: Condition,
  field: Field,
  value: OptionalAnswer,
): boolean {
  if (!isAnswered(field, value) || (field.type === 'ternary' && value === 'na')) {
    return false;
  }
  if (typeof value === 'number') {
    const operand = parseDecimal(condition.value);
    return operand !== null && compareValues(condition, value, operand);
  }
  if (typeof value !== 'string') {
    return false;
  }
  if (field.type === 'date') {
    return compareValues(condition, value, condition.value);
  }
  if (condition.condition !== 'equals') {
    return false;
  }
  return field.type === 'text'
    ? normalizeSearchText(value.trim()) === normalizeSearchText(condition.value.trim())
    : value === condition.value;
}

/** Returns the ids of the fields that a visibility condition reads. */
function collectSourceFieldIds({ sections }: TemplateContent): Set<string> {
  const fieldIds = new Set<string>();
  for (const section of sections) {
    for (const { visibleIf } of [section, ...section.fields]) {
      if (visibleIf) {
        fieldIds.add(visibleIf.fieldId);
      }
    }
  }
  return fieldIds;
}

/** Returns the sections that have a visible field, each with its visible fields only. */
export function listVisibleSections(template: TemplateContent, answers: Answers): Section[] {
  const sourceFieldIds = collectSourceFieldIds(template);
  const visibleSources = new Map<string, Field>();

  // A condition on a hidden field never matches, whatever answer that field still holds.
  function isVisible({ visibleIf }: Field | Section): boolean {
    if (!visibleIf) {
      return true;
    }
    const field = visibleSources.get(visibleIf.fieldId);
    return field !== undefined && matchesCondition(visibleIf, field, answers[field.id]);
  }

  const sections: Section[] = [];
  for (const section of template.sections) {
    const fields: Field[] = [];
    for (const field of isVisible(section) ? section.fields : []) {
      if (isVisible(field)) {
        fields.push(field);
        if (sourceFieldIds.has(field.id)) {
          visibleSources.set(field.id, field);
        }
      }
    }
    if (fields.length > 0) {
      sections.push({ ...section, fields });
    }
  }
  return sections;
}

export function listVisibleFields(template: TemplateContent, answers: Answers): Field[] {
  return listFields({ sections: listVisibleSections(template, answers) });
}

/** Returns the answers that a signature covers: those of visible fields that are not blank. */
export function pickVisibleAnswers(template: TemplateContent, answers: Answers): Answers {
  const visibleAnswers: Answers = {};
  for (const field of listVisibleFields(template, answers)) {
    const value = answers[field.id];
    if (value !== undefined && !isBlank(value)) {
      visibleAnswers[field.id] = value;
    }
  }
  return visibleAnswers;
}
