import { parseMoney } from '../../../domain/money';
import { parseFields } from '../../../domain/parsed';
import { optionalLine, requiredLine } from '../../../domain/text';
import type { CatalogFeature } from './feature';

export const featureFields = {
  name: requiredLine('Name'),
  covers: optionalLine('Description'),
  defaultPrice: (text: string) => parseMoney(text),
};

export type FeatureForm = Record<keyof typeof featureFields, string> &
  Pick<CatalogFeature, 'unit' | 'category' | 'roomTypes'>;

export const BLANK_FEATURE: FeatureForm = {
  name: '',
  covers: '',
  defaultPrice: '',
  unit: 'each',
  category: 'Job costs and extras',
  roomTypes: [],
};

export function readCustomFeature(id: string, form: FeatureForm): CatalogFeature {
  const { unit, category, roomTypes } = form;
  const asCustom = { qualifier: '', synonyms: [], starterPrice: null, isCustom: true };
  return {
    ...asCustom,
    ...parseFields(featureFields, form),
    id,
    unit,
    category,
    roomTypes,
    hidden: false,
  };
}
