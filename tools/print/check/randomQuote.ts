import fc from 'fast-check';
import { LIMITS } from '../../../src/domain/limits';
import { MAX_PRICE } from '../../../src/domain/money';
import { UNITS } from '../../../src/domain/quantity';
import { LAYOUTS, PAPERS, PRICE_DETAILS } from '../../../src/features/company/domain/branding';
import type { DocumentSource } from '../../../src/features/documents/domain/composeDocument';
import type { LineItem, QuoteRoom } from '../../../src/features/quotes';
import { plainLine, plainQuote, plainRoom } from './plainQuote';

const TRADE_WORDS = (
  'outlet GFCI 20A dedicated circuit in the a of and recessed light tamper-resistant 3/4" EMT ' +
  'weatherproof panel AFCI/GFCI (white) owner supplies MINIMUM <50 ft R&D 240V, millimetre'
).split(' ');
const FOREIGN_WORDS =
  'Щиток розетка Žluťoučký Nguyễn 更换配电箱并安装充电器 插座 لوحة كهربائية'.split(' ');

const word = fc.oneof(
  { weight: 60, arbitrary: fc.constantFrom(...TRADE_WORDS) },
  { weight: 5, arbitrary: fc.constantFrom(...FOREIGN_WORDS) },
  {
    weight: 1,
    arbitrary: fc
      .tuple(fc.constantFrom('W', 'i', 'm', 'Ж', '电'), fc.integer({ min: 20, max: 200 }))
      .map(([letter, count]) => letter.repeat(count)),
  },
);

function mostly<T>(usual: fc.Arbitrary<T>, rare: fc.Arbitrary<T>, odds: number): fc.Arbitrary<T> {
  return fc.oneof({ weight: odds, arbitrary: usual }, { weight: 1, arbitrary: rare });
}

function listOf<T>(item: fc.Arbitrary<T>, maxLength: number): fc.Arbitrary<T[]> {
  return fc.array(item, { minLength: 1, maxLength, size: 'max' });
}

/** Mostly of the usual number of words, and now and then up to the limit of characters. */
function phrase(usualWords: number, limit: number, lineBreaks = false): fc.Arbitrary<string> {
  const gap = lineBreaks ? mostly(fc.constant(' '), fc.constantFrom('\n', '\n\n'), 8) : undefined;
  const spaced = fc.tuple(word, gap ?? fc.constant(' ')).map(parts => parts.join(''));
  return mostly(listOf(spaced, usualWords), listOf(spaced, Math.ceil(limit / 4)), 9).map(words =>
    words.join('').slice(0, limit).trim(),
  );
}

function optional(text: fc.Arbitrary<string>, odds = 1): fc.Arbitrary<string> {
  return mostly(fc.constant(''), text, odds);
}

// Short of the limits by the length of the markers that are added below.
const name = phrase(4, LIMITS.nameLength - 16);
const address = phrase(7, LIMITS.nameLength - 8, true);
const longText = phrase(70, LIMITS.longTextLength - 24, true);
const rate = (max: number): fc.Arbitrary<number> => fc.oneof(fc.constant(0), fc.nat(max));

const line = fc.record({
  name,
  qualifier: optional(phrase(2, 40), 4),
  note: optional(address, 6),
  unit: fc.constantFrom(...UNITS),
  quantity: mostly(fc.nat(12), fc.nat(9999), 60),
  unitPrice: mostly(fc.nat(90_000), fc.nat(MAX_PRICE), 60),
});
const room = fc.record({
  name: phrase(2, LIMITS.roomNameLength - 10),
  lines: mostly(listOf(line, 9), listOf(line, 60), 10),
});

const content = fc.record({
  customerName: name,
  customerPhone: optional(name),
  customerEmail: optional(name),
  jobAddress: optional(address),
  notes: fc.constant('PrivateNote'),
  scope: optional(longText.map(text => `ScopeStart ${text} ScopeEnd`)),
  terms: optional(longText.map(text => `TermsStart ${text} TermsEnd`)),
  priceDetail: fc.constantFrom(...PRICE_DETAILS),
  discountType: fc.constantFrom('none' as const, 'amount' as const, 'percent' as const),
  discountValue: fc.nat(100_000),
  taxRate: rate(30_000),
  depositRate: rate(100_000),
  rooms: mostly(listOf(room, 5), listOf(room, 20), 10).map(withMarkers),
});

const letterhead = fc.record({
  name,
  phone: optional(name),
  email: optional(name),
  addressLines: optional(address).map(text => text.split('\n')),
  footerNote: optional(longText.map(text => `FooterStart ${text} FooterEnd`)),
  currencySymbol: fc.constantFrom('$', '€', '£', 'CHF', 'WWWW', '₹'),
  brandColor: fc.nat(0xffffff).map(rgb => `#${rgb.toString(16).padStart(6, '0')}`),
  layout: fc.constantFrom(...LAYOUTS),
  paper: fc.constantFrom(...PAPERS),
  hasLogoBacking: fc.boolean(),
  hasSignatureBlock: fc.boolean(),
});

/** Unique words at both ends of each row let a check find where it starts and ends. */
function withMarkers(rooms: { name: string; lines: Omit<LineItem, 'featureId'>[] }[]): QuoteRoom[] {
  let count = 0;
  return rooms.map((one, roomIndex) =>
    plainRoom(
      `Area${roomIndex}x ${one.name}`,
      one.lines.map(item => {
        const id = count++;
        return plainLine('', {
          ...item,
          name: `S${id}x ${item.name} E${id}x`,
          note: item.note && `${item.note} N${id}x`,
          // A quote needs one line that counts.
          quantity: id === 0 ? item.quantity || 1 : item.quantity,
        });
      }),
    ),
  );
}

/** Quotes of every layout and paper, with awkward text and figures up to the app's limits. */
export const randomQuote: fc.Arbitrary<DocumentSource> = fc
  .tuple(content, letterhead)
  .map(parts => plainQuote(...parts));
