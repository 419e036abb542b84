import { formatReference } from './ids.ts';

describe('formatReference', () => {
  it.each([
    ['0000000021', '0000-0011'],
    ['ffffffffff', 'ZZZZ-ZZZZ'],
  ])('encodes an id that ends in %s as %s', (suffix, expectedReference) => {
    expect(formatReference(`6f1d0c52-8a47-4b1e-9d35-c2${suffix}`)).toBe(expectedReference);
  });
});
