import { expect, failCalls, pdfText, quickQuote, test } from './fixtures';

test.beforeEach(({ phone }) => phone.setUp());

async function doubleTap(page, button) {
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 30 });
}

test('a double tap acts once', async ({ phone, page }) => {
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', { Dimmer: 1 });
  await phone.tap('Review');
  await doubleTap(page, phone.button('Save as Pending'));
  await doubleTap(page, phone.button('Duplicate'));
  await expect(phone.text('Q-0002')).toBeVisible();
  await doubleTap(page, phone.button('Mark Accepted'));
  await expect(phone.text(/^\w+ to \w+$/)).toHaveText(['Pending to Accepted']);
  await phone.tap('Back');
  await expect(phone.button(/Q-000/)).toHaveCount(2);
});

test('search and a swipe to delete', async ({ phone }) => {
  await quickQuote(phone, 'Núñez');
  await quickQuote(phone, '100% Solar');
  await phone.tap('Back');
  for (const [text, found] of [
    ['%', /Solar/],
    ['nunez', /Núñez/],
    ['q2', /Solar/],
  ]) {
    await phone.fill({ 'Search quotes': text });
    await expect(phone.button(/Q-000/)).toHaveText([found]);
  }
  await phone.drag(phone.button(/Solar/), { right: -160 });
  await expect(phone.text('Delete Q-0002?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text('No quotes match')).toBeVisible();
});

test('editing a decided quote asks, reopens it, and leaves a new draft alone', async ({
  phone,
}) => {
  await quickQuote(phone, 'Sample Customer');
  await phone.tap('Mark Accepted');
  await phone.tab('New Quote');
  await phone.fill({ 'Customer name': 'Next Customer' });
  await phone.tab('Quotes');
  await phone.tap(/Sample Customer/);
  await phone.tap('Edit');
  await phone.tap('Reopen and edit');
  await phone.tap(/^Kitchen/);
  await phone.tap('Increase GFCI outlet');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.text('Accepted to Pending')).toBeAttached();
  await phone.tap('Continue');
  await phone.save();
  await expect(phone.text('Q-0001')).toBeVisible();
  await expect(phone.text('2 × $45.00')).toBeVisible();
  await expect(phone.button('Continue')).toHaveCount(0);
  await phone.tab('New Quote');
  await expect(phone.field('Customer name')).toHaveValue('Next Customer');
});

test('a preview saves once, and frees the New Quote tab', async ({ phone }) => {
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', { Dimmer: 1 });
  await phone.tap('Review');
  await phone.tap('Preview PDF');
  await expect(phone.text('Preview of Q-0001')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Percent');
  await phone.fill({ 'Discount %': '10' });
  await phone.tap('Preview PDF');
  await expect(phone.page.frameLocator('iframe').locator('body')).toContainText('$54.00');
  expect(await pdfText(await phone.send('Share'))).toMatch(/Q-0001.*\$54\.00/);
  await phone.tap('Mark as sent');
  await phone.tab('New Quote');
  await expect(phone.field('Customer name')).toHaveValue('');
});

test('a failed save keeps the input, and a retry works', async ({ phone, page }) => {
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen');
  await failCalls(page, 'sqlite insert');
  await phone.tap('Increase Dimmer');
  await expect(phone.text(/^Could not store your latest changes/)).toBeVisible();
  await phone.tap('Review');
  await phone.tap('Save as Pending');
  await expect(phone.text(/^Could not save the quote/)).toBeVisible();
  await expect(phone.text('1 × $60.00')).toBeVisible();
  await failCalls(page);
  await phone.field('Tax rate %').fill('0');
  await phone.tap('Save as Pending');
  await expect(phone.text('Q-0001')).toBeVisible();
});

test('a retry that saves before the next render still shows its result', async ({
  phone,
  page,
}) => {
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', { Dimmer: 1 });
  await phone.tap('Review');
  // Waiting for IndexedDB would leave time to render.
  await page.evaluate(() => (window.device.host.persist = undefined));
  await failCalls(page, 'sqlite insert');
  await phone.tap('Save as Pending');
  await expect(phone.text(/^Could not save the quote/)).toBeVisible();
  await failCalls(page);
  // Slow enough not to be the second half of a double tap.
  await phone.button('Save as Pending').click({ delay: 350 });
  await expect(phone.button('Mark Accepted')).toBeVisible();
});

test('a failed print offers a retry', async ({ phone, page }) => {
  await quickQuote(phone, 'Sample Customer');
  await failCalls(page, '^print');
  await phone.tap('Share');
  await expect(phone.text('Could not create the PDF')).toBeVisible();
  await failCalls(page);
  expect(await pdfText(await phone.send('Try again'))).toContain('Q-0001');
});

test('no mail offers Share, and a cancelled sheet changes nothing', async ({ phone, page }) => {
  await quickQuote(phone, 'Sample Customer');
  await page.evaluate(() => (window.device.hasMail = false));
  await phone.tap('Send by E-mail');
  await expect(phone.text('Mail is not set up on this device — use Share instead.')).toBeVisible();
  await phone.tap('Share');
  await phone.tap('Cancel');
  await phone.tap('Not sent');
  await expect(phone.text('Not sent yet')).toBeVisible();
});

test('a sent quote keeps its look until it is given the current one', async ({ phone }) => {
  await quickQuote(phone, 'Sample Customer');
  await phone.send('Share');
  await phone.tap('Mark as sent');
  await phone.tab('Settings');
  await phone.tap('Currency symbol');
  await phone.fill({ 'Currency symbol': '€' });
  await phone.tap('Save');
  await phone.tab('Quotes');
  await phone.tap(/Sample Customer.*\$45\.00/);
  await phone.tap('Use current branding');
  await expect(phone.text('Changed since it was sent')).toBeVisible();
  expect(await pdfText(await phone.send('Share'))).toContain('€45.00');
});

test('changes made after sending are never mistaken for what was sent', async ({ phone }) => {
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', { 'GFCI outlet': 1 });
  await phone.tap('Review');
  await phone.send('Share');
  await expect(phone.text('Did you send it?')).toBeVisible();
  await phone.fill({ 'Tax rate %': '8' });
  await expect(phone.text('Did you send it?')).toHaveCount(0);
  await phone.tap('Back', 3);
  await expect(phone.button('Continue')).toBeVisible();
  await expect(phone.button('Share')).toHaveCount(0);
  await phone.tap('Discard them');
  await phone.tap('Discard');
  expect(await pdfText(await phone.send('Share'))).not.toContain('Tax');
});

test('an amount does not become a percentage, and an unused row needs no price', async ({
  phone,
}) => {
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen', { 'GFCI outlet': 2 });
  await phone.fill({ 'Dimmer price': '' });
  await phone.tap('Review');
  await phone.tap('Amount');
  await phone.fill({ 'Discount amount': '50' });
  await phone.tap('Percent');
  await expect(phone.field('Discount %')).toHaveValue('');
  await phone.tap('Save as Pending');
  await expect(phone.text('Q-0001')).toBeVisible();
});
