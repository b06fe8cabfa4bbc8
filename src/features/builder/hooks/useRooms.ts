import { useState } from 'react';
import type { UndoOffer } from '../../../components/UndoNotice';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation } from '../../../infrastructure/routes';
import { quoteNumber } from '../../quotes';
import type { DraftRoom } from '../domain/draft';
import { insertRoom, removeRoom } from '../domain/roomEdits';
import { useDraftEdit, useDraftSession, useDraftState } from './useDraft';

export function useRooms(draftId: string) {
  const navigation = useAppNavigation();
  const session = useDraftSession(draftId);
  const { rooms, fields, sequence } = useDraftState(session, state => state.draft);
  const [optionsRoom, setOptionsRoom] = useState<DraftRoom>();
  const [deleted, setDeleted] = useState<{ room: DraftRoom; index: number }>();
  const [confirmation, setConfirmation] = useState<string>();
  const restoring = useDraftEdit(
    session,
    draft => (deleted ? insertRoom(draft, deleted.room, deleted.index) : draft),
    () => setDeleted(undefined),
  );
  const undoOffer: UndoOffer | undefined = deleted && {
    message: `${deleted.room.name} deleted.`,
    undo: restoring.run,
  };
  return {
    session,
    rooms,
    symbol: usePreferences().currencySymbol,
    customer: [sequence && quoteNumber(sequence), fields.customerName].filter(Boolean).join(' · '),
    editCustomer: () => navigation.navigate('Customer', { draftId }),
    openRoom: (room: DraftRoom) => navigation.navigate('RoomEditor', { draftId, roomId: room.id }),
    optionsRoom,
    setOptionsRoom,
    deleteRoom: (room: DraftRoom) => {
      setDeleted({ room, index: rooms.indexOf(room) });
      setOptionsRoom(undefined);
      session.change(draft => removeRoom(draft, room.id));
    },
    onPresetSaved: () => {
      setOptionsRoom(undefined);
      setConfirmation('Preset saved. It is offered with the other rooms.');
    },
    confirmation,
    undoOffer,
    undoError: restoring.error,
    dismissUndo: () => setDeleted(undefined),
    dismissConfirmation: () => setConfirmation(undefined),
  };
}
