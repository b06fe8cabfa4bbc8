import { drawnLogo, expect, pdfText, quickQuote, test } from './fixtures';

test.beforeEach(({ phone }) => phone.setUp());

async function openSetting(phone, name) {
  await phone.tab('Settings');
  await phone.tap(name);
}

test('catalog prices change in place, and a bad one leaves the old price', async ({
  phone,
  page,
}) => {
  await openSetting(phone, 'Price catalog');
  await phone.fill({ 'Duplex outlet default price': '40' });
  await phone.field('GFCI outlet default price').fill('');
  await phone.field('GFCI outlet default price').pressSequentially('1000000');
  await expect(phone.text('Price must be at most 999,999.99.')).toBeVisible();
  await phone.tap('Options for USB outlet');
  await phone.tap('Hide');
  await expect(phone.text('Hidden')).toBeVisible();
  await page.reload();
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Kitchen');
  await expect(phone.field('GFCI outlet price')).toHaveValue('45.00');
  await expect(phone.field('Duplex outlet price')).toHaveValue('40.00');
  await phone.fill({ 'Search features': 'USB outlet' });
  await expect(phone.field('USB outlet price')).toHaveCount(0);
});

test('prices are adjusted with a preview, undone and reset', async ({ phone }) => {
  const price = phone.field('Duplex outlet default price');
  const raise = async () => {
    await phone.tap('Adjust prices');
    await phone.fill({ 'By %': '10' });
    await phone.tap('Outlets');
    await expect(phone.text('$35.00 → $38.50')).toBeVisible();
    await phone.tap('Apply');
    await expect(price).toHaveValue('38.50');
  };
  await openSetting(phone, 'Price catalog');
  await raise();
  await phone.tap('Undo');
  await expect(price).toHaveValue('35.00');
  await raise();
  await phone.tap('Options for Duplex outlet');
  await phone.tap('Reset to starter price');
  await expect(price).toHaveValue('35.00');
});

test('a bad price that an adjustment overtakes does not bring the old one back', async ({
  phone,
  page,
}) => {
  const price = phone.field('GFCI outlet default price');
  await openSetting(phone, 'Price catalog');
  await price.fill('50x');
  await phone.tap('Adjust prices');
  await phone.fill({ 'By %': '10' });
  await phone.tap('Apply');
  await expect(price).toHaveValue('49.50');
  await price.fill('');
  await page.reload();
  await openSetting(phone, 'Price catalog');
  await expect(price).toHaveValue('49.50');
});

test('a feature of the user’s own is added and edited', async ({ phone }) => {
  await openSetting(phone, 'Price catalog');
  await phone.tap('Add feature');
  await phone.fill({ Name: 'Sauna feed', 'Default price': '900' });
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Basement');
  await phone.tap('Save feature');
  await phone.tap('Options for Sauna feed');
  await phone.tap('Edit feature');
  await phone.fill({ 'Default price': '950' });
  await phone.tap('Save feature');
  await phone.tap('Back');
  await phone.startQuote('Sample Customer');
  await phone.addRoom('Basement');
  await expect(phone.field('Sauna feed price')).toHaveValue('950.00');
});

test('the branding preview follows each choice, and new quotes take it', async ({
  phone,
  page,
}) => {
  await openSetting(phone, 'Branding');
  const sheet = page.frameLocator('iframe').locator('body');
  await expect(sheet).toContainText('Unit price', { ignoreCase: true });
  await phone.tap('Total only');
  await expect(sheet).not.toContainText('Unit price', { ignoreCase: true });
  await phone.fill({ Terms: 'One year on workmanship.', 'Deposit %': '10' });
  await page.getByRole('checkbox', { name: /^Acceptance block/ }).click();
  await expect(sheet).toContainText('Signature');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await quickQuote(phone, 'Sample Customer');
  expect(await pdfText(await phone.send('Share'))).toMatch(/4\.50.*40\.50.*workmanship.*Signature/);
});

test('a file that is no image, or denied access, leaves the logo as it was', async ({
  phone,
  page,
}) => {
  await openSetting(phone, 'Company profile');
  await phone.pickLogo(await drawnLogo());
  await expect(phone.button('Remove logo')).toBeVisible();
  await phone.pickLogo({ name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await expect(phone.text(/could not be read as an image/)).toBeVisible();
  await page.evaluate(() => (window.device.host.pickPhoto = async () => 'denied'));
  await phone.tap('Replace logo');
  await expect(phone.text(/may not open your photos/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your logo' }).first()).toBeAttached();
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.button('Export CSV')).toBeVisible();
});

test('the export explains an empty result and a reversed range', async ({ phone, page }) => {
  const pick = async (end, day) => {
    await phone.tap(new RegExp(`^${end}: `));
    await page.getByLabel('Day').fill(day);
    await phone.tap('OK');
  };
  await openSetting(phone, 'Export CSV');
  await phone.tap('Export');
  await expect(phone.text('Nothing to export')).toBeVisible();
  await pick('From', '2027-03-02');
  await pick('To', '2027-03-01');
  await expect(phone.text('The start date is after the end date.')).toBeVisible();
});

test('Delete all data leaves no trace and opens Setup', async ({ phone, page }) => {
  await quickQuote(phone, 'Quillfeather');
  await phone.send('Share');
  await openSetting(phone, 'Delete all data');
  await phone.tap('Delete everything');
  await expect(phone.text('Company Setup')).toBeVisible();
  await page.reload();
  await expect(phone.text('Company Setup')).toBeVisible();
  const left = await page.evaluate(() => ({
    files: [...window.device.files].filter(([, bytes]) => bytes).map(([path]) => path),
    settings: window.device.settings.size,
    hasName: /quillfeather/i.test(new TextDecoder().decode(window.device.database.export())),
  }));
  expect(left).toEqual({ files: [], settings: 0, hasName: false });
  await phone.setUp();
  await quickQuote(phone, 'Sample Customer');
  await expect(phone.text('Q-0001')).toBeVisible();
});
