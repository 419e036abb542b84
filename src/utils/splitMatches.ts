import { normalizeSearchText } from '@rondel/domain';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around the occurrences of `terms`, which must be normalised and not empty. */
export function splitMatches(text: string, terms: string[]): TextSegment[] {
  const characters = [...text];
  // Normalising can change a character's length, so matches are located in the normalised text.
  const normalizedText = characters.map(normalizeSearchText).join('');
  const segments: TextSegment[] = [];
  let offset = 0;
  let matchEndOffset = 0;
  for (const character of characters) {
    for (const term of terms) {
      if (normalizedText.startsWith(term, offset)) {
        matchEndOffset = Math.max(matchEndOffset, offset + term.length);
      }
    }
    const { length } = normalizeSearchText(character);
    const isMatch = offset < matchEndOffset;
    const isCombiningAccent = length === 0;
    const lastSegment = segments.at(-1);
    if (lastSegment && (lastSegment.isMatch === isMatch || isCombiningAccent)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset += length;
  }
  return segments;
}
