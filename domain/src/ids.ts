import type { Submission } from './records/submission.ts';

/** Returns the UUID v5 of `name` in `ID_NAMESPACE`. Each program supplies the implementation. */
export type DeriveId = (name: string) => string;

export const ID_NAMESPACE = '6f1d0c52-8a47-4b1e-9d35-c27e5b90a4f8';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Encodes the last 40 bits of `submissionId` as eight characters, for example `7K3Q-9DXA`. */
export function formatReference(submissionId: string): string {
  const digits = parseInt(submissionId.slice(-10), 16).toString(32).padStart(8, '0');
  const characters = [...digits].map(digit => CROCKFORD_ALPHABET[parseInt(digit, 32)]).join('');
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}

/** Returns the lowest and highest last ten id characters whose reference starts with `prefix`. */
export function getReferenceIdRange(prefix: string): [lowest: string, highest: string] {
  const digits = [...prefix].map(character => CROCKFORD_ALPHABET.indexOf(character).toString(32));
  const formatBound = (paddingDigit: string): string =>
    parseInt(digits.join('').padEnd(8, paddingDigit), 32).toString(16).padStart(10, '0');
  return [formatBound('0'), formatBound('v')];
}

export function getTemplateVersionId(templateId: string, version: number): string {
  return `${templateId}:${version}`;
}

/** Returns the id of the template version that `form` was created on. */
export function getFormVersionId(form: Pick<Submission, 'templateId' | 'templateVersion'>): string {
  return getTemplateVersionId(form.templateId, form.templateVersion);
}

export interface NestedPosition {
  parentSubmissionId: string;
  parentFieldId: string;
  /** Distinguishes the items of a repeating field. Empty for a field that does not repeat. */
  itemKey: string;
}

export function deriveNestedSubmissionId(deriveId: DeriveId, position: NestedPosition): string {
  const { parentSubmissionId, parentFieldId, itemKey } = position;
  return deriveId(`submission:${parentSubmissionId}:${parentFieldId}:${itemKey}`);
}

export function deriveActionId(deriveId: DeriveId, submissionId: string, ruleId: string): string {
  return deriveId(`action:${submissionId}:${ruleId}`);
}
