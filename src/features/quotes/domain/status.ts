import type { CalendarDay, Instant } from '../../../domain/calendarDay';
import type { QuoteRecord, Status } from './quote';

export interface StatusEvent {
  from: Status;
  to: Status;
  at: Instant;
}

export const NEXT_STATUSES: Record<Status, Status[]> = {
  Pending: ['Accepted', 'Declined'],
  Accepted: ['Pending'],
  Declined: ['Pending'],
};

export function isExpired(
  { status, validUntil }: Pick<QuoteRecord, 'status' | 'validUntil'>,
  today: CalendarDay,
): boolean {
  return status === 'Pending' && validUntil < today;
}

/** A change drops the look that the quote was sent with, and keeps the time. */
export function hasChangedSinceSent({ sentAt, sentLetterhead }: QuoteRecord): boolean {
  return sentAt !== null && sentLetterhead === null;
}
