import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { itemColumns, optionalText } from '../../../infrastructure/database/columns';
import type { RoomType } from '../../catalog';
import type { Letterhead, PriceDetail } from '../../company';
import type { DiscountType, Status } from '../domain/quote';

// Long texts come last, so that listing and searching never read past them.
export const quoteTable = sqliteTable(
  'quotes',
  {
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull().unique(),
    number: text('number').notNull(),
    status: text('status').$type<Status>().notNull(),
    searchName: optionalText('search_name'),
    customerName: text('customer_name').notNull(),
    date: text('date').notNull(),
    validUntil: text('valid_until').notNull(),
    subtotal: integer('subtotal').notNull(),
    discount: integer('discount').notNull(),
    tax: integer('tax_amount').notNull(),
    total: integer('total').notNull(),
    sentCurrencySymbol: text('sent_currency_symbol'),
    sentLogoUri: text('sent_logo_uri'),
    decidedAt: integer('decided_at'),
    jobAddress: optionalText('job_address'),
    customerPhone: optionalText('customer_phone'),
    customerEmail: optionalText('customer_email'),
    discountType: text('discount_type').$type<DiscountType>().notNull(),
    discountValue: integer('discount_value').notNull(),
    taxRate: integer('tax_rate').notNull(),
    depositRate: integer('deposit_rate').notNull(),
    priceDetail: text('price_detail').$type<PriceDetail>().notNull(),
    revision: integer('revision').notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    sentAt: integer('sent_at'),
    pdfUri: text('pdf_uri'),
    pdfSlack: integer('pdf_slack').notNull(),
    pdfKey: text('pdf_key'),
    sentLetterhead: text('sent_letterhead', { mode: 'json' }).$type<Letterhead>(),
    notes: optionalText('notes'),
    scope: optionalText('scope'),
    terms: optionalText('terms'),
  },
  table => [
    index('quotes_by_status').on(table.status),
    index('quotes_by_sent_logo').on(table.sentLogoUri),
  ],
);

function owningQuote() {
  return text('quote_id')
    .notNull()
    .references(() => quoteTable.id, { onDelete: 'cascade' });
}

// Column names differ from those of the lines, because the driver collapses equal ones in a join.
export const roomTable = sqliteTable(
  'quote_rooms',
  {
    id: text('id').primaryKey(),
    quoteId: owningQuote(),
    name: text('room_name').notNull(),
    roomType: text('room_type').$type<RoomType>().notNull(),
    sortOrder: integer('room_order').notNull(),
  },
  table => [index('quote_rooms_by_quote').on(table.quoteId, table.sortOrder)],
);

export const lineTable = sqliteTable(
  'line_items',
  {
    id: integer('id').primaryKey(),
    roomId: text('room_id')
      .notNull()
      .references(() => roomTable.id, { onDelete: 'cascade' }),
    sortOrder: integer('sort_order').notNull(),
    ...itemColumns(),
    quantity: real('quantity').notNull(),
    unitPrice: integer('unit_price').notNull(),
    lineTotal: integer('line_total').notNull(),
  },
  table => [index('line_items_by_room').on(table.roomId, table.sortOrder)],
);

export const eventTable = sqliteTable(
  'status_events',
  {
    id: integer('id').primaryKey(),
    quoteId: owningQuote(),
    from: text('from_status').$type<Status>().notNull(),
    to: text('to_status').$type<Status>().notNull(),
    at: integer('at').notNull(),
  },
  table => [index('status_events_by_quote').on(table.quoteId)],
);
