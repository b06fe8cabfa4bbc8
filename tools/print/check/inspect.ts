import fc from 'fast-check';
import { LAYOUTS, PAPERS } from '../../../src/features/company';
import {
  composeDocument,
  type DocumentSource,
} from '../../../src/features/documents/domain/composeDocument';
import type { Printer } from '../printer';
import { contentFaults } from './contentRules';
import { LOGO_SHAPES, withDrawnLogo } from './drawnLogo';
import { randomQuote } from './randomQuote';
import { readPdf, type PrintedPdf } from './readPdf';
import { sheetFaults } from './sheetRules';

export interface Inspection extends PrintedPdf {
  html: string;
  pdf: Buffer;
  faults: string[];
}

const MAX_STRETCH = 0.05;

/** Prints a quote once, with no second try at more slack, and checks the file. */
export async function inspect(printer: Printer, source: DocumentSource): Promise<Inspection> {
  const { html, pageCount, paper } = composeDocument(source);
  const printed = await printer.print(html, paper);
  const read = readPdf(printed.pdf);
  const { pages, imageStretches, title } = read;
  const expectations: [holds: boolean, fault: string][] = [
    [pages.length === pageCount, `${pages.length} pages, not the predicted ${pageCount}`],
    [pages.length === printed.pageCount, `the printer counted ${printed.pageCount} pages`],
    [title.includes(source.number), 'the title lacks the number'],
    [imageStretches.length === (source.logoDataUri ? 1 : 0), 'the logo is missing or repeated'],
    [imageStretches.every(ratio => Math.abs(ratio - 1) < MAX_STRETCH), 'the logo is stretched'],
  ];
  const faults = [
    ...expectations.filter(([holds]) => !holds).map(([, fault]) => fault),
    ...pages.flatMap((page, index) =>
      Array.from(sheetFaults(page, paper), fault => `page ${index + 1} ${fault}`),
    ),
    ...contentFaults(
      pages.map(page => page.text),
      source,
    ),
  ];
  return { ...read, html, pdf: printed.pdf, faults };
}

/** Every six quotes in a row cover each layout on each paper. */
export async function* inspectRandomQuotes(
  printer: Printer,
  seed: number,
  count: number,
): AsyncGenerator<Inspection & { index: number }> {
  for (let index = 0; index < count; index++) {
    const [quote] = fc.sample(randomQuote, { seed: seed + index, numRuns: 1, unbiased: true });
    quote.letterhead.layout = LAYOUTS[index % LAYOUTS.length];
    quote.letterhead.paper = PAPERS[index % PAPERS.length];
    const shape = LOGO_SHAPES[index % (LOGO_SHAPES.length + 1)];
    yield { ...(await inspect(printer, shape ? await withDrawnLogo(quote, shape) : quote)), index };
  }
}
