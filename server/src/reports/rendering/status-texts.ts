import {
  ACTION_STATUS_TONES,
  type ActionItem,
  FORM_STATE_TONES,
  formatActionStatus,
  getFormState,
  isActionOverdue,
  type Submission,
} from '@rondel/domain';
import type { Content, ContentText } from 'pdfmake/interfaces.js';
import { buildToneText, SMALL_TEXT } from './blocks.js';
import type { RenderContext } from './render-context.js';

export function buildFormStatus(
  { strings }: RenderContext,
  form: Pick<Submission, 'status' | 'supersededById'>,
): ContentText {
  const state = getFormState(form);
  return buildToneText(strings.formStatuses[state], FORM_STATE_TONES[state]);
}

export function buildActionStatus(
  { strings, locale, generatedAt }: RenderContext,
  action: Pick<ActionItem, 'status' | 'dueAt'>,
): Content {
  const overdueText = {
    ...buildToneText(strings.overdue, 'danger'),
    fontSize: SMALL_TEXT.fontSize,
  };
  return [
    buildToneText(formatActionStatus(action.status, locale), ACTION_STATUS_TONES[action.status]),
    isActionOverdue(action, generatedAt) ? overdueText : [],
  ];
}
