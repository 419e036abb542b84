import { buildArrowPath, buildFreehandPath, isDot } from './strokePaths';

function buildPoints(...coordinates: [number, number][]) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

const LONG_STROKE = Array.from({ length: 3001 }, (_, index) => ({ x: 1000 + index / 5, y: 1200 }));

it('curves a stroke through the midpoints of its points', () => {
  expect(buildFreehandPath(buildPoints([0, 0], [10.2, 0], [10, 20]))).toBe(
    'M0 0Q0 0 5 0Q10 0 10 10L10 20',
  );
});

it('draws one point as a dot', () => {
  expect(isDot(buildFreehandPath(buildPoints([5, 5]))!)).toBe(true);
});

it('keeps a long stroke within 10,000 characters', () => {
  expect(buildFreehandPath(LONG_STROKE)?.length).toBeLessThanOrEqual(10_000);
});

it('keeps both ends of a downsampled stroke', () => {
  expect(buildFreehandPath(LONG_STROKE)).toMatch(/^M1000 1200Q.*L1600 1200$/);
});

it('points an arrow from the first point to the last', () => {
  expect(buildArrowPath(buildPoints([0, 50], [30, 90], [100, 50]), 20)).toBe(
    'M0 50L100 50M83 40L100 50L83 60',
  );
});

it('draws no arrow shorter than its head', () => {
  expect(buildArrowPath(buildPoints([0, 0], [19, 0]), 20)).toBeNull();
});
