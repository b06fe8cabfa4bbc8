import { useMemo } from 'react';
import { cacheKeys } from '../../../infrastructure/cache';
import { useLaunchData, type LaunchData } from '../../../infrastructure/hooks/useLaunchData';
import { CATALOG, PRESETS } from '../application/ports';
import type { CatalogFeature, RoomType } from '../domain/feature';
import { createFeatureSearch } from '../domain/featureSearch';
import { featuresById } from '../domain/featuresById';
import type { SavedPreset } from '../domain/savedPreset';

export const catalogData: LaunchData<CatalogFeature[]> = {
  key: cacheKeys.catalog,
  read: services => services.resolve(CATALOG).list(),
};

export const presetData: LaunchData<SavedPreset[]> = {
  key: cacheKeys.presets,
  read: services => services.resolve(PRESETS).list(),
};

export function useCatalog(): CatalogFeature[] {
  return useLaunchData(catalogData);
}

interface Searching {
  /** Best first and hidden ones included. Null without any text. */
  matches: CatalogFeature[] | null;
  /** Builds the index while the keyboard opens, so that the first letter does not wait for it. */
  prepareSearch: () => void;
}

export function useFeatureSearch(text: string, roomType?: RoomType): Searching {
  const catalog = useCatalog();
  const wording = useMemo(
    () => catalog.map(({ id, name, roomTypes }) => id + name + roomTypes).join(),
    [catalog],
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new price needs no new index
  const search = useMemo(() => createFeatureSearch(catalog), [wording]);
  const matches = useMemo(
    () =>
      text.trim() === ''
        ? null
        : search(text, roomType).flatMap(({ id }) => featuresById(catalog).get(id) ?? []),
    [search, catalog, text, roomType],
  );
  return { matches, prepareSearch: () => search('') };
}
