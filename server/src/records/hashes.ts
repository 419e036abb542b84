import { getSignedContent, type Signature, type Submission } from '@rondel/domain';
import { hash } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';
import type { auditEvents } from '../database/schema/streams.js';

export type UnhashedAuditRow = Omit<typeof auditEvents.$inferSelect, 'hash'>;

/** Returns the hexadecimal SHA-256 of `value` as JSON with sorted keys, which is RFC 8785's form. */
export function hashCanonicalJson(value: object): string {
  return hash('sha256', stringify(value) ?? '');
}

export function hashSignedContent(submission: Submission): string {
  return hashCanonicalJson(getSignedContent(submission));
}

export function hashSignature(signature: Signature): string {
  return hashCanonicalJson(signature);
}

/** `previousHash` is empty for a stream's first event. */
export function hashAuditRow(row: UnhashedAuditRow, previousHash: string): string {
  return hashCanonicalJson({ previousHash, ...row });
}
