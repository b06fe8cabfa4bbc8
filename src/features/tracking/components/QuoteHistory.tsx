import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { formatInstant } from '../../../domain/calendarDay';
import type { QuoteRecord, StatusEvent } from '../../quotes';

export function QuoteHistory(props: { quote: QuoteRecord; events: StatusEvent[] }): ReactElement {
  const entries = [
    { text: 'Created', at: props.quote.createdAt },
    ...props.events.map(({ from, to, at }) => ({ text: `${from} to ${to}`, at })),
  ];
  return (
    <Section title="Status history">
      {entries.map(({ text, at }, index) => (
        <View key={index} className="py-2.5">
          <AppText variant="label">{text}</AppText>
          <AppText variant="small" tone="muted">
            {formatInstant(at)}
          </AppText>
        </View>
      ))}
    </Section>
  );
}
