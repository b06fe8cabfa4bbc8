import type { SheetSize } from '../engine';
import type { PrintedPage, Word } from './readPdf';

// In points. Every layout keeps its text at least this far from the edges.
const SIDE_MARGIN = 36;
const END_MARGIN = 20;
const RUNNING_HEAD_DEPTH = 48;
const FOOT_DEPTH = 56;

/** Poppler gives Chinese and Arabic words a box twice their height; their ink is in this part. */
function inkOf(word: Word): Word {
  const height = word.bottom - word.top;
  return /[\u0600-\u06ff\u2e80-\ufeff]/.test(word.text)
    ? { ...word, top: word.top + 0.5 * height, bottom: word.top + 0.75 * height }
    : word;
}

function overlap(a: Word, b: Word): boolean {
  const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return across > 2 && down > 0.5 * Math.min(a.bottom - a.top, b.bottom - b.top);
}

/** What is wrong with where a page's words stand, whatever they say. */
export function* sheetFaults(page: PrintedPage, paper: SheetSize): Generator<string> {
  const { width, height } = page;
  const words = page.words.map(inkOf);
  if (Math.hypot(width - paper.width, height - paper.height) > 2) {
    yield `is ${width} by ${height} points`;
  }
  const stray = words.find(
    word =>
      Math.min(word.left, width - word.right) < SIDE_MARGIN ||
      Math.min(word.top, height - word.bottom) < END_MARGIN,
  );
  if (stray) {
    yield `has "${stray.text}" in its margin`;
  }
  const covered = words.find((a, index) => words.slice(index + 1).some(b => overlap(a, b)));
  if (covered) {
    yield `overprints "${covered.text}"`;
  }
  if (!words.some(word => word.top > RUNNING_HEAD_DEPTH && word.bottom < height - FOOT_DEPTH)) {
    yield 'is blank';
  }
}
