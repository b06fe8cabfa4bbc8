import { ENCODED_WIDTHS, MEASURED_RANGES, STEPS_PER_EM, ZERO_CODE } from './glyphWidths';

export type Face = keyof typeof ENCODED_WIDTHS;

/** A face with its letter spacing. Every width in this file is in ems. */
export interface Font {
  face: Face;
  tracking: number;
}

const SPACE = 32;
const NEWLINE = 10;
const UNKNOWN_GLYPH = 1.3;

/** First code, last code and a generous width, for scripts that print in a fallback font. */
const ESTIMATED_RANGES = [
  [0x300, 0x36f, 0], // combining accents
  [0x180, 0x6ff, 0.9], // Greek, Hebrew, Arabic and rarer Latin and Cyrillic
  [0x1e00, 0x1eff, 0.8], // Vietnamese
  [0x20a0, 0x20bf, 0.9], // currency signs
  [0x2e80, 0xd7ff, 1.1], // Chinese, Japanese, Korean
  [0xd800, 0xdbff, 1.4], // emoji: the first half of a surrogate pair carries all the width,
  [0xdc00, 0xdfff, 0], // so that a line never ends between the halves
];

const decoded: Partial<Record<Face, number[]>> = {};

function widthsOf(face: Face): number[] {
  if (!decoded[face]) {
    const widths: number[] = [];
    let position = 0;
    for (const [first, last] of MEASURED_RANGES) {
      for (let code = first; code <= last; code++) {
        widths[code] = (ENCODED_WIDTHS[face].charCodeAt(position++) - ZERO_CODE) / STEPS_PER_EM;
      }
    }
    decoded[face] = widths;
  }
  return decoded[face];
}

function estimatedWidth(code: number): number {
  const range = ESTIMATED_RANGES.find(([first, last]) => code >= first && code <= last);
  return range ? range[2] : UNKNOWN_GLYPH;
}

export function emWidth(text: string, { face, tracking }: Font): number {
  const widths = widthsOf(face);
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    width += (widths[code] ?? estimatedWidth(code)) + tracking;
  }
  return width;
}

/**
 * Breaks at spaces and line breaks, and inside a word only when it is wider than a line. An engine
 * knows more places to break and has narrower glyphs, so it needs this many lines or fewer.
 * Joined, the lines give the text back.
 */
export function wrapLines(text: string, { face, tracking }: Font, maxWidth: number): string[] {
  const widths = widthsOf(face);
  const lines: string[] = [];
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;

  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === NEWLINE) {
      lines.push(text.slice(lineStart, index + 1));
      lineStart = wordStart = index + 1;
      lineWidth = wordWidth = 0;
      continue;
    }
    const glyph = widths[code] ?? estimatedWidth(code);
    const advance = glyph + tracking;
    if (code === SPACE) {
      lineWidth += advance;
      wordStart = index + 1;
      wordWidth = 0;
      continue;
    }
    while (glyph > 0 && lineWidth + advance > maxWidth && index > lineStart) {
      if (wordStart === lineStart) {
        wordStart = index;
        wordWidth = 0;
      }
      lines.push(text.slice(lineStart, wordStart));
      lineStart = wordStart;
      lineWidth = wordWidth;
    }
    lineWidth += advance;
    wordWidth += advance;
  }
  if (lineStart < text.length) {
    lines.push(text.slice(lineStart));
  }
  return lines;
}
