import type { Submission } from '../records/submission.ts';

/** What a list shows about a form, whether it comes from the phone or from the server's search. */
export interface SubmissionSummary extends Pick<
  Submission,
  | 'id'
  | 'rootSubmissionId'
  | 'status'
  | 'progress'
  | 'assigneeId'
  | 'dueAt'
  | 'signedBy'
  | 'signedAt'
  | 'correctsSubmissionId'
  | 'supersededById'
  | 'updatedAt'
> {
  projectName: string;
  templateName: string;
  /** Null on a top-level form. */
  parentTemplateName: string | null;
  equipmentTag: string | null;
  equipmentName: string | null;
}
