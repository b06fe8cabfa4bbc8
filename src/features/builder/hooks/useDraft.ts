import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useAction, type Action } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import type { DraftSession, DraftState } from '../application/DraftSession';
import { DRAFTS } from '../application/OpenDrafts';
import type { Draft } from '../domain/draft';

/** A draft is opened before its screens are, and they keep it while they slide away. */
export function useDraftSession(draftId: string): DraftSession {
  const drafts = useService(DRAFTS);
  const [session] = useState(() => drafts.find(draftId));
  if (!session) {
    throw new Error(`Draft ${draftId} is not open.`);
  }
  return session;
}

const neverTell = () => () => undefined;

/** Screens under the top one do not listen, so that an edit renders nothing out of sight. */
export function useDraftState<T>({ store }: DraftSession, select: (state: DraftState) => T): T {
  const subscribe = useIsFocused() ? store.subscribe : neverTell;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** An edit that a limit may refuse. */
export function useDraftEdit<Input = void>(
  session: DraftSession,
  edit: (draft: Draft, input: Input) => Draft,
  onDone?: () => void,
): Action<Input> {
  return useAction(async (input: Input) => session.change(draft => edit(draft, input)), {
    failure: 'Could not make that change. Try again.',
    onDone,
  });
}
