import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AmountRow } from '../../../components/AmountRow';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touch } from '../../../components/Touch';
import { formatDay } from '../../../domain/calendarDay';
import { formatMoney } from '../../../domain/money';
import { quoteNumber, StatusBadges, type QuoteSummary } from '../../quotes';

// A screen reader cannot swipe a row.
const READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  quote: QuoteSummary;
  symbol: string;
  onOpen: (id: string) => void;
  onDelete: (quote: QuoteSummary) => void;
}

export const QuoteCard = memo(({ quote, symbol, onOpen, onDelete }: Props) => {
  const row = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const askToDelete = (): void => {
    row.current?.close();
    onDelete(quote);
  };
  return (
    <View
      className={`mx-4 mb-2.5 overflow-hidden rounded-2xl border border-line ${isSwiped ? 'bg-danger' : 'bg-card'}`}
    >
      <Swipeable
        ref={row}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableWillOpen={askToDelete}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <View className="w-24 items-center justify-center">
            {isSwiped && <Icon name="remove" color="on-danger" size={24} />}
          </View>
        )}
      >
        <View className="bg-card">
          <Touch
            className="px-4 py-3"
            accessibilityActions={READER_ACTIONS}
            onAccessibilityAction={askToDelete}
            onPress={() => !isSwiped && onOpen(quote.id)}
          >
            <AmountRow
              isStrong
              label={quote.customerName}
              amount={formatMoney(quote.total, quote.sentCurrencySymbol ?? symbol)}
            />
            <AppText variant="small" tone="muted">
              {quoteNumber(quote.sequence)}
            </AppText>
            <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2">
              <StatusBadges quote={quote} />
              <AppText variant="small" tone="muted">
                {formatDay(quote.date)}
              </AppText>
            </View>
          </Touch>
        </View>
      </Swipeable>
    </View>
  );
});
