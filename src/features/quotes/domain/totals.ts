import type { Cents } from '../../../domain/money';
import { applyRate } from '../../../domain/rate';
import type { LineItem, Pricing, QuoteContent } from './quote';

type PricedLine = Pick<LineItem, 'quantity' | 'unitPrice'>;

export interface Totals {
  subtotal: Cents;
  discount: Cents;
  tax: Cents;
  total: Cents;
  deposit: Cents;
  balance: Cents;
}

/** The product is a whole or half cent, which a double holds exactly; halves round up. */
export function lineTotal({ quantity, unitPrice }: PricedLine): Cents {
  return Math.round(quantity * unitPrice);
}

export function sumLines(lines: PricedLine[]): Cents {
  return lines.reduce((sum, line) => sum + lineTotal(line), 0);
}

function discountOn(subtotal: Cents, { discountType, discountValue }: Pricing): Cents {
  if (discountType === 'none') {
    return 0;
  }
  const asked = discountType === 'percent' ? applyRate(subtotal, discountValue) : discountValue;
  return Math.min(asked, subtotal);
}

export function totalsFrom(subtotal: Cents, pricing: Pricing): Totals {
  const discount = discountOn(subtotal, pricing);
  const tax = applyRate(subtotal - discount, pricing.taxRate);
  const total = subtotal - discount + tax;
  const deposit = applyRate(total, pricing.depositRate);
  return { subtotal, discount, tax, total, deposit, balance: total - deposit };
}

export function quoteTotals(content: Pricing & Pick<QuoteContent, 'rooms'>): Totals {
  return totalsFrom(
    content.rooms.reduce((sum, room) => sum + sumLines(room.lines), 0),
    content,
  );
}
