import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { parseMoney, plainMoney, type Cents } from '../../../domain/money';
import { cacheKeys } from '../../../infrastructure/cache';
import { useService } from '../../../infrastructure/services';
import { CATALOG } from '../application/ports';
import type { CatalogFeature } from '../domain/feature';
import { CATALOG_FAILURE } from './useCatalogWrite';

interface Typing {
  text: string;
  priceBefore: Cents;
}

/** A default price that is stored as it is typed. */
export function usePriceField({ id, defaultPrice }: CatalogFeature, onEdit: () => void) {
  const catalog = useService(CATALOG);
  const cache = useQueryClient();
  const [typing, setTyping] = useState<Typing>();
  const [hasFocus, setHasFocus] = useState(false);
  const storing = useMutation({
    mutationFn: (price: Cents) => catalog.setPrices([{ id, price }]),
    onSuccess: (_result, price) =>
      cache.setQueryData<CatalogFeature[]>(cacheKeys.catalog, features =>
        features?.map(other => (other.id === id ? { ...other, defaultPrice: price } : other)),
      ),
  });
  const typed = typing && parseMoney(typing.text);
  const error = typed?.error ?? (storing.isError ? CATALOG_FAILURE : undefined);
  const [lastPrice, setLastPrice] = useState(defaultPrice);
  // On a phone the field keeps its focus while a sheet adjusts or resets the price.
  const isOvertaken =
    defaultPrice !== lastPrice && defaultPrice !== (typed?.value ?? typing?.priceBefore);
  if (defaultPrice !== lastPrice) {
    setLastPrice(defaultPrice);
  }
  if (typing && (isOvertaken || (!hasFocus && !error)) && !storing.isPending) {
    setTyping(undefined);
  }
  return {
    text: typing?.text ?? plainMoney(defaultPrice),
    error,
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
    onChangeText: (text: string) => {
      const priceBefore = typing?.priceBefore ?? defaultPrice;
      setTyping({ text, priceBefore });
      // On the way to "1000000" the field held "100000", which must not stay as the price.
      storing.mutate(parseMoney(text).value ?? priceBefore);
      onEdit();
    },
  };
}
