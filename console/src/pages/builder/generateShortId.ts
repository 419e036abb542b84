/** Returns the id of a new section, field or rule. It is random, so no version reuses an old one. */
export function generateShortId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(10));
  return Array.from(bytes, byte => (byte % 36).toString(36)).join('');
}
