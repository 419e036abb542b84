import type { ActionItem, Field, Section, Submission } from '@rondel/domain';

export type FormRow = { key: string; sectionId?: string } & (
  | { kind: 'heading'; title: string; count?: number }
  | { kind: 'field'; field: Field }
  | { kind: 'action'; action: ActionItem }
);

export function buildActionRows(actions: ActionItem[], title: string): FormRow[] {
  const rows = actions.map((action): FormRow => ({
    kind: 'action',
    key: `action:${action.id}`,
    action,
  }));
  return rows.length === 0
    ? []
    : [{ kind: 'heading', key: 'actions', title, count: rows.length }, ...rows];
}

export function buildFieldRows(sections: Section[]): FormRow[] {
  return sections.flatMap(({ id: sectionId, title, fields }): FormRow[] => [
    { kind: 'heading', key: `section:${sectionId}`, sectionId, title },
    ...fields.map((field): FormRow => ({
      kind: 'field',
      key: `field:${field.id}`,
      sectionId,
      field,
    })),
  ]);
}

/** Returns -1 for a hidden or unknown field. */
export function findFieldIndex(rows: FormRow[], fieldId: string | undefined): number {
  return rows.findIndex(row => row.kind === 'field' && row.field.id === fieldId);
}

/** Returns the first of `fieldIds` whose row is at or after `startIndex`, wrapping around at the end. */
export function findNextFieldId(
  rows: FormRow[],
  fieldIds: string[],
  startIndex: number,
): string | undefined {
  const candidateIds = new Set(fieldIds);
  return [...rows.slice(startIndex), ...rows.slice(0, startIndex)]
    .flatMap(row => (row.kind === 'field' ? row.field.id : []))
    .find(fieldId => candidateIds.has(fieldId));
}

/** Returns the field that `userId` edited last, on any phone. An edit to a child counts for its field. */
export function findLastEditedFieldId(
  submission: Submission,
  children: Submission[],
  userId: string,
): string | undefined {
  const ownEdits = Object.entries(submission.editStamps).map(([fieldId, stamp]) => ({
    fieldId,
    ...stamp,
  }));
  const childEdits = children.flatMap(({ parentFieldId, editStamps }) =>
    Object.values(editStamps).map(stamp => ({ fieldId: parentFieldId ?? undefined, ...stamp })),
  );
  const [lastEdit] = [...ownEdits, ...childEdits]
    .filter(edit => edit.authorId === userId)
    .sort((first, second) => (first.editedAt < second.editedAt ? 1 : -1));
  return lastEdit?.fieldId;
}
