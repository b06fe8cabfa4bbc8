import { formatMoney, MAX_PRICE, type Cents } from '../../../domain/money';
import type { Parsed } from '../../../domain/parsed';
import { applyRate, HUNDRED_PERCENT, parseRate } from '../../../domain/rate';
import type { CatalogFeature, Category } from './feature';

export const DIRECTIONS = ['Raise', 'Lower'] as const;

export interface Adjustment {
  direction: (typeof DIRECTIONS)[number];
  percent: string;
  category: Category | 'All';
}

export interface PriceChange {
  feature: CatalogFeature;
  price: Cents;
}

/** The new prices, or why there are none. */
export function adjustPrices(
  catalog: CatalogFeature[],
  { direction, percent, category }: Adjustment,
): Parsed<PriceChange[]> {
  const rate = parseRate(percent, 'Percentage');
  if (rate.error !== undefined) {
    return rate;
  }
  const factor = HUNDRED_PERCENT + (direction === 'Raise' ? rate.value : -rate.value);
  const changes = catalog
    .filter(feature => category === 'All' || feature.category === category)
    .map(feature => ({ feature, price: applyRate(feature.defaultPrice, factor) }))
    .filter(({ feature, price }) => price !== feature.defaultPrice);
  const tooHigh = changes.find(({ price }) => price > MAX_PRICE);
  if (tooHigh) {
    return { error: `${tooHigh.feature.name} would pass ${formatMoney(MAX_PRICE, '')}.` };
  }
  return changes.length > 0 ? { value: changes } : { error: 'That would change no price.' };
}
