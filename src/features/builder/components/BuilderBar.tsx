import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useIsKeyboardOpen } from '../../../components/keyboard';
import { ButtonRow } from '../../../components/Screen';
import { formatMoney, type Cents } from '../../../domain/money';
import { useAppNavigation } from '../../../infrastructure/routes';
import { useProfile } from '../../company';
import type { DraftSession } from '../application/DraftSession';
import { runningTotals } from '../domain/readDraft';
import { readRoom } from '../domain/readLines';
import { useDraftState } from '../hooks/useDraft';
import { AddRoomSheet } from './AddRoomSheet';
import { UnstoredNotice } from './UnstoredNotice';

interface Props {
  session: DraftSession;
  symbol: string;
  /** The room whose editor this bar is in. */
  roomId?: string;
}

const Caption = memo(({ text }: { text: string }) => (
  <AppText variant="caption" tone="muted">
    {text}
  </AppText>
));

function RunningTotals({ session, symbol, roomId }: Props): ReactElement {
  const profile = useProfile();
  const draft = useDraftState(session, state => state.draft);
  const room = draft.rooms.find(({ id }) => id === roomId);
  const { subtotal, total } = runningTotals(draft, profile);
  const figure = (label: string, amount: Cents, align: string): ReactElement => (
    <View accessible testID={label} className={`max-w-full ${align}`}>
      <Caption text={label} />
      <AppText variant="heading" maxFontSizeMultiplier={1.4} className="max-w-full">
        {formatMoney(amount, symbol)}
      </AppText>
    </View>
  );
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {room
        ? figure('Room subtotal', readRoom(room).subtotal, '')
        : figure('Subtotal', subtotal, '')}
      {figure('Quote total', total, 'ml-auto items-end')}
    </View>
  );
}

/** The running totals, and the two ways on: another room, or Review. */
export function BuilderBar({ session, symbol, roomId }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const draftId = session.draft.id;
  const openRoom = useCallback(
    (addedId: string): void => {
      setIsAdding(false);
      (roomId ? navigation.replace : navigation.navigate)('RoomEditor', {
        draftId,
        roomId: addedId,
      });
    },
    [navigation, draftId, roomId],
  );
  return (
    <>
      <UnstoredNotice session={session} />
      <RunningTotals session={session} symbol={symbol} roomId={roomId} />
      {!useIsKeyboardOpen() && (
        <ButtonRow>
          <Button
            kind="secondary"
            icon="add"
            label="Add room"
            className="min-w-32 grow"
            onPress={() => setIsAdding(true)}
          />
          <Button
            label="Review"
            className="min-w-32 grow"
            onPress={() => navigation.navigate('Review', { draftId })}
          />
        </ButtonRow>
      )}
      {isAdding && (
        <AddRoomSheet session={session} onAdded={openRoom} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
