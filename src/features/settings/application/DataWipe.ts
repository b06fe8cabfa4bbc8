import { serviceToken } from '../../../infrastructure/services';
import type { OpenDrafts } from '../../builder';

export interface WipeStorage {
  /** Deletes every row and notes that a clean-up is due, in one transaction. */
  deleteRows(): Promise<void>;
  isCleanUpDue(): Promise<boolean>;
  /** Removes what deleted rows leave in the database file, then drops the note. */
  compact(): Promise<void>;
}

export class DataWipe {
  constructor(
    private readonly storage: WipeStorage,
    private readonly drafts: OpenDrafts,
    private readonly cleanUps: (() => Promise<void>)[],
  ) {}

  /** The app launches again after this, and every launch calls `finish` before its first screen. */
  async begin(): Promise<void> {
    await this.drafts.flush();
    await this.storage.deleteRows();
  }

  async finish(): Promise<void> {
    if (await this.storage.isCleanUpDue()) {
      for (const cleanUp of this.cleanUps) {
        await cleanUp();
      }
      await this.storage.compact();
    }
  }
}

export const DATA_WIPE = serviceToken<DataWipe>('data wipe');
