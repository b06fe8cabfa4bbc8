import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import type { Item } from '../../../domain/item';

export function FeatureName({ name, qualifier }: Pick<Item, 'name' | 'qualifier'>): ReactElement {
  return (
    <AppText variant="strong">
      {name}
      {qualifier !== '' && (
        <AppText variant="small" tone="muted" className="font-normal">{` (${qualifier})`}</AppText>
      )}
    </AppText>
  );
}
