import { hasLeadRights, type Role } from '../records/people.ts';
import type { Submission } from '../records/submission.ts';
import type { TemplateContent } from '../records/template.ts';
import { isBlank } from './answers.ts';
import { summarizeChecks } from './score.ts';

/** Who asks for a permission. `userId` is null for an API key or a scheduled job. */
export interface Principal {
  userId: string | null;
  role: Role;
}

interface SubmissionWithTemplate {
  submission: Submission;
  template: TemplateContent;
}

/** True when `submission` and every form that contains it are drafts. `tree` holds those forms. */
export function isEditable(submission: Submission, tree: ReadonlyMap<string, Submission>): boolean {
  const parent = submission.parentSubmissionId ? tree.get(submission.parentSubmissionId) : null;
  return submission.status === 'draft' && (!parent || isEditable(parent, tree));
}

export function isAwaitingCountersignature(submission: Submission): boolean {
  return submission.status === 'submitted' && submission.supersededById === null;
}

export function canCountersign(submission: Submission, { userId, role }: Principal): boolean {
  return (
    isAwaitingCountersignature(submission) &&
    userId !== null &&
    userId !== submission.signedBy &&
    hasLeadRights(role)
  );
}

function hasProtectedAnswer(
  { submission, template }: SubmissionWithTemplate,
  userId: string | null,
): boolean {
  const { answers, editStamps, signedBy } = submission;
  const hasColleagueAnswer =
    (signedBy !== null && signedBy !== userId) ||
    Object.entries(editStamps).some(
      ([fieldId, stamp]) => stamp.authorId !== userId && !isBlank(answers[fieldId]),
    );
  return (
    hasColleagueAnswer ||
    summarizeChecks({ template, answers, children: [] }).failedFieldIds.length > 0
  );
}

/**
 * True for the user's own draft when it holds no failing answer and no colleague's answer.
 * `subtree` holds `submission` and all its nested forms.
 */
export function canDiscard(
  submission: Submission,
  subtree: SubmissionWithTemplate[],
  { userId }: Principal,
): boolean {
  return (
    submission.status === 'draft' &&
    submission.createdBy === userId &&
    !subtree.some(form => hasProtectedAnswer(form, userId))
  );
}
