import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Card } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { formatMoney, plainMoney, type Cents } from '../../../domain/money';
import type { CatalogFeature } from '../domain/feature';
import { useCatalogWrite } from '../hooks/useCatalogWrite';
import { FeatureEditor } from './FeatureEditor';

interface Props {
  feature: CatalogFeature;
  symbol: string;
  onClose: () => void;
}

export function FeatureOptionsSheet({ feature, symbol, onClose }: Props): ReactElement {
  const { id, hidden, starterPrice, defaultPrice } = feature;
  const [isEditing, setIsEditing] = useState(false);
  const hiding = useCatalogWrite(catalog => catalog.setHidden(id, !hidden), onClose);
  const resetting = useCatalogWrite(
    (catalog, price: Cents) => catalog.setPrices([{ id, price }]),
    onClose,
  );
  return (
    <Sheet title={feature.name} onClose={onClose}>
      {isEditing ? (
        <FeatureEditor
          id={id}
          initial={{ ...feature, defaultPrice: plainMoney(defaultPrice) }}
          onSaved={onClose}
        />
      ) : (
        <Card>
          {feature.isCustom && (
            <MenuRow icon="edit" label="Edit feature" onPress={() => setIsEditing(true)} />
          )}
          {starterPrice !== null && starterPrice !== defaultPrice && (
            <MenuRow
              icon="reset"
              label="Reset to starter price"
              value={formatMoney(starterPrice, symbol)}
              onPress={() => resetting.run(starterPrice)}
            />
          )}
          <MenuRow
            icon={hidden ? 'show' : 'hide'}
            label={hidden ? 'Show' : 'Hide'}
            value={hidden ? 'Offer it in rooms again' : 'Quotes that use it keep it'}
            onPress={hiding.run}
          />
        </Card>
      )}
      <Notice message={hiding.error ?? resetting.error} />
    </Sheet>
  );
}
