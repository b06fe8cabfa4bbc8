import type { Parsed } from './parsed';

export interface NumberRules {
  /** Starts each message: "Price". */
  label: string;
  decimals: number;
  /** In 10^-decimals units, like the result. */
  max: number;
  range: string;
  /** Rates never reach 1,000, so "8,875" is a fraction there. */
  hasThousands: boolean;
}

const LONGEST_NUMBER = 40;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const POINT_OR_THOUSANDS = /^([1-9]\d{0,2})\.(\d{3})$/;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function splitDigits(text: string, hasThousands: boolean): [string, string] | undefined {
  const grouped = hasThousands ? GROUPED.exec(text) : null;
  if (grouped) {
    return [grouped[1].replace(/\D/g, ''), grouped[3] ?? ''];
  }
  const plain = /\d/.test(text) ? PLAIN.exec(text) : null;
  return plain ? [plain[1], plain[2] ?? ''] : undefined;
}

/** Reads a number as people type it into a whole count of 10^-decimals units. It never guesses. */
export function parseTypedNumber(typed: string, rules: NumberRules): Parsed<number> {
  const { label, decimals } = rules;
  const text = tidy(typed);
  if (text === '') {
    return { error: `${label} is required.` };
  }
  if (/^[-−–]/.test(text)) {
    return { error: `${label} cannot be negative.` };
  }
  const unclear = rules.hasThousands ? POINT_OR_THOUSANDS.exec(text) : null;
  if (unclear) {
    const [, whole, rest] = unclear;
    return { error: `${label} is unclear. Type ${whole}${rest}, or use fewer decimals.` };
  }
  const digits = text.length <= LONGEST_NUMBER && splitDigits(text, rules.hasThousands);
  if (!digits) {
    return { error: `${label} must be a number.` };
  }
  const fraction = digits[1].replace(/0+$/, '');
  if (fraction.length > decimals) {
    const allowed =
      decimals === 0 ? 'must be a whole number' : `takes at most ${decimals} decimals`;
    return { error: `${label} ${allowed}.` };
  }
  const value = Number(digits[0] + fraction.padEnd(decimals, '0'));
  return value > rules.max ? { error: `${label} must be ${rules.range}.` } : { value };
}
