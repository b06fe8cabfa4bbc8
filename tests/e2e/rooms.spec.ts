import { BUILT_IN_FEATURES } from '../../src/features/catalog/domain/builtInFeatures';
import { featuresForRoom } from '../../src/features/catalog/domain/roomPresets';
import { expect, pdfText, test } from './fixtures';

const subtotal = page => page.getByTestId('Room subtotal').filter({ visible: true });
const offeredIn = roomType =>
  featuresForRoom(BUILT_IN_FEATURES, roomType).flatMap(group => group.features);
const roomNames = phone =>
  phone.button(/^Options for /).evaluateAll(all => all.map(one => one.ariaLabel.slice(12)));

test.beforeEach(async ({ phone }) => {
  await phone.setUp();
  await phone.startQuote('Sample Customer');
});

test('rooms are numbered, renamed, duplicated, moved and deleted with Undo', async ({ phone }) => {
  const choose = async (room, action) => {
    await phone.tap(`Options for ${room}`);
    await phone.tap(action);
  };
  await phone.addRoom('Bedroom', { 'Smoke detector': 1 });
  await phone.addRoom('Bedroom');
  await phone.tap('Back');
  await choose('Bedroom 2', 'Rename');
  await phone.fill({ 'Room name': 'x'.repeat(41) });
  await phone.tap('Rename');
  await expect(phone.text('Name can have at most 40 characters.')).toBeVisible();
  await phone.fill({ 'Room name': ' Nursery ' });
  await phone.tap('Rename');
  await choose('Bedroom', 'Duplicate');
  await choose('Nursery', 'Move up');
  await expect.poll(() => roomNames(phone)).toEqual(['Bedroom', 'Nursery', 'Bedroom 2']);
  await expect(phone.text('$280.00')).toHaveCount(2);
  await choose('Bedroom', 'Delete');
  await choose('Nursery', 'Delete');
  await expect.poll(() => roomNames(phone)).toEqual(['Bedroom 2']);
  await phone.tap('Undo');
  await expect(phone.text('Bedroom deleted.')).toBeVisible();
  await phone.button('Undo').press('Enter');
  await expect.poll(() => roomNames(phone)).toEqual(['Bedroom', 'Nursery', 'Bedroom 2']);
});

test('a starter set keeps what was entered, and Undo takes back only the set', async ({
  phone,
  page,
}) => {
  await phone.addRoom('Kitchen', { 'Recessed light': 2 });
  await phone.tap('Remodel set');
  await expect(phone.field('Recessed light quantity')).toHaveValue('2');
  await expect(phone.field('Dimmer quantity')).toHaveValue('1');
  await phone.tap('Increase GFCI outlet');
  await phone.tap('Increase Dimmer');
  await phone.tap('Undo');
  await expect(subtotal(page)).toContainText('$465.00');
});

test('a room is kept as a preset, then reused, renamed and removed', async ({ phone, page }) => {
  await phone.addRoom('Kitchen', { Dimmer: 2 });
  await phone.fill({ 'Dimmer price': '70' });
  await phone.tap('Back');
  await phone.tap('Options for Kitchen');
  await phone.tap('Save as preset');
  await phone.fill({ 'Preset name': 'Galley' });
  await phone.tap('Save preset');
  await phone.addRoom('Galley');
  await expect(subtotal(page)).toContainText('$140.00');
  await phone.tap('Add room');
  await phone.tap('Rename Galley');
  await phone.fill({ 'Preset name': 'Small kitchen' });
  await phone.tap('Rename');
  await phone.tap('Remove Small kitchen');
  await phone.tap('Remove');
  await expect(phone.button('Kitchen')).toBeVisible();
  await expect(phone.button('Small kitchen')).toHaveCount(0);
});

test('rows hold still under the thumb, and a held stepper repeats', async ({ phone, page }) => {
  await phone.addRoom('Kitchen');
  const place = await phone.button('Increase Recessed light').boundingBox();
  await phone.tap('Increase GFCI outlet');
  await phone.tap('Increase Recessed light');
  expect(await phone.button('Increase Recessed light').boundingBox()).toEqual(place);
  await page.mouse.down();
  await expect(phone.field('Recessed light quantity')).toHaveValue(/^\d\d/);
  await page.mouse.up();
  await phone.tap('In room');
  await phone.tap('Decrease GFCI outlet');
  await expect(phone.button(/^Increase /)).toHaveCount(2);
});

test('a scroll that starts on a stepper adds nothing', async ({ phone, page }) => {
  await phone.addRoom('Kitchen');
  await expect(phone.button(/^Increase /)).toHaveCount(offeredIn('Kitchen').length);
  const plus = phone.button(/^Increase /).nth(2);
  const { y } = await plus.boundingBox();
  await phone.drag(plus, { down: -200 });
  await expect.poll(async () => (await plus.boundingBox()).y).toBeLessThan(y - 100);
  await phone.tap('In room');
  await expect(phone.text('Nothing in this room yet')).toBeVisible();
  await expect(subtotal(page)).toContainText('$0.00');
});

test('search reaches the whole catalog, and no match offers a custom item', async ({ phone }) => {
  await phone.addRoom('Bedroom');
  await phone.fill({ 'Search features': 'trench' });
  await phone.tap('Increase Trenching', 3);
  await phone.fill({ 'Search features': 'Aquarium feed' });
  await phone.tap('Add “Aquarium feed” as a custom item');
  await phone.fill({ 'Unit price': '99,50' });
  await phone.page.getByRole('checkbox', { name: 'Also save to my catalog' }).click();
  await phone.tap('Add item');
  await expect(phone.field('Trenching quantity')).toHaveValue('1.5');
  await expect(phone.field('Aquarium feed quantity')).toBeInViewport();
  await phone.addRoom('Bedroom');
  await expect(phone.field('Aquarium feed price')).toHaveValue('99.50');
});

test('the button under the results waits for the last of them', async ({ phone, page }) => {
  const countRows = () => document.querySelectorAll('[aria-label^="Increase "]').length;
  await phone.addRoom('Kitchen');
  await phone.fill({ 'Search features': 'outlet' });
  const rowsAbove = await phone.button('Add “outlet” as a custom item').evaluate(countRows);
  expect(rowsAbove).toBeGreaterThan(20);
  expect(await page.evaluate(countRows)).toBe(rowsAbove);
});

test('a feature goes in twice, with its own price and a note that prints', async ({ phone }) => {
  await phone.addRoom('Kitchen', { 'GFCI outlet': 1 });
  await phone.tap('Options for GFCI outlet');
  await phone.tap('Add another line');
  await phone.field('GFCI outlet price').nth(1).fill('52');
  await phone.button('Options for GFCI outlet').nth(1).click();
  await phone.tap('Add note');
  await phone.fill({ Note: 'Behind the fridge' });
  await phone.tap('Save note');
  await phone.tap('Review');
  expect(await pdfText(await phone.send('Share'))).toMatch(/45\.00.*Behind the fridge.*97\.00/);
});

test('a changed price is marked, and can be reset or made the default', async ({ phone }) => {
  await phone.addRoom('Kitchen', { Dimmer: 1 });
  await phone.fill({ 'Dimmer price': '75' });
  await expect(phone.text('Changed from $60.00')).toBeVisible();
  await phone.tap('Reset');
  await expect(phone.field('Dimmer price')).toHaveValue('60.00');
  await phone.fill({ 'Dimmer price': '80' });
  await phone.tap('Make default');
  await expect(phone.text(/^Changed from/)).toHaveCount(0);
  await phone.addRoom('Living Room');
  await expect(phone.field('Dimmer price')).toHaveValue('80.00');
});

test('bad input stays as typed, survives a restart and cannot be saved', async ({
  phone,
  page,
}) => {
  await phone.addRoom('Kitchen', { Dimmer: 1 });
  await phone.fill({ 'GFCI outlet quantity': '1.5', 'Dimmer price': '-5' });
  await phone.tap('Increase GFCI outlet');
  await expect(phone.text('Quantity must be a whole number.')).toBeVisible();
  await expect(phone.text('Price cannot be negative.')).toBeVisible();
  await phone.tap('Review');
  await phone.tap('Save as Pending');
  await expect(phone.text('Kitchen, Dimmer: Price cannot be negative.')).toHaveCount(2);
  await page.reload();
  await expect(phone.text('No quotes yet')).toBeVisible();
  await phone.tab('New Quote');
  await expect(phone.field('Customer name')).toHaveValue('Sample Customer');
  await phone.tap('Next');
  await phone.tap('Review');
  await phone.tap('Fix it');
  await expect(phone.field('GFCI outlet quantity')).toHaveValue('1.5');
  await expect(phone.field('Dimmer price')).toHaveValue('-5');
});

test('the focused field stays in view when a keyboard takes half the screen', async ({
  phone,
  page,
}) => {
  await phone.addRoom('Kitchen');
  await phone.field('Recessed light price').focus();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(phone.field('Recessed light price')).toBeInViewport({ ratio: 1 });
});

test('reminders fold out and can be turned off', async ({ phone }) => {
  await phone.addRoom('Kitchen');
  await phone.tap('Code reminders');
  await expect(phone.text(/^NEC/).first()).toBeVisible();
  await phone.tap('Turn off reminders');
  await expect(phone.button('Code reminders')).toHaveCount(0);
});

test('a line keeps its row when its feature is hidden meanwhile', async ({ phone }) => {
  await phone.addRoom('Kitchen', { 'GFCI outlet': 1 });
  await phone.tap('Set yours');
  await phone.tap('Options for GFCI outlet');
  await phone.tap(/^Hide/);
  await phone.tap('Back');
  await expect(phone.text('Added to this room')).toBeVisible();
  await expect(phone.field('GFCI outlet quantity')).toHaveValue('1');
});

test('a room draws its whole catalog, and a longer list scrolls to its end', async ({
  phone,
  page,
}) => {
  const rows = page.locator('[aria-label^="Increase "]');
  await phone.addRoom('Kitchen');
  await expect(rows).toHaveCount(offeredIn('Kitchen').length);
  await phone.tap('Add room');
  await phone.tap('Custom');
  await phone.fill({ 'Room name': 'Workshop' });
  await phone.tap('Add');
  const last = page.getByLabel(`Increase ${offeredIn('Custom').pop().name}`);
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});
