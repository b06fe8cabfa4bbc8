import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { FieldError } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { PriceInput } from '../../../components/PriceInput';
import type { CatalogFeature } from '../domain/feature';
import { coverageText } from '../domain/unitText';
import { usePriceField } from '../hooks/usePriceField';
import { FeatureName } from './FeatureName';

interface Props {
  feature: CatalogFeature;
  symbol: string;
  onEditPrice: () => void;
  onOptions: (feature: CatalogFeature) => void;
}

export const CatalogRow = memo(({ feature, symbol, onEditPrice, onOptions }: Props) => {
  const { text, error, ...typing } = usePriceField(feature, onEditPrice);
  return (
    <View className="gap-1 border-b border-line bg-card py-2.5 pl-4 pr-1">
      <View className="flex-row flex-wrap items-center justify-end gap-y-1">
        <View className="shrink grow basis-32 items-start pr-2">
          <FeatureName name={feature.name} qualifier={feature.qualifier} className="max-w-full" />
          <AppText variant="caption" tone="muted" className="max-w-full">
            {coverageText(feature.unit, feature.covers)}
          </AppText>
          {feature.hidden && <Badge label="Hidden" tone="ink" />}
        </View>
        <View className="flex-row items-center">
          <PriceInput
            aria-label={`${feature.name} default price`}
            symbol={symbol}
            state={error ? 'invalid' : 'plain'}
            value={text}
            {...typing}
          />
          <IconButton
            icon="more"
            label={`Options for ${feature.name}`}
            onPress={() => onOptions(feature)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
});
