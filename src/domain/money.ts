import { fixedPointText, groupThousands } from './fixedPoint';
import type { Parsed } from './parsed';
import { parseTypedNumber } from './typedNumber';

/** A whole, non-negative number of cents. */
export type Cents = number;

export const MAX_PRICE: Cents = 99_999_999;

const CURRENCY_SIGN = /^\s*[$£¥€\u20a0-\u20bf]|[$£¥€\u20a0-\u20bf]\s*$/;

export function parseMoney(text: string, label = 'Price'): Parsed<Cents> {
  return parseTypedNumber(text.replace(CURRENCY_SIGN, ''), {
    label,
    decimals: 2,
    max: MAX_PRICE,
    range: `at most ${formatMoney(MAX_PRICE, '')}`,
    hasThousands: true,
  });
}

/** "1250.50": for input fields and the CSV. */
export function plainMoney(amount: Cents): string {
  return fixedPointText(amount, 2);
}

/** "$1,250.50". A symbol that ends in a letter, like "CHF", is followed by a no-break space. */
export function formatMoney(amount: Cents, symbol: string): string {
  const gap = /[a-z\u00c0-\u052f]\.?$/i.test(symbol) ? '\u00a0' : '';
  return symbol + gap + groupThousands(plainMoney(amount));
}
