import axe from 'axe-core';
import { drawnLogo, expect, test } from './fixtures';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh Property Management';

/** Runs in the page: what is too small to tap, and what runs off the side or out of its box. */
function layoutFaults() {
  const front = [...document.querySelectorAll('#root, [aria-modal=true]')].pop();
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const nameOf = element => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const controls = [
    ...front.querySelectorAll('input, textarea, button, [role=checkbox], [role=tab]'),
  ];
  const small = controls.filter(isShown).filter(control => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const cut = [...front.querySelectorAll('div[dir=auto], h1, h2, input[inputmode=decimal]')]
    .filter(isShown)
    .filter(text => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
    });
  return [...small.map(one => `small: ${nameOf(one)}`), ...cut.map(one => `cut: ${nameOf(one)}`)];
}

/** Every screen and sheet, with long names and the largest prices. */
async function tour(phone, look) {
  const visit = async (button, back) => {
    await phone.tap(button);
    await look(String(button));
    await phone.tap(back);
  };
  await phone.pickLogo(await drawnLogo());
  await phone.button('Remove logo').waitFor();
  await phone.tap('Save');
  await look('Setup');
  await phone.setUp({ 'Company name': LONG_NAME, 'Default tax rate %': '29.999' });
  await look('empty list');
  await phone.tab('New Quote');
  await look('Customer');
  await phone.startQuote(LONG_NAME, { 'E-mail': `${'long'.repeat(12)}@example.com` });
  await visit('Add room', 'Kitchen');
  await phone.fill({ 'GFCI outlet quantity': '9999', 'GFCI outlet price': '999999.99' });
  await look('Room Editor');
  await visit('Options for GFCI outlet', 'Close');
  await phone.tap('Add custom item');
  await phone.fill({ Name: LONG_NAME, 'Unit price': '12.5', Quantity: '9998.5' });
  await phone.tap('Per ft');
  await look('custom item');
  await phone.tap('Add item');
  await phone.tap('Code reminders');
  await look('reminders');
  await phone.tap('Back');
  await phone.tap('Options for Kitchen');
  await look('room options');
  await phone.tap('Rename');
  await phone.fill({ 'Room name': LONG_NAME.slice(0, 40) });
  await phone.tap('Rename');
  await look('Rooms');
  await visit('Review', 'Save as Pending');
  await visit('Preview PDF', 'Back');
  await phone.send('Share');
  await look('Detail');
  await visit('Delete', 'Cancel');
  await phone.tap('Back');
  await look('list');
  await phone.tab('Settings');
  await look('Settings');
  await visit('Branding', 'Back');
  await visit('Export CSV', 'Back');
  await visit('Delete all data', 'Cancel');
  await visit('Price catalog', 'Adjust prices');
  await phone.fill({ 'By %': '5' });
  await look('Adjust prices');
  await phone.tap('Apply');
  await visit('Add feature', 'Close');
}

const PHONES = [
  { colorScheme: 'light', width: 390, textSize: 100 },
  { colorScheme: 'dark', width: 360, textSize: 100 },
  { colorScheme: 'light', width: 360, textSize: 200 },
];

for (const { colorScheme, width, textSize } of PHONES) {
  test(`every screen is whole and accessible: ${colorScheme}, ${width} px, ${textSize}% text`, async ({
    phone,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: width * 2.1 });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * (textSize / 100) } });
    await page.reload();
    await page.evaluate(axe.source);
    const faults = [];
    let count = 0;
    await tour(phone, async screen => {
      // Lets a sheet finish sliding.
      await page.waitForTimeout(250);
      const name = `${String(++count).padStart(2, '0')} ${screen}.png`;
      await page.screenshot({ path: test.info().outputPath(name) });
      const scan =
        textSize === 100
          ? await page.evaluate(() =>
              window.axe.run({ iframes: false, resultTypes: ['violations'] }),
            )
          : { violations: [] };
      const serious = scan.violations.filter(({ impact }) => /serious|critical/.test(impact));
      const found = [
        ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        ...(await page.evaluate(layoutFaults)),
      ];
      faults.push(...found.map(fault => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
}
