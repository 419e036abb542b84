import { MAX_NAME_LENGTH, normalizeSearchText, type Role } from '@rondel/domain';

export interface Invitee {
  email: string;
  displayName: string;
  /** Set when a cell of the entry names a role. */
  role: Role | undefined;
}

export interface InviteeList {
  invitees: Invitee[];
  /** The entries that hold no valid address. */
  invalidEntries: string[];
}

const ADDRESS_TOKEN_PATTERN = /(?:mailto:)?[^\s<>()[\],;:|"]+@[^\s<>()[\],;:|"]*/gi;
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;
const CELL_SEPARATOR_PATTERN = /[\t,;|<>()[\]]/;
const CELL_PADDING_PATTERN = /^[^\p{L}]+|[\s"':.\-–—]+$/gu;
const HEADER_PATTERN = /^[^@]*\b(e?-?mail|courriel)\b[^@]*$/i;

const ROLES_BY_NAME = new Map<string, Role>([
  ['operator', 'operator'],
  ['operateur', 'operator'],
  ['operatrice', 'operator'],
  ['lead', 'lead'],
  ['team lead', 'lead'],
  ["chef d'equipe", 'lead'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
  ['administrateur', 'admin'],
]);

function normalizeAddress(token: string): string {
  return token.toLowerCase().replace(/^mailto:|^'|['.]+$/g, '');
}

function findRole(cell: string): Role | undefined {
  return ROLES_BY_NAME.get(normalizeSearchText(cell));
}

function splitCells(text: string): string[] {
  return text
    .split(CELL_SEPARATOR_PATTERN)
    .map(cell => cell.replace(CELL_PADDING_PATTERN, ''))
    .filter(cell => cell !== '');
}

/** A line with several addresses comes from a mail client, which puts each name before its address. */
function splitEntries(line: string): string[] {
  const addresses = new Set(line.match(ADDRESS_TOKEN_PATTERN)?.map(normalizeAddress));
  return addresses.size > 1 ? line.replace(ADDRESS_TOKEN_PATTERN, '$&\n').split('\n') : [line];
}

/** A one-word cell is taken to be half of a name, with the other half in the next cell. */
function joinName(cells: string[]): string {
  const [first = '', second = ''] = cells.filter(cell => !findRole(cell));
  return /\s/.test(first) ? first : `${first} ${second}`.trim();
}

function deriveName(email: string): string {
  return email
    .replace(/[+@].*/, '')
    .replace(/[._]+/g, ' ')
    .replace(/\b[a-z]/g, letter => letter.toUpperCase())
    .trim();
}

function parseEntry(entry: string): Invitee | null {
  const email = normalizeAddress(entry.match(ADDRESS_TOKEN_PATTERN)?.[0] ?? '');
  if (!EMAIL_PATTERN.test(email)) {
    return null;
  }
  const [cellsBefore = [], ...rest] = entry.split(ADDRESS_TOKEN_PATTERN).map(splitCells);
  const cellsAfter = rest.flat();
  const name = joinName(cellsBefore) || joinName(cellsAfter) || deriveName(email) || email;
  // In `Admin <a@plant.test>`, the word is the mailbox's name and must not grant a role.
  const roleCells = entry.includes('<') ? cellsAfter : [...cellsBefore, ...cellsAfter];
  return {
    email,
    displayName: name.slice(0, MAX_NAME_LENGTH),
    role: roleCells.map(findRole).find(Boolean),
  };
}

/** Reads addresses pasted from a spreadsheet, a mail client or a plain list. Repeats count once. */
export function parseInvitees(text: string): InviteeList {
  const entries = text
    .trim()
    .split(/\r\n?|\n/)
    .filter((line, index) => index > 0 || !HEADER_PATTERN.test(line))
    .flatMap(splitEntries)
    .filter(entry => /[\p{L}\d]/u.test(entry));
  const inviteesByEmail = new Map<string, Invitee>();
  const invalidEntries: string[] = [];
  for (const entry of entries) {
    const invitee = parseEntry(entry);
    if (!invitee) {
      invalidEntries.push(entry.replace(/^[\s>,;]+/, '').trim());
    } else if (!inviteesByEmail.has(invitee.email)) {
      inviteesByEmail.set(invitee.email, invitee);
    }
  }
  return { invitees: [...inviteesByEmail.values()], invalidEntries };
}
