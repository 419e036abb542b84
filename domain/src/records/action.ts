import type { Instant } from '../time.ts';
import type { AnswerValue } from './submission.ts';
import type { FieldType } from './template.ts';

export const ACTION_STATUSES = ['open', 'in_progress', 'done', 'verified', 'reopened'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

/** A copy of the answer behind an action, readable without its form. */
export interface SourceAnswer {
  templateId: string;
  templateName: string;
  fieldLabel: string;
  fieldType: FieldType;
  unit: string | null;
  value: AnswerValue | null;
  authorId: string | null;
  /** True when the form was signed or archived without this answer. */
  differsFromForm: boolean;
  /** Absent for a rule's action, whose answer always fails. */
  isFailing?: boolean;
}

/** An action's comments and photos are its messages. */
export interface ActionItem {
  id: string;
  projectId: string;
  title: string;
  status: ActionStatus;
  assigneeId: string | null;
  dueAt: Instant;
  sourceSubmissionId: string | null;
  sourceFieldId: string | null;
  sourceAnswer: SourceAnswer | null;
  equipmentId: string | null;
  createdBy: string | null;
  createdAt: Instant;
  updatedAt: Instant;
  /** The `clientId` of the change that marked the action done. Cleared when it is reopened. */
  doneChangeId: string | null;
  doneAt: Instant | null;
  verifiedAt: Instant | null;
}
