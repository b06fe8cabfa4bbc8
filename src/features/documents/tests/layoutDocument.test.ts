import { colord } from 'colord';
import fc from 'fast-check';
import { contentFaults } from '../../../../tools/print/check/contentRules';
import {
  plainLine,
  plainQuote,
  plainRoom,
  roomsOf,
} from '../../../../tools/print/check/plainQuote';
import { randomQuote } from '../../../../tools/print/check/randomQuote';
import { squeeze } from '../../../../tools/print/check/readPdf';
import { LIMITS } from '../../../domain/limits';
import { LAYOUTS } from '../../company';
import { composeDocument, type DocumentSource } from '../domain/composeDocument';
import { paletteFor } from '../domain/palette';

const CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

function pageTexts(source: DocumentSource): string[] {
  const [, ...pages] = composeDocument(source).html.split('<div class="page">');
  return pages.map(page =>
    page.replace(/(<[^>]*>)+/g, ' ').replace(/&(.+?);/g, (_, name: string) => CHARACTERS[name]),
  );
}

it('keeps the page rules for random quotes', () => {
  fc.assert(
    fc.property(randomQuote, source => {
      expect([...contentFaults(pageTexts(source).map(squeeze), source)]).toEqual([]);
    }),
    { seed: 13, numRuns: 100, endOnFailure: true },
  );
});

describe.each(LAYOUTS)('%s', layout => {
  it('escapes every text that a user can type', () => {
    const typed = '<u>"&';
    const lines = [plainLine(typed, { qualifier: typed, note: typed }), ...roomsOf([60])[0].lines];
    const customer = { customerName: typed, customerPhone: typed, customerEmail: typed };
    const company = { name: typed, licenseNumber: typed, phone: typed, email: typed };
    const { html } = composeDocument(
      plainQuote(
        {
          ...customer,
          jobAddress: typed,
          scope: typed,
          terms: typed,
          rooms: [plainRoom(typed, lines)],
        },
        {
          ...company,
          layout,
          addressLines: [typed],
          footerNote: typed,
          currencySymbol: '<u>',
          hasSignatureBlock: true,
        },
      ),
    );
    expect(html).not.toContain('<u>');
    expect(html).toContain('&lt;u&gt;&quot;&amp;');
  });

  it('leaves no trace of what is empty or zero', () => {
    const unused = plainRoom('Attic', [plainLine('Fan', { quantity: 0 })]);
    const [text] = pageTexts(
      plainQuote(
        {
          taxRate: 0,
          discountType: 'percent',
          customerPhone: '',
          rooms: [...roomsOf([1]), unused],
        },
        { layout, phone: '', email: '', addressLines: [] },
      ),
    );
    expect(text).not.toMatch(/Attic|Fan|Tax|Discount|Deposit|Balance|Scope|Terms|Signature|·/i);
    expect(text).toContain('Total $90.00');
  });

  it('prints the steps to the total, the deposit and the acceptance block', () => {
    const pricing = { discountValue: 10_000, taxRate: 8875, depositRate: 25_000 };
    const [text] = pageTexts(
      plainQuote({ ...pricing, discountType: 'percent' }, { layout, hasSignatureBlock: true }),
    );
    expect(text).toContain(
      'Subtotal $270.00 Discount (10%) −$27.00 Tax (8.875%) $21.57 Total $264.57 ' +
        'Deposit (25%) $66.14 Balance $198.43',
    );
    expect(text).toContain('for a total of $264.57. Signature Date');
  });

  it('sums up the largest quote in a dozen entries', () => {
    const perRoom = LIMITS.linesPerQuote / LIMITS.roomsPerQuote;
    const rooms = roomsOf(Array(LIMITS.roomsPerQuote).fill(perRoom));
    const pages = pageTexts(plainQuote({ rooms }, { layout }));
    expect(pages[0]).toContain('Area10x $2,250.00 189 more rooms $425,250.00');
    expect(pages.join('').match(/Recessed light/g)).toHaveLength(LIMITS.linesPerQuote);
  });
});

it('names tax and discount without their amounts when only the total shows', () => {
  const [text] = pageTexts(
    plainQuote({ priceDetail: 'total', discountType: 'amount', discountValue: 2000 }),
  );
  expect(text).toContain('Includes your discount and 8% tax.');
  expect(new Set(text.match(/\$[\d.,]+/g))).toEqual(new Set(['$270.00']));
});

it('keeps every word of long terms across pages', () => {
  const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
  const pages = pageTexts(plainQuote({ terms: words.join(' ') }));
  expect(pages[1]).toContain('TERMS (CONTINUED)');
  expect(pages.join(' ').match(/\bw\d+/g)).toEqual(words);
});

it('takes more pages with each step of slack', () => {
  const source = plainQuote({ rooms: roomsOf([800]) });
  const [tight, loose, loosest] = [0, 1, 2].map(slack => composeDocument(source, slack).pageCount);
  expect(loose).toBeGreaterThan(tight);
  expect(loosest).toBeGreaterThan(loose);
});

it('keeps 4.5:1 for every text on every ground, whatever the brand color', () => {
  const channel = fc.nat(255);
  fc.assert(
    fc.property(channel, channel, channel, (r, g, b) => {
      const { text, muted, accent, tint, brand, onBrand } = paletteFor(colord({ r, g, b }).toHex());
      const onPale = [text, muted, accent].flatMap(ink =>
        ['#FFFFFF', tint].map(ground => colord(ink).contrast(ground)),
      );
      expect(Math.min(...onPale, colord(onBrand).contrast(brand))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 14, numRuns: 1000 },
  );
});
