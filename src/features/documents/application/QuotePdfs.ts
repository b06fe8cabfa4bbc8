import pLimit from 'p-limit';
import { newId } from '../../../domain/newId';
import { Refusal } from '../../../domain/Refusal';
import { quietly, removeMatching, type FileStore } from '../../../infrastructure/files/fileStore';
import { serviceToken } from '../../../infrastructure/services';
import type { CompanySettings, Letterhead, Logos } from '../../company';
import { quoteNumber, requireQuote, type Quote, type QuoteRepository } from '../../quotes';
import { composeDocument, type DocumentSource } from '../domain/composeDocument';
import type { PdfPrinter } from './ports';

export const PDF_FAILURE = 'Could not create the PDF';

const FOLDER = 'pdfs';
const MOST_SLACK = 2;

export interface PreparedPdf {
  quote: Quote;
  letterhead: Letterhead;
  path: string;
  slack: number;
}

export class QuotePdfs {
  // Preview and Share may ask together; the second then finds the first one's file.
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly quotes: QuoteRepository,
    private readonly company: CompanySettings,
    private readonly logos: Logos,
    private readonly printer: PdfPrinter,
    private readonly files: FileStore,
  ) {}

  /** What the preview lays out, as printing does. */
  async sourceFor(id: string): Promise<DocumentSource> {
    const quote = await requireQuote(this.quotes, id);
    return this.source(quote, await this.letterheadFor(quote));
  }

  /** Reuses the quote's file while it is current. A failure leaves the last good file whole. */
  prepare(id: string): Promise<PreparedPdf> {
    return this.inTurn(async () => {
      try {
        const quote = await requireQuote(this.quotes, id);
        const letterhead = await this.letterheadFor(quote);
        const pdfKey = JSON.stringify([quote.revision, letterhead]);
        const path = quote.pdfKey === pdfKey && this.files.inDocuments(quote.pdfUri ?? '');
        const isCurrent = path && (await this.files.sizeOf(path)) > 0;
        const file = isCurrent
          ? { path, slack: quote.pdfSlack }
          : await this.replaceFile(quote, letterhead, pdfKey);
        return { quote, letterhead, ...file };
      } catch (cause) {
        throw cause instanceof Refusal ? cause : new Refusal(PDF_FAILURE, { cause });
      }
    });
  }

  /** One quote's files, or everyone's. It waits for a print that is under way. */
  removeFiles(id?: string): Promise<void> {
    return this.inTurn(async () => {
      await this.files.remove(this.files.inDocuments(id ? `${FOLDER}/${id}` : FOLDER));
      await this.printer.removeTemporaryFiles();
    });
  }

  private async letterheadFor(quote: Quote): Promise<Letterhead> {
    return quote.sentLetterhead ?? this.company.currentLetterhead();
  }

  private async source(quote: Quote, letterhead: Letterhead): Promise<DocumentSource> {
    const { sequence, date, validUntil, content } = quote;
    const logoDataUri = await this.logos.dataUri(letterhead.logo);
    return { number: quoteNumber(sequence), date, validUntil, content, letterhead, logoDataUri };
  }

  private async replaceFile(
    quote: Quote,
    letterhead: Letterhead,
    pdfKey: string,
  ): Promise<{ path: string; slack: number }> {
    const [folder, name] = [`${FOLDER}/${quote.id}`, `${newId()}.pdf`];
    const pdfUri = `${folder}/${name}`;
    const path = this.files.inDocuments(pdfUri);
    try {
      const printed = await this.print(await this.source(quote, letterhead));
      await this.files.move(printed.path, path);
      await this.quotes.amend(quote.id, { pdfUri, pdfKey, pdfSlack: printed.slack });
      const isOlder = (other: string): boolean => other !== name;
      await quietly(removeMatching(this.files, this.files.inDocuments(folder), isOlder));
      return { path, slack: printed.slack };
    } finally {
      await quietly(this.printer.removeTemporaryFiles());
    }
  }

  /** More pages than predicted means that this phone's fonts ran wider, so leave more room. */
  private async print(source: DocumentSource, slack = 0): Promise<{ path: string; slack: number }> {
    const { html, paper, pageCount } = composeDocument(source, slack);
    const printed = await this.printer.print(html, paper);
    const overflowed = printed.pageCount > pageCount && slack < MOST_SLACK;
    return overflowed ? this.print(source, slack + 1) : { path: printed.path, slack };
  }
}

export const PDFS = serviceToken<QuotePdfs>('pdfs');
