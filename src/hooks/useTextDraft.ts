import { useState } from 'react';
import { findTextDraft, saveTextDraft, type TextDraft } from '@/database/queries/textDrafts';
import { useWriteErrorToast } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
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
  const storedDraft = useLocalQuery({ key: ['textDraft', key], read: db => findTextDraft(db, key) }).data;
  const [edits, setEdits] = useState<Partial<TextDraft>>({});

  function updateDraft(update: Partial<TextDraft>): void {
    setEdits(current => ({ ...current, ...update }));
    database
      .runWrite(async db => saveTextDraft(db, key, { ...EMPTY_DRAFT, ...(await findTextDraft(db, key)), ...update }))
      .catch(showWriteError);
  }

  return { ...EMPTY_DRAFT, ...storedDraft, ...edits, updateDraft, clearDraft: () => updateDraft(EMPTY_DRAFT) };
}
