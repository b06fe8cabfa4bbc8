import type { Cents } from '../../../domain/money';
import type { Unit } from '../../../domain/quantity';

export const ROOM_TYPES = [
  'Kitchen',
  'Bathroom',
  'Bedroom',
  'Living Room',
  'Garage',
  'Basement',
  'Exterior',
  'Custom',
  'Panel & Service',
  'Laundry',
  'Dining Room',
  'Hallway',
  'Office',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const CATEGORIES = [
  'Outlets',
  'Switches',
  'Lighting and fans',
  'Circuits and appliances',
  'Alarms and low voltage',
  'Panel and service',
  'Job costs and extras',
] as const;
export type Category = (typeof CATEGORIES)[number];

export interface CatalogFeature {
  /** Built-in ids are stored in users' quotes, so they never change. */
  id: string;
  name: string;
  /** Shown in brackets after the name, or ''. */
  qualifier: string;
  /** One short line on what the price covers. */
  covers: string;
  synonyms: string[];
  category: Category;
  unit: Unit;
  roomTypes: RoomType[];
  /** What the app shipped with; null for the user's own features. */
  starterPrice: Cents | null;
  defaultPrice: Cents;
  hidden: boolean;
  isCustom: boolean;
}
