import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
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
  const initialDraft = useQuery({
    queryKey: ['textDraft', key],
    queryFn: () => database.runRead(db => findTextDraft(db, key)),
    gcTime: 0,
  }).data;

  function updateDraft(update: Partial<TextDraft>): void {
    setEdits(current => ({ ...current, ...update }));
    database.runWrite(db => updateTextDraft(db, key, update)).catch(showWriteError);
  }

  return {
    ...EMPTY_DRAFT,
    ...initialDraft,
    ...edits,
    updateDraft,
    clearDraft: () => updateDraft(EMPTY_DRAFT),
  };
}
