import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeTone } from '../../../components/Badge';
import { dayOf } from '../../../domain/calendarDay';
import type { QuoteRecord, Status } from '../domain/quote';
import { isExpired } from '../domain/status';

const TONES: Record<Status, BadgeTone> = {
  Pending: 'warning',
  Accepted: 'success',
  Declined: 'danger',
};

interface Props {
  quote: Pick<QuoteRecord, 'status' | 'validUntil'>;
}

export function StatusBadges({ quote }: Props): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge label={quote.status} tone={TONES[quote.status]} />
      {isExpired(quote, dayOf(Date.now())) && <Badge label="Expired" tone="ink" />}
    </View>
  );
}
