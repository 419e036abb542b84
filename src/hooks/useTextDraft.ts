import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { findTextDraft, type TextDraft, updateTextDraft } from '@/database/queries/textDrafts';
import { useWriteErrorToast } from './useLocalMutation';
import { useSession } from './useSession';

const EMPTY_DRAFT: TextDraft = { text: '', photo: null };

export interface TextDraftState extends TextDraft {
  updateDraft: (update: Partial<TextDraft>) => void;
  clearDraft: () => void;
}

/** Text and a photo that survive leaving the screen and a restart. `key` must not change while mounted. */
export function useTextDraft(key: string): TextDraftState {
  const { database } = useSession();
  const showWriteError = useWriteErrorToast();
  const [edits, setEdits] = useState<Partial<TextDraft>>({});
  const unsavedEdits = useRef<Partial<TextDraft> | null>(null);
  const initialDraft = useQuery({
    queryKey: ['textDraft', key],
    queryFn: () => database.runRead(db => findTextDraft(db, key)),
    gcTime: 0,
  }).data;

  async function saveEdits(): Promise<void> {
    try {
      // Keystrokes that arrive during one write share the next, so writes never pile up.
      while (unsavedEdits.current) {
        const update = unsavedEdits.current;
        await database.runSilentWrite(db => updateTextDraft(db, key, update));
        if (unsavedEdits.current === update) {
          unsavedEdits.current = null;
        }
      }
    } finally {
      unsavedEdits.current = null;
    }
  }

  function updateDraft(update: Partial<TextDraft>): void {
    const isSaving = unsavedEdits.current !== null;
    unsavedEdits.current = { ...unsavedEdits.current, ...update };
    setEdits(current => ({ ...current, ...update }));
    if (!isSaving) {
      saveEdits().catch(showWriteError);
    }
  }

  return {
    ...EMPTY_DRAFT,
    ...initialDraft,
    ...edits,
    updateDraft,
    clearDraft: () => updateDraft(EMPTY_DRAFT),
  };
}
