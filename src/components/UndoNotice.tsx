import type { ReactElement } from 'react';
import { Notice } from './Notice';

export interface UndoOffer {
  message: string;
  /** Absent when nothing was changed. */
  undo?: () => void;
}

interface Props {
  offer: UndoOffer | undefined;
  onDismiss: () => void;
}

/** It stays until it is used or dismissed: the user may be talking to the customer. */
export function UndoNotice({ offer, onDismiss }: Props): ReactElement | null {
  return offer ? (
    <Notice
      kind="info"
      message={offer.message}
      actions={offer.undo && [{ label: 'Undo', onPress: offer.undo }]}
      onDismiss={onDismiss}
    />
  ) : null;
}
