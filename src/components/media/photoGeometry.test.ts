import { clampOffset } from './photoGeometry';

it('stops a zoomed photo at its edge', () => {
  expect(clampOffset(-500, 900, 300)).toBe(-300);
});

it('keeps a photo that is smaller than the viewport centred', () => {
  expect(clampOffset(40, 200, 300)).toBe(0);
});
