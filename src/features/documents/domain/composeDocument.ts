import type { CalendarDay } from '../../../domain/calendarDay';
import { formatMoney } from '../../../domain/money';
import type { Letterhead } from '../../company';
import { quoteTotals, type QuoteContent } from '../../quotes';

export const PREVIEW_WIDTH = 898;

export interface DocumentSource {
  number: string;
  date: CalendarDay;
  validUntil: CalendarDay;
  content: QuoteContent;
  letterhead: Letterhead;
  logoDataUri: string | null;
}

export interface ComposedDocument {
  html: string;
  pageCount: number;
  /** In points. */
  paper: { width: number; height: number };
}

export function composeDocument(source: DocumentSource, slack = 0): ComposedDocument {
  const total = formatMoney(quoteTotals(source.content).total, '');
  const paper =
    source.letterhead.paper === 'a4' ? { width: 595, height: 842 } : { width: 612, height: 792 };
  const html = `<!doctype html><body style="margin:${48 + slack}px">${source.number} ${total}`;
  return { html, pageCount: 1, paper };
}
