import { test as base, expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { Phone } from '../../tools/drive/Phone';

/** `phone` is a fresh install. An uncaught error in the page fails the test. */
export const test = base.extend({
  phone: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await page.goto(process.env.PREVIEW_URL);
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export { expect };

export async function pdfText(download) {
  const text = execFileSync('pdftotext', ['-raw', await download.path(), '-'], {
    encoding: 'utf8',
  });
  return text.replace(/\s+/g, ' ');
}

export async function drawnLogo(fill = '#B45309') {
  const svg = `<svg width="900" height="300"><circle cx="150" cy="150" r="140" fill="${fill}"/><rect x="330" y="100" width="560" height="100" fill="${fill}"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return { name: 'logo.png', mimeType: 'image/png', buffer };
}
