import { useState } from 'react';
import { useStore } from 'zustand';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useShowQuote } from '../../../infrastructure/routes';
import { useService } from '../../../infrastructure/services';
import { SENDER, type Channel } from '../application/QuoteSender';

export type Sending = ReturnType<typeof useSending>;

/** E-mail and Share for one quote. A quote that was sent ends on its own screen. */
export function useSending(quoteId: string, saveFirst?: () => Promise<unknown>) {
  const sender = useService(SENDER);
  const showQuote = useShowQuote();
  const [channel, setChannel] = useState<Channel>('share');
  const [hasNoMail, setHasNoMail] = useState(false);
  const outdates = [cacheKeys.quotes];
  const sending = useAction(
    async (chosen: Channel) => {
      setChannel(chosen);
      setHasNoMail(false);
      await saveFirst?.();
      return sender.send(quoteId, chosen);
    },
    {
      failure: 'Could not hand the PDF to another app.',
      outdates,
      onDone: outcome =>
        outcome === 'shared' ? showQuote(quoteId) : setHasNoMail(outcome === 'no mail'),
    },
  );
  const confirming = useAction(() => sender.confirm(), {
    failure: 'Could not mark the quote as sent. Try again.',
    outdates,
    onDone: () => showQuote(quoteId),
  });
  return {
    mail: () => sending.run('mail'),
    share: () => sending.run('share'),
    retry: () => sending.run(channel),
    busyChannel: sending.isBusy ? channel : undefined,
    error: sending.error,
    clearError: sending.clearError,
    hasNoMail,
    isAsking: useStore(sender.unconfirmed, handover => handover?.quoteId === quoteId),
    confirming,
    dismissQuestion: () => sender.dismiss(),
  };
}
