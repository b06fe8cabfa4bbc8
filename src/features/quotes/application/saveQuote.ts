import isEqual from 'fast-deep-equal';
import { addDays, dayOf } from '../../../domain/calendarDay';
import { newId } from '../../../domain/newId';
import { Refusal } from '../../../domain/Refusal';
import { quotedRooms, type Quote, type QuoteContent } from '../domain/quote';
import { requireQuote } from './requireQuote';
import type { QuoteRepository } from './ports';

function firstVersion(id: string, sequence: number, content: QuoteContent, days: number): Quote {
  const now = Date.now();
  const date = dayOf(now);
  return {
    id,
    sequence,
    content,
    date,
    validUntil: addDays(date, days),
    status: 'Pending',
    revision: 1,
    createdAt: now,
    updatedAt: now,
    sentAt: null,
    decidedAt: null,
    sentLetterhead: null,
    pdfUri: null,
    pdfKey: null,
    pdfSlack: 0,
  };
}

/** A change outside this part leaves what the customer has as it is. */
function printedPart(content: QuoteContent): QuoteContent {
  const discountType = content.discountValue === 0 ? 'none' : content.discountType;
  return { ...content, notes: '', discountType, rooms: quotedRooms(content.rooms) };
}

function nextVersion(quote: Quote, content: QuoteContent, days: number): Quote {
  if (quote.status !== 'Pending') {
    throw new Refusal(`This quote is ${quote.status}. Reopen it before you change it.`);
  }
  const now = Date.now();
  const today = dayOf(now);
  const edited = { ...quote, content, updatedAt: now };
  const isNoteOnly = isEqual({ ...content, notes: '' }, { ...quote.content, notes: '' });
  const isRenewed = quote.validUntil < today && !isNoteOnly;
  if (!isRenewed && isEqual(printedPart(content), printedPart(quote.content))) {
    return edited;
  }
  return {
    ...edited,
    revision: quote.revision + 1,
    sentLetterhead: null,
    validUntil: isRenewed ? addDays(today, days) : quote.validUntil,
  };
}

/** Saves under the given id: as a new quote, as an edit, or not at all when nothing changed. */
export async function saveQuote(
  repository: QuoteRepository,
  id: string,
  content: QuoteContent,
  validityDays: number,
): Promise<Quote> {
  if (quotedRooms(content.rooms).length === 0) {
    throw new Refusal('Add at least one item with a quantity above 0.');
  }
  return repository.atomically(async quotes => {
    const stored = await quotes.get(id);
    if (stored && isEqual(stored.content, content)) {
      return stored;
    }
    const quote = stored
      ? nextVersion(stored, content, validityDays)
      : firstVersion(id, await quotes.nextSequence(), content, validityDays);
    await quotes.save(quote);
    return quote;
  });
}

export function duplicateQuote(
  repository: QuoteRepository,
  id: string,
  validityDays: number,
): Promise<Quote> {
  return repository.atomically(async quotes =>
    saveQuote(quotes, newId(), (await requireQuote(quotes, id)).content, validityDays),
  );
}
