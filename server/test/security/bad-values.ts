import fc from 'fast-check';

const UUID_PATTERN = /^[0-9a-f-]{36}$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  0,
  'text',
  [],
  {},
  [null],
  [[]],
  { toString: 1 },
];

const STRINGS = [
  '',
  '   ',
  '\0',
  'a\0b',
  '\uD800',
  'a\r\nb',
  'é漢😀',
  '%_\\',
  `'"&|!:*()`,
  '..',
  '__proto__',
  'constructor',
  'a'.repeat(200),
  '\uFDFA'.repeat(200),
  'a'.repeat(5000),
  '24:00',
  '+23:59',
  'Mars/Olympus',
];

const NUMBERS = [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];

const IDS = [
  '00000000-0000-0000-0000-000000000000',
  '6F1E1C1A-9D4B-4C6E-8A57-3B2F0D7E5A19',
  'not-an-id',
];

const DATES = [
  '0000-01-01',
  '1000-01-01',
  '2027-02-30',
  '8999-12-31',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00+23:59',
  '2027-01-01T23:59:60Z',
  '8999-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59.999Z',
];

/** Returns values of the same type as `validValue`, which get past more checks than other types do. */
function listEdgeValues(validValue: unknown): unknown[] {
  if (Array.isArray(validValue)) {
    return [[], [...validValue, ...validValue]];
  }
  if (typeof validValue === 'number') {
    return NUMBERS;
  }
  if (typeof validValue !== 'string') {
    return [...STRINGS, ...NUMBERS, ...IDS, ...DATES];
  }
  if (UUID_PATTERN.test(validValue)) {
    return [...IDS, validValue.toUpperCase()];
  }
  return DATE_PATTERN.test(validValue) ? DATES : STRINGS;
}

/** Never yields a URL, so that no generated webhook can point at another host. */
export function generateBadValue(validValue: unknown) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...listEdgeValues(validValue)) },
    { weight: 2, arbitrary: fc.constantFrom(...WRONG_TYPES) },
    {
      weight: 1,
      arbitrary: fc
        .jsonValue({ maxDepth: 2 })
        .filter(value => !/http/i.test(JSON.stringify(value))),
    },
  );
}

/** Yields random bytes, or `validContent` cut short and followed by random bytes. */
export function generateBadFile(validContent: Buffer) {
  const content = fc
    .tuple(fc.oneof(fc.constant(0), fc.nat(validContent.length)), fc.uint8Array({ maxLength: 64 }))
    .map(([length, suffix]) => Buffer.concat([validContent.subarray(0, length), suffix]));
  const name = fc.constantFrom(
    'a.jpg',
    'a.pdf',
    'a.csv',
    'a.xlsx',
    'a.docx',
    '../é漢',
    'a\0.pdf',
    'a'.repeat(5000),
  );
  return fc.record({ name, content });
}
