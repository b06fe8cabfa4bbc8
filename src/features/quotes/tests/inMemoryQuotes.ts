import pLimit from 'p-limit';
import { foldText } from '../../../domain/text';
import type { QuoteRepository } from '../application/ports';
import { quoteNumber, type Quote } from '../domain/quote';
import { readQuoteSearch } from '../domain/quoteSearch';
import type { StatusEvent } from '../domain/status';
import { quoteTotals } from '../domain/totals';

interface State {
  quotes: Record<string, Quote>;
  events: Record<string, StatusEvent[]>;
  nextSequence: number;
}

const copyOf = <T>(value: T): T => JSON.parse(JSON.stringify(value));

function matches({ sequence, content }: Quote, text: string): boolean {
  const search = readQuoteSearch(text);
  return (
    foldText(content.customerName).includes(search.name) ||
    sequence === search.sequence ||
    (search.numberStart !== null && quoteNumber(sequence).startsWith(search.numberStart))
  );
}

function repositoryOver(state: State): QuoteRepository {
  const inTurn = pLimit(1);
  const oldestFirst = () => Object.values(state.quotes).sort((a, b) => a.sequence - b.sequence);
  return {
    list: async ({ status, search = '', before = Infinity, limit }) =>
      oldestFirst()
        .reverse()
        .filter(quote => quote.status === (status ?? quote.status))
        .filter(quote => quote.sequence < before && matches(quote, search))
        .slice(0, limit)
        .map(({ id, sequence, date, validUntil, content, ...quote }) => ({
          ...{ id, sequence, date, validUntil, status: quote.status },
          customerName: content.customerName,
          total: quoteTotals(content).total,
          sentCurrencySymbol: quote.sentLetterhead?.currencySymbol ?? null,
        })),
    ledger: async ({ statuses, from, to }, { after, limit }) =>
      oldestFirst()
        .filter(({ status, sequence }) => statuses.includes(status) && sequence > after)
        .filter(({ date }) => date >= (from ?? date) && date <= (to ?? date))
        .slice(0, limit)
        .map(({ sequence, date, status, decidedAt, content }) => {
          const { deposit, balance, ...totals } = quoteTotals(content);
          const { customerName, jobAddress } = content;
          return { sequence, date, status, decidedAt, customerName, jobAddress, ...totals };
        }),
    get: async id => copyOf(state.quotes[id] ?? null),
    save: async quote => {
      if (!state.quotes[quote.id]) {
        state.nextSequence = quote.sequence + 1;
      }
      state.quotes[quote.id] = copyOf(quote);
    },
    delete: async id => {
      delete state.quotes[id];
      delete state.events[id];
    },
    nextSequence: async () => state.nextSequence,
    amend: async (id, changes) => {
      Object.assign(state.quotes[id] ?? {}, copyOf(changes));
    },
    addEvent: async (id, event) => {
      (state.events[id] ??= []).push({ ...event });
    },
    history: async id => copyOf(state.events[id] ?? []),
    sentLogoUris: async () => [
      ...new Set(oldestFirst().flatMap(quote => quote.sentLetterhead?.logo?.uri ?? [])),
    ],
    atomically: work =>
      inTurn(async () => {
        const trial = copyOf(state);
        const result = await work(repositoryOver(trial));
        Object.assign(state, trial);
        return result;
      }),
  };
}

/** A stand-in for the database. The contract test holds the two to the same behavior. */
export function inMemoryQuotes(): QuoteRepository {
  return repositoryOver({ quotes: {}, events: {}, nextSequence: 1 });
}
