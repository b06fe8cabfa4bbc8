import { useCallback, useEffect, useState } from 'react';
import type { UndoOffer } from '../../../components/UndoNotice';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation, useShowQuote } from '../../../infrastructure/routes';
import { quoteNumber } from '../../quotes';
import type { DraftSession } from '../application/DraftSession';
import type { DraftRoom } from '../domain/draft';
import { insertRoom, removeRoom } from '../domain/roomEdits';
import { useDraftEdit, useDraftSession, useDraftState } from './useDraft';

/** Once a preview has saved the quote, going back ends on it, and not on a blank New Quote form. */
function useReturnToSavedQuote(session: DraftSession): void {
  const navigation = useAppNavigation();
  const showQuote = useShowQuote();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (session.draft.sequence !== null && data.action.type !== 'NAVIGATE') {
          setTimeout(() => showQuote(session.draft.id));
        }
      }),
    [navigation, session, showQuote],
  );
}

export function useRooms(draftId: string) {
  const navigation = useAppNavigation();
  const session = useDraftSession(draftId);
  const { rooms, fields, sequence } = useDraftState(session, state => state.draft);
  useReturnToSavedQuote(session);
  const [optionsRoom, setOptionsRoom] = useState<DraftRoom>();
  const [deletions, setDeletions] = useState<{ room: DraftRoom; index: number }[]>([]);
  const [deleted] = deletions;
  const [confirmation, setConfirmation] = useState<string>();
  const restoring = useDraftEdit(
    session,
    draft => (deleted ? insertRoom(draft, deleted.room, deleted.index) : draft),
    () => setDeletions(deletions.slice(1)),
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
    openRoom: useCallback(
      (room: DraftRoom) => navigation.navigate('RoomEditor', { draftId, roomId: room.id }),
      [navigation, draftId],
    ),
    optionsRoom,
    setOptionsRoom,
    deleteRoom: (room: DraftRoom) => {
      setDeletions([{ room, index: rooms.indexOf(room) }, ...deletions]);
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
    dismissUndo: () => setDeletions([]),
    dismissConfirmation: () => setConfirmation(undefined),
  };
}
