import { CIRCUITS } from './builtIn/circuits';
import { EXTRAS } from './builtIn/extras';
import type { FeatureRow } from './builtIn/featureRow';
import { LIGHTING } from './builtIn/lighting';
import { LOW_VOLTAGE } from './builtIn/lowVoltage';
import { OUTLETS } from './builtIn/outlets';
import { PANEL_WORK } from './builtIn/panel';
import { SWITCHES } from './builtIn/switches';
import { CATEGORIES, type CatalogFeature, type Category, type RoomType } from './feature';

const ROWS: Record<Category, FeatureRow[]> = {
  Outlets: OUTLETS,
  Switches: SWITCHES,
  'Lighting and fans': LIGHTING,
  'Circuits and appliances': CIRCUITS,
  'Alarms and low voltage': LOW_VOLTAGE,
  'Panel and service': PANEL_WORK,
  'Job costs and extras': EXTRAS,
};

/** A custom room may be a finished space or a workshop, so it offers what either would. */
function withCustomRoom(roomTypes: RoomType[]): RoomType[] {
  const isGeneral = roomTypes.includes('Living Room') || roomTypes.includes('Garage');
  return isGeneral ? [...roomTypes, 'Custom'] : roomTypes;
}

function featureFromRow(row: FeatureRow, category: Category): CatalogFeature {
  const [id, nameWithQualifier, starterPrice, unit, covers, roomTypes, synonyms] = row;
  const [name, qualifier = ''] = nameWithQualifier.split(/ \(|\)/);
  return {
    id,
    name,
    qualifier,
    covers,
    synonyms: synonyms.split(', '),
    category,
    unit,
    roomTypes: withCustomRoom(roomTypes),
    starterPrice,
    defaultPrice: starterPrice,
    hidden: false,
    isCustom: false,
  };
}

/**
 * The prices and room lists are model-labelled estimates. A price is for one item within a larger
 * job, with labor and basic materials, without decorative fixtures.
 */
export const BUILT_IN_FEATURES: CatalogFeature[] = CATEGORIES.flatMap(category =>
  ROWS[category].map(row => featureFromRow(row, category)),
);
