import { type Field, listFields, type TemplateVersion } from '@rondel/domain';

export interface VersionLayout {
  template: TemplateVersion;
  /** The version's field in each column. It is sparse where a column belongs to other versions. */
  fields: (Field | undefined)[];
}

export interface FieldColumns {
  headers: string[];
  layoutsByVersionId: Map<string, VersionLayout>;
}

/**
 * Gives each field one column across `versions`, which must be in publication order. A new field
 * therefore goes after the existing columns, wherever it stands in the form. A field whose type or
 * unit changes gets a new column, because its values are no longer comparable.
 */
export function buildFieldColumns(
  versions: TemplateVersion[],
  hasTemplatePrefix: boolean,
): FieldColumns {
  const headers: string[] = [];
  const indexesByKey = new Map<string, number>();
  const layoutsByVersionId = new Map<string, VersionLayout>();
  for (const template of versions) {
    const fields: VersionLayout['fields'] = [];
    for (const field of listFields(template).filter(({ type }) => type !== 'nested')) {
      const key = [template.templateId, field.id, field.type, field.unit].join(':');
      const index = indexesByKey.get(key) ?? headers.length;
      const label = field.unit ? `${field.label} (${field.unit})` : field.label;
      indexesByKey.set(key, index);
      headers[index] = hasTemplatePrefix ? `${template.name} / ${label}` : label;
      fields[index] = field;
    }
    layoutsByVersionId.set(template.id, { template, fields });
  }
  return { headers, layoutsByVersionId };
}
