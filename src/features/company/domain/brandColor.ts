import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import type { Parser } from '../../../domain/parsed';

extend([a11y]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_CONTRAST = 4.5;

export const BRAND_SWATCHES: { name: string; hex: string }[] = [
  { name: 'Blue', hex: '#1D4ED8' },
  { name: 'Navy', hex: '#1E3A5F' },
  { name: 'Teal', hex: '#0F766E' },
  { name: 'Green', hex: '#15803D' },
  { name: 'Yellow', hex: '#FACC15' },
  { name: 'Orange', hex: '#F97316' },
  { name: 'Copper', hex: '#B45309' },
  { name: 'Red', hex: '#B91C1C' },
  { name: 'Purple', hex: '#6D28D9' },
  { name: 'Charcoal', hex: '#27272A' },
];

export const parseBrandColor: Parser<string> = text => {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
  return digits
    ? { value: colord(`#${digits}`).toHex().toUpperCase() }
    : { error: 'Brand color must be a hex value like #1D4ED8.' };
};

function isLegible(text: string, ground: string): boolean {
  return colord(text).contrast(ground) >= MIN_CONTRAST;
}

/** White where it is legible, else black: one of the two always reaches 4.5:1. */
export function textOn(hex: string): string {
  return isLegible(WHITE, hex) ? WHITE : BLACK;
}

/** The same hue, darkened just enough to be read as text on a pale ground. */
export function legibleShade(hex: string, paleGround: string): string {
  let shade = hex;
  while (!isLegible(shade, paleGround) && shade !== BLACK) {
    shade = colord(shade).darken(0.02).toHex();
  }
  return shade;
}

/** The color thinned with white; strength runs from 0 (white) to 1 (the color itself). */
export function tintOf(hex: string, strength: number): string {
  const { r, g, b } = colord(hex).toRgb();
  const thin = (channel: number): number => 255 - (255 - channel) * strength;
  return colord({ r: thin(r), g: thin(g), b: thin(b) }).toHex();
}

export function isPale(hex: string): boolean {
  return colord(hex).contrast(WHITE) < 2;
}
