import type { CalendarDay, Instant } from '../../../domain/calendarDay';
import type { Item } from '../../../domain/item';
import type { Cents } from '../../../domain/money';
import type { Rate } from '../../../domain/rate';
import type { RoomType } from '../../catalog';
import type { Letterhead, QuoteDefaults } from '../../company';

export const STATUSES = ['Pending', 'Accepted', 'Declined'] as const;
export type Status = (typeof STATUSES)[number];

export const DISCOUNT_TYPES = ['none', 'amount', 'percent'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface LineItem extends Item {
  quantity: number;
  unitPrice: Cents;
}

export interface QuoteRoom {
  name: string;
  roomType: RoomType;
  lines: LineItem[];
}

export interface Customer {
  customerName: string;
  customerPhone: string;
  customerEmail: string;
  jobAddress: string;
  /** Private: never printed or mailed. */
  notes: string;
}

export interface Pricing {
  discountType: DiscountType;
  /** Cents for an amount, a Rate for a percentage, 0 for none. */
  discountValue: number;
  taxRate: Rate;
  depositRate: Rate;
}

/** What the electrician enters. Absent text is ''. */
export interface QuoteContent extends Customer, Pricing, QuoteDefaults {
  scope: string;
  rooms: QuoteRoom[];
}

/** What the app keeps about a saved quote, beside its content. */
export interface QuoteRecord {
  id: string;
  sequence: number;
  date: CalendarDay;
  validUntil: CalendarDay;
  status: Status;
  /** Counts the changes to what the PDF shows. */
  revision: number;
  createdAt: Instant;
  updatedAt: Instant;
  sentAt: Instant | null;
  decidedAt: Instant | null;
  /** The look that the quote was sent with, until it changes. */
  sentLetterhead: Letterhead | null;
  /** Relative to the documents folder. */
  pdfUri: string | null;
  /** Names what the file at pdfUri was printed from. */
  pdfKey: string | null;
  /** How loosely that file was laid out. */
  pdfSlack: number;
}

export interface Quote extends QuoteRecord {
  content: QuoteContent;
}

export function quoteNumber(sequence: number): string {
  return `Q-${String(sequence).padStart(4, '0')}`;
}

/** The rooms as a customer sees them: no zero-quantity lines and no empty rooms. */
export function quotedRooms(rooms: QuoteRoom[]): QuoteRoom[] {
  return rooms
    .map(room => ({ ...room, lines: room.lines.filter(line => line.quantity > 0) }))
    .filter(room => room.lines.length > 0);
}
