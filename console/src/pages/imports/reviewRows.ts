import type { ImportedTemplate } from '@rondel/api-client';
import {
  type Field,
  listFields,
  listNestedTemplateIds,
  removeFields,
  type Section,
  type TemplateContent,
} from '@rondel/domain';

export interface ReviewRow {
  /** Unique across the templates of one import. */
  key: string;
  template: ImportedTemplate;
  section: Section;
  field: Field;
}

/** Edits the selected fields of one template. */
export type BulkEdit = (template: TemplateContent, fieldIds: string[]) => TemplateContent;

export function listReviewRows(templates: ImportedTemplate[]): ReviewRow[] {
  return templates.flatMap(template =>
    template.sections.flatMap(section =>
      section.fields.map(field => ({
        key: `${template.id}:${field.id}`,
        template,
        section,
        field,
      })),
    ),
  );
}

/** Removes sections and templates without fields, and nestings that have lost their other end. */
function pruneTemplates(templates: ImportedTemplate[]): ImportedTemplate[] {
  const nestedIds = new Set(templates.flatMap(listNestedTemplateIds));
  const keptTemplates = templates.filter(
    template =>
      listFields(template).length > 0 && (!template.isNestedOnly || nestedIds.has(template.id)),
  );
  const keptIds = new Set(keptTemplates.map(({ id }) => id));
  const prunedTemplates = keptTemplates.map(template => {
    const orphanedFields = listFields(template).filter(
      ({ nestedTemplateId }) => nestedTemplateId && !keptIds.has(nestedTemplateId),
    );
    const { sections, rules } = removeFields(
      template,
      orphanedFields.map(({ id }) => id),
    );
    return { ...template, rules, sections: sections.filter(({ fields }) => fields.length > 0) };
  });
  return keptTemplates.length === templates.length
    ? prunedTemplates
    : pruneTemplates(prunedTemplates);
}

export function applyBulkEdit(
  templates: ImportedTemplate[],
  selectedRows: ReviewRow[],
  editFields: BulkEdit,
): ImportedTemplate[] {
  return pruneTemplates(
    templates.map(template => {
      const fieldIds = selectedRows
        .filter(row => row.template === template)
        .map(row => row.field.id);
      return { ...template, ...editFields(template, fieldIds) };
    }),
  );
}
