import { createStore, type StoreApi } from 'zustand/vanilla';
import { serviceToken } from '../../../infrastructure/services';
import type { CompanyProfile } from '../../company';
import { changeStatus, requireQuote, type Quote, type QuoteRepository } from '../../quotes';
import { blankDraft, draftOf } from '../domain/draft';
import { DraftSession } from './DraftSession';
import type { DraftStorage } from './ports';

interface Sessions {
  /** What the New Quote tab shows. */
  fresh: DraftSession;
  /** The saved quote that was last opened for editing. */
  editing: DraftSession | null;
}

export class OpenDrafts {
  readonly store: StoreApi<Sessions>;
  /** Edits that the user has left, and that exist nowhere else because their write failed. */
  private unwritten: DraftSession[] = [];

  constructor(
    private readonly storage: DraftStorage,
    private readonly quotes: QuoteRepository,
  ) {
    this.store = createStore<Sessions>(() => ({ fresh: this.blankSession(), editing: null }));
  }

  get fresh(): DraftSession {
    return this.store.getState().fresh;
  }

  /** At launch: picks up the new quote that was left unfinished. */
  async restore(): Promise<void> {
    const draft = await this.storage.drafts.getUnnumbered();
    const fresh = draft ? new DraftSession(this.storage, draft, true) : this.blankSession();
    this.unwritten = [];
    this.store.setState({ fresh, editing: null });
  }

  find(id: string): DraftSession | undefined {
    return this.sessions().find(session => session.draft.id === id);
  }

  /** Opens a saved quote, with any changes that were left unsaved. A decided one is reopened. */
  async edit(id: string): Promise<DraftSession> {
    let editing = this.find(id);
    await this.leaveEditing();
    if (!editing) {
      const unsaved = await this.storage.drafts.get(id);
      const draft = unsaved ?? draftOf(await requireQuote(this.quotes, id));
      editing = new DraftSession(this.storage, draft, unsaved !== null);
    }
    await changeStatus(this.quotes, id, 'Pending');
    this.store.setState({ editing });
    return editing;
  }

  /** A first save frees the New Quote tab, so that the next customer never overwrites this one. */
  async save(session: DraftSession, profile: CompanyProfile): Promise<Quote> {
    const quote = await session.save(profile);
    await this.leaveEditing();
    if (session === this.fresh) {
      this.store.setState({ fresh: this.blankSession(), editing: session });
    }
    return quote;
  }

  async hasUnsavedChanges(id: string): Promise<boolean> {
    const open = this.find(id);
    return open ? open.store.getState().hasChanges : (await this.storage.drafts.get(id)) !== null;
  }

  /** `removal` replaces the plain deletion where more must go in the same transaction. */
  async discard(id: string, removal = () => this.storage.drafts.delete(id)): Promise<void> {
    const open = this.find(id);
    await (open ? open.closeAfter(removal) : removal());
    this.unwritten = this.unwritten.filter(session => session !== open);
    this.store.setState(({ fresh, editing }) => ({
      fresh: fresh === open ? this.blankSession() : fresh,
      editing: editing === open ? null : editing,
    }));
  }

  /** Waits for every write that is under way. */
  async flush(): Promise<void> {
    await Promise.all(this.sessions().map(session => session.flush()));
  }

  private sessions(): DraftSession[] {
    const { fresh, editing } = this.store.getState();
    return [...new Set([fresh, editing ?? fresh, ...this.unwritten])];
  }

  /** Comes before `editing` is replaced, so that nothing typed in it is lost. */
  private async leaveEditing(): Promise<void> {
    await this.store.getState().editing?.flush();
    this.unwritten = this.sessions().filter(
      session => session !== this.fresh && session.store.getState().isUnstored,
    );
  }

  private blankSession(): DraftSession {
    return new DraftSession(this.storage, blankDraft(), false);
  }
}

export const DRAFTS = serviceToken<OpenDrafts>('drafts');
