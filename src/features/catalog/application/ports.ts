import type { Cents } from '../../../domain/money';
import { serviceToken } from '../../../infrastructure/services';
import type { CatalogFeature } from '../domain/feature';
import type { PresetLine, SavedPreset } from '../domain/savedPreset';

export interface CatalogRepository {
  /** The built-in features in their own order, then the user's, hidden ones included. */
  list(): Promise<CatalogFeature[]>;
  /** Adds a feature, or rewrites one and leaves its hidden flag. Refuses past the limit. */
  saveCustom(feature: CatalogFeature): Promise<void>;
  /** All or none. */
  setPrices(prices: { id: string; price: Cents }[]): Promise<void>;
  setHidden(id: string, hidden: boolean): Promise<void>;
}

export const CATALOG = serviceToken<CatalogRepository>('catalog');

export interface PresetRepository {
  list(): Promise<SavedPreset[]>;
  linesOf(id: string): Promise<PresetLine[]>;
  add(preset: SavedPreset, lines: PresetLine[]): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export const PRESETS = serviceToken<PresetRepository>('presets');
