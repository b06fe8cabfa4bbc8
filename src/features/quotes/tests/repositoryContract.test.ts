import { Platform } from 'react-native';
import { allRows, PLATFORMS, restart, setClock } from '../../../app/tests/support/phone';
import { changeCompany, setUpApp } from '../../../app/tests/support/user';
import { changeStatus } from '../application/changeStatus';
import { duplicateQuote, saveQuote } from '../application/saveQuote';
import { inMemoryQuotes } from './inMemoryQuotes';

const LINE = { featureId: null, name: 'Outlet', qualifier: '', note: '', unit: 'each' };

const contentFor = (customerName, changes = {}) => ({
  ...{ customerName, customerPhone: '', customerEmail: '', jobAddress: '', notes: '' },
  ...{ discountType: 'none', discountValue: 0, taxRate: 0, depositRate: 0 },
  ...{ priceDetail: 'lines', scope: '', terms: '' },
  rooms: [
    { name: 'Kitchen', roomType: 'Kitchen', lines: [{ ...LINE, quantity: 2, unitPrice: 45_00 }] },
  ],
  ...changes,
});

const sqliteOn = platform => async () => {
  Platform.OS = platform;
  return (await setUpApp()).quotes;
};

describe.each([
  ['in memory', async () => inMemoryQuotes()],
  ...PLATFORMS.map(platform => [`in SQLite on ${platform}`, sqliteOn(platform)]),
])('quotes %s', (_where, open) => {
  let quotes;

  const put = (name, changes) => saveQuote(quotes, name, contentFor(name, changes), 30);
  const listed = async listing =>
    (await quotes.list({ limit: 50, ...listing })).map(quote => quote.sequence);

  beforeEach(async () => {
    setClock('2027-03-10T09:00');
    quotes = await open();
  });

  test('come back as saved, with empty rooms, empty text, halves and any characters', async () => {
    const cable = { featureId: 'cable', name: '12/2 "NM"', qualifier: 'attic', note: "O'Neil; 🔌" };
    const lines = [
      { ...cable, unit: 'ft', quantity: 12.5, unitPrice: 999_999_99 },
      { ...LINE, quantity: 0, unitPrice: 0 },
    ];
    const empty = { name: 'Empty', roomType: 'Custom', lines: [] };
    const rooms = [empty, { name: '007', roomType: 'Garage', lines }, empty];
    const saved = await put('Zoë 李', { rooms, customerPhone: '0123', scope: 'One\n\nTwo' });
    expect(await quotes.get(saved.id)).toEqual(saved);
    expect(await quotes.get('unknown')).toBeNull();
  });

  test('take an edit in place of all their rooms, and keep their number and history', async () => {
    const [kitchen] = contentFor('').rooms;
    await put('Ann', { notes: 'Dog', rooms: [kitchen, kitchen] });
    await changeStatus(quotes, 'Ann', 'Declined');
    await expect(put('Ann')).rejects.toThrow('Reopen it');
    await changeStatus(quotes, 'Ann', 'Pending');
    await put('Bob');
    await put('Ann');
    expect(await quotes.get('Ann')).toMatchObject({ sequence: 1, content: contentFor('Ann') });
    expect(await quotes.history('Ann')).toEqual([
      { from: 'Pending', to: 'Declined', at: Date.now() },
      { from: 'Declined', to: 'Pending', at: Date.now() },
    ]);
    expect(await quotes.nextSequence()).toBe(3);
  });

  test('are deleted with their history, and never give their number back', async () => {
    await put('Ann');
    await put('Bob');
    await changeStatus(quotes, 'Bob', 'Accepted');
    await quotes.delete('Bob');
    await quotes.delete('Bob');
    expect([await quotes.get('Bob'), await quotes.history('Bob')]).toEqual([null, []]);
    await put('Cy');
    expect(await listed()).toEqual([3, 1]);
  });

  test('keep none of a piece of work that fails', async () => {
    const failing = quotes.atomically(async inside => {
      await saveQuote(inside, 'Ann', contentFor('Ann'), 30);
      throw new Error('Stopped');
    });
    await expect(failing).rejects.toThrow('Stopped');
    expect([await listed(), await quotes.nextSequence()]).toEqual([[], 1]);
  });

  test('saved at the same moment get a number each', async () => {
    await Promise.all([put('Ann'), put('Bob'), put('Ann')]);
    expect(await listed()).toEqual([2, 1]);
  });

  test('are listed newest first, in pages and by status, with Q-10000 above Q-9999', async () => {
    const first = await put('Ann');
    for (const [sequence, status] of [
      [9998, 'Accepted'],
      [9999, 'Declined'],
      [10000, 'Accepted'],
    ]) {
      await quotes.save({ ...first, id: `id${sequence}`, sequence, status });
    }
    expect(await listed({ limit: 2 })).toEqual([10000, 9999]);
    expect(await listed({ status: 'Accepted' })).toEqual([10000, 9998]);
    expect(await listed({ status: 'Accepted', search: 'ann', before: 10000 })).toEqual([9998]);
    expect(await quotes.list({ before: 9998, limit: 2 })).toEqual([
      {
        ...{ id: 'Ann', sequence: 1, date: '2027-03-10', validUntil: '2027-04-09' },
        ...{ status: 'Pending', customerName: 'Ann', total: 90_00, sentCurrencySymbol: null },
      },
    ]);
  });

  test('are found by name or number, with no special characters', async () => {
    const names = ['José Núñez', '100% Solar', 'A_B Homes', 'AxB Homes', 'O’Neil', 'Quinn', 'Zed'];
    for (const name of names) {
      await put(name);
    }
    const all = [7, 6, 5, 4, 3, 2, 1];
    const expected = {
      ...{ nunez: [1], ' NÚÑEZ ': [1], "o'neil": [5], homes: [4, 3], q: [6], nobody: [] },
      ...{ '%': [2], _: [3], a_b: [3], '\\': [], ' ': all },
      ...{ 7: [7], '0007': [7], 'Q-0007': [7], '#7': [7], 'Q-00': all, 100: [2], 8: [] },
    };
    for (const [search, sequences] of Object.entries(expected)) {
      expect([search, await listed({ search })]).toEqual([search, sequences]);
    }
  });

  test('give a ledger by status and day, with both end days', async () => {
    const pricing = { discountType: 'amount', discountValue: 10_00, taxRate: 8000 };
    for (const day of ['09', '10', '11', '12']) {
      setClock(`2027-03-${day}T12:00`);
      await changeStatus(
        quotes,
        (await put(day, pricing)).id,
        day < '11' ? 'Accepted' : 'Declined',
      );
    }
    const filter = { statuses: ['Accepted', 'Declined'], from: '2027-03-10', to: '2027-03-11' };
    const all = { after: 0, limit: 9 };
    const numbers = async page => (await quotes.ledger(filter, page)).map(entry => entry.sequence);
    expect(await numbers(all)).toEqual([2, 3]);
    expect(await numbers({ after: 0, limit: 1 })).toEqual([2]);
    expect(await numbers({ after: 2, limit: 1 })).toEqual([3]);
    expect(
      await quotes.ledger({ statuses: ['Declined'], from: '2027-03-12', to: null }, all),
    ).toEqual([
      {
        ...{ sequence: 4, date: '2027-03-12', status: 'Declined', decidedAt: Date.now() },
        ...{ customerName: '12', jobAddress: '' },
        ...{ subtotal: 90_00, discount: 10_00, tax: 6_40, total: 86_40 },
      },
    ]);
  });

  test('name each logo that a sent quote still shows, once', async () => {
    const sentLetterhead = { currencySymbol: '€', logo: { uri: 'logos/old.png' } };
    for (const name of ['Ann', 'Bob']) {
      await quotes.amend((await put(name)).id, { sentAt: 1, sentLetterhead });
    }
    await quotes.amend('Ann', { pdfSlack: 1 });
    expect(await quotes.sentLogoUris()).toEqual(['logos/old.png']);
    await put('Bob', { scope: 'Edited' });
    const symbols = (await quotes.list({ limit: 2 })).map(quote => quote.sentCurrencySymbol);
    expect(symbols).toEqual([null, '€']);
    await quotes.delete('Ann');
    expect(await quotes.sentLogoUris()).toEqual([]);
  });

  test('are valid anew from the day of an edit only if they had expired', async () => {
    await put('Ann');
    setClock('2027-04-09T23:59');
    expect((await put('Ann', { scope: 'On the last day' })).validUntil).toBe('2027-04-09');
    setClock('2027-04-10T00:00');
    expect((await put('Ann', { scope: 'On the last day' })).validUntil).toBe('2027-04-09');
    await put('Ann', { scope: 'A day late' });
    expect(await quotes.get('Ann')).toMatchObject({ date: '2027-03-10', validUntil: '2027-05-10' });
  });

  test('are duplicated as Pending, with a new number and date and no past', async () => {
    await put('Ann');
    await quotes.amend('Ann', { sentAt: 1, sentLetterhead: { logo: null }, pdfUri: 'a.pdf' });
    await changeStatus(quotes, 'Ann', 'Accepted');
    const original = await quotes.get('Ann');
    setClock('2027-06-01T09:00');
    const { id } = await duplicateQuote(quotes, 'Ann', 10);
    expect(await quotes.get(id)).toMatchObject({
      ...{ sequence: 2, status: 'Pending', date: '2027-06-01', validUntil: '2027-06-11' },
      ...{ sentAt: null, decidedAt: null, sentLetterhead: null, pdfUri: null },
      content: original.content,
    });
    expect([await quotes.history(id), await quotes.get('Ann')]).toEqual([[], original]);
  });
});

test.each(PLATFORMS)('on %s, saving the profile never rewinds the number', async platform => {
  Platform.OS = platform;
  const app = await setUpApp();
  const earlier = await app.company.get();
  await saveQuote(app.quotes, 'Ann', contentFor('Ann'), 30);
  await app.quotes.delete('Ann');
  await app.company.save(earlier);
  await changeCompany(app, { name: 'Renamed Electric' });
  expect(await (await restart()).quotes.nextSequence()).toBe(2);
  expect(JSON.stringify(allRows())).not.toContain('"Ann');
});
