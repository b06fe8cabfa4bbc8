import { isPale, legibleShade, textOn, tintOf } from '../../company';

export interface Palette {
  text: string;
  muted: string;
  hairline: string;
  brand: string;
  /** Text on the brand color. */
  onBrand: string;
  /** The brand color as text, on white or on the tint. */
  accent: string;
  tint: string;
}

const TEXT = '#171B22';

export function paletteFor(brand: string): Palette {
  const pale = isPale(brand);
  const tint = tintOf(brand, pale ? 0.18 : 0.07);
  return {
    text: TEXT,
    muted: '#555D6B',
    hairline: '#D9DCE1',
    brand,
    onBrand: textOn(brand),
    // Darkened far enough to read, yellow turns to mud, so a pale brand keeps to fills and rules.
    accent: pale ? TEXT : legibleShade(brand, tint),
    tint,
  };
}
