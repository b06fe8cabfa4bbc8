import fc from 'fast-check';
import { formatMoney, MAX_PRICE, parseMoney, plainMoney } from '../money';
import { formatQuantity, parseQuantity, stepQuantity } from '../quantity';
import { formatRate, parseRate, parseTaxRate } from '../rate';

const SEEDED = { seed: 20270106, numRuns: 500 };

test.each([
  ['45', 4500],
  [' 45 ', 4500],
  ['45,50', 4550],
  ['45.5', 4550],
  ['45.', 4500],
  ['.5', 50],
  ['$1,250.50', 125050],
  ['1.250,50', 125050],
  ['1 250', 125000],
  ['1\u202f250,5 €', 125050],
  ['1,250', 125000],
  ['1’250.50', 125050],
  ['４５', 4500],
  ['٤٥٫٥', 4550],
  ['0', 0],
  ['0.500', 50],
  ['999,999.99', MAX_PRICE],
])('the price %j is %i cents', (text, value) => {
  expect(parseMoney(text)).toEqual({ value });
});

test.each([
  ['', /required/],
  ['-5', /negative/],
  ['$-5', /negative/],
  ['1.250', /unclear/],
  ['1000000', /at most 999,999.99/],
  ['1.2345', /2 decimals/],
  ['12,34,56', /number/],
  ['4 5', /number/],
  ['1e3', /number/],
  ['.', /number/],
  ['9'.repeat(400), /number/],
])('the price %j is refused with its cause', (text, cause) => {
  expect(parseMoney(text).error).toMatch(cause);
});

test('every way of writing an amount reads back as that amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE }),
      fc.constantFrom('$', '€', '£', ''),
      (value, symbol) => {
        const written = formatMoney(value, symbol);
        const european = written.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
        for (const text of [written, european, written.replace(/,/g, ' '), plainMoney(value)]) {
          expect(parseMoney(text)).toEqual({ value });
        }
      },
    ),
    SEEDED,
  );
});

test('a rate reads back as written, with a point or a comma', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), value => {
      expect(parseRate(formatRate(value), 'Rate')).toEqual({ value });
      expect(parseRate(`${formatRate(value).replace('.', ',')} %`, 'Rate')).toEqual({ value });
    }),
    SEEDED,
  );
});

test('a tax rate is 0 when blank and at most 30', () => {
  expect([' ', '30', '30.001'].map(text => parseTaxRate(text).value)).toEqual([
    0,
    30_000,
    undefined,
  ]);
});

test('a length reads back as written', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 19_998 }), halves => {
      expect(parseQuantity(formatQuantity(halves / 2), 'ft')).toEqual({ value: halves / 2 });
    }),
    SEEDED,
  );
});

test('only feet come in halves, and steps stop at both ends', () => {
  expect(parseQuantity('1,5', 'each').error).toMatch(/whole number/);
  expect(parseQuantity('1.25', 'ft').error).toMatch(/steps of 0.5/);
  expect(parseQuantity('10000', 'ft').error).toMatch(/at most 9,999/);
  expect([
    stepQuantity(0, 'each', -1),
    stepQuantity(1, 'ft', 1),
    stepQuantity(9999, 'job', 1),
  ]).toEqual([0, 1.5, 9999]);
});

test('a symbol made of letters stands apart from the figure', () => {
  expect(formatMoney(125050, 'CHF')).toBe('CHF\u00a01,250.50');
});
