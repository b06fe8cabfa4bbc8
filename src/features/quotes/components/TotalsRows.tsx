import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../../components/AmountRow';
import { Section } from '../../../components/Section';
import { formatMoney } from '../../../domain/money';
import { formatRate } from '../../../domain/rate';
import type { Pricing } from '../domain/quote';
import type { Totals } from '../domain/totals';

interface Props {
  totals: Totals;
  pricing: Pricing;
  symbol: string;
}

export function TotalsRows({ totals, pricing, symbol }: Props): ReactElement {
  const money = (name: keyof Totals): string => formatMoney(totals[name], symbol);
  const share =
    pricing.discountType === 'percent' ? ` (${formatRate(pricing.discountValue)}%)` : '';
  return (
    <Section title="Totals">
      <View className="gap-2 py-3">
        <AmountRow label="Subtotal" amount={money('subtotal')} />
        {totals.discount > 0 && (
          <AmountRow label={`Discount${share}`} amount={`−${money('discount')}`} />
        )}
        <AmountRow label={`Tax (${formatRate(pricing.taxRate)}%)`} amount={money('tax')} />
      </View>
      <AmountRow isStrong label="Total" amount={money('total')} className="py-3" />
      {totals.deposit > 0 && (
        <View className="gap-2 py-3">
          <AmountRow
            label={`Deposit (${formatRate(pricing.depositRate)}%)`}
            amount={money('deposit')}
          />
          <AmountRow label="Balance" amount={money('balance')} />
        </View>
      )}
    </Section>
  );
}
