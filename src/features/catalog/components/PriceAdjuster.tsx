import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../../components/AmountRow';
import { Choices } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { useSheetGuard } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { formatMoney } from '../../../domain/money';
import { valueOrRefuse } from '../../../domain/parsed';
import { countOf } from '../../../domain/text';
import { CATEGORIES } from '../domain/feature';
import {
  adjustPrices,
  DIRECTIONS,
  type Adjustment,
  type PriceChange,
} from '../domain/priceAdjustment';
import { useCatalog } from '../hooks/useCatalog';
import { useCatalogWrite } from '../hooks/useCatalogWrite';

const EXAMPLES = 3;

interface Props {
  symbol: string;
  onAdjusted: (changes: PriceChange[]) => void;
}

export function PriceAdjuster({ symbol, onAdjusted }: Props): ReactElement {
  // The prices as the sheet found them, so that the preview holds still while they are written.
  const [catalog] = useState(useCatalog());
  const [form, setForm] = useState<Adjustment>({
    direction: 'Raise',
    percent: '',
    category: 'All',
  });
  const changes = adjustPrices(catalog, form);
  useSheetGuard(form.percent !== '');
  const applying = useCatalogWrite(
    async repository =>
      repository.setPrices(
        valueOrRefuse(changes).map(({ feature, price }) => ({ id: feature.id, price })),
      ),
    () => onAdjusted(valueOrRefuse(changes)),
  );
  return (
    <>
      <Choices
        options={DIRECTIONS}
        chosen={form.direction}
        onChoose={direction => setForm({ ...form, direction })}
      />
      <Field
        label="By %"
        kind="number"
        value={form.percent}
        error={form.percent === '' ? undefined : changes.error}
        onChangeText={percent => setForm({ ...form, percent })}
      />
      <Choices
        label="Which prices"
        options={['All', ...CATEGORIES]}
        chosen={form.category}
        onChoose={category => setForm({ ...form, category })}
      />
      {changes.value && (
        <Section title={`Preview of ${countOf(changes.value.length, 'price')}`}>
          {changes.value.slice(0, EXAMPLES).map(({ feature, price }) => (
            <AmountRow
              key={feature.id}
              label={feature.name}
              amount={`${formatMoney(feature.defaultPrice, symbol)} → ${formatMoney(price, symbol)}`}
              className="py-2.5"
            />
          ))}
        </Section>
      )}
      <Submit label="Apply" action={applying} onPress={applying.run} />
    </>
  );
}
