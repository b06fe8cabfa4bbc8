import { expect, test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.setUp({ 'Default tax rate %': '8' });
  Object.assign(phone, { taps: 0, typed: 0 });
  await phone.startQuote('Sample Customer');
});

test('a two-item kitchen takes 11 taps and no typing', async ({ phone }) => {
  await phone.addRoom('Kitchen', { 'GFCI outlet': 4, 'Dedicated 20A circuit': 1 });
  await phone.save();
  await expect(phone.text('$464.40').first()).toBeVisible();
  expect(phone).toMatchObject({ taps: 11, typed: 0 });
});

test('a 25-line job takes 54 taps and no typing', async ({ phone }) => {
  await phone.addRoom('Kitchen', {
    'Small-appliance circuit': 2,
    'New GFCI outlet location': 2,
    'New outlet location': 3,
    'Dishwasher circuit': 1,
    'Range or oven circuit': 1,
    'Recessed light': 6,
    'Pendant light': 2,
    Dimmer: 2,
    'USB outlet': 1,
  });
  await phone.addRoom('Bathroom', {
    'Dedicated 20A circuit': 1,
    'New GFCI outlet location': 1,
    'Vanity light': 1,
    'New exhaust fan': 1,
    'Timer or humidity switch': 1,
    'Heated floor connection': 1,
  });
  await phone.addRoom('Bedroom', {
    'Duplex outlet': 4,
    'Light switch': 1,
    'Ceiling fan install': 1,
    'Smoke detector': 1,
    'Wall sconce': 2,
  });
  await phone.addRoom('Garage', {
    'EV charger circuit': 1,
    'GFCI outlet': 2,
    'Shop light': 2,
    'Door opener outlet': 1,
    'Motion switch': 1,
  });
  await phone.save();
  await expect(phone.text(/^\d+ × \$/)).toHaveCount(25);
  expect(phone).toMatchObject({ taps: 54, typed: 0 });
});

test('a four-room remodel from starter sets takes 16 taps', async ({ phone }) => {
  for (const room of ['Kitchen', 'Bathroom', 'Bedroom', 'Living Room']) {
    await phone.addRoom(room);
    await phone.tap('Remodel set');
  }
  await phone.save();
  await expect(phone.text(/^\d+ × \$/)).toHaveCount(28);
  expect(phone).toMatchObject({ taps: 16, typed: 0 });
});
