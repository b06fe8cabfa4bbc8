import type { QuoteRepository } from '../../quotes';
import type { Draft } from '../domain/draft';

export interface DraftRepository {
  /** The unfinished new quote. */
  getUnnumbered(): Promise<Draft | null>;
  get(id: string): Promise<Draft | null>;
  /** Writes only what differs from `stored`, the draft as it was last written. */
  save(draft: Draft, stored: Draft | null): Promise<void>;
  delete(id: string): Promise<void>;
}

export interface DraftStorage {
  drafts: DraftRepository;
  /** Runs work on both repositories in one transaction. */
  together<T>(work: (drafts: DraftRepository, quotes: QuoteRepository) => Promise<T>): Promise<T>;
}
