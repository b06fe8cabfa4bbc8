import { execFileSync } from 'node:child_process';

/** In points, from the top left corner. */
export interface Word {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PrintedPage {
  width: number;
  height: number;
  /** Squeezed, in the order of printing. */
  text: string;
  words: Word[];
}

export interface PrintedPdf {
  title: string;
  pages: PrintedPage[];
  /** Horizontal over vertical resolution of each image: 1 unless it is stretched. */
  imageStretches: number[];
}

/** Without spaces or case, so that text compares the same however it was wrapped. */
export function squeeze(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, '').toLowerCase();
}

export function readPdf(pdf: Buffer): PrintedPdf {
  const poppler = (tool: string, ...options: string[]): string =>
    execFileSync(tool, options, { input: pdf, encoding: 'utf8', maxBuffer: 1e9 });
  const texts = poppler('pdftotext', '-raw', '-', '-').split('\f');
  const [head, ...boxes] = poppler('pdftotext', '-bbox', '-', '-').split('<page ');
  const images = poppler('pdfimages', '-list', '-')
    .split('\n')
    .map(row => row.trim().split(/\s+/))
    .filter(columns => columns[2] === 'image');

  const pages = boxes.map((page, index): PrintedPage => {
    const [, width, height] = /width="(.+?)" height="(.+?)"/.exec(page)!.map(Number);
    const found = page.matchAll(/xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g);
    const words = Array.from(found, match => {
      const [, left, top, right, bottom] = match.map(Number);
      return { text: match[5], left, top, right, bottom };
    });
    return { width, height, text: squeeze(texts[index]), words };
  });
  return {
    title: /<title>(.*)<\/title>/.exec(head)?.[1] ?? '',
    pages,
    imageStretches: images.map(columns => Number(columns[12]) / Number(columns[13])),
  };
}
