import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { hashCanonicalJson } from '../../src/records/hashes.js';

it.each([
  [{ b: 1, 10: 2, 9: 3, B: { y: null, x: [] } }, '{"10":2,"9":3,"B":{"x":[],"y":null},"b":1}'],
  [{ numbers: [1e21, 0.000001, 4.5, -0] }, '{"numbers":[1e+21,0.000001,4.5,0]}'],
  [{ text: 'é\n"\u000F😀', omitted: undefined }, '{"text":"é\\n\\"\\u000f😀"}'],
])('hashes %j in the canonical form of RFC 8785', (value, canonicalJson) => {
  expect(hashCanonicalJson(value)).toBe(hash('sha256', canonicalJson));
});
