import { groupThousands } from './fixedPoint';
import { LIMITS } from './limits';
import type { Parsed, Parser } from './parsed';

// Letters whose stroke or ligature Unicode does not split off as an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
  '‘': "'",
};

/** The form in which text is searched: lower case, no accents, single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı’‘]/g, letter => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 room", "1,200 rooms". */
export function countOf(count: number, noun: string): string {
  return `${groupThousands(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}

function withinLength(text: string, label: string, max: number): Parsed<string> {
  const length = text.length > max ? Array.from(text).length : text.length;
  return length > max
    ? { error: `${label} can have at most ${countOf(max, 'character')}.` }
    : { value: text };
}

export function optionalLine(label: string, max: number = LIMITS.nameLength): Parser<string> {
  return text => withinLength(text.replace(/\s+/g, ' ').trim(), label, max);
}

export function requiredLine(label: string, max?: number): Parser<string> {
  const parse = optionalLine(label, max);
  return text => (text.trim() === '' ? { error: `${label} is required.` } : parse(text));
}

/** Keeps line breaks. */
export function longText(label: string, max: number = LIMITS.longTextLength): Parser<string> {
  return text => withinLength(text.replace(/\r\n?/g, '\n').trim(), label, max);
}

export const parseAddress: Parser<string> = longText('Address', LIMITS.nameLength);

export const parseEmail: Parser<string> = text => {
  const line = optionalLine('E-mail')(text);
  return !line.value || /^[^\s@,;]+@[^\s@,;]+\.[^\s@,;]+$/.test(line.value)
    ? line
    : { error: 'E-mail must look like name@example.com.' };
};
