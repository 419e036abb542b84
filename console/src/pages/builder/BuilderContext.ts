import type { NestableTemplate } from '@rondel/api-client';
import type { TemplateContent, TemplateProblem } from '@rondel/domain';
import { createContext, use } from 'react';
import type { EditDraft } from './draft/useDraftHistory';

export interface Selection {
  sectionId?: string;
  fieldId?: string;
  /** Moves the focus to the inspector's first input. */
  focusesInspector?: boolean;
}

export interface BuilderState {
  draft: TemplateContent;
  editDraft: EditDraft;
  selection: Selection;
  setSelection: (selection: Selection) => void;
  /** The problems to mark now. Unfinished content is marked only after an attempt to publish. */
  problems: TemplateProblem[];
  nestableTemplates: NestableTemplate[];
}

/** The stable functions. A memoised component takes them as props, because the context changes on every edit. */
export type BuilderCommands = Pick<BuilderState, 'editDraft' | 'setSelection'>;

export const BuilderContext = createContext<BuilderState | null>(null);

export function useBuilder(): BuilderState {
  const state = use(BuilderContext);
  if (!state) {
    throw new Error('useBuilder requires a BuilderContext provider');
  }
  return state;
}
