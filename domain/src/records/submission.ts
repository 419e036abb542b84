import type { Instant } from '../time.ts';
import type { Role } from './people.ts';

export interface Photo {
  mediaId: string;
  width: number;
  height: number;
  /** SVG path data in the photo's pixel coordinates, drawn over the unmodified image. */
  markupPaths?: string[];
}

/** The answer to a signature field: a third party's name and drawing. */
export interface SignatureAnswer {
  name: string;
  mediaId: string;
}

/** In a draft, a number field holds the typed text as a string while that text is not a number. */
export type AnswerValue = string | number | Photo[] | SignatureAnswer;

/** Keyed by field id. Unanswered fields and nested fields have no entry. */
export type Answers = Record<string, AnswerValue>;

/** Identifies the edit that wrote a draft's current value. */
export interface EditStamp {
  editId: string;
  authorId: string | null;
  editedAt: Instant;
}

export const SUBMISSION_STATUSES = ['draft', 'submitted', 'signed', 'archived'] as const;
export type SubmissionStatus = (typeof SUBMISSION_STATUSES)[number];

export interface Submission {
  id: string;
  projectId: string;
  templateId: string;
  templateVersion: number;
  /** The version of each nested template by template id, frozen when the top form is created. */
  nestedVersions: Record<string, number>;
  /** Equals `id` on a top-level form. */
  rootSubmissionId: string;
  parentSubmissionId: string | null;
  parentFieldId: string | null;
  itemKey: string | null;
  status: SubmissionStatus;
  answers: Answers;
  /** Keyed by field id. Empty once the form has a signature. */
  editStamps: Record<string, EditStamp>;
  progress: number;
  assigneeId: string | null;
  dueAt: Instant | null;
  equipmentId: string | null;
  /** Null when an API key or a schedule created the form. */
  createdBy: string | null;
  createdAt: Instant;
  updatedAt: Instant;
  /** The first signature, which locks the answers. */
  signatureId: string | null;
  signedBy: string | null;
  signedAt: Instant | null;
  /** Set at the first signature. Both counts include nested forms. */
  checkCount: number;
  passedCheckCount: number;
  /** Set at the first signature. Covers this form's own fields. */
  failedFieldIds: string[];
  correctsSubmissionId: string | null;
  correctionReason: string | null;
  /** On a top-level form: the signed correction that replaces it. */
  supersededById: string | null;
  archiveReason: string | null;
}

export const SIGNATURE_ROLES = ['signer', 'countersigner'] as const;

export interface Signature {
  /** The `clientId` of the change that made it. */
  id: string;
  projectId: string;
  submissionId: string;
  userId: string;
  /** The user's name and role at the time of signing. */
  userName: string;
  userRole: Role;
  role: (typeof SIGNATURE_ROLES)[number];
  mediaId: string;
  signedAt: Instant;
  deviceId: string;
}
