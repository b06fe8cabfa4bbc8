import { formatMoney } from '../../../domain/money';
import type { Layout, Paper } from '../../company';
import { quotedRooms, quoteTotals } from '../../quotes';
import { wholeSection } from './blocks/common';
import { acceptanceSection, footerNoteSection, titledText } from './blocks/prose';
import { roomSections } from './blocks/rooms';
import { summarySection } from './blocks/summary';
import { totalsSection } from './blocks/totals';
import { htmlFile } from './htmlFile';
import { classic } from './layouts/classic';
import { compact } from './layouts/compact';
import { modern } from './layouts/modern';
import { capacityOf, pagesHtml, type PaperSize } from './pages';
import { paginate, type Capacity, type Page } from './paginate';
import { PAGE_WIDTH, type Design, type DocumentSource, type Setting } from './setting';
import { Typesetter } from './type/Typesetter';

export type { DocumentSource };

export interface ComposedDocument {
  html: string;
  pageCount: number;
  paper: PaperSize;
}

const DESIGNS: Record<Layout, Design> = { classic, modern, compact };

const PAPER_SIZES: Record<Paper, PaperSize> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** How much wider than predicted the glyphs may be, and the px left free on each page. */
const SLACKS = [
  { allowance: 1.02, spareHeight: 8 },
  { allowance: 1.12, spareHeight: 50 },
  { allowance: 1.3, spareHeight: 120 },
];

/** Shares of the usual spacing that are worth a try, by the pages that the usual one takes. */
const SPACINGS_BY_PAGE_COUNT: Record<number, number[]> = { 1: [1.5], 2: [0.75, 0.5], 3: [0.75] };

function settingFor(source: DocumentSource, allowance: number): Setting {
  const design = DESIGNS[source.letterhead.layout];
  return {
    ...source,
    design,
    type: new Typesetter(design.type, allowance),
    width: PAGE_WIDTH - 2 * design.margin,
    rooms: quotedRooms(source.content.rooms),
    totals: quoteTotals(source.content),
    money: amount => formatMoney(amount, source.letterhead.currencySymbol),
    space: Math.round,
  };
}

function pagesOf(setting: Setting, capacity: Capacity): Page[] {
  const { content, letterhead } = setting;
  const opening = setting.design.opening(setting).map(box => wholeSection(setting, box));
  const body = [
    titledText(setting, 'body', 'Scope of work', content.scope),
    ...roomSections(setting),
    totalsSection(setting),
    titledText(setting, 'small', 'Terms', content.terms),
    ...(letterhead.hasSignatureBlock ? [acceptanceSection(setting)] : []),
    footerNoteSection(setting),
  ];
  const pages = paginate([...opening, ...body], capacity);
  return pages.length === 1
    ? pages
    : paginate([...opening, summarySection(setting), ...body], capacity);
}

/** A short quote spreads out on its page; one that just runs over draws together to save a page. */
function layOut(usual: Setting, capacity: Capacity): { setting: Setting; pages: Page[] } {
  const usualPages = pagesOf(usual, capacity);
  const wantedCount = Math.max(1, usualPages.length - 1);
  for (const share of SPACINGS_BY_PAGE_COUNT[usualPages.length] ?? []) {
    const setting = { ...usual, space: (height: number) => Math.round(height * share) };
    const pages = pagesOf(setting, capacity);
    if (pages.length <= wantedCount) {
      return { setting, pages };
    }
  }
  return { setting: usual, pages: usualPages };
}

/**
 * The quote as paginated HTML, for both the print engine and the preview. If an engine prints
 * another number of pages than `pageCount`, compose again with a `slack` of 1, then 2.
 */
export function composeDocument(source: DocumentSource, slack = 0): ComposedDocument {
  const { allowance, spareHeight } = SLACKS[Math.min(slack, SLACKS.length - 1)];
  const paper = PAPER_SIZES[source.letterhead.paper];
  const usual = settingFor(source, allowance);
  const { setting, pages } = layOut(usual, capacityOf(usual, paper, spareHeight));
  const html = htmlFile(setting, paper, pagesHtml(setting, pages));
  return { html, pageCount: pages.length, paper };
}
