import { quietly } from '../../../infrastructure/files/fileStore';
import { serviceToken } from '../../../infrastructure/services';
import type { OpenDrafts } from '../../builder';
import type { Outbox, QuotePdfs } from '../../documents';

export interface DeletedQuotes {
  /** Deletes the quote and its draft, and notes that its files must go, in one transaction. */
  add(id: string): Promise<void>;
  withFilesLeft(): Promise<string[]>;
  forget(id: string): Promise<void>;
}

export class QuoteRemoval {
  constructor(
    private readonly deleted: DeletedQuotes,
    private readonly drafts: OpenDrafts,
    private readonly pdfs: QuotePdfs,
    private readonly outbox: Outbox,
  ) {}

  async remove(id: string): Promise<void> {
    await this.drafts.discard(id, () => this.deleted.add(id));
    await quietly(this.finish());
  }

  /** Also runs at launch, for a deletion that was interrupted. */
  async finish(): Promise<void> {
    for (const id of await this.deleted.withFilesLeft()) {
      await this.pdfs.removeFiles(id);
      await this.outbox.clear(id);
      await this.deleted.forget(id);
    }
  }
}

export const QUOTE_REMOVAL = serviceToken<QuoteRemoval>('quote removal');
