import { createStore } from 'zustand/vanilla';
import { messageFor } from '../../../domain/Refusal';
import type { DraftLine, DraftRoom } from '../domain/draft';
import { linesByKey, putLine } from '../domain/lineEdits';
import { editRoom } from '../domain/roomEdits';
import type { DraftSession } from './DraftSession';

/** One room of an open draft, as its editor's rows share it. */
export class RoomLines {
  /** Why the last edit was refused. */
  readonly refusal = createStore<string | undefined>(() => undefined);
  private lastSeen: DraftRoom | undefined;

  constructor(
    readonly session: DraftSession,
    readonly roomId: string,
  ) {}

  /** A room that is deleted while its editor slides away stays as it was last seen. */
  get room(): DraftRoom {
    this.lastSeen = this.session.draft.rooms.find(({ id }) => id === this.roomId) ?? this.lastSeen;
    if (!this.lastSeen) {
      throw new Error(`Room ${this.roomId} is not in the draft.`);
    }
    return this.lastSeen;
  }

  line(key: string): DraftLine | undefined {
    return linesByKey(this.room).get(key);
  }

  /** Throws when a limit refuses the edit. */
  change(edit: (room: DraftRoom) => DraftRoom): void {
    this.session.change(draft => editRoom(draft, this.roomId, edit));
  }

  /** Reports a refusal in `refusal`, and tells whether the edit was made. */
  tryChange(edit: (room: DraftRoom) => DraftRoom): boolean {
    let refusal: string | undefined;
    try {
      this.change(edit);
    } catch (error) {
      refusal = messageFor(error, 'Could not make that change.');
    }
    this.refusal.setState(refusal, true);
    return refusal === undefined;
  }

  put(line: DraftLine): void {
    this.tryChange(room => putLine(room, line));
  }
}
