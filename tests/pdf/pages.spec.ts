import { expect } from '@playwright/test';
import { LIMITS } from '../../src/domain/limits';
import { MAX_PRICE } from '../../src/domain/money';
import { LAYOUTS, PAPERS } from '../../src/features/company/domain/branding';
import { LOGO_SHAPES, withDrawnLogo } from '../../tools/print/check/drawnLogo';
import { plainLine, plainQuote, plainRoom, roomsOf } from '../../tools/print/check/plainQuote';
import { ENGINES } from '../../tools/print/engine';
import { test } from './printing';

const SEED = 20_270_310;
const RANDOM_QUOTES = 24;
const [SQUARE_LOGO] = LOGO_SHAPES;

const pricedRooms = [
  plainRoom('Studio', [
    plainLine('Track head', { quantity: 3, unitPrice: 6217 }),
    plainLine('Floor box', { quantity: 2, unitPrice: 30_941 }),
  ]),
  plainRoom('Porch', [
    plainLine('Lantern', { quantity: 2, unitPrice: 11_873 }),
    plainLine('Photocell', { quantity: 4, unitPrice: 2309 }),
  ]),
];
const LINE_PRICES = ['62.17', '186.51', '309.41', '618.82', '118.73', '237.46', '23.09', '92.36'];
const ROOM_TOTALS = ['805.33', '329.82'];
const SUBTOTAL_AND_TAX = ['1,135.15', '90.81'];

for (const engine of ENGINES) {
  test.describe(engine, () => {
    test('random quotes keep the page rules', async ({ inspector, printerFor }) => {
      const faults: string[] = [];
      let longest = 0;
      const printer = await printerFor(engine);
      for await (const quote of inspector.inspectRandomQuotes(printer, SEED, RANDOM_QUOTES)) {
        faults.push(...quote.faults.map(fault => `quote ${quote.index}: ${fault}`));
        longest = Math.max(longest, quote.pages.length);
      }
      expect(faults).toEqual([]);
      expect(longest).toBeGreaterThan(3);
    });

    for (const layout of LAYOUTS) {
      test(`${layout} fits ten lines on one page`, async ({ inspector, printerFor }) => {
        for (const paper of PAPERS) {
          const quote = plainQuote({ rooms: roomsOf([3, 3, 2, 2]) }, { layout, paper });
          const source = await withDrawnLogo(quote, SQUARE_LOGO);
          const { pages, faults } = await inspector.inspect(await printerFor(engine), source);
          expect({ pages: pages.length, faults }).toEqual({ pages: 1, faults: [] });
        }
      });

      test(`${layout} stretches no logo`, async ({ inspector, printerFor }) => {
        for (const shape of LOGO_SHAPES) {
          for (const hasLogoBacking of [false, true]) {
            const source = await withDrawnLogo(plainQuote({}, { layout, hasLogoBacking }), shape);
            const { faults } = await inspector.inspect(await printerFor(engine), source);
            expect(faults, JSON.stringify({ shape, hasLogoBacking })).toEqual([]);
          }
        }
      });

      test(`${layout} holds the longest text and figures`, async ({ inspector, printerFor }) => {
        const wide = 'W'.repeat(LIMITS.nameLength);
        const tall = 'a\n'.repeat(LIMITS.nameLength / 2).trim();
        const dearest = { quantity: 9999, unitPrice: MAX_PRICE, note: tall };
        const lines = ['M', 'Q', 'Ж'].map(c => plainLine(c.repeat(LIMITS.nameLength), dearest));
        const source = plainQuote(
          {
            customerName: wide,
            jobAddress: tall,
            rooms: [plainRoom('H'.repeat(LIMITS.roomNameLength), lines)],
            terms: 'm'.repeat(LIMITS.longTextLength),
            depositRate: 33_333,
          },
          { layout, name: wide, addressLines: tall.split('\n'), currencySymbol: 'WWWW' },
        );
        const { faults } = await inspector.inspect(await printerFor(engine), source);
        expect(faults).toEqual([]);
      });

      test(`${layout} keeps hidden prices out of the file`, async ({ inspector, printerFor }) => {
        const all = [...LINE_PRICES, ...ROOM_TOTALS, ...SUBTOTAL_AND_TAX];
        const shownBy = { lines: all, rooms: [...ROOM_TOTALS, ...SUBTOTAL_AND_TAX], total: [] };
        for (const priceDetail of ['lines', 'rooms', 'total'] as const) {
          // Long terms bring in the summary by room.
          const content = { priceDetail, rooms: pricedRooms, terms: 'A clause.\n'.repeat(70) };
          const source = plainQuote(content, { layout });
          const { pages, html, faults } = await inspector.inspect(await printerFor(engine), source);
          const text = pages.map(page => page.text).join('');
          expect(faults).toEqual([]);
          expect(all.filter(price => text.includes(price))).toEqual(shownBy[priceDetail]);
          expect(all.filter(price => html.includes(price))).toEqual(shownBy[priceDetail]);
        }
      });
    }

    test('Chinese, Arabic and Cyrillic names print as text', async ({ inspector, printerFor }) => {
      const names = { customerName: '王小明', jobAddress: 'Київ', scope: 'سمير' };
      const { pages } = await inspector.inspect(await printerFor(engine), plainQuote(names));
      const letters = Array.from(Object.values(names).join('').toLowerCase());
      expect(letters.filter(letter => !pages[0].text.includes(letter))).toEqual([]);
    });

    test('the checks notice a page that overflows', async ({ inspector, printerFor }) => {
      const printer = await printerFor(engine);
      const tallRows = '<style>.row{padding-bottom:60px}</style></head>';
      const { faults } = await inspector.inspect(
        {
          ...printer,
          print: (html, size) => printer.print(html.replace('</head>', tallRows), size),
        },
        plainQuote({ rooms: roomsOf([40]) }),
      );
      expect(faults.join('\n')).toMatch(/not the predicted 2[^]*lacks the heading/);
    });
  });
}

test('four pages with a logo stay under 150 KB', async ({ inspector, printerFor }) => {
  for (const layout of LAYOUTS) {
    const rooms = roomsOf(Array(layout === 'compact' ? 9 : 6).fill(14));
    const source = await withDrawnLogo(plainQuote({ rooms }, { layout }), SQUARE_LOGO);
    const { pages, pdf } = await inspector.inspect(await printerFor('chromium'), source);
    expect(pages).toHaveLength(4);
    expect(pdf.length).toBeLessThan(150_000);
  }
});
