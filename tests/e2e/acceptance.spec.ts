import { parse } from 'csv-parse/sync';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { drawnLogo, expect, pdfText, quickQuote, test } from './fixtures';

const CHECK_3 = { 'GFCI outlet': 4, 'Dedicated 20A circuit': 1 };

async function exportedRows(phone) {
  await phone.tab('Settings');
  await phone.tap('Export CSV');
  const file = await phone.send('Export');
  return parse(readFileSync(await file.path()), { bom: true, columns: true });
}

test('check 1: a fresh install opens Setup, which needs a license number', async ({ phone }) => {
  await expect(phone.text('Company Setup')).toBeVisible();
  await phone.fill({ 'Company name': 'Brightline Electric' });
  await phone.tap('Save');
  await expect(phone.text('License number is required.')).toBeVisible();
  await expect(phone.field('Company name')).toHaveValue('Brightline Electric');
});

test('check 2: the empty list offers a new quote', async ({ phone }) => {
  await phone.setUp();
  await phone.tap('New quote');
  await expect(phone.field('Customer name')).toBeVisible();
});

test('check 3: the totals, on screen and in the shared PDF', async ({ phone }) => {
  await phone.setUp();
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', CHECK_3);
  await phone.tap('Review');
  await phone.fill({ 'Tax rate %': '8' });
  for (const amount of ['$430.00', '$34.40', '$464.40']) {
    await expect(phone.text(amount).last()).toBeVisible();
  }
  expect(await pdfText(await phone.send('Share'))).toMatch(/430\.00.*34\.40.*464\.40/);
});

test('check 4: a changed price is for that quote only', async ({ phone }) => {
  await phone.setUp();
  await phone.startQuote('First Customer');
  await phone.addRoom('Kitchen', { Dimmer: 1 });
  await phone.fill({ 'Dimmer price': '75' });
  await phone.save();
  await expect(phone.text('1 × $75.00')).toBeVisible();
  await phone.startQuote('Second Customer');
  await phone.addRoom('Kitchen');
  await expect(phone.field('Dimmer price')).toHaveValue('60.00');
});

test('check 5: a custom room and item reach the review and the PDF', async ({ phone }) => {
  await phone.setUp();
  await phone.startQuote('Sample Customer');
  await phone.tap('Add room');
  await phone.tap('Custom');
  await phone.fill({ 'Room name': 'Workshop' });
  await phone.tap('Add');
  await phone.tap('Add custom item');
  await phone.fill({ Name: 'Cord drop', 'Unit price': '80', Quantity: '2' });
  await phone.tap('Add item');
  await expect(phone.field('Cord drop quantity')).toHaveValue('2');
  await phone.tap('Review');
  await expect(phone.text('Quote Review')).toBeVisible();
  await expect(phone.text('Workshop')).toBeVisible();
  await expect(phone.text('Cord drop')).toBeVisible();
  expect(await pdfText(await phone.send('Share'))).toMatch(/Workshop.*Cord drop.*160\.00/);
});

test('check 6: the preview and the PDF match the review', async ({ phone, page }) => {
  await phone.pickLogo(await drawnLogo());
  await expect(page.getByRole('img', { name: 'Your logo' }).first()).toBeAttached();
  await phone.setUp({ 'Default tax rate %': '8' });
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', CHECK_3);
  await phone.save();
  await expect(phone.text('$464.40').first()).toBeVisible();
  await phone.tap('Preview PDF');
  const pages = page.frameLocator('iframe');
  await expect(pages.locator('img')).toBeVisible();
  const file = await phone.send('Share');
  const text = await pdfText(file);
  for (const fact of ['Brightline Electric', 'EC-104477', 'Q-0001', 'Kitchen', '$464.40']) {
    await expect(pages.locator('body')).toContainText(fact);
    expect(text).toContain(fact);
  }
  const images = execFileSync('pdfimages', ['-list', await file.path()], { encoding: 'utf8' });
  expect(images).toMatch(/image +600 +200/);
});

test('check 7: e-mail has the recipient and the PDF, and sets the sent time', async ({ phone }) => {
  await phone.setUp();
  await quickQuote(phone, 'Sample Customer', { 'E-mail': ' customer@example.com ' });
  await phone.tap('Send by E-mail');
  await expect(phone.text('To: customer@example.com')).toBeVisible();
  await expect(phone.text('File: Q-0001-Sample-Customer.pdf')).toBeVisible();
  await phone.tap('Send');
  await expect(phone.text('Not sent yet')).toBeVisible();
  await phone.tap('Mark as sent');
  await expect(phone.text(/^Sent \w+ \d+, \d{4}/)).toBeVisible();
});

test('check 8: Share opens the sheet with the PDF', async ({ phone }) => {
  await phone.setUp();
  await quickQuote(phone, 'Zoë Muñoz c/o Park');
  const file = await phone.send('Share');
  expect(file.suggestedFilename()).toBe('Q-0001-Zoe-Munoz-C-O-Park.pdf');
  expect(await pdfText(file)).toContain('Zoë Muñoz c/o Park');
});

test('check 9: Mark Accepted changes the chip, the history and the filter', async ({ phone }) => {
  await phone.setUp();
  await quickQuote(phone, 'Sample Customer');
  await phone.tap('Mark Accepted');
  await expect(phone.text('Accepted')).toBeVisible();
  await expect(phone.text('Pending to Accepted')).toBeAttached();
  await phone.tap('Back');
  await phone.tap('Declined');
  await expect(phone.text('No quotes match')).toBeVisible();
  await phone.tap('Accepted');
  await expect(phone.button(/Sample Customer/)).toBeVisible();
});

test('check 10: the CSV holds the decided quotes, with the totals of screen and PDF', async ({
  phone,
}) => {
  await phone.setUp({ 'Default tax rate %': '8,875' });
  await quickQuote(phone, 'Won, "Sam"');
  await expect(phone.text('$48.99').first()).toBeVisible();
  expect(await pdfText(await phone.send('Share'))).toContain('$48.99');
  await phone.tap('Mark Accepted');
  await quickQuote(phone, 'Lost');
  await phone.tap('Mark Declined');
  await quickQuote(phone, 'Waiting');
  expect(await exportedRows(phone)).toMatchObject([
    { number: 'Q-0001', customer: 'Won, "Sam"', status: 'Accepted', tax: '3.99', total: '48.99' },
    { number: 'Q-0002', customer: 'Lost', status: 'Declined' },
  ]);
});

test('check 11: a deleted number is not used again', async ({ phone, page }) => {
  await phone.setUp();
  for (const name of ['One', 'Two', 'Three']) {
    await quickQuote(phone, name);
  }
  await phone.tap('Delete');
  await expect(phone.text('Delete Q-0003?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.button(/Q-0002/)).toBeVisible();
  await expect(phone.button(/Q-0003/)).toHaveCount(0);
  await page.reload();
  await quickQuote(phone, 'Four');
  await expect(phone.text('Q-0004')).toBeVisible();
});

test('check 12: everything works offline', async ({ phone, page }) => {
  const refused = [];
  await page.route('**/*', route => {
    const { origin, pathname } = new URL(route.request().url());
    if (`${origin}/` === process.env.PREVIEW_URL && /^\/(assets\/.*|print)?$/.test(pathname)) {
      return route.continue();
    }
    refused.push(route.request().url());
    return route.abort();
  });
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
  await phone.setUp();
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await quickQuote(phone, 'Sample Customer');
  expect(await pdfText(await phone.send('Share'))).toContain('$45.00');
  await phone.tap('Mark Accepted');
  expect(await exportedRows(phone)).toHaveLength(1);
  expect(refused).toEqual([]);
});
