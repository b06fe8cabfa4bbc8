import { CATEGORIES, ROOM_TYPES, type CatalogFeature, type RoomType } from './feature';
import { COMMON_FEATURE_IDS } from './presets/commonFeatures';
import { REMINDERS, type Reminder } from './presets/reminders';
import { STARTER_SETS, type StarterSet } from './presets/starterSets';

export type { Reminder, StarterSet };

interface RoomPreset {
  commonFeatureIds: string[];
  starterSets: StarterSet[];
  reminders: Reminder[];
}

export interface FeatureGroup {
  title: string;
  features: CatalogFeature[];
}

function presetOf(roomType: RoomType): RoomPreset {
  return {
    commonFeatureIds: COMMON_FEATURE_IDS[roomType],
    starterSets: STARTER_SETS[roomType],
    reminders: REMINDERS[roomType],
  };
}

export const ROOM_PRESETS = Object.fromEntries(
  ROOM_TYPES.map(roomType => [roomType, presetOf(roomType)]),
) as Record<RoomType, RoomPreset>;

/** What a room offers: its most common features in order of use, then the rest by category. */
export function featuresForRoom(catalog: CatalogFeature[], roomType: RoomType): FeatureGroup[] {
  const { commonFeatureIds } = ROOM_PRESETS[roomType];
  const offered = catalog.filter(
    ({ hidden, roomTypes }) => !hidden && roomTypes.includes(roomType),
  );
  const common = commonFeatureIds.flatMap(id => offered.find(feature => feature.id === id) ?? []);
  const rest = offered.filter(feature => !common.includes(feature));
  const first = common.length > 0 ? [{ title: 'Most common', features: common }] : [];
  return [...first, ...byCategory(rest)];
}

export function byCategory(features: CatalogFeature[]): FeatureGroup[] {
  return CATEGORIES.map(title => ({
    title,
    features: features.filter(feature => feature.category === title),
  })).filter(group => group.features.length > 0);
}
