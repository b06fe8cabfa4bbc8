import { useCallback, useMemo, useState } from 'react';
import type { UndoOffer } from '../../../components/UndoNotice';
import { countOf } from '../../../domain/text';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import type { CatalogFeature } from '../domain/feature';
import { byCategory } from '../domain/roomPresets';
import type { PriceChange } from '../domain/priceAdjustment';
import { useCatalog, useFeatureSearch } from './useCatalog';
import { useCatalogWrite } from './useCatalogWrite';

type OpenSheet =
  { kind: 'add' } | { kind: 'adjust' } | { kind: 'options'; feature: CatalogFeature };

export function useCatalogEditor() {
  const catalog = useCatalog();
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<OpenSheet>();
  const [adjusted, setAdjusted] = useState<PriceChange[]>();
  const { matches, prepareSearch } = useFeatureSearch(search);
  const forgetAdjustment = useCallback(() => setAdjusted(undefined), []);
  const undoing = useCatalogWrite(
    (repository, changes: PriceChange[]) =>
      repository.setPrices(
        changes.map(({ feature }) => ({ id: feature.id, price: feature.defaultPrice })),
      ),
    forgetAdjustment,
  );
  const undoOffer: UndoOffer | undefined = adjusted && {
    message: `Changed ${countOf(adjusted.length, 'price')}.`,
    undo: () => undoing.run(adjusted),
  };
  return {
    symbol: usePreferences().currencySymbol,
    search,
    setSearch,
    prepareSearch,
    /** Titles and features. */
    rows: useMemo(
      () => matches ?? byCategory(catalog).flatMap(group => [group.title, ...group.features]),
      [matches, catalog],
    ),
    sheet,
    openSheet: setSheet,
    openOptions: useCallback((feature: CatalogFeature) => {
      setAdjusted(undefined);
      setSheet({ kind: 'options', feature });
    }, []),
    closeSheet: () => setSheet(undefined),
    onAdded: (name: string) => {
      setSearch(name);
      setSheet(undefined);
    },
    onAdjusted: (changes: PriceChange[]) => {
      setAdjusted(changes);
      setSheet(undefined);
    },
    undoOffer,
    undoError: undoing.error,
    forgetAdjustment,
  };
}
