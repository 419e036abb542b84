import { fitSize } from './geometry.ts';

it('fits a portrait photo to the width of a tall viewport', () => {
  expect(fitSize({ width: 1200, height: 1600 }, { width: 300, height: 700 })).toEqual({
    width: 300,
    height: 400,
  });
});
