import type { Submission } from '../records/submission.ts';

const SIGNED_PROPERTIES = [
  'id',
  'projectId',
  'templateId',
  'templateVersion',
  'nestedVersions',
  'parentSubmissionId',
  'parentFieldId',
  'itemKey',
  'answers',
  'equipmentId',
  'correctsSubmissionId',
  'correctionReason',
  'signatureId',
  'signedBy',
  'signedAt',
] as const satisfies (keyof Submission)[];

/** Returns the properties that the first signature freezes, which a form's hash covers. */
export function getSignedContent(submission: Submission): Record<string, unknown> {
  return Object.fromEntries(SIGNED_PROPERTIES.map(property => [property, submission[property]]));
}
