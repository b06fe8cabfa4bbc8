import {
  and,
  desc,
  eq,
  gt,
  gte,
  inArray,
  lt,
  lte,
  or,
  sql as fragment,
  type SQL,
} from 'drizzle-orm';
import type { Sql } from '../../../infrastructure/database/connection';
import type {
  LedgerEntry,
  LedgerFilter,
  LedgerPage,
  QuoteListing,
  QuoteSummary,
} from '../application/ports';
import { readQuoteSearch } from '../domain/quoteSearch';
import { quoteTable } from './tables';

const { id, sequence, date, validUntil, status, customerName, total } = quoteTable;

// instr, unlike LIKE, gives no character a special meaning.
function matching(text: string): SQL | undefined {
  const search = readQuoteSearch(text);
  if (search.name === '') {
    return undefined;
  }
  return or(
    fragment`instr(${quoteTable.searchName}, ${search.name}) > 0`,
    search.sequence === null ? undefined : eq(sequence, search.sequence),
    search.numberStart
      ? fragment`instr(${quoteTable.number}, ${search.numberStart}) = 1`
      : undefined,
  );
}

export function listQuotes(sql: Sql, listing: QuoteListing): Promise<QuoteSummary[]> {
  const { sentCurrencySymbol } = quoteTable;
  return sql
    .select({ id, sequence, date, validUntil, status, customerName, total, sentCurrencySymbol })
    .from(quoteTable)
    .where(
      and(
        listing.status && eq(status, listing.status),
        listing.before === undefined ? undefined : lt(sequence, listing.before),
        matching(listing.search ?? ''),
      ),
    )
    .orderBy(desc(sequence))
    .limit(listing.limit);
}

export async function readLedger(
  sql: Sql,
  { statuses, from, to }: LedgerFilter,
  { after, limit }: LedgerPage,
): Promise<LedgerEntry[]> {
  // Drizzle writes an empty list as `false`, a word that the oldest supported SQLite lacks.
  if (statuses.length === 0) {
    return [];
  }
  const { decidedAt, jobAddress, subtotal, discount, tax } = quoteTable;
  const who = { sequence, date, customerName, jobAddress, status, decidedAt };
  return sql
    .select({ ...who, subtotal, discount, tax, total })
    .from(quoteTable)
    .where(
      and(
        gt(sequence, after),
        // The plus keeps SQLite off the status index, with which each page would sort all the rest.
        inArray(fragment`+${status}`, statuses),
        from ? gte(date, from) : undefined,
        to ? lte(date, to) : undefined,
      ),
    )
    .orderBy(sequence)
    .limit(limit);
}
