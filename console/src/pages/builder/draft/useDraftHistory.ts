import type { TemplateContent } from '@rondel/domain';
import { useCallback, useState } from 'react';

const MAX_UNDO_COUNT = 200;

/** Consecutive edits with the same `mergeKey`, such as typing in one input, are one undo step. */
export type EditDraft = (
  applyEdit: (draft: TemplateContent) => TemplateContent,
  mergeKey?: string,
) => void;

export interface DraftHistory {
  draft: TemplateContent;
  editDraft: EditDraft;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** The top of each stack is its first element. */
interface HistoryState {
  draft: TemplateContent;
  undoStack: TemplateContent[];
  redoStack: TemplateContent[];
  mergeKey?: string;
}

function pushDraft(state: HistoryState, draft: TemplateContent, mergeKey?: string): HistoryState {
  if (draft === state.draft) {
    return state;
  }
  const isMerged = mergeKey !== undefined && mergeKey === state.mergeKey;
  const undoStack = isMerged ? state.undoStack : [state.draft, ...state.undoStack];
  return { draft, undoStack: undoStack.slice(0, MAX_UNDO_COUNT), redoStack: [], mergeKey };
}

function applyUndo(state: HistoryState): HistoryState {
  const [draft, ...undoStack] = state.undoStack;
  return draft ? { draft, undoStack, redoStack: [state.draft, ...state.redoStack] } : state;
}

function applyRedo(state: HistoryState): HistoryState {
  const [draft, ...redoStack] = state.redoStack;
  return draft ? { draft, undoStack: [state.draft, ...state.undoStack], redoStack } : state;
}

/** When `initialDraft` holds recovered edits, the first undo returns to `savedDraft`. */
export function useDraftHistory(
  savedDraft: TemplateContent,
  initialDraft: TemplateContent,
): DraftHistory {
  const [state, setState] = useState(() =>
    pushDraft({ draft: savedDraft, undoStack: [], redoStack: [] }, initialDraft),
  );
  const editDraft = useCallback<EditDraft>(
    (applyEdit, mergeKey) =>
      setState(current => pushDraft(current, applyEdit(current.draft), mergeKey)),
    [],
  );
  return {
    draft: state.draft,
    editDraft,
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0,
    undoEdit: () => setState(applyUndo),
    redoEdit: () => setState(applyRedo),
  };
}
