import { expect, pdfText, test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.setUp();
  await phone.startQuote('Sample Customer', { 'E-mail': 'customer@example.com' });
});

async function mailIt(phone) {
  const text = await pdfText(await phone.send('Send by E-mail'));
  await phone.tap('Mark as sent');
  await expect(phone.text(/^Sent /)).toBeVisible();
  return text;
}

test('a one-line repair', async ({ phone }) => {
  await phone.addRoom('Bathroom', { 'GFCI outlet': 1 });
  await phone.tap('Review');
  expect(await mailIt(phone)).toMatch(/GFCI outlet \(existing box\).*\$45\.00.*Page 1 of 1/);
});

test('a panel upgrade with an EV charger', async ({ phone }) => {
  await phone.addRoom('Panel & Service');
  await phone.tap('Remodel set');
  await phone.addRoom('Garage', { 'EV charger circuit': 1 });
  await phone.fill({ 'Search features': 'emt' });
  await phone.fill({ 'Conduit or raceway quantity': '32,5' });
  await phone.tap('Review');
  await phone.tap('Amount');
  await phone.fill({ 'Discount amount': '5', 'Deposit %': '10' });
  await phone.tap('Room totals');
  const text = await mailIt(phone);
  expect(text).toMatch(/\$5,200\.00.*32\.5 ft.*\$1,305\.00.*\$6,500\.00.*\$650\.00/);
  expect(text).not.toContain('3,500.00');
});

test('an eight-room remodel', async ({ phone }) => {
  const rooms = [
    'Kitchen',
    'Bathroom',
    'Bedroom',
    'Bedroom',
    'Living Room',
    'Laundry',
    'Garage',
    'Exterior',
  ];
  for (const room of rooms) {
    await phone.addRoom(room);
    await phone.tap('Remodel set');
  }
  const total = await phone.page.getByTestId('Quote total').last().getByText('$').textContent();
  await phone.tap('Review');
  const text = await mailIt(phone);
  for (const wanted of [...rooms, 'Bedroom 2', total]) {
    expect(text).toContain(wanted);
  }
});
