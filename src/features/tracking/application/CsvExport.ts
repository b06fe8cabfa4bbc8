import { dayOf } from '../../../domain/calendarDay';
import { Refusal } from '../../../domain/Refusal';
import type { FileStore } from '../../../infrastructure/files/fileStore';
import { serviceToken } from '../../../infrastructure/services';
import type { Outbox, Sharing } from '../../documents';
import type { LedgerFilter, QuoteRepository } from '../../quotes';
import { ledgerCsv, rangeProblem } from '../domain/ledgerCsv';

const FOLDER = 'exports';

export const EXPORTED_STATUSES = ['Accepted', 'Declined'] as const;

export interface ExportFilter extends LedgerFilter {
  statuses: (typeof EXPORTED_STATUSES)[number][];
}

export class CsvExport {
  constructor(
    private readonly quotes: QuoteRepository,
    private readonly files: FileStore,
    private readonly outbox: Outbox,
    private readonly sharing: Sharing,
  ) {}

  /** Gives the number of quotes in the file. Only the latest export is kept. */
  async run(filter: ExportFilter): Promise<number> {
    const problem = rangeProblem(filter.from, filter.to);
    const entries = problem ? [] : await this.quotes.ledger(filter);
    if (entries.length === 0) {
      throw new Refusal(problem ?? 'Nothing to export');
    }
    const name = `quotes-${dayOf(Date.now())}.csv`;
    const path = this.files.inDocuments(`${FOLDER}/${name}`);
    await this.removeFiles();
    await this.files.write(path, ledgerCsv(entries));
    await this.sharing.share(await this.outbox.put(FOLDER, path, name, 'text/csv'), name);
    return entries.length;
  }

  removeFiles(): Promise<void> {
    return this.files.remove(this.files.inDocuments(FOLDER));
  }
}

export const CSV_EXPORT = serviceToken<CsvExport>('csv export');
