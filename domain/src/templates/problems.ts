import { isBlank } from '../forms/answers.ts';
import type { Condition, Field, TemplateContent } from '../records/template.ts';
import { canMatchConditions } from './condition-support.ts';
import { indexFields, listFields } from './fields.ts';

export type TemplateProblemCode =
  | 'no_fields'
  | 'duplicate_id'
  | 'blank_title'
  | 'blank_label'
  | 'no_options'
  | 'blank_option'
  | 'duplicate_option'
  | 'min_above_max'
  | 'no_nested_template'
  | 'nested_template_unpublished'
  | 'condition_not_on_earlier_field'
  | 'condition_never_matches'
  | 'blank_action_title'
  | 'rule_never_fires';

export interface TemplateProblem {
  code: TemplateProblemCode;
  /** The dot-separated path of the section, field or rule, such as `sections.0.fields.2`. */
  path: string;
  sectionId?: string;
  fieldId?: string;
  ruleId?: string;
}

function listOptionCodes(options: string[]): TemplateProblemCode[] {
  if (options.every(isBlank)) {
    return ['no_options'];
  }
  if (options.some(isBlank)) {
    return ['blank_option'];
  }
  const distinctCount = new Set(options.map(option => option.trim())).size;
  return distinctCount < options.length ? ['duplicate_option'] : [];
}

function listTypeCodes(field: Field, publishedIds: ReadonlySet<string>): TemplateProblemCode[] {
  switch (field.type) {
    case 'choice':
      return listOptionCodes(field.options ?? []);
    case 'number':
      return (field.min ?? -Infinity) > (field.max ?? Infinity) ? ['min_above_max'] : [];
    case 'nested':
      if (!field.nestedTemplateId) {
        return ['no_nested_template'];
      }
      return publishedIds.has(field.nestedTemplateId) ? [] : ['nested_template_unpublished'];
    default:
      return [];
  }
}

/** `sectionCondition` must hold at the same time as a field's `condition`. */
function listVisibilityCodes(
  earlierFields: ReadonlyMap<string, Field>,
  condition: Condition | undefined,
  sectionCondition?: Condition,
): TemplateProblemCode[] {
  if (!condition) {
    return [];
  }
  const sourceField = earlierFields.get(condition.fieldId);
  if (!sourceField) {
    return ['condition_not_on_earlier_field'];
  }
  const conditions =
    sectionCondition?.fieldId === condition.fieldId ? [condition, sectionCondition] : [condition];
  return canMatchConditions(conditions, sourceField) ? [] : ['condition_never_matches'];
}

function listSectionProblems(
  { sections }: TemplateContent,
  publishedIds: ReadonlySet<string>,
): TemplateProblem[] {
  const problems: TemplateProblem[] = [];
  const earlierSectionIds = new Set<string>();
  const earlierFields = new Map<string, Field>();

  for (const [sectionIndex, section] of sections.entries()) {
    const sectionPath = `sections.${sectionIndex}`;
    const sectionCodes = listVisibilityCodes(earlierFields, section.visibleIf);
    if (isBlank(section.title)) {
      sectionCodes.push('blank_title');
    }
    if (earlierSectionIds.has(section.id)) {
      sectionCodes.push('duplicate_id');
    }
    earlierSectionIds.add(section.id);
    problems.push(
      ...sectionCodes.map(code => ({ code, path: sectionPath, sectionId: section.id })),
    );

    for (const [fieldIndex, field] of section.fields.entries()) {
      const codes = [
        ...listTypeCodes(field, publishedIds),
        ...listVisibilityCodes(earlierFields, field.visibleIf, section.visibleIf),
      ];
      if (isBlank(field.label)) {
        codes.push('blank_label');
      }
      if (earlierFields.has(field.id)) {
        codes.push('duplicate_id');
      }
      earlierFields.set(field.id, field);
      const path = `${sectionPath}.fields.${fieldIndex}`;
      problems.push(...codes.map(code => ({ code, path, fieldId: field.id })));
    }
  }
  return problems;
}

function listRuleProblems(template: TemplateContent): TemplateProblem[] {
  const fields = indexFields(template);
  const earlierRuleIds = new Set<string>();
  return template.rules.flatMap((rule, ruleIndex) => {
    const field = fields.get(rule.fieldId);
    const codes: TemplateProblemCode[] = [];
    if (!field || !canMatchConditions([rule], field)) {
      codes.push('rule_never_fires');
    }
    if (isBlank(rule.actionTitle)) {
      codes.push('blank_action_title');
    }
    if (earlierRuleIds.has(rule.id)) {
      codes.push('duplicate_id');
    }
    earlierRuleIds.add(rule.id);
    const path = `rules.${ruleIndex}`;
    return codes.map(code => ({ code, path, fieldId: rule.fieldId, ruleId: rule.id }));
  });
}

/** Returns what prevents publishing `template`. `publishedIds` are the templates it may nest. */
export function listTemplateProblems(
  template: TemplateContent,
  publishedIds: ReadonlySet<string>,
): TemplateProblem[] {
  if (listFields(template).length === 0) {
    return [{ code: 'no_fields', path: 'sections' }];
  }
  return [...listSectionProblems(template, publishedIds), ...listRuleProblems(template)];
}
