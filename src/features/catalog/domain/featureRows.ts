import type { Unit } from '../../../domain/quantity';
import { CATEGORIES, type CatalogFeature } from './feature';
import type { FeatureGroup } from './roomPresets';

export const UNIT_LABELS: Record<Unit, string> = {
  each: 'Each',
  ft: 'Per ft',
  circuit: 'Per circuit',
  job: 'Per job',
};

/** The line under a feature's name: "Per ft · Tape light and driver". */
export function coverageText(unit: Unit, covers: string | undefined): string {
  const saysUnit = unit === 'ft' || !covers;
  return [saysUnit && UNIT_LABELS[unit], covers].filter(Boolean).join(' · ');
}

export function byCategory(catalog: CatalogFeature[]): FeatureGroup[] {
  return CATEGORIES.map(title => ({
    title,
    features: catalog.filter(feature => feature.category === title),
  })).filter(group => group.features.length > 0);
}
