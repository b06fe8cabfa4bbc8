import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { List } from '../../../components/Scrollers';
import { Section, SectionTitle } from '../../../components/Section';
import { formatMoney } from '../../../domain/money';
import type { Customer, Pricing, QuoteRoom } from '../domain/quote';
import { quoteTotals } from '../domain/totals';
import { roomRowsOf, RoomRowView, type RoomRow } from './RoomRows';
import { TextSection } from './TextSection';
import { TotalsRows } from './TotalsRows';

interface Props {
  customer: Customer;
  rooms: QuoteRoom[];
  pricing: Pricing;
  symbol: string;
  /** Under the total: the number or the dates. */
  caption: string;
  /** The slots in which Review and Detail differ, from top to bottom. */
  top?: ReactNode;
  customerAction?: ReactNode;
  aboveTotals?: ReactNode;
  bottom: ReactNode;
}

const byPosition = (_row: RoomRow, index: number): string => String(index);

/** A quote as Review and Detail both show it. */
export function QuoteView({ customer, rooms, pricing, symbol, ...slots }: Props): ReactElement {
  const rows = useMemo(() => roomRowsOf(rooms), [rooms]);
  const totals = quoteTotals({ ...pricing, rooms });
  const contact = [customer.jobAddress, customer.customerPhone, customer.customerEmail];
  const header = (
    <View className="gap-4 px-4 pt-2">
      <View className="gap-0.5 rounded-2xl bg-primary px-5 py-4">
        <AppText variant="overline" tone="on-primary">
          Quote total
        </AppText>
        <AppText variant="title" tone="on-primary" maxFontSizeMultiplier={1.4}>
          {formatMoney(totals.total, symbol)}
        </AppText>
        <AppText variant="small" tone="on-primary">
          {slots.caption}
        </AppText>
      </View>
      {slots.top}
      <Section title="Customer">
        <View className="flex-row items-center py-3">
          <View className="flex-1">
            <AppText variant="strong">{customer.customerName}</AppText>
            {contact.some(Boolean) && (
              <AppText variant="small" tone="muted">
                {contact.filter(Boolean).join('\n')}
              </AppText>
            )}
          </View>
          {slots.customerAction}
        </View>
      </Section>
      {rows.length > 0 && <SectionTitle title="Rooms" />}
    </View>
  );
  const footer = (
    <View className="gap-4 p-4">
      {slots.aboveTotals}
      <TotalsRows totals={totals} pricing={pricing} symbol={symbol} />
      <TextSection title="Private notes" text={customer.notes} />
      {slots.bottom}
    </View>
  );
  return (
    <List
      data={rows}
      keyExtractor={byPosition}
      renderItem={useCallback(
        ({ item }: { item: RoomRow }) => (
          <RoomRowView row={item} symbol={symbol} />
        ),
        [symbol],
      )}
      initialNumToRender={40}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
