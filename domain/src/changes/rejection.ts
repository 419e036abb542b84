export const REJECTION_CODES = [
  'invalid_change',
  'record_not_found',
  'no_access',
  'forbidden',
  'submission_locked',
  'submission_incomplete',
  'signature_changed',
  'media_pending',
  'too_many_items',
  'invalid_transition',
  'action_changed',
  'reason_required',
  'assignee_not_member',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

/** The HTTP status of a push in which no change applied, by its first rejection. */
const REJECTION_HTTP_STATUSES: Record<RejectionCode, number> = {
  invalid_change: 400,
  no_access: 403,
  forbidden: 403,
  record_not_found: 404,
  submission_locked: 409,
  signature_changed: 409,
  media_pending: 409,
  invalid_transition: 409,
  action_changed: 409,
  submission_incomplete: 422,
  too_many_items: 422,
  reason_required: 422,
  assignee_not_member: 422,
};

export interface ChangeOutcome {
  clientId: string;
  status: 'applied' | 'rejected';
  /** Set when `status` is `rejected`. */
  code?: RejectionCode;
}

/** Thrown by a handler. Records that the handler wrote before throwing are kept. */
export class ChangeRejection extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode) {
    super(`Change rejected: code=${code}`);
    this.code = code;
  }
}

export function getPushHttpStatus(outcomes: ChangeOutcome[]): number {
  const firstCode = outcomes[0]?.code;
  const isAnyApplied = outcomes.some(outcome => outcome.status === 'applied');
  return isAnyApplied || !firstCode ? 200 : REJECTION_HTTP_STATUSES[firstCode];
}
