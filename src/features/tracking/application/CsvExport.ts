import { dayOf } from '../../../domain/calendarDay';
import { Refusal } from '../../../domain/Refusal';
import type { FileStore } from '../../../infrastructure/files/fileStore';
import { serviceToken } from '../../../infrastructure/services';
import type { Outbox, Sharing } from '../../documents';
import type { LedgerFilter, QuoteRepository } from '../../quotes';
import { ledgerHeader, ledgerLines, rangeProblem } from '../domain/ledgerCsv';

const FOLDER = 'exports';
const PAGE_SIZE = 500;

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
    const pageAfter = (after: number) => this.quotes.ledger(filter, { after, limit: PAGE_SIZE });
    let page = problem ? [] : await pageAfter(0);
    if (page.length === 0) {
      throw new Refusal(problem ?? 'Nothing to export');
    }
    const name = `quotes-${dayOf(Date.now())}.csv`;
    const path = this.files.inDocuments(`${FOLDER}/${name}`);
    await this.removeFiles();
    await this.files.write(path, ledgerHeader());
    // A page at a time, so that memory stays flat and the screen stays alive.
    let count = 0;
    for (; page.length > 0; page = await pageAfter(page[page.length - 1].sequence)) {
      await this.files.append(path, ledgerLines(page));
      count += page.length;
    }
    await this.sharing.share(await this.outbox.put(FOLDER, path, name, 'text/csv'), name);
    return count;
  }

  removeFiles(): Promise<void> {
    return this.files.remove(this.files.inDocuments(FOLDER));
  }
}

export const CSV_EXPORT = serviceToken<CsvExport>('csv export');
