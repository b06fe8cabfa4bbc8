import { Refusal } from '../../../domain/Refusal';
import type { Status } from '../domain/quote';
import { NEXT_STATUSES } from '../domain/status';
import type { QuoteRepository } from './ports';
import { requireQuote } from './requireQuote';

/** Asking for the status that a quote already has changes nothing. */
export function changeStatus(repository: QuoteRepository, id: string, to: Status): Promise<void> {
  return repository.atomically(async quotes => {
    const { status: from } = await requireQuote(quotes, id);
    if (from === to) {
      return;
    }
    if (!NEXT_STATUSES[from].includes(to)) {
      throw new Refusal(`This quote is ${from}. Reopen it as Pending first.`);
    }
    const at = Date.now();
    await quotes.amend(id, { status: to, decidedAt: to === 'Pending' ? null : at, updatedAt: at });
    await quotes.addEvent(id, { from, to, at });
  });
}
