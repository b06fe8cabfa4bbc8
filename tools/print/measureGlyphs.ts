// Rewrites the PDF's glyph-width table from the installed fonts:
// node tools/run.mjs tools/print/measureGlyphs.ts
import { writeFileSync } from 'node:fs';
import { launchChromium } from './chromium';

const TARGET = 'src/features/documents/domain/type/glyphWidths.ts';
const STEPS_PER_EM = 64;
const ZERO_CODE = 40;
// Latin, Cyrillic, and dashes and quotation marks.
const RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x400, 0x45f],
  [0x2013, 0x2026],
];
// Android's font, and one with the widths of the iPhone's.
const FACES = {
  regular: ['400 1000px Roboto', '400 1000px "Liberation Sans"'],
  bold: ['700 1000px Roboto', '700 1000px "Liberation Sans"'],
  serif: ['400 1000px "Noto Serif"'],
};

const glyphs = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)),
);
const browser = await launchChromium();
const page = await browser.newPage();
const rows: string[] = [];
for (const [face, fonts] of Object.entries(FACES)) {
  const ems = await page.evaluate(
    sample => {
      const canvas = document.createElement('canvas').getContext('2d')!;
      const widthIn = (font: string, glyph: string): number =>
        Object.assign(canvas, { font }).measureText(glyph).width / 1000;
      return sample.glyphs.map(glyph => Math.max(...sample.fonts.map(f => widthIn(f, glyph))));
    },
    { glyphs, fonts },
  );
  const encoded = String.fromCharCode(...ems.map(em => ZERO_CODE + Math.ceil(em * STEPS_PER_EM)));
  rows.push(`  ${face}: ${JSON.stringify(encoded)},`);
}
await browser.close();

writeFileSync(
  TARGET,
  `// Written by tools/print/measureGlyphs.ts. Each character of a face stands for one glyph of the
// ranges: its code less ZERO_CODE is the wider of the two phones' widths, in steps of an em.
export const STEPS_PER_EM = ${STEPS_PER_EM};
export const ZERO_CODE = ${ZERO_CODE};
export const MEASURED_RANGES = ${JSON.stringify(RANGES)};
export const ENCODED_WIDTHS = {
${rows.join('\n')}
};
`,
);
