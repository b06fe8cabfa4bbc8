import { memo } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../../components/AmountRow';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Touch } from '../../../components/Touch';
import { formatMoney } from '../../../domain/money';
import { formatQuantity } from '../../../domain/quantity';
import { ROOM_ICONS } from '../../catalog';
import type { LineItem } from '../../quotes';
import type { DraftRoom } from '../domain/draft';
import { readRoom } from '../domain/readLines';

const NAMED_LINES = 3;

function contentsOf(lines: LineItem[]): string {
  const counted = lines.filter(line => line.quantity > 0);
  const named = counted
    .slice(0, NAMED_LINES)
    .map(line => `${formatQuantity(line.quantity, line.unit)}\u00a0×\u00a0${line.name}`);
  const rest = counted.length > NAMED_LINES ? ` and ${counted.length - NAMED_LINES} more` : '';
  return named.join(', ') + rest || 'Nothing added yet';
}

interface Props {
  room: DraftRoom;
  symbol: string;
  onOpen: (room: DraftRoom) => void;
  onOptions: (room: DraftRoom) => void;
}

export const RoomCard = memo(({ room, symbol, onOpen, onOptions }: Props) => {
  const reading = readRoom(room);
  return (
    <View className="mx-4 mt-2.5 flex-row items-start rounded-2xl border border-line bg-card">
      <Touch className="flex-1 flex-row gap-3 py-3 pl-3" onPress={() => onOpen(room)}>
        <IconTile icon={ROOM_ICONS[room.roomType]} />
        <View className="flex-1">
          <AmountRow isStrong label={room.name} amount={formatMoney(reading.subtotal, symbol)} />
          <AppText variant="small" tone="muted">
            {contentsOf(reading.room.lines)}
          </AppText>
          <FieldError message={reading.problem} />
        </View>
      </Touch>
      <IconButton
        icon="more"
        label={`Options for ${room.name}`}
        className="mt-1"
        onPress={() => onOptions(room)}
      />
    </View>
  );
});
