import { Refusal } from '../../../domain/Refusal';
import type { Quote } from '../domain/quote';
import type { QuoteRepository } from './ports';

export async function requireQuote(quotes: QuoteRepository, id: string): Promise<Quote> {
  const quote = await quotes.get(id);
  if (!quote) {
    throw new Refusal('This quote has been deleted.');
  }
  return quote;
}
