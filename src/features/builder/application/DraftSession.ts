import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CompanyProfile } from '../../company';
import { saveQuote, type Quote } from '../../quotes';
import { withFields, type Draft } from '../domain/draft';
import { readDraft, withDefaults } from '../domain/readDraft';
import type { DraftStorage } from './ports';

export interface DraftState {
  draft: Draft;
  /** The draft holds changes that are not in a saved quote. */
  hasChanges: boolean;
  /** The latest changes are on screen but not on disk. */
  isUnstored: boolean;
}

/** One open draft. Edits show at once and are written behind them, so a killed app loses none. */
export class DraftSession {
  readonly store: StoreApi<DraftState>;
  private readonly inTurn = pLimit(1);
  private stored: Draft | null;
  private isClosed = false;
  private nextWrite: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: DraftStorage,
    draft: Draft,
    isStored: boolean,
  ) {
    this.stored = isStored ? draft : null;
    this.store = createStore<DraftState>(() => ({
      draft,
      hasChanges: isStored,
      isUnstored: false,
    }));
  }

  get draft(): Draft {
    return this.store.getState().draft;
  }

  /** An edit that refuses changes nothing. */
  change(edit: (draft: Draft) => Draft): void {
    this.store.setState({ draft: edit(this.draft), hasChanges: true });
    // After the frame that shows the edit, which building the statements would hold up.
    this.nextWrite ??= setTimeout(() => this.flush());
  }

  /** Edits made during a write share the next one. Never rejects: see `isUnstored`. */
  flush(): Promise<void> {
    clearTimeout(this.nextWrite);
    this.nextWrite = undefined;
    return this.inTurn(async () => {
      const { draft, hasChanges } = this.store.getState();
      if (this.isClosed || !hasChanges || draft === this.stored) {
        return;
      }
      try {
        await this.storage.drafts.save(draft, this.stored);
        this.stored = draft;
        this.store.setState({ isUnstored: false });
      } catch {
        this.store.setState({ isUnstored: true });
      }
    });
  }

  /** Saves the quote and drops the stored draft in one transaction. Later edits update the quote. */
  save(profile: CompanyProfile): Promise<Quote> {
    return this.inTurn(async () => {
      const saved = this.draft;
      const content = readDraft(saved, profile);
      const quote = await this.storage.together(async (drafts, quotes) => {
        await drafts.delete(saved.id);
        return saveQuote(quotes, saved.id, content, profile.validityDays);
      });
      this.stored = null;
      const settled = withFields(this.draft, withDefaults(this.draft.fields, profile));
      this.store.setState({
        draft: { ...settled, sequence: quote.sequence },
        hasChanges: this.draft !== saved,
        isUnstored: false,
      });
      return quote;
    });
  }

  /** Runs work that removes the stored draft. If it succeeds, nothing is written again. */
  closeAfter(removal: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await removal();
      this.isClosed = true;
    });
  }
}
