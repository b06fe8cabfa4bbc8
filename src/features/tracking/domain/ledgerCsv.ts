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

/** Starts with a byte-order mark, without which Excel misreads UTF-8. */
export function ledgerCsv(entries: LedgerEntry[]): string {
  const cells = Object.values(COLUMNS);
  const data = entries.map(entry => cells.map(cell => cell(entry)));
  const options = { quotes: true, escapeFormulae: FORMULA_START };
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse({ fields: Object.keys(COLUMNS), data }, options)}\r\n`;
}

export function rangeProblem(from: string | null, to: string | null): string | undefined {
  return from && to && from > to ? 'The start date is after the end date.' : undefined;
}
