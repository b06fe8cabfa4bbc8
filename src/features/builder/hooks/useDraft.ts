import { useCallback, useState, useSyncExternalStore } from 'react';
import { useAction, type Action } from '../../../infrastructure/hooks/useAction';
import { useAppNavigation } from '../../../infrastructure/routes';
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

/** A screen under the top one catches up when it returns, so that nothing renders out of sight. */
export function useDraftState<T>({ store }: DraftSession, select: (state: DraftState) => T): T {
  const navigation = useAppNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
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
