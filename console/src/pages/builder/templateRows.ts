import type { Field, Section } from '@rondel/domain';

/** One item of a virtualised list: a section's header or footer, or one of its fields. */
export type TemplateRow = { key: string; section: Section } & (
  { kind: 'header' | 'footer' } | { kind: 'field'; field: Field; fieldIndex: number }
);

/** A field's row has the field's id as its key. */
export function listTemplateRows(sections: Section[]): TemplateRow[] {
  const rows: TemplateRow[] = [];
  for (const section of sections) {
    rows.push({ key: `header:${section.id}`, section, kind: 'header' });
    section.fields.forEach((field, fieldIndex) =>
      rows.push({ key: field.id, section, kind: 'field', field, fieldIndex }),
    );
    rows.push({ key: `footer:${section.id}`, section, kind: 'footer' });
  }
  return rows;
}
