import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ButtonRow } from '../../../components/Screen';
import { Card } from '../../../components/Section';
import { formatInstant } from '../../../domain/calendarDay';
import {
  hasChangedSinceSent,
  NEXT_STATUSES,
  StatusBadges,
  type Quote,
  type Status,
} from '../../quotes';
import type { useSavedQuote } from '../hooks/useSavedQuote';

const MOVE_LABELS: Record<Status, string> = {
  Accepted: 'Mark Accepted',
  Declined: 'Mark Declined',
  Pending: 'Reopen as Pending',
};

/** Where the quote stands, and all that can be done about it but sending. */
export function QuoteStanding({
  quote,
  vm,
}: {
  quote: Quote;
  vm: ReturnType<typeof useSavedQuote>;
}): ReactElement {
  const action = { kind: 'secondary', className: 'grow' } as const;
  return (
    <View className="gap-2">
      <Card>
        <View className="gap-3 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <StatusBadges quote={quote} />
            <AppText variant="small" tone="muted" className="max-w-full">
              {quote.sentAt === null ? 'Not sent yet' : `Sent ${formatInstant(quote.sentAt)}`}
            </AppText>
          </View>
          <ButtonRow>
            {NEXT_STATUSES[quote.status].map(to => (
              <Button
                key={to}
                label={MOVE_LABELS[to]}
                onPress={() => vm.moving.run(to)}
                {...action}
              />
            ))}
          </ButtonRow>
        </View>
      </Card>
      {hasChangedSinceSent(quote) && <Notice kind="warning" message="Changed since it was sent" />}
      {vm.hasOlderBranding && (
        <Notice
          kind="info"
          message="It keeps the look that it was sent with."
          actions={[{ label: 'Use current branding', onPress: () => vm.rebranding.run() }]}
        />
      )}
      <ButtonRow>
        <Button icon="edit" label="Edit" onPress={vm.edit} {...action} />
        <Button icon="copy" label="Duplicate" onPress={vm.duplicating.run} {...action} />
        <Button icon="remove" label="Delete" onPress={() => vm.ask('delete')} {...action} />
      </ButtonRow>
    </View>
  );
}
