import { type Answers, type AnswerValue, ChangeRejection } from '@rondel/domain';
import { createStore, type StoreApi } from 'zustand';
import type { AnswerUpdate, LocalEdit } from '@/services/changes/ChangeWriter';
import { logError } from '@/utils/logError';

interface UnsavedEdit {
  update: AnswerUpdate;
  /** Stays true until a later write to the same field succeeds. */
  hasFailed: boolean;
}

/** Each promise resolves once the write has succeeded or its failure is in the state. */
export interface AnswerEditor {
  /** A function `update` must be idempotent: it is applied again until its write has succeeded. */
  setAnswer: (fieldId: string, update: AnswerUpdate) => Promise<void>;
  /** Like `setAnswer`, and the value stays on screen through a sync until `finishTyping`. */
  typeAnswer: (fieldId: string, value: AnswerValue | null) => Promise<void>;
  finishTyping: (fieldId: string) => void;
  retryFailedEdits: () => Promise<void>;
}

export interface AnswerEditorState {
  /** Keyed by field id. */
  unsavedEdits: Record<string, UnsavedEdit>;
  typedAnswer: { fieldId: string; value: AnswerValue | null } | null;
  editor: AnswerEditor;
}

interface AnswerEditorOptions {
  /** Resolves once the stored answers that the screen reads include `update`. */
  writeAnswer: (fieldId: string, update: AnswerUpdate, localEdit: LocalEdit) => Promise<void>;
  onRejection: (rejection: ChangeRejection) => void;
}

function applyUpdate(update: AnswerUpdate, storedValue: AnswerValue | null): AnswerValue | null {
  return typeof update === 'function' ? update(storedValue) : update;
}

/** Returns `storedAnswers` as the screen shows them. */
export function overlayEdits(
  storedAnswers: Answers,
  { unsavedEdits, typedAnswer }: Omit<AnswerEditorState, 'editor'>,
): Answers {
  const answers = { ...storedAnswers };
  const shownValues = Object.entries(unsavedEdits).map(([fieldId, { update }]) => ({
    fieldId,
    value: applyUpdate(update, storedAnswers[fieldId] ?? null),
  }));
  for (const { fieldId, value } of typedAnswer ? [...shownValues, typedAnswer] : shownValues) {
    if (value === null) {
      delete answers[fieldId];
    } else {
      answers[fieldId] = value;
    }
  }
  return answers;
}

/** Holds one form's edits from the tap until the database has them, and those that it refused. */
export function createAnswerEditorStore({
  writeAnswer,
  onRejection,
}: AnswerEditorOptions): StoreApi<AnswerEditorState> {
  return createStore((set, get) => {
    function putEdit(fieldId: string, edit: UnsavedEdit | null): void {
      const { [fieldId]: replacedEdit, ...otherEdits } = get().unsavedEdits;
      set({ unsavedEdits: edit ? { ...otherEdits, [fieldId]: edit } : otherEdits });
    }

    async function writeEdit(fieldId: string, edit: UnsavedEdit, isTyping: boolean): Promise<void> {
      putEdit(fieldId, edit);
      let failedEdit: UnsavedEdit | null = null;
      try {
        await writeAnswer(fieldId, edit.update, { isTyping });
      } catch (error) {
        if (error instanceof ChangeRejection) {
          onRejection(error);
        } else {
          logError(error);
          failedEdit = { ...edit, hasFailed: true };
        }
      }
      if (get().unsavedEdits[fieldId] === edit) {
        putEdit(fieldId, failedEdit);
      }
    }

    /** The new edit includes the field's unsaved one, so a photo whose write failed is not dropped. */
    function buildEdit(fieldId: string, update: AnswerUpdate): UnsavedEdit {
      const previousEdit = get().unsavedEdits[fieldId];
      return {
        update:
          previousEdit && typeof update === 'function'
            ? storedValue => update(applyUpdate(previousEdit.update, storedValue))
            : update,
        hasFailed: previousEdit?.hasFailed ?? false,
      };
    }

    const editor: AnswerEditor = {
      setAnswer: (fieldId, update) => {
        editor.finishTyping(fieldId);
        return writeEdit(fieldId, buildEdit(fieldId, update), false);
      },
      typeAnswer: (fieldId, value) => {
        set({ typedAnswer: { fieldId, value } });
        return writeEdit(fieldId, buildEdit(fieldId, value), true);
      },
      finishTyping: fieldId => {
        if (get().typedAnswer?.fieldId === fieldId) {
          set({ typedAnswer: null });
        }
      },
      retryFailedEdits: async () => {
        await Promise.all(
          Object.entries(get().unsavedEdits)
            .filter(([, edit]) => edit.hasFailed)
            .map(([fieldId, edit]) => writeEdit(fieldId, { ...edit }, false)),
        );
      },
    };
    return { unsavedEdits: {}, typedAnswer: null, editor };
  });
}
