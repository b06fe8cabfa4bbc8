import { memo, useCallback, useSyncExternalStore } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { PriceInput } from '../../../components/PriceInput';
import { formatMoney, plainMoney } from '../../../domain/money';
import { coverageText, FeatureName, type CatalogFeature } from '../../catalog';
import { lineTotal } from '../../quotes';
import type { RoomLines } from '../application/RoomLines';
import type { DraftLine } from '../domain/draft';
import { stepped, untouchedLine } from '../domain/lineEdits';
import { isInRoom, readLine } from '../domain/readLines';
import { ChangedPrice } from './ChangedPrice';
import { Stepper } from './Stepper';

interface Props {
  lines: RoomLines;
  lineKey: string;
  /** Absent for a custom item. */
  feature: CatalogFeature | undefined;
  symbol: string;
  onOptions: (line: DraftLine) => void;
}

export const LineRow = memo(({ lines, lineKey, feature, symbol, onOptions }: Props) => {
  const stored = useSyncExternalStore(lines.session.store.subscribe, () => lines.line(lineKey));
  const untouched = feature?.id === lineKey ? untouchedLine(feature) : undefined;
  const step = useCallback(
    (direction: 1 | -1) => {
      const latest = lines.line(lineKey) ?? (direction > 0 ? untouched : undefined);
      return latest && lines.editLine(latest, shown => stepped(shown, direction));
    },
    [lines, lineKey, untouched],
  );
  const priceWidth = { flexBasis: (102 + 9 * symbol.length) * useWindowDimensions().fontScale };
  const line = stored ?? untouched;
  if (!line) {
    return null;
  }
  const set = (changes: Partial<DraftLine>): void =>
    lines.editLine(line, latest => ({ ...latest, ...changes }));
  const { quantity, unitPrice, item } = readLine(line);
  const isChanged = feature !== undefined && unitPrice.value !== feature.defaultPrice;
  const fill = isInRoom(line) ? 'bg-tint' : 'bg-card';
  return (
    <View className={`gap-1.5 border-b border-line px-4 py-2.5 ${fill}`}>
      <View>
        <View className="flex-row flex-wrap items-start gap-x-2">
          <View className="shrink grow basis-40">
            <FeatureName name={line.name} qualifier={line.qualifier} />
          </View>
          <AppText variant="strong" className="ml-auto min-w-20 max-w-full text-right">
            {item && item.quantity > 0 ? formatMoney(lineTotal(item), symbol) : ''}
          </AppText>
        </View>
        <AppText variant="caption" tone="muted">
          {coverageText(line.unit, feature?.covers)}
        </AppText>
        {line.note !== '' && (
          <AppText variant="small" className="italic">
            {line.note}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-y-1.5">
        <View className="shrink" style={priceWidth}>
          <PriceInput
            aria-label={`${line.name} price`}
            symbol={symbol}
            state={unitPrice.error ? 'invalid' : isChanged ? 'changed' : 'plain'}
            value={line.unitPrice}
            onChangeText={text => set({ unitPrice: text })}
          />
        </View>
        <IconButton
          icon="more"
          label={`Options for ${line.name}`}
          onPress={() => onOptions(line)}
        />
        <Stepper
          name={line.name}
          text={line.quantity}
          onStep={step}
          onType={text => set({ quantity: text })}
        />
      </View>
      <FieldError message={unitPrice.error} />
      <FieldError message={quantity.error} />
      {isChanged && unitPrice.value !== undefined && (
        <ChangedPrice
          feature={feature}
          price={unitPrice.value}
          symbol={symbol}
          onReset={() => set({ unitPrice: plainMoney(feature.defaultPrice) })}
        />
      )}
    </View>
  );
});
