import { colord } from 'colord';
import fc from 'fast-check';
import {
  BRAND_SWATCHES,
  legibleShade,
  parseBrandColor,
  textOn,
  tintOf,
} from '../domain/brandColor';

const anyColor = fc.nat(0xffffff).map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);
const RUNS = { seed: 45, numRuns: 1000 };

describe('parseBrandColor', () => {
  it.each([
    ['b45309', '#B45309'],
    [' #B45309 ', '#B45309'],
    ['#abc', '#AABBCC'],
  ])('reads "%s"', (text, value) => {
    expect(parseBrandColor(text)).toEqual({ value });
  });

  it.each(['', 'blue', '#12345', '#11223344', '#GGGGGG', '#123;}'])('refuses "%s"', text => {
    expect(parseBrandColor(text).error).toMatch(/like #1D4ED8/);
  });

  it('leaves every swatch as it is', () => {
    const hexes = BRAND_SWATCHES.map(({ hex }) => hex);
    expect(hexes.map(hex => parseBrandColor(hex).value)).toEqual(hexes);
    expect(new Set(hexes).size).toBe(10);
  });
});

describe('contrast', () => {
  it('puts white on navy and black on pale yellow', () => {
    expect([textOn('#1E3A5F'), textOn('#FFFF99')]).toEqual(['#FFFFFF', '#000000']);
  });

  it('reaches 4.5:1 on any color', () => {
    fc.assert(
      fc.property(anyColor, hex => {
        expect(colord(textOn(hex)).contrast(hex)).toBeGreaterThanOrEqual(4.5);
      }),
      RUNS,
    );
  });

  it('darkens any color until it reads on its own tint', () => {
    fc.assert(
      fc.property(anyColor, hex => {
        const tint = tintOf(hex, 0.1);
        expect(colord(legibleShade(hex, tint)).contrast(tint)).toBeGreaterThanOrEqual(4.5);
      }),
      RUNS,
    );
  });

  it('leaves a color that already reads alone', () => {
    expect(legibleShade('#1D4ED8', '#FFFFFF')).toBe('#1D4ED8');
  });
});
