import type { Field, TemplateContent } from '../records/template.ts';

export function listFields(template: Pick<TemplateContent, 'sections'>): Field[] {
  // This runs several times for each answer, and `flatMap` is many times slower.
  const fields: Field[] = [];
  return fields.concat(...template.sections.map(section => section.fields));
}

export function findField(
  template: Pick<TemplateContent, 'sections'>,
  fieldId: string,
): Field | undefined {
  return listFields(template).find(field => field.id === fieldId);
}

export function indexFields(template: Pick<TemplateContent, 'sections'>): Map<string, Field> {
  return new Map(listFields(template).map(field => [field.id, field]));
}

/** Returns the answer that fails a three-way field, or null when `field` has none. */
export function getFailingAnswer({ type, failingValue = 'no' }: Field): 'yes' | 'no' | null {
  return type === 'ternary' && failingValue !== 'none' ? failingValue : null;
}

export function hasFailingAnswer(field: Field): boolean {
  return getFailingAnswer(field) !== null;
}

/** Returns the editable content of a version or of an imported template, without its identity. */
export function pickTemplateContent(template: TemplateContent): TemplateContent {
  const { name, sections, rules, requiresCountersign, isNestedOnly } = template;
  return { name, sections, rules, requiresCountersign, isNestedOnly };
}
