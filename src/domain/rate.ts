import { fixedPointText } from './fixedPoint';
import type { Cents } from './money';
import { blankAs, type Parsed } from './parsed';
import { parseTypedNumber } from './typedNumber';

/** A percentage in whole thousandths: 8.875% is 8875. */
export type Rate = number;

export const HUNDRED_PERCENT: Rate = 100_000;

export function parseRate(text: string, label: string, maxPercent = 100): Parsed<Rate> {
  return parseTypedNumber(text.replace(/%\s*$/, ''), {
    label,
    decimals: 3,
    max: maxPercent * 1000,
    range: `between 0 and ${maxPercent}`,
    hasThousands: false,
  });
}

export const parseTaxRate = blankAs(0, text => parseRate(text, 'Tax rate', 30));

/** "8.875" or "8", without the percent sign. */
export function formatRate(rate: Rate): string {
  return fixedPointText(rate, 3).replace(/\.?0+$/, '');
}

/** Rounds half up. BigInt, because the largest quote times a rate passes 2^53. */
export function applyRate(amount: Cents, rate: Rate): Cents {
  const whole = BigInt(HUNDRED_PERCENT);
  return Number((BigInt(amount) * BigInt(rate) + whole / BigInt(2)) / whole);
}

/** What an optional rate's field starts with: nothing for 0. */
export function rateFieldText(rate: Rate): string {
  return rate === 0 ? '' : formatRate(rate);
}
