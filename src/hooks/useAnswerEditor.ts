import type { Answers, Submission } from '@rondel/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { FormDetails } from '@/database/queries/formDetails';
import { findRecord } from '@/database/queries/records';
import {
  type AnswerEditor,
  createAnswerEditorStore,
  overlayEdits,
} from '@/stores/answerEditorStore';
import { getFormDetailsKey } from './useFormDetails';
import { useWriteErrorToast } from './useLocalMutation';
import { LOCAL_QUERY_KEY } from './useLocalQuery';
import { useSession } from './useSession';

export interface EditedAnswers {
  /** The stored answers with the user's unsaved edits over them. */
  answers: Answers;
  isSaving: boolean;
  /** The fields whose last write failed. */
  unsavedFieldIds: string[];
  editor: AnswerEditor;
}

/** `submission.id` must not change while the caller is mounted. */
export function useAnswerEditor({ id, answers: storedAnswers }: Submission): EditedAnswers {
  const { changes, database } = useSession();
  const queryClient = useQueryClient();
  const showWriteError = useWriteErrorToast();
  const [store] = useState(() =>
    createAnswerEditorStore({
      writeAnswer: async (fieldId, update, localEdit) => {
        await changes.saveAnswer(id, fieldId, update, localEdit);
        // The refetch after a commit cannot be awaited, and the old value would show until it ends.
        const submission = await database.runRead(db => findRecord(db, 'submissions', id));
        queryClient.setQueriesData<FormDetails | null>(
          { queryKey: [LOCAL_QUERY_KEY, ...getFormDetailsKey(id)] },
          details => details && submission && { ...details, submission },
        );
      },
      onRejection: showWriteError,
    }),
  );
  const { unsavedEdits, typedAnswer, editor } = useStore(store);
  const answers = useMemo(
    () => overlayEdits(storedAnswers, { unsavedEdits, typedAnswer }),
    [storedAnswers, unsavedEdits, typedAnswer],
  );
  const editedFieldIds = Object.keys(unsavedEdits);
  return {
    answers,
    isSaving: editedFieldIds.length > 0,
    unsavedFieldIds: editedFieldIds.filter(fieldId => unsavedEdits[fieldId]?.hasFailed),
    editor,
  };
}
