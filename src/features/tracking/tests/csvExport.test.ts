import { runInThisContext } from 'node:vm';
import { parse } from 'csv-parse/sync';
import { Platform } from 'react-native';
import { device } from '../../../../preview/standIns/device';
import { filePaths, PLATFORMS, setClock } from '../../../app/tests/support/phone';
import { EVERYTHING, quoteFor, setUpApp } from '../../../app/tests/support/user';
import { changeStatus } from '../../quotes';

// Jest gives each test file a copy of the environment, and only the real one sets the time zone.
const { env } = runInThisContext('process');
const ownZone = env.TZ;

let app;

beforeEach(async () => {
  setClock('2027-03-10T09:00');
  app = await setUpApp();
  device.host.share = jest.fn(async () => 'shared');
});

afterEach(() => {
  delete env.TZ;
  Object.assign(env, ownZone && { TZ: ownZone });
});

async function decided(name, status = 'Accepted', job = {}) {
  await changeStatus(app.quotes, (await quoteFor(app, name, job)).id, status);
}

async function exported(filter = {}) {
  await app.csv.run({ ...EVERYTHING, ...filter });
  const [file] = device.host.share.mock.lastCall;
  const text = Buffer.from(file.bytes).toString();
  return { file, text, rows: parse(text, { bom: true, columns: true }) };
}

test.each(PLATFORMS)(
  'on %s, the decided quotes are shared in ten quoted columns',
  async platform => {
    Platform.OS = platform;
    const lines = [{ name: 'Panel', unitPrice: '2,500' }];
    const pricing = { discountType: 'percent', discountValue: '10', taxRate: '8.875' };
    await decided('Sample Won', 'Accepted', { ...pricing, rooms: [{ type: 'Garage', lines }] });
    await quoteFor(app, 'Sample Waiting');
    const lost = await quoteFor(app, 'Sample Lost', { customer: { jobAddress: '1 Sample St' } });
    setClock('2027-03-12T09:00');
    await changeStatus(app.quotes, lost.id, 'Declined');
    const { file, text } = await exported();
    expect(file).toMatchObject({ fileName: 'quotes-2027-03-12.csv', type: 'text/csv' });
    expect(text.split('\r\n')).toEqual([
      '\uFEFF"number","date","customer","address","status","decidedAt","subtotal","discount","tax","total"',
      '"Q-0001","2027-03-10","Sample Won","","Accepted","2027-03-10","2500.00","250.00","199.69","2449.69"',
      '"Q-0003","2027-03-10","Sample Lost","1 Sample St","Declined","2027-03-12","430.00","0.00","0.00","430.00"',
      '',
    ]);
    expect((await exported({ statuses: ['Declined'] })).rows).toMatchObject([{ number: 'Q-0003' }]);
  },
);

test('another parser reads back quotes, commas, line breaks and any alphabet', async () => {
  const [customer, address] = ['Núñez, "Sample" 李 🔌', 'Unit 2, "Rear"\n1 Sample St'];
  await decided(customer, 'Accepted', { customer: { jobAddress: address } });
  expect((await exported()).rows).toMatchObject([{ customer, address, total: '430.00' }]);
});

test('text that a spreadsheet would run gets an apostrophe', async () => {
  const formulas = ['=1+1', '+1 555 0100', '-2+3', '@SUM(A1)'];
  for (const text of formulas) {
    await decided(text, 'Accepted', { customer: { jobAddress: `${text}\nSecond line` } });
  }
  expect((await exported()).rows).toMatchObject(
    formulas.map(text => ({ customer: `'${text}`, address: `'${text}\nSecond line` })),
  );
});

test.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('in %s, a range runs from 00:00 on its first day to 23:59 on its last', async (zone, offset) => {
  env.TZ = zone;
  expect(new Date('2027-03-01T12:00').getTimezoneOffset()).toBe(offset);
  for (const time of ['02-28T23:59', '03-01T00:00', '03-31T23:59', '04-01T00:00']) {
    setClock(`2027-${time}`);
    await decided(time);
  }
  expect((await exported({ from: '2027-03-01', to: '2027-03-31' })).rows).toMatchObject([
    { customer: '03-01T00:00', date: '2027-03-01', decidedAt: '2027-03-01' },
    { customer: '03-31T23:59', date: '2027-03-31', decidedAt: '2027-03-31' },
  ]);
});

test.each([
  [{ statuses: ['Declined'] }, 'Nothing to export'],
  [{ statuses: [] }, 'Nothing to export'],
  [{ from: '2027-03-11' }, 'Nothing to export'],
  [{ from: '2027-03-11', to: '2027-03-09' }, 'The start date is after the end date.'],
])('%j makes no file and says "%s"', async (filter, message) => {
  await decided('Sample Won');
  await quoteFor(app, 'Sample Waiting');
  await expect(exported(filter)).rejects.toThrow(message);
  expect(filePaths()).toEqual([]);
  expect(device.host.share).not.toHaveBeenCalled();
});

test('only the latest export stays in the documents folder', async () => {
  await decided('Sample Won');
  await exported();
  setClock('2027-03-11T09:00');
  await exported();
  expect(filePaths('/documents/')).toEqual([expect.stringMatching(/quotes-2027-03-11\.csv$/)]);
});
