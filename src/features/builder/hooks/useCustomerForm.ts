import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import type { Customer } from '../../quotes';
import type { DraftSession } from '../application/DraftSession';
import { DRAFTS } from '../application/OpenDrafts';
import { isBlank, withFields } from '../domain/draft';
import { customerFields } from '../domain/readDraft';
import { useDraftState } from './useDraft';

export function useCustomerForm(session: DraftSession, onNext: () => void) {
  const drafts = useService(DRAFTS);
  const [isAskingToClear, setIsAskingToClear] = useState(false);
  const form = useForm<Customer>({ defaultValues: session.draft.fields, mode: 'onTouched' });
  // The customer may have been changed from Review while this form was under it.
  useFocusEffect(useCallback(() => form.reset(session.draft.fields), [form, session]));
  return {
    bind: (name: keyof Customer) => ({
      control: form.control,
      name,
      parse: customerFields[name],
      onTyped: (text: string) => session.change(draft => withFields(draft, { [name]: text })),
    }),
    next: form.handleSubmit(() => {
      Keyboard.dismiss();
      onNext();
    }),
    isStarted: useDraftState(session, ({ draft }) => !isBlank(draft)),
    roomCount: useDraftState(session, ({ draft }) => draft.rooms.length),
    isAskingToClear,
    setIsAskingToClear,
    clearing: useAction(() => drafts.discard(session.draft.id), {
      failure: 'Could not clear the draft. Try again.',
    }),
  };
}
