import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { PriceInput } from '../../../components/PriceInput';
import { formatMoney } from '../../../domain/money';
import { coverageText, FeatureName, type CatalogFeature } from '../../catalog';
import { lineTotal } from '../../quotes';
import type { RoomLines } from '../application/RoomLines';
import type { DraftLine } from '../domain/draft';
import { isInRoom, readLine } from '../domain/readLines';
import { useLine } from '../hooks/useLine';
import { ChangedPrice } from './ChangedPrice';
import { Stepper } from './Stepper';

const Description = memo(({ coverage, note }: { coverage: string; note: string }) => (
  <>
    <AppText variant="caption" tone="muted">
      {coverage}
    </AppText>
    {note !== '' && (
      <AppText variant="small" className="italic">
        {note}
      </AppText>
    )}
  </>
));

interface OptionsProps {
  name: string;
  latest: () => DraftLine | undefined;
  onOptions: (line: DraftLine) => void;
}

const OptionsButton = memo(({ name, latest, onOptions }: OptionsProps) => {
  const open = (): void => {
    const line = latest();
    if (line) {
      onOptions(line);
    }
  };
  return <IconButton icon="more" label={`Options for ${name}`} onPress={open} />;
});

interface Props extends Pick<OptionsProps, 'onOptions'> {
  lines: RoomLines;
  lineKey: string;
  /** Absent for a custom item. */
  feature: CatalogFeature | undefined;
  symbol: string;
}

export const LineRow = memo(({ lines, lineKey, feature, symbol, onOptions }: Props) => {
  const { line, changedPrice, latest, setPrice, setQuantity, step } = useLine(
    lines,
    lineKey,
    feature,
  );
  if (!line) {
    return null;
  }
  const { quantity, unitPrice, item } = readLine(line);
  const fill = isInRoom(line) ? 'bg-tint' : 'bg-card';
  return (
    <View className={`gap-1.5 border-b border-line px-4 py-2.5 ${fill}`}>
      <View>
        <View className="flex-row flex-wrap items-start gap-x-2">
          <FeatureName
            name={line.name}
            qualifier={line.qualifier}
            className="shrink grow basis-40"
          />
          <AppText variant="strong" className="ml-auto min-w-20 max-w-full text-right">
            {item && item.quantity > 0 ? formatMoney(lineTotal(item), symbol) : ''}
          </AppText>
        </View>
        <Description coverage={coverageText(line.unit, feature?.covers)} note={line.note} />
      </View>
      <View className="flex-row flex-wrap items-center gap-y-1.5">
        <PriceInput
          aria-label={`${line.name} price`}
          symbol={symbol}
          state={unitPrice.error ? 'invalid' : changedPrice !== undefined ? 'changed' : 'plain'}
          value={line.unitPrice}
          onChangeText={setPrice}
        />
        <OptionsButton name={line.name} latest={latest} onOptions={onOptions} />
        <Stepper name={line.name} text={line.quantity} onStep={step} onType={setQuantity} />
      </View>
      <FieldError message={unitPrice.error} />
      <FieldError message={quantity.error} />
      {feature && changedPrice !== undefined && (
        <ChangedPrice
          feature={feature}
          price={changedPrice}
          symbol={symbol}
          onSetPrice={setPrice}
        />
      )}
    </View>
  );
});
