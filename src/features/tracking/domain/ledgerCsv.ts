import Papa from 'papaparse';
import { dayOf } from '../../../domain/calendarDay';
import { plainMoney } from '../../../domain/money';
import { quoteNumber, type LedgerEntry } from '../../quotes';

const COLUMNS: Record<string, (entry: LedgerEntry) => string> = {
  number: entry => quoteNumber(entry.sequence),
  date: entry => entry.date,
  customer: entry => entry.customerName,
  address: entry => entry.jobAddress,
  status: entry => entry.status,
  decidedAt: entry => (entry.decidedAt === null ? '' : dayOf(entry.decidedAt)),
  subtotal: entry => plainMoney(entry.subtotal),
  discount: entry => plainMoney(entry.discount),
  tax: entry => plainMoney(entry.tax),
  total: entry => plainMoney(entry.total),
};

// The library's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

function csvLines(rows: string[][]): string {
  return `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_START })}\r\n`;
}

/** Starts with a byte-order mark, without which Excel misreads UTF-8. */
export function ledgerHeader(): string {
  return Papa.BYTE_ORDER_MARK + csvLines([Object.keys(COLUMNS)]);
}

export function ledgerLines(entries: LedgerEntry[]): string {
  const cells = Object.values(COLUMNS);
  return csvLines(entries.map(entry => cells.map(cell => cell(entry))));
}

export function rangeProblem(from: string | null, to: string | null): string | undefined {
  return from && to && from > to ? 'The start date is after the end date.' : undefined;
}
