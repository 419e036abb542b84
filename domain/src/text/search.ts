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

/** A shorter prefix would match ordinary words by chance. */
const REFERENCE_PREFIX_PATTERN = /^[0-9A-HJKMNP-TV-Z]{4,8}$/;

/** A form matches by its reference, or when each term is in its template's name or its equipment. */
export interface SearchCriteria {
  terms: string[];
  referencePrefix: string | null;
}

export function splitSearchTerms(text: string): string[] {
  return [...new Set(normalizeSearchText(text).split(/\s+/))].filter(term => term !== '');
}

export function parseSearchCriteria(text: string): SearchCriteria {
  const reference = normalizeReference(text);
  return {
    terms: splitSearchTerms(text),
    referencePrefix: REFERENCE_PREFIX_PATTERN.test(reference) ? reference : null,
  };
}

/** Keeps the items whose text contains every word of `searchText`, ignoring case and accents. */
export function filterBySearchText<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const terms = splitSearchTerms(searchText);
  return items.filter(item => {
    const text = normalizeSearchText(getText(item));
    return terms.every(term => text.includes(term));
  });
}
