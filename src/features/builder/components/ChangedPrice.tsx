import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { formatMoney, type Cents } from '../../../domain/money';
import { useCatalogWrite, type CatalogFeature } from '../../catalog';

interface Props {
  feature: CatalogFeature;
  price: Cents;
  symbol: string;
  onReset: () => void;
}

export function ChangedPrice({ feature, price, symbol, onReset }: Props): ReactElement {
  const adopting = useCatalogWrite(catalog => catalog.setPrices([{ id: feature.id, price }]));
  return (
    <Notice
      kind={adopting.error ? 'error' : 'warning'}
      message={adopting.error ?? `Changed from ${formatMoney(feature.defaultPrice, symbol)}`}
      actions={[
        { label: 'Reset', onPress: onReset },
        { label: 'Make default', onPress: () => adopting.run() },
      ]}
    />
  );
}
