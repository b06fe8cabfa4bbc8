import { memo } from 'react';
import { AppText } from '../../../components/AppText';
import type { Item } from '../../../domain/item';

interface Props extends Pick<Item, 'name' | 'qualifier'> {
  className: string;
}

export const FeatureName = memo(({ name, qualifier, className }: Props) => (
  <AppText variant="strong" className={className}>
    {name}
    {qualifier !== '' && (
      <AppText variant="small" tone="muted" className="font-normal">{` (${qualifier})`}</AppText>
    )}
  </AppText>
));
