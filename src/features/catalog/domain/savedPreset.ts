import { LIMITS } from '../../../domain/limits';
import type { Cents } from '../../../domain/money';
import type { Item } from '../../../domain/item';
import { requiredLine } from '../../../domain/text';
import type { RoomType } from './feature';

export interface PresetLine extends Item {
  quantity: number;
  /** The price when it was saved. */
  unitPrice: Cents;
  /** The price was the catalog's then, so it takes the catalog's when it is used. */
  followsCatalog: boolean;
}

/** A room that the user kept for later quotes. */
export interface SavedPreset {
  id: string;
  name: string;
  roomType: RoomType;
}

export const parseRoomName = requiredLine('Name', LIMITS.roomNameLength);
