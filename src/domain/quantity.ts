import { groupThousands } from './fixedPoint';
import type { Parsed } from './parsed';
import { parseTypedNumber } from './typedNumber';

export const UNITS = ['each', 'ft', 'circuit', 'job'] as const;
export type Unit = (typeof UNITS)[number];

const MAX_QUANTITY = 9999;

function stepOf(unit: Unit): number {
  return unit === 'ft' ? 0.5 : 1;
}

/** A quantity is whole or, for feet, a multiple of 0.5, so a double holds it exactly. */
export function parseQuantity(text: string, unit: Unit): Parsed<number> {
  const hundredths = parseTypedNumber(text, {
    label: 'Quantity',
    decimals: 2,
    max: MAX_QUANTITY * 100,
    range: `at most ${formatQuantity(MAX_QUANTITY)}`,
    hasThousands: true,
  });
  if (hundredths.error !== undefined) {
    return hundredths;
  }
  const value = hundredths.value / 100;
  if (value % stepOf(unit) === 0) {
    return { value };
  }
  return { error: unit === 'ft' ? 'Feet go in steps of 0.5.' : 'Quantity must be a whole number.' };
}

export function stepQuantity(quantity: number, unit: Unit, direction: 1 | -1): number {
  return Math.min(MAX_QUANTITY, Math.max(0, quantity + direction * stepOf(unit)));
}

/** "4", or "12.5 ft". Only a length needs its unit beside the number. */
export function formatQuantity(quantity: number, unit?: Unit): string {
  return groupThousands(String(quantity)) + (unit === 'ft' ? '\u00a0ft' : '');
}
