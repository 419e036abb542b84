import { listRuleMatches } from '../../actions/rules.ts';
import type { AuthoredValue } from '../../forms/merge.ts';
import type { Answers, Submission } from '../../records/submission.ts';
import {
  getSubmissionTarget,
  type HandlerContext,
  listLeadIds,
  notifyUsers,
} from '../handler-context.ts';
import { createRuleAction } from './rule-actions.ts';
import { addSubmissionEvent } from './submission-writes.ts';

export interface ExcludedAnswer extends AuthoredValue {
  fieldId: string;
}

/**
 * Keeps answers that the locked `submission` does not hold: they go to History, still run their
 * action rules, and their authors and the leads are notified.
 */
export function recordExcludedAnswers(
  context: HandlerContext,
  submission: Submission,
  excludedAnswers: ExcludedAnswer[],
): void {
  if (excludedAnswers.length === 0) {
    return;
  }
  addSubmissionEvent(context, submission, 'answers_excluded', {
    changes: excludedAnswers.map(({ fieldId, value, authorId }) => ({
      field: fieldId,
      oldValue: value,
      oldAuthorId: authorId,
      newValue: submission.answers[fieldId] ?? null,
      newAuthorId: submission.signedBy,
    })),
  });

  // Visibility is evaluated as the authors saw it, with their answers in place.
  const answers: Answers = { ...submission.answers };
  const authorIdsByFieldId = new Map<string, string | null>();
  for (const { fieldId, value, authorId } of excludedAnswers) {
    answers[fieldId] = value ?? '';
    authorIdsByFieldId.set(fieldId, authorId);
  }
  for (const match of listRuleMatches(context.records.getTemplate(submission), answers)) {
    const authorId = authorIdsByFieldId.get(match.field.id);
    if (authorId !== undefined) {
      createRuleAction(context, submission, match, { authorId, differsFromForm: true });
    }
  }

  const recipientIds = [...authorIdsByFieldId.values(), ...listLeadIds(context)];
  notifyUsers(context, recipientIds, 'conflict', getSubmissionTarget(context, submission));
}
