import { pair } from './blocks/common';
import { framed, type Box } from './boxes';
import type { Capacity, Page, Run } from './paginate';
import { PAGE_WIDTH, type Setting } from './setting';

/** In points. */
export interface PaperSize {
  width: number;
  height: number;
}

/** A page box stops short of the sheet, so rounding in an engine cannot spill it onto another. */
const SHEET_SHARE = 0.97;
const BOTTOM_MARGIN = 12;

export function sheetHeight(paper: PaperSize): number {
  return Math.floor((PAGE_WIDTH * paper.height) / paper.width);
}

export function pageBoxCss({ design }: Setting, paper: PaperSize): string {
  return (
    `.page{display:flex;flex-direction:column;width:${PAGE_WIDTH}px;` +
    `min-height:${Math.floor(sheetHeight(paper) * SHEET_SHARE)}px;` +
    `padding:${design.topMargin}px ${design.margin}px ${BOTTOM_MARGIN}px}`
  );
}

function runningHead({ type, width, letterhead, content }: Setting): Box {
  const company = type.abridged('strong', letterhead.name, width * 0.55);
  const customer = type.abridged('small', content.customerName, width * 0.4);
  return framed(pair(company, customer), { className: 'running', bottom: 20 });
}

function pageFoot({ type, number }: Setting, page: number, pageCount: number): Box {
  const line = pair(
    type.oneLine('small', `Quote ${number}`),
    type.oneLine('small', `Page ${page} of ${pageCount}`),
  );
  const ruled = framed(line, { className: 'entry', top: 8, bottom: 0, ruleAbove: 1 });
  return framed(ruled, { className: 'foot', top: 12, bottom: 0 });
}

export function capacityOf(setting: Setting, paper: PaperSize, spareHeight: number): Capacity {
  const margins = setting.design.topMargin + BOTTOM_MARGIN + pageFoot(setting, 1, 1).height;
  const firstPage = Math.floor(sheetHeight(paper) * SHEET_SHARE) - margins - spareHeight;
  return { firstPage, laterPages: firstPage - runningHead(setting).height };
}

function runHtml({ section, gap, heading, pieces }: Run): string {
  const html = pieces.map(piece => piece.html).join('');
  const opening = `<section${section.sinks ? ' class="sunk"' : ''} style="padding-top:${gap}px">`;
  return `${opening}${heading.html}${section.enclose?.(html) ?? html}</section>`;
}

export function pagesHtml(setting: Setting, pages: Page[]): string {
  const head = runningHead(setting).html;
  return pages
    .map((runs, index) => {
      const foot = pageFoot(setting, index + 1, pages.length).html;
      return `<div class="page">${index ? head : ''}${runs.map(runHtml).join('')}${foot}</div>`;
    })
    .join('\n');
}
