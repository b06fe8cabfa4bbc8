import { Platform } from 'react-native';
import { CACHE, device, exportDatabase } from '../../../preview/standIns/device';
import { changeStatus } from '../../features/quotes';
import { createCache } from '../../infrastructure/cache';
import { launch } from '../launch';
import {
  allRows,
  appOn,
  callsDuring,
  filePaths,
  PLATFORMS,
  restart,
  storedNow,
  succeedsDespite,
  textOf,
} from './support/phone';
import {
  addRoom,
  changeCompany,
  EVERYTHING,
  item,
  quoteFor,
  replaceLogo,
  send,
  setUpApp,
  type,
} from './support/user';

const NAME = /zanzibar/i;

async function usedApp() {
  const app = await setUpApp({ logo: '#1E3A5F', currencySymbol: '€' });
  const sent = await quoteFor(app, 'Sample Zanzibar', { scope: 'Zanzibar. '.repeat(900) });
  await send(app, sent.id);
  await changeStatus(app.quotes, sent.id, 'Accepted');
  await app.csv.run(EVERYTHING);
  await replaceLogo(app, '#7F1D1D');
  await app.removal.remove((await quoteFor(app, 'Deleted Zanzibar')).id);
  await app.presets.add({ id: 'preset', name: 'Zanzibar kitchen', roomType: 'Kitchen' }, []);
  await app.catalog.setPrices([{ id: 'gfci-outlet', price: 1 }]);
  type(app.drafts.fresh, { customerName: 'Unfinished Zanzibar' });
  addRoom(app.drafts.fresh, 'Zanzibar shed', [item('Zanzibar lamp')]);
  await app.drafts.flush();
  device.files.set(`${CACHE}/printing-interrupted.pdf`, Buffer.from('Zanzibar'));
  return app;
}

async function deleteAllData(app) {
  await app.wipe.begin();
  await launch(app.services, createCache());
}

function placesWithTheName() {
  const places = {
    rows: JSON.stringify(allRows()),
    'database bytes': Buffer.from(exportDatabase()).toString('latin1'),
    'file names': filePaths().join(),
    files: filePaths().map(textOf).join(),
    settings: [...device.settings].join(),
  };
  return Object.keys(places).filter(place => NAME.test(places[place]));
}

const contents = () => ({
  rows: JSON.stringify(allRows()),
  files: filePaths(),
  settings: [...device.settings],
});

async function contentsOfFreshInstall() {
  await appOn();
  return contents();
}

test.each(PLATFORMS)('on %s, Delete all data leaves a fresh install', async platform => {
  Platform.OS = platform;
  const freshInstall = await contentsOfFreshInstall();
  const app = await usedApp();
  expect(placesWithTheName()).toEqual(['rows', 'database bytes', 'file names', 'files']);
  await deleteAllData(app);
  expect(placesWithTheName()).toEqual([]);
  expect(contents()).toEqual(freshInstall);
  expect(app.drafts.fresh.draft).toMatchObject({ fields: { customerName: '' }, rooms: [] });
  await expect(quoteFor(app, 'Sample Early')).rejects.toThrow('Set up your company first.');
  await changeCompany(app, { name: 'Second Electric', licenseNumber: 'EC-2' });
  expect((await quoteFor(app, 'Sample First')).sequence).toBe(1);
});

test('wherever it is interrupted, it changes nothing or finishes at the next launch', async () => {
  Platform.OS = 'android';
  const freshInstall = await contentsOfFreshInstall();
  await usedApp();
  const stored = storedNow();
  const undisturbed = await appOn(stored);
  const before = contents();
  const calls = await callsDuring(() => deleteAllData(undisturbed));
  const commit = calls.findIndex(call => call.detail === 'COMMIT');
  for (const [failing, call] of calls.entries()) {
    const app = await appOn(stored);
    await succeedsDespite(
      index => index >= failing,
      () => deleteAllData(app),
    );
    await restart();
    const isDeleted = failing > commit;
    expect([call, contents()]).toEqual([call, isDeleted ? freshInstall : before]);
    expect([call, placesWithTheName().length === 0]).toEqual([call, isDeleted]);
  }
});

test('typing that is still being written does not outlive it', async () => {
  const app = await usedApp();
  type(app.drafts.fresh, { notes: 'Zanzibar, typed last' });
  await deleteAllData(app);
  await app.drafts.flush();
  expect(placesWithTheName()).toEqual([]);
});

test('a PDF that is still printing does not outlive it', async () => {
  const freshInstall = await contentsOfFreshInstall();
  const app = await usedApp();
  const { id } = await quoteFor(app, 'Printing Zanzibar');
  const { print } = device.host;
  let finishPrinting;
  const started = new Promise(onStart => {
    device.host.print = html =>
      new Promise(resolve => {
        finishPrinting = () => resolve(print(html));
        onStart();
      });
  });
  const printing = app.pdfs.prepare(id);
  await started;
  await app.wipe.begin();
  finishPrinting();
  await Promise.all([launch(app.services, createCache()), printing]);
  expect(contents()).toEqual(freshInstall);
});
