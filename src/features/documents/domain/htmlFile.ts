import { rowCss } from './blocks/rooms';
import { pageBoxCss, sheetHeight, type PaperSize } from './pages';
import { paletteFor } from './palette';
import { PAGE_WIDTH, type Setting } from './setting';
import { escapeHtml } from './type/userText';

const PREVIEW_GAP = 24;

/** The width in CSS px of the document on a screen: a sheet and the ground beside it. */
const SCREEN_WIDTH = PAGE_WIDTH + 2 * PREVIEW_GAP;

// The phones print with JavaScript and file access on.
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

// Kerning, ligatures and a phone's text boosting would all change the predicted widths.
const BASE_CSS = `@page{margin:0}
*{box-sizing:border-box;margin:0;min-width:0;border:0 solid transparent}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none;text-size-adjust:none}
body{font-family:Roboto,Helvetica,Arial,sans-serif;font-kerning:none;font-variant-ligatures:no-common-ligatures;text-align:left}
p{white-space:pre-wrap;overflow-wrap:anywhere;word-wrap:break-word;unicode-bidi:plaintext}
.whole{white-space:pre}.right{text-align:right}.center{text-align:center}.prose{text-align:start}
.page+.page{break-before:page}.row{break-inside:avoid}
.foot,.sunk{margin-top:auto}.sunk+.foot{margin-top:0}
.logo{display:table}.center .logo{margin:0 auto}img{display:block;object-fit:contain}`;

function stylesheet(setting: Setting, paper: PaperSize): string {
  const palette = paletteFor(setting.letterhead.brandColor);
  const { text, muted, hairline, accent } = palette;
  return [
    BASE_CSS,
    setting.type.css(),
    pageBoxCss(setting, paper),
    rowCss(setting),
    `.small,.label,.muted{color:${muted}}body,.prose{color:${text}}`,
    `.section-title .label,.running .strong{color:${accent}}`,
    `.entry{border-color:${hairline}}.blank{border-color:${text}}`,
    `.backed{background:${text};border-radius:6px}`,
    setting.design.css(palette),
    `@media screen{html{background:#D5D9E0}body{width:${SCREEN_WIDTH}px;margin:0 auto;padding:${PREVIEW_GAP}px}`,
    `.page{min-height:${sheetHeight(paper)}px;padding-bottom:44px;background:#FFF;box-shadow:0 2px 10px #0F172A33}`,
    `.page+.page{margin-top:${PREVIEW_GAP}px}}`,
  ].join('\n');
}

export function htmlFile(setting: Setting, paper: PaperSize, body: string): string {
  const title = `Quote ${setting.number} for ${setting.content.customerName}`;
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=${SCREEN_WIDTH}, user-scalable=yes">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escapeHtml(title)}</title>
<style>${stylesheet(setting, paper)}</style></head><body>${body}</body></html>`;
}
