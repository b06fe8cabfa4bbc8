import { useEffect, useEffectEvent, useMemo } from 'react';
import { messageFor, Refusal } from '../../../domain/Refusal';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation, useShowQuote } from '../../../infrastructure/routes';
import { useService } from '../../../infrastructure/services';
import { useProfile } from '../../company';
import { useSending } from '../../documents';
import { quoteNumber, type DiscountType } from '../../quotes';
import { DRAFTS } from '../application/OpenDrafts';
import { withFields, type DraftFields } from '../domain/draft';
import { reviewFields, runningPricing, withDefaults } from '../domain/readDraft';
import { readRoom } from '../domain/readLines';
import { useDraftSession, useDraftState } from './useDraft';

const SAVE_FAILURE = 'Could not save the quote. Everything is still here, so try again.';

export function useReview(draftId: string) {
  const navigation = useAppNavigation();
  const showQuote = useShowQuote();
  const drafts = useService(DRAFTS);
  const profile = useProfile();
  const session = useDraftSession(draftId);
  const draft = useDraftState(session, state => state.draft);
  const fields = withDefaults(draft.fields, profile);
  const parsers = reviewFields(fields.discountType);
  const saving = useAction(
    (then: 'show' | 'preview') => drafts.save(session, profile).then(() => then),
    {
      failure: SAVE_FAILURE,
      outdates: [cacheKeys.quotes],
      onDone: then =>
        then === 'show'
          ? showQuote(draftId)
          : navigation.navigate('PdfPreview', { quoteId: draftId }),
    },
  );
  const sending = useSending(draftId, () =>
    drafts.save(session, profile).catch(error => {
      throw new Refusal(messageFor(error, SAVE_FAILURE));
    }),
  );
  // An edit, here or on another screen, may have mended what a refusal named.
  const clearErrors = useEffectEvent(() => {
    saving.clearError();
    sending.clearError();
  });
  useEffect(
    () => session.store.subscribe((now, before) => now.draft !== before.draft && clearErrors()),
    [session],
  );
  const set = (changes: Partial<DraftFields>): void =>
    session.change(latest => withFields(latest, changes));
  const hasChanges = useDraftState(session, state => state.hasChanges);
  const faultyRoom = draft.rooms.find(room => readRoom(room).problem);
  return {
    session,
    fields,
    rooms: useMemo(() => draft.rooms.map(room => readRoom(room).room), [draft.rooms]),
    pricing: runningPricing(draft.fields, profile),
    symbol: usePreferences().currencySymbol,
    caption: draft.sequence
      ? quoteNumber(draft.sequence)
      : 'It gets its number when you save or send it',
    problem: faultyRoom && readRoom(faultyRoom).problem,
    fixProblem: () => {
      if (faultyRoom) {
        // By way of Rooms, so that no room is open in two editors.
        navigation.popTo('Rooms', { draftId });
        navigation.navigate('RoomEditor', {
          draftId,
          roomId: faultyRoom.id,
          showsOnlyInRoom: true,
        });
      }
    },
    editCustomer: () => navigation.navigate('Customer', { draftId }),
    set,
    // 50 typed as an amount must not become 50 percent.
    setDiscountType: (discountType: DiscountType) =>
      discountType !== fields.discountType && set({ discountType, discountValue: '' }),
    bind: (name: keyof typeof parsers) => ({
      value: fields[name],
      error: parsers[name](fields[name]).error,
      onChangeText: (text: string) => set({ [name]: text }),
    }),
    saving,
    // The question is about the version that was handed over, which is no longer the one shown.
    sending: { ...sending, isAsking: sending.isAsking && !hasChanges },
  };
}
