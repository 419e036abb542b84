import { Buffer } from 'node:buffer';
import { parseExifOrientation } from './exifOrientation';

const START_OF_IMAGE = 'ffd8';
const JFIF_SEGMENT = 'ffe0 0004 0000';
const BIG_ENDIAN_EXIF_SEGMENT =
  'ffe1 001e 457869660000 4d4d002a 00000008 0001 0112 0003 00000001 00060000';

function parseHex(...parts: string[]) {
  return Uint8Array.from(Buffer.from(parts.join('').replaceAll(' ', ''), 'hex')).buffer;
}

it('reads big-endian metadata that follows another segment', () => {
  expect(
    parseExifOrientation(parseHex(START_OF_IMAGE, JFIF_SEGMENT, BIG_ENDIAN_EXIF_SEGMENT)),
  ).toBe(6);
});

it.each([
  ['a JPEG without metadata', parseHex(START_OF_IMAGE, JFIF_SEGMENT, 'ffda')],
  ['truncated metadata', parseHex(START_OF_IMAGE, BIG_ENDIAN_EXIF_SEGMENT).slice(0, 22)],
  ['a PNG', parseHex('89504e47')],
])('treats %s as upright', (_name, buffer) => {
  expect(parseExifOrientation(buffer)).toBe(1);
});
