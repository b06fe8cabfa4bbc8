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

/** Saves a quote of one GFCI outlet and ends on its screen. */
export async function quickQuote(phone, customer, fields = {}) {
  await phone.startQuote(customer, fields);
  await phone.addRoom('Kitchen', { 'GFCI outlet': 1 });
  await phone.save();
}

/** Makes the native calls that match fail, until it is called with no pattern. */
export function failCalls(page, pattern = null) {
  return page.evaluate(source => {
    window.device.onCall = ({ module, detail }) => {
      if (source && new RegExp(source).test(`${module} ${detail}`)) {
        throw new Error('The disk is full');
      }
    };
  }, pattern);
}
