import DecimalJs from 'decimal.js';
import fc from 'fast-check';
import { MAX_PRICE } from '../../../domain/money';
import { quoteTotals } from '../domain/totals';

const Decimal = DecimalJs.clone({ precision: 60, rounding: DecimalJs.ROUND_HALF_UP });
const NO_EXTRAS = { discountType: 'none', discountValue: 0, taxRate: 0, depositRate: 0 };

/** The specification's formulas, in decimal dollars. */
function exactTotals({ rooms, discountType, discountValue, taxRate, depositRate }) {
  const dollars = cents => new Decimal(cents).div(100);
  const share = (amount, rate) => amount.times(new Decimal(rate).div(1000)).div(100).toDP(2);
  const subtotal = rooms
    .flatMap(room => room.lines)
    .reduce(
      (sum, line) => sum.plus(dollars(line.unitPrice).times(line.quantity).toDP(2)),
      dollars(0),
    );
  const asked = {
    none: 0,
    amount: dollars(discountValue),
    percent: share(subtotal, discountValue),
  };
  const discount = Decimal.min(asked[discountType], subtotal);
  const tax = share(subtotal.minus(discount), taxRate);
  const total = subtotal.minus(discount).plus(tax);
  const deposit = share(total, depositRate);
  const all = { subtotal, discount, tax, total, deposit, balance: total.minus(deposit) };
  return Object.fromEntries(
    Object.entries(all).map(([name, amount]) => [name, amount.times(100).toNumber()]),
  );
}

test('totals equal exact decimal arithmetic', () => {
  const line = fc.record({
    quantity: fc.nat(19_998).map(halves => halves / 2),
    unitPrice: fc.oneof(fc.nat(20_000), fc.nat(MAX_PRICE)),
  });
  const quotes = fc.record({
    rooms: fc.array(fc.record({ lines: fc.array(line, { maxLength: 6 }) }), { maxLength: 4 }),
    discountType: fc.constantFrom('none', 'amount', 'percent'),
    discountValue: fc.nat(100_000),
    taxRate: fc.nat(30_000),
    depositRate: fc.nat(100_000),
  });
  fc.assert(
    fc.property(quotes, quote => {
      expect(quoteTotals(quote)).toEqual(exactTotals(quote));
    }),
    { seed: 20270106, numRuns: 1000 },
  );
});

test('the largest quote allowed is still exact', () => {
  const lines = Array(5000).fill({ quantity: 9999, unitPrice: MAX_PRICE });
  const quote = { ...NO_EXTRAS, rooms: [{ lines }], taxRate: 29_999, depositRate: 33_333 };
  expect(quoteTotals(quote)).toEqual(exactTotals(quote));
});

test('half a cent of tax rounds up', () => {
  const rooms = [{ lines: [{ quantity: 1, unitPrice: 14_000 }] }];
  expect(quoteTotals({ ...NO_EXTRAS, rooms, taxRate: 9975 })).toMatchObject({
    tax: 1397,
    total: 15_397,
  });
});
