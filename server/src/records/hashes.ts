import { getSignedContent, type Signature, type Submission } from '@rondel/domain';
import canonicalize from 'canonicalize';
import { hash } from 'node:crypto';
import type { auditEvents } from '../database/schema/streams.js';

export type UnhashedAuditRow = Omit<typeof auditEvents.$inferSelect, 'hash'>;

/** Returns the hexadecimal SHA-256 of the RFC 8785 canonical JSON of `value`. */
function hashCanonicalJson(value: object): string {
  return hash('sha256', canonicalize(value) ?? '');
}

export function hashSignedContent(submission: Submission): string {
  return hashCanonicalJson(getSignedContent(submission));
}

export function hashSignature(signature: Signature): string {
  return hashCanonicalJson(signature);
}

/** `previousHash` is empty for a stream's first event. */
export function hashAuditRow(row: UnhashedAuditRow, previousHash: string): string {
  return hashCanonicalJson({ ...row, previousHash });
}
