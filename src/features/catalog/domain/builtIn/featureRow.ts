import type { Cents } from '../../../../domain/money';
import type { Unit } from '../../../../domain/quantity';
import type { RoomType } from '../feature';

export type FeatureRow = [
  id: string,
  nameWithQualifier: string,
  starterPrice: Cents,
  unit: Unit,
  covers: string,
  roomTypes: RoomType[],
  commaSeparatedSynonyms: string,
];

export const LIVING_AREAS: RoomType[] = ['Bedroom', 'Living Room', 'Dining Room', 'Office'];

export const INDOORS: RoomType[] = [
  ...LIVING_AREAS,
  'Kitchen',
  'Bathroom',
  'Garage',
  'Basement',
  'Laundry',
  'Hallway',
];

export const IN_AND_OUT: RoomType[] = [...INDOORS, 'Exterior'];

export const PANEL: RoomType = 'Panel & Service';
