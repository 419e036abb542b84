import { calculateContrast, ensureContrast } from './color.ts';

describe('ensureContrast', () => {
  it('keeps a colour that is readable', () => {
    expect(ensureContrast('#B20000', '#FFFFFF')).toBe('#B20000');
  });

  it.each([
    ['#FFFF00', '#FFFFFF'],
    ['#000080', '#111111'],
  ])('makes %s readable on %s', (color, background) => {
    expect(calculateContrast(ensureContrast(color, background), background)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
