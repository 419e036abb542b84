import { normalizeSearchText, type User } from '@rondel/domain';

/** An `@` that starts a word, and the rest of the text after it. */
const TRAILING_MENTION_PATTERN = /(?:^|\s)@([^@\n]*)$/;

type Person = Pick<User, 'id' | 'displayName'>;

export interface TextSegment {
  text: string;
  isMention: boolean;
}

/** Returns the people with a word in their name that starts with the `@…` being typed at the end of `text`. */
export function listMentionCandidates<Member extends Person>(
  text: string,
  members: Member[],
): Member[] {
  const typedName = TRAILING_MENTION_PATTERN.exec(text)?.[1];
  if (typedName === undefined) {
    return [];
  }
  return members.filter(({ displayName }) =>
    normalizeSearchText(` ${displayName}`).includes(normalizeSearchText(` ${typedName}`)),
  );
}

export function completeMention(text: string, name: string): string {
  return `${text.slice(0, text.lastIndexOf('@'))}@${name} `;
}

/** Splits `text` around each `@name`. The longest name wins, and part of a word never matches. */
export function splitMentions(text: string, names: string[]): TextSegment[] {
  const namePatterns = names
    .filter(name => name !== '')
    .sort((first, second) => second.length - first.length)
    .map(name => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  if (namePatterns.length === 0) {
    return [{ text, isMention: false }];
  }
  return text
    .split(new RegExp(`\\B(@(?:${namePatterns.join('|')}))(?![\\w\\u00C0-\\u024F])`))
    .map((segment, index) => ({ text: segment, isMention: index % 2 === 1 }));
}

export function listMentionedUserIds(text: string, members: Person[]): string[] {
  const segments = splitMentions(
    text,
    members.map(member => member.displayName),
  );
  return members
    .filter(({ displayName }) =>
      segments.some(segment => segment.isMention && segment.text === `@${displayName}`),
    )
    .map(member => member.id);
}
