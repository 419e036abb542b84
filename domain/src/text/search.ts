/** Removes case and accents, so that `CONTRÔLE` and `controle` compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'");
}

/** Converts a typed reference to its Crockford base-32 characters, without the hyphen. */
export function normalizeReference(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}
