import type { Condition, Field, FieldType, Section, TemplateContent } from '../records/template.ts';
import { buildDefaultCondition } from './condition-support.ts';
import { findField } from './fields.ts';

// Every edit returns a new template and reuses the field objects that it did not change.

/** The gap before `fields[index]` of a section. An `index` of `fields.length` is the section's end. */
export interface FieldPosition {
  sectionId: string;
  index: number;
}

/** Reuses each section whose fields are all unchanged, so that the builder does not redraw it. */
export function mapFields(
  template: TemplateContent,
  transformField: (field: Field) => Field,
): TemplateContent {
  const sections = template.sections.map(section => {
    const fields = section.fields.map(transformField);
    const isUnchanged = fields.every((field, index) => field === section.fields[index]);
    return isUnchanged ? section : { ...section, fields };
  });
  return { ...template, sections };
}

export function updateFields(
  template: TemplateContent,
  fieldIds: string[],
  changes: Partial<Field>,
): TemplateContent {
  const changedIds = new Set(fieldIds);
  return mapFields(template, field =>
    changedIds.has(field.id) ? { ...field, ...changes } : field,
  );
}

export function updateSection(
  template: TemplateContent,
  sectionId: string,
  changes: Partial<Section>,
): TemplateContent {
  const sections = template.sections.map(section =>
    section.id === sectionId ? { ...section, ...changes } : section,
  );
  return { ...template, sections };
}

/** Drops the settings of the previous type. Rules stay, and are reported if they no longer fit. */
export function changeFieldTypes(
  template: TemplateContent,
  fieldIds: string[],
  type: FieldType,
): TemplateContent {
  const changedIds = new Set(fieldIds);
  return mapFields(template, field => {
    const { id, label, required, helpText, visibleIf } = field;
    const isChanged = changedIds.has(id) && field.type !== type;
    return isChanged ? { id, label, type, required, helpText, visibleIf } : field;
  });
}

export function findFieldPosition(
  template: TemplateContent,
  fieldId: string,
): FieldPosition | undefined {
  return template.sections
    .map(({ id, fields }) => ({
      sectionId: id,
      index: fields.findIndex(field => field.id === fieldId),
    }))
    .find(position => position.index !== -1);
}

/** Puts `field` at `position`. A field that `template` already holds is moved there. */
export function insertField(
  template: TemplateContent,
  field: Field,
  position: FieldPosition,
): TemplateContent {
  const omitField = (fields: Field[]): Field[] => fields.filter(({ id }) => id !== field.id);
  const sections = template.sections.map(section => ({
    ...section,
    fields:
      section.id === position.sectionId
        ? [
            ...omitField(section.fields.slice(0, position.index)),
            field,
            ...omitField(section.fields.slice(position.index)),
          ]
        : omitField(section.fields),
  }));
  return { ...template, sections };
}

function insertFieldAfter(
  template: TemplateContent,
  field: Field,
  previousFieldId: string,
): TemplateContent {
  const position = findFieldPosition(template, previousFieldId);
  return position
    ? insertField(template, field, { ...position, index: position.index + 1 })
    : template;
}

/** Moves `field` one step up or down, into the adjacent section from the edge of its own. */
export function shiftField(
  template: TemplateContent,
  field: Field,
  offset: -1 | 1,
): TemplateContent {
  const position = findFieldPosition(template, field.id);
  const sectionIndex = template.sections.findIndex(({ id }) => id === position?.sectionId);
  if (position && template.sections[sectionIndex]?.fields[position.index + offset]) {
    const index = offset === 1 ? position.index + 2 : position.index - 1;
    return insertField(template, field, { ...position, index });
  }
  const adjacentSection = template.sections[sectionIndex + offset];
  if (!adjacentSection) {
    return template;
  }
  const index = offset === 1 ? 0 : adjacentSection.fields.length;
  return insertField(template, field, { sectionId: adjacentSection.id, index });
}

export function moveSection(
  template: TemplateContent,
  section: Section,
  index: number,
): TemplateContent {
  const sections = template.sections.filter(({ id }) => id !== section.id);
  sections.splice(index, 0, section);
  return { ...template, sections };
}

/** Inserts a copy of `field` after it, with copies of its rules. */
export function duplicateField(
  template: TemplateContent,
  field: Field,
  copyId: string,
): TemplateContent {
  const copiedRules = template.rules
    .filter(rule => rule.fieldId === field.id)
    .map((rule, index) => ({ ...rule, id: `${copyId}-${index}`, fieldId: copyId }));
  return {
    ...insertFieldAfter(template, { ...field, id: copyId }, field.id),
    rules: [...template.rules, ...copiedRules],
  };
}

/** Inserts a required photo field that appears when `field` has its failing answer. */
export function addPhotoFollowUp(
  template: TemplateContent,
  field: Field,
  photo: Pick<Field, 'id' | 'label'>,
): TemplateContent {
  const visibleIf = buildDefaultCondition(field);
  return insertFieldAfter(
    template,
    { ...photo, type: 'photo', required: true, visibleIf },
    field.id,
  );
}

function mapVisibility(
  template: TemplateContent,
  transformCondition: (condition: Condition) => Condition | undefined,
): TemplateContent {
  const transformItem = <Item extends Field | Section>(item: Item): Item =>
    item.visibleIf ? { ...item, visibleIf: transformCondition(item.visibleIf) } : item;
  return mapFields({ ...template, sections: template.sections.map(transformItem) }, transformItem);
}

/** Also removes the fields' rules, and the conditions that name them. */
export function removeFields(template: TemplateContent, fieldIds: string[]): TemplateContent {
  const removedIds = new Set(fieldIds);
  const sections = template.sections.map(section => ({
    ...section,
    fields: section.fields.filter(field => !removedIds.has(field.id)),
  }));
  const rules = template.rules.filter(rule => !removedIds.has(rule.fieldId));
  return mapVisibility({ ...template, sections, rules }, condition =>
    removedIds.has(condition.fieldId) ? undefined : condition,
  );
}

export function removeSection(template: TemplateContent, section: Section): TemplateContent {
  return removeFields(
    { ...template, sections: template.sections.filter(({ id }) => id !== section.id) },
    section.fields.map(field => field.id),
  );
}

/**
 * Changes the text of one option, and of the rules and conditions that name it. They keep their
 * value when another option has the previous or the new text, so they never move to that option.
 */
export function renameOption(
  template: TemplateContent,
  fieldId: string,
  optionIndex: number,
  text: string,
): TemplateContent {
  const previousOptions = findField(template, fieldId)?.options ?? [];
  const options = [...previousOptions];
  const [previousText = ''] = options.splice(optionIndex, 1, text);
  const renamed = updateFields(template, [fieldId], { options });
  if (options.includes(previousText) || previousOptions.includes(text)) {
    return renamed;
  }
  const renameValue = <Item extends Condition>(item: Item): Item =>
    item.fieldId === fieldId && item.value === previousText ? { ...item, value: text } : item;
  return mapVisibility({ ...renamed, rules: renamed.rules.map(renameValue) }, renameValue);
}
