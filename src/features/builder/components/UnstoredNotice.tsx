import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import type { DraftSession } from '../application/DraftSession';
import { useDraftState } from '../hooks/useDraft';

const MESSAGE = 'Could not store your latest changes. They are still here.';

export function UnstoredNotice({ session }: { session: DraftSession }): ReactElement | null {
  const isUnstored = useDraftState(session, state => state.isUnstored);
  const actions = [{ label: 'Try again', onPress: () => session.flush() }];
  return isUnstored ? <Notice message={MESSAGE} actions={actions} /> : null;
}
