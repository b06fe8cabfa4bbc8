import { chromium, type Browser } from 'playwright-core';
import { findChromium } from '../findChromium.mjs';
import type { EngineSession } from './engine';

const POINTS_PER_INCH = 72;

export async function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  }
  // Hinting rounds glyph widths to whole pixels, which a phone does not do.
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none'] });
}

export async function startChromium(): Promise<EngineSession> {
  const browser = await launchChromium();
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  return {
    async print(html, { width, height }) {
      await page.setContent(html);
      return page.pdf({
        width: `${width / POINTS_PER_INCH}in`,
        height: `${height / POINTS_PER_INCH}in`,
      });
    },
    close: () => browser.close(),
  };
}
