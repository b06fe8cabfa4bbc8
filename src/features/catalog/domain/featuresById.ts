import { remembered } from '../../../domain/remembered';
import type { CatalogFeature } from './feature';

export const featuresById = remembered(
  (catalog: CatalogFeature[]): Map<string, CatalogFeature> =>
    new Map(catalog.map(feature => [feature.id, feature])),
);
