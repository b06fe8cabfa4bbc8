import type { Letterhead } from '../../../src/features/company';
import type { DocumentSource } from '../../../src/features/documents/domain/composeDocument';
import type { LineItem, QuoteContent, QuoteRoom } from '../../../src/features/quotes';

export function plainLine(name: string, changes: Partial<LineItem> = {}): LineItem {
  const blank = { featureId: null, qualifier: '', note: '' };
  return { ...blank, name, unit: 'each', quantity: 2, unitPrice: 4500, ...changes };
}

export function plainRoom(name: string, lines: LineItem[]): QuoteRoom {
  return { name, roomType: 'Custom', lines };
}

/** Rooms of the given sizes, in which no name is part of another. */
export function roomsOf(lineCounts: number[]): QuoteRoom[] {
  return lineCounts.map((count, room) =>
    plainRoom(
      `Area${room}x`,
      Array.from({ length: count }, (_, line) => plainLine(`Recessed light ${room}-${line}x`)),
    ),
  );
}

/** An ordinary quote from a company that has filled in its details. */
export function plainQuote(
  content: Partial<QuoteContent> = {},
  letterhead: Partial<Letterhead> = {},
): DocumentSource {
  return {
    number: 'Q-0042',
    date: '2027-03-10',
    validUntil: '2027-04-09',
    logoDataUri: null,
    content: {
      customerName: 'Dana Okafor',
      customerPhone: '555-0188',
      customerEmail: 'dana@example.com',
      jobAddress: '12 Elm Street\nRiverton, OR 97400',
      notes: '',
      scope: '',
      terms: '',
      priceDetail: 'lines',
      discountType: 'none',
      discountValue: 0,
      taxRate: 8000,
      depositRate: 0,
      rooms: roomsOf([3]),
      ...content,
    },
    letterhead: {
      name: 'Northgate Electric',
      licenseNumber: 'C-48213',
      phone: '555-0107',
      email: 'office@example.com',
      addressLines: ['400 Foundry Lane', 'Riverton, OR 97400'],
      logo: null,
      footerNote: 'Licensed, bonded and insured.',
      currencySymbol: '$',
      brandColor: '#1D4ED8',
      layout: 'classic',
      paper: 'letter',
      hasLogoBacking: false,
      hasSignatureBlock: false,
      ...letterhead,
    },
  };
}
