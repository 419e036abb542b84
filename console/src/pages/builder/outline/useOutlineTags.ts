import { type Field, indexFields, type Section } from '@rondel/domain';
import { useFormatters } from '@console/hooks/useFormatters';
import { useBuilder } from '../BuilderContext';
import { describeCondition } from '../describeCondition';
import type { FieldTagValues } from './FieldRow';

export interface OutlineTags {
  describeVisibility: (item: Field | Section) => string | undefined;
  /** Returns primitives, so that a row redraws only when its own tags change. */
  getFieldTagValues: (field: Field) => FieldTagValues;
}

export function useOutlineTags(): OutlineTags {
  const { draft, problems, nestableTemplates } = useBuilder();
  const { locale } = useFormatters();
  const fields = indexFields(draft);
  const problemFieldIds = new Set(problems.map(problem => problem.fieldId));
  const templateNames = new Map(nestableTemplates.map(({ id, name }) => [id, name]));
  const ruleCounts = new Map<string, number>();
  for (const { fieldId } of draft.rules) {
    ruleCounts.set(fieldId, (ruleCounts.get(fieldId) ?? 0) + 1);
  }

  function describeVisibility({ visibleIf }: Field | Section): string | undefined {
    const sourceField = visibleIf && fields.get(visibleIf.fieldId);
    return visibleIf && sourceField && describeCondition(visibleIf, sourceField, locale);
  }

  return {
    describeVisibility,
    getFieldTagValues: field => ({
      ruleCount: ruleCounts.get(field.id) ?? 0,
      conditionText: describeVisibility(field),
      nestedTemplateName: field.nestedTemplateId && templateNames.get(field.nestedTemplateId),
      hasProblem: problemFieldIds.has(field.id),
    }),
  };
}
