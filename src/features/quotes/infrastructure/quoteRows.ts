import { foldText } from '../../../domain/text';
import { quoteNumber, type Quote, type QuoteRecord, type QuoteRoom } from '../domain/quote';
import { quoteTotals } from '../domain/totals';
import type { quoteTable } from './tables';

type QuoteRow = typeof quoteTable.$inferSelect;

/** Copies out of the sent look the two values that lists and the logo sweep read. */
export function sentColumns({
  sentLetterhead,
}: Partial<QuoteRecord>): Partial<Pick<QuoteRow, 'sentCurrencySymbol' | 'sentLogoUri'>> {
  return sentLetterhead === undefined
    ? {}
    : {
        sentCurrencySymbol: sentLetterhead?.currencySymbol ?? null,
        sentLogoUri: sentLetterhead?.logo?.uri ?? null,
      };
}

export function rowOf({ content, ...record }: Quote): typeof quoteTable.$inferInsert {
  const { rooms: _rooms, ...fields } = content;
  const { subtotal, discount, tax, total } = quoteTotals(content);
  return {
    ...record,
    ...fields,
    ...sentColumns(record),
    subtotal,
    discount,
    tax,
    total,
    number: quoteNumber(record.sequence),
    searchName: foldText(content.customerName),
  };
}

export function quoteFrom(row: QuoteRow, rooms: QuoteRoom[]): Quote {
  const { id, sequence, date, validUntil, status, revision, createdAt, updatedAt } = row;
  const { sentAt, decidedAt, sentLetterhead, pdfUri, pdfKey, pdfSlack } = row;
  const { customerName, customerPhone, customerEmail, jobAddress, notes } = row;
  const { discountType, discountValue, taxRate, depositRate, priceDetail, scope, terms } = row;
  return {
    ...{ id, sequence, date, validUntil, status, revision, createdAt, updatedAt },
    ...{ sentAt, decidedAt, sentLetterhead, pdfUri, pdfKey, pdfSlack },
    content: {
      ...{ customerName, customerPhone, customerEmail, jobAddress, notes },
      ...{ discountType, discountValue, taxRate, depositRate, priceDetail, scope, terms },
      rooms,
    },
  };
}
