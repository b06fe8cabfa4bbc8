import { createStore } from 'zustand/vanilla';
import { serviceToken } from '../../../infrastructure/services';
import type { Letterhead } from '../../company';
import { requireQuote, type QuoteRepository } from '../../quotes';
import { pdfFileName } from '../domain/fileName';
import { mailText } from '../domain/mailText';
import type { Outbox } from './Outbox';
import type { SendOutcome, Sharing } from './ports';
import type { QuotePdfs } from './QuotePdfs';

export type Channel = 'mail' | 'share';

/** A PDF that was handed to another app. */
interface Handover {
  quoteId: string;
  revision: number;
  letterhead: Letterhead;
}

export class QuoteSender {
  /** Waits for the user's answer to "Did you send it?", on whichever screen shows that quote. */
  readonly unconfirmed = createStore<Handover | null>(() => null);

  constructor(
    private readonly quotes: QuoteRepository,
    private readonly pdfs: QuotePdfs,
    private readonly outbox: Outbox,
    private readonly sharing: Sharing,
  ) {}

  async send(quoteId: string, channel: Channel): Promise<SendOutcome> {
    const { quote, letterhead, path } = await this.pdfs.prepare(quoteId);
    const file = await this.outbox.put(quoteId, path, pdfFileName(quote), 'application/pdf');
    const text = mailText(quote, letterhead);
    const outcome = await (channel === 'mail'
      ? this.sharing.mail(file, text)
      : this.sharing.share(file, text.subject));
    if (outcome === 'shared' || outcome === 'unconfirmed') {
      this.unconfirmed.setState({ quoteId, revision: quote.revision, letterhead }, true);
    }
    if (outcome === 'shared') {
      // If this cannot be stored, the question stays, and answering it tries again.
      return this.confirm().then(
        () => 'shared',
        () => 'unconfirmed',
      );
    }
    return outcome;
  }

  async confirm(): Promise<void> {
    const handover = this.unconfirmed.getState();
    if (!handover) {
      return;
    }
    await this.quotes.atomically(async quotes => {
      const { id, revision } = await requireQuote(quotes, handover.quoteId);
      const sentLetterhead = revision === handover.revision ? handover.letterhead : null;
      await quotes.amend(id, { sentAt: Date.now(), sentLetterhead });
    });
    this.dismiss();
  }

  dismiss(): void {
    this.unconfirmed.setState(null, true);
  }
}

export const SENDER = serviceToken<QuoteSender>('sender');
