import { clampOffset, fitSize } from './photoGeometry';

it('fits a portrait photo to the width of a tall viewport', () => {
  expect(fitSize({ width: 1200, height: 1600 }, { width: 300, height: 700 })).toEqual({
    width: 300,
    height: 400,
  });
});

it('stops a zoomed photo at its edge', () => {
  expect(clampOffset(-500, 900, 300)).toBe(-300);
});

it('keeps a photo that is smaller than the viewport centred', () => {
  expect(clampOffset(40, 200, 300)).toBe(0);
});
