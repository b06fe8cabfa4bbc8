import { memo } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../../components/AmountRow';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { lineTitle } from '../../../domain/item';
import { formatMoney } from '../../../domain/money';
import { formatQuantity } from '../../../domain/quantity';
import { ROOM_ICONS } from '../../catalog';
import { quotedRooms, type LineItem, type QuoteRoom } from '../domain/quote';
import { lineTotal, sumLines } from '../domain/totals';

/** A room's heading or one of its lines. Each is a row of its own, so that long quotes scroll. */
export type RoomRow = { room: QuoteRoom } | { line: LineItem; isLast: boolean };

export function roomRowsOf(rooms: QuoteRoom[]): RoomRow[] {
  return quotedRooms(rooms).flatMap(room => [
    { room },
    ...room.lines.map((line, index) => ({ line, isLast: index === room.lines.length - 1 })),
  ]);
}

const CARD = 'mx-4 border-x border-b border-line bg-card px-4';

export const RoomRowView = memo(({ row, symbol }: { row: RoomRow; symbol: string }) => {
  if ('room' in row) {
    const { name, roomType, lines } = row.room;
    return (
      <View className={`${CARD} mt-2 flex-row items-center gap-2 rounded-t-2xl border-t py-3`}>
        <Icon name={ROOM_ICONS[roomType]} color="link" />
        <AmountRow
          isStrong
          label={name}
          amount={formatMoney(sumLines(lines), symbol)}
          className="flex-1"
        />
      </View>
    );
  }
  const { line, isLast } = row;
  return (
    <View className={`${CARD} py-2.5 ${isLast ? 'mb-1 rounded-b-2xl' : ''}`}>
      <AppText>{lineTitle(line)}</AppText>
      {line.note !== '' && (
        <AppText variant="small" tone="muted" className="italic">
          {line.note}
        </AppText>
      )}
      <AmountRow
        label={`${formatQuantity(line.quantity, line.unit)} × ${formatMoney(line.unitPrice, symbol)}`}
        amount={formatMoney(lineTotal(line), symbol)}
      />
    </View>
  );
});
