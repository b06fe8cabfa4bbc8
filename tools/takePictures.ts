// Makes the README's pictures from the real app: npm run pictures
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { Phone, PHONE_SIZE } from './drive/Phone';
import { servePreview } from './drive/previewServer';
import { findChromium } from './findChromium.mjs';

const FOLDER = 'docs/images';
const GAP = 24;
const LOGO = `<svg width="400" height="400"><rect width="400" height="400" rx="90" fill="#0F766E"/>
  <path d="M228 56 108 226h78l-18 118 124-174h-80z" fill="#FFFFFF"/></svg>`;

async function sideBySide(pictures: Buffer[], name: string): Promise<void> {
  await sharp(pictures, { join: { across: pictures.length, shim: GAP, background: '#CBD5E1' } })
    .png({ palette: true })
    .toFile(`${FOLDER}/${name}.png`);
}

async function quoteARemodel(phone: Phone, shoot: () => Promise<void>): Promise<void> {
  const buffer = await sharp(Buffer.from(LOGO)).png().toBuffer();
  await phone.pickLogo({ name: 'logo.png', mimeType: 'image/png', buffer });
  await phone.button('Remove logo').waitFor();
  await phone.setUp({
    Phone: '555-0142',
    'E-mail': 'office@example.com',
    Address: '18 Mill Road\nSpringfield, OR 97477',
    'Default tax rate %': '8',
    'Footer note': 'Thank you for asking us to quote.',
  });
  await phone.startQuote('Sample Customer', { 'Job address': '12 Elm St\nSpringfield, OR 97477' });
  await phone.tap('Add room');
  await shoot();
  await phone.tap('Kitchen');
  await phone.tap('Dismiss');
  await phone.tap('Increase GFCI outlet', 4);
  await phone.tap('Increase Dedicated 20A circuit');
  await shoot();
  await phone.tap('Increase Recessed light', 6);
  await phone.tap('Increase Dimmer', 2);
  await phone.addRoom('Bathroom', { 'Vanity light': 1, 'New exhaust fan': 1 });
  await phone.addRoom('Garage', { 'EV charger circuit': 1, 'Shop light': 2 });
  await phone.tap('Back');
  await shoot();
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.tap('Review');
  await shoot();
  await phone.fill({
    'Scope of work': 'Update the kitchen and bathroom, and add an EV charger circuit.',
  });
  await phone.tap('Save as Pending');
}

async function firstPageIn(phone: Phone, layout: string, color: string): Promise<Buffer> {
  await phone.tab('Settings');
  for (const button of ['Branding', layout, color, 'Save']) {
    await phone.tap(button);
  }
  await phone.tab('Quotes');
  await phone.tap(/Sample Customer/);
  const pdf = await (await phone.send('Share')).path();
  return execFileSync('pdftoppm', ['-png', '-r', '80', '-l', '1', pdf]);
}

async function main(): Promise<void> {
  const server = await servePreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: PHONE_SIZE });
    const phone = new Phone(page);
    const screens: Buffer[] = [];
    await page.goto(server.url);
    await quoteARemodel(phone, async () => {
      await page.waitForTimeout(400);
      screens.push(await page.screenshot());
    });
    await sideBySide(screens, 'screens');
    const pages = [
      await firstPageIn(phone, 'Classic', 'Navy'),
      await firstPageIn(phone, 'Modern', 'Teal'),
      await firstPageIn(phone, 'Compact', 'Charcoal'),
    ];
    await sideBySide(pages, 'pages');
  } finally {
    await browser.close();
    await server.close();
  }
}

main();
