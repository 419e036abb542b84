import { type Field, updateFields } from '@rondel/domain';
import { useBuilder } from '../BuilderContext';

/** Returns a function that edits the field. Repeated edits of one property are one undo step. */
export function useFieldUpdate(fieldId: string): (changes: Partial<Field>) => void {
  const { editDraft } = useBuilder();
  return changes =>
    editDraft(
      draft => updateFields(draft, [fieldId], changes),
      `${fieldId}.${Object.keys(changes).join()}`,
    );
}
