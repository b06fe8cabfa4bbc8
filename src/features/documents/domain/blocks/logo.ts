import { EMPTY, framed, type Box } from '../boxes';
import type { Setting } from '../setting';
import { escapeHtml } from '../type/userText';

const MAX_WIDTH = 280;
const MIN_SIDE = 52;
const BACKING_PADDING = 10;

/**
 * A length for the long side at which the short side is an even number of pixels. Engines move
 * each edge to a whole pixel, which would otherwise squash a slim logo, most of all a centered one.
 */
function evenBound(length: number, elongation: number): number {
  const shortSide = 2 * Math.floor(length / elongation / 2 + 1e-6);
  return Math.ceil(shortSide * elongation || length);
}

/**
 * The logo within bounds, never at a set shape: a rotation tag may swap the stored width and
 * height. `width` is the most that it can take.
 */
export function logoBlock(setting: Setting, usualHeight: number): Box & { width: number } {
  const { logoDataUri, letterhead } = setting;
  if (!logoDataUri) {
    return { ...EMPTY, width: 0 };
  }
  const { width = MAX_WIDTH, height = MAX_WIDTH } = letterhead.logo ?? {};
  const elongation = Math.max(width / height, height / width) || 1;
  const padding = letterhead.hasLogoBacking ? BACKING_PADDING : 0;
  // A wordmark at full height would outweigh the page, and a tall mark would be a sliver.
  const heightFactor = elongation < 2 ? 1 : width > height ? 0.8 : 1.45;
  const maxHeight = evenBound(usualHeight * heightFactor - padding, elongation);
  const maxWidth = evenBound(Math.min(MAX_WIDTH, maxHeight * elongation), elongation);
  const isTiny = Math.max(width, height) < MIN_SIDE;
  const bounds =
    (isTiny ? `width:${MIN_SIDE}px;height:${MIN_SIDE}px;` : '') +
    `max-width:${maxWidth}px;max-height:${maxHeight}px`;
  const image = `<img alt="Logo" style="${bounds}" src="${escapeHtml(logoDataUri)}">`;
  const logo = framed(
    { html: image, height: maxHeight },
    { className: padding ? 'logo backed' : 'logo', top: padding, sides: padding },
  );
  return { ...logo, width: maxWidth + 2 * padding };
}
