import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import { quoteNumber, type QuoteRecord } from '../../quotes';
import { QUOTE_REMOVAL } from '../application/QuoteRemoval';

interface Props {
  quote: Pick<QuoteRecord, 'id' | 'sequence'>;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteQuoteSheet({ quote, onDeleted, onClose }: Props): ReactElement {
  const removal = useService(QUOTE_REMOVAL);
  const deleting = useAction(() => removal.remove(quote.id), {
    failure: 'Could not delete the quote. Try again.',
    outdates: [cacheKeys.quoteLists],
    onDone: onDeleted,
  });
  return (
    <ConfirmSheet
      title={`Delete ${quoteNumber(quote.sequence)}?`}
      message="The quote, its history and its PDF go for good. Its number is not used again."
      confirmLabel="Delete"
      action={deleting}
      onClose={onClose}
    />
  );
}
