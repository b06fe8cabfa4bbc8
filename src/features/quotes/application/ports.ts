import type { CalendarDay } from '../../../domain/calendarDay';
import type { Cents } from '../../../domain/money';
import { serviceToken } from '../../../infrastructure/services';
import type { Customer, Quote, QuoteRecord, Status } from '../domain/quote';
import type { StatusEvent } from '../domain/status';
import type { Totals } from '../domain/totals';

export interface QuoteSummary extends Pick<
  QuoteRecord,
  'id' | 'sequence' | 'date' | 'validUntil' | 'status'
> {
  customerName: string;
  total: Cents;
  /** The symbol that the quote was sent with, while it keeps that look. */
  sentCurrencySymbol: string | null;
}

export interface QuoteListing {
  status?: Status;
  search?: string;
  /** Only quotes with a lower number: the last of the page before. */
  before?: number;
  limit: number;
}

export interface LedgerFilter {
  statuses: Status[];
  /** Both days count. Null leaves that end open. */
  from: CalendarDay | null;
  to: CalendarDay | null;
}

export interface LedgerPage {
  /** The number of the last entry of the page before, or 0. */
  after: number;
  limit: number;
}

export type LedgerEntry = Pick<QuoteRecord, 'sequence' | 'date' | 'status' | 'decidedAt'> &
  Pick<Customer, 'customerName' | 'jobAddress'> &
  Omit<Totals, 'deposit' | 'balance'>;

export interface QuoteRepository {
  /** Newest first. */
  list(listing: QuoteListing): Promise<QuoteSummary[]>;
  get(id: string): Promise<Quote | null>;
  /** Writes the quote, its rooms and its lines. A new quote uses up its number. */
  save(quote: Quote): Promise<void>;
  /** Also removes its rooms, lines and events. */
  delete(id: string): Promise<void>;
  /** The number that the next new quote takes. */
  nextSequence(): Promise<number>;
  /** Changes the record and leaves the content. */
  amend(id: string, changes: Partial<Omit<QuoteRecord, 'id' | 'sequence'>>): Promise<void>;
  addEvent(id: string, event: StatusEvent): Promise<void>;
  /** Oldest first, as is the ledger. */
  history(id: string): Promise<StatusEvent[]>;
  ledger(filter: LedgerFilter, page: LedgerPage): Promise<LedgerEntry[]>;
  /** The logo files that sent quotes still show. */
  sentLogoUris(): Promise<string[]>;
  /** All of the work is stored, or none of it. */
  atomically<T>(work: (quotes: QuoteRepository) => Promise<T>): Promise<T>;
}

export const QUOTES = serviceToken<QuoteRepository>('quotes');
