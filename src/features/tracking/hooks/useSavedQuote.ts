import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation } from '../../../infrastructure/routes';
import { useService } from '../../../infrastructure/services';
import { DRAFTS } from '../../builder';
import { letterheadOf, useProfile } from '../../company';
import { useSending } from '../../documents';
import { changeStatus, duplicateQuote, QUOTES, requireQuote, type Status } from '../../quotes';

export function useSavedQuote(id: string) {
  const navigation = useAppNavigation();
  const quotes = useService(QUOTES);
  const drafts = useService(DRAFTS);
  const profile = useProfile();
  const { currencySymbol } = usePreferences();
  const [question, setQuestion] = useState<'edit' | 'delete' | 'discard'>();
  const closeQuestion = (): void => setQuestion(undefined);
  const query = useQuery({
    queryKey: cacheKeys.quote(id),
    queryFn: async () => ({
      quote: await requireQuote(quotes, id),
      events: await quotes.history(id),
      hasUnsavedChanges: await drafts.hasUnsavedChanges(id),
    }),
    // Read again on each return from the builder, which may have left unsaved changes.
    enabled: useIsFocused(),
    staleTime: 0,
  });
  const quote = query.data?.quote;
  const write = { failure: 'Could not change the quote. Try again.', outdates: [cacheKeys.quotes] };
  const editing = useAction(() => drafts.edit(id), {
    ...write,
    onDone: () => {
      closeQuestion();
      navigation.navigate('Rooms', { draftId: id });
    },
  });
  const moving = useAction((to: Status) => changeStatus(quotes, id, to), write);
  const duplicating = useAction(() => duplicateQuote(quotes, id, profile.validityDays), {
    ...write,
    onDone: copy => navigation.replace('SavedQuote', { quoteId: copy.id }),
  });
  const rebranding = useAction(() => quotes.amend(id, { sentLetterhead: null }), write);
  const sentLook = quote?.sentLetterhead;
  return {
    query,
    symbol: sentLook?.currencySymbol ?? currencySymbol,
    hasOlderBranding:
      Boolean(sentLook) && !isEqual(sentLook, letterheadOf(profile, currencySymbol)),
    error:
      moving.error ??
      duplicating.error ??
      rebranding.error ??
      (question ? undefined : editing.error),
    question,
    ask: setQuestion,
    closeQuestion,
    edit: () => (quote?.status === 'Pending' ? editing.run() : setQuestion('edit')),
    editing,
    discarding: useAction(() => drafts.discard(id), { ...write, onDone: closeQuestion }),
    moving,
    duplicating,
    rebranding,
    sending: useSending(id),
    preview: () => navigation.navigate('PdfPreview', { quoteId: id }),
    onDeleted: () => {
      closeQuestion();
      navigation.popTo('QuoteList');
    },
  };
}
