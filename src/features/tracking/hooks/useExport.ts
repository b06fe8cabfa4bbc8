import { useState } from 'react';
import { countOf } from '../../../domain/text';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import { CSV_EXPORT, EXPORTED_STATUSES, type ExportFilter } from '../application/CsvExport';
import { rangeProblem } from '../domain/ledgerCsv';

export function useExport() {
  const csv = useService(CSV_EXPORT);
  const [filter, setFilter] = useState<ExportFilter>({
    statuses: [...EXPORTED_STATUSES],
    from: null,
    to: null,
  });
  const [tried, setTried] = useState<{ filter: ExportFilter; count?: number }>();
  const exporting = useAction(() => csv.run(filter), {
    failure: 'Could not export the quotes. Try again.',
    onDone: count => setTried({ filter, count }),
  });
  // What came of an export says nothing once the filter has changed.
  const result = tried?.filter === filter ? tried : undefined;
  const problem = rangeProblem(filter.from, filter.to);
  return {
    filter,
    change: (changes: Partial<ExportFilter>) => setFilter({ ...filter, ...changes }),
    problem,
    done: result?.count ? `The file holds ${countOf(result.count, 'quote')}.` : undefined,
    exporting: {
      isBusy: exporting.isBusy,
      error: result && !problem ? exporting.error : undefined,
    },
    run: () => {
      setTried({ filter });
      exporting.run();
    },
  };
}
