import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../../../infrastructure/cache';
import { useService } from '../../../infrastructure/services';
import { PDF_FAILURE, PDFS } from '../application/QuotePdfs';
import { useSending } from './useSending';

/** The pages show at once, while the file is printed behind them. */
export function usePdfPreview(quoteId: string) {
  const pdfs = useService(PDFS);
  const source = useQuery({
    queryKey: cacheKeys.document(quoteId),
    queryFn: () => pdfs.sourceFor(quoteId),
  });
  const printing = useQuery({
    queryKey: cacheKeys.pdf(quoteId),
    queryFn: async () => (await pdfs.prepare(quoteId)).slack,
  });
  const sending = useSending(quoteId);
  const hasFailed = printing.isError && !printing.isFetching && !sending.error;
  return {
    source,
    slack: printing.data ?? 0,
    isPrinting: printing.isFetching,
    printError: hasFailed ? PDF_FAILURE : undefined,
    retry: () => printing.refetch(),
    sending,
  };
}
