import { memo } from 'react';
import { Notice } from '../../../components/Notice';
import { formatMoney, plainMoney, type Cents } from '../../../domain/money';
import { useCatalogWrite, type CatalogFeature } from '../../catalog';

interface Props {
  feature: CatalogFeature;
  price: Cents;
  symbol: string;
  onSetPrice: (text: string) => void;
}

export const ChangedPrice = memo(({ feature, price, symbol, onSetPrice }: Props) => {
  const adopting = useCatalogWrite(catalog => catalog.setPrices([{ id: feature.id, price }]));
  return (
    <Notice
      kind={adopting.error ? 'error' : 'warning'}
      message={adopting.error ?? `Changed from ${formatMoney(feature.defaultPrice, symbol)}`}
      actions={[
        { label: 'Reset', onPress: () => onSetPrice(plainMoney(feature.defaultPrice)) },
        { label: 'Make default', onPress: () => adopting.run() },
      ]}
    />
  );
});
