import { Platform } from 'react-native';
import { device } from '../../../preview/standIns/device';
import { adjustPrices } from '../../features/catalog/domain/priceAdjustment';
import { changeStatus, duplicateQuote } from '../../features/quotes';
import { createCache } from '../../infrastructure/cache';
import { launch } from '../launch';
import { wireServices } from '../wireServices';
import {
  allRows,
  appOn,
  callsDuring,
  filePaths,
  inDocuments,
  restart,
  setClock,
  storedNow,
  succeedsDespite,
  textOf,
  usingPhone,
} from './support/phone';
import {
  addLine,
  addRoom,
  editQuote,
  item,
  quoteFor,
  save,
  send,
  setUpApp,
  type,
} from './support/user';

let stored;
let pending;
let accepted;

beforeAll(async () => {
  setClock('2027-03-10T09:00');
  const app = await setUpApp({ logo: '#1E3A5F' });
  accepted = (await quoteFor(app, 'Sample Accepted')).id;
  await changeStatus(app.quotes, accepted, 'Accepted');
  pending = (await quoteFor(app, 'Sample Pending')).id;
  await changeStatus(app.quotes, pending, 'Declined');
  await send(app, pending);
  await editQuote(app, pending, { scope: 'Newer than its PDF' });
  addRoom(await app.drafts.edit(pending), 'Shed', [item('Unsaved light')]);
  type(app.drafts.fresh, { customerName: 'Sample Unfinished' });
  addRoom(app.drafts.fresh, 'Attic', [item('Fan'), item('Switch')]);
  await app.drafts.flush();
  stored = storedNow();
});

beforeEach(() => {
  Platform.OS = 'android';
  setClock('2027-03-11T09:00');
});

/** The user's data, with the random part taken out of today's ids. */
function data() {
  const { deleted_quotes: _tidying, ...rows } = allRows();
  const uris = device.database.exec('select pdf_uri from quotes where pdf_uri not null');
  const pdfs = uris[0]?.values.map(([uri]) => textOf(inDocuments(uri)));
  const newIds = new RegExp(`${Date.now().toString(36)}\\w{12}`, 'g');
  return JSON.stringify({ rows, pdfs }).replace(newIds, 'new');
}

async function raisePrices(app) {
  const adjustment = { direction: 'Raise', percent: '10', category: 'All' };
  const { value } = adjustPrices(await app.catalog.list(), adjustment);
  await app.catalog.setPrices(value.map(({ feature, price }) => ({ id: feature.id, price })));
}

const ACTIONS = {
  'saving a new quote': app => save(app),
  'saving an edit': app => save(app, app.drafts.find(pending)),
  'opening a decided quote for editing': app => app.drafts.edit(accepted),
  duplicating: app => duplicateQuote(app.quotes, accepted, 30),
  'changing a status': app => changeStatus(app.quotes, pending, 'Declined'),
  deleting: app => app.removal.remove(pending),
  'adjusting prices': raisePrices,
  'printing a PDF': app => app.pdfs.prepare(pending),
};

async function withBothDraftsOpen(starting) {
  const app = await starting;
  await app.drafts.edit(pending);
  return app;
}

const typedInput = ({ drafts }) => [drafts.fresh.draft, drafts.find(pending).draft];

describe.each(Object.entries(ACTIONS))('%s', (_name, act) => {
  async function undisturbedRun() {
    const app = await withBothDraftsOpen(appOn(stored));
    const [before, input] = [data(), typedInput(app)];
    const calls = await callsDuring(() => act(app));
    const after = data();
    expect(after).not.toBe(before);
    const ageOfData = () => ({ [before]: 'old', [after]: 'new' })[data()] ?? 'mixed';
    return { calls, input, ageOfData };
  }

  test('is all or nothing whichever call fails, keeps the input, and works on a retry', async () => {
    const { calls, input, ageOfData } = await undisturbedRun();
    for (const [failing, call] of calls.entries()) {
      const app = await withBothDraftsOpen(appOn(stored));
      if (
        !(await succeedsDespite(
          index => index === failing,
          () => act(app),
        ))
      ) {
        expect([call, ageOfData(), typedInput(app)]).toEqual([call, 'old', input]);
        await act(app);
      }
      expect([call, ageOfData()]).toEqual([call, 'new']);
    }
  });

  test('is all or nothing wherever the app is killed', async () => {
    const { calls, input, ageOfData } = await undisturbedRun();
    for (const [failing, call] of calls.entries()) {
      const dying = await withBothDraftsOpen(appOn(stored));
      await succeedsDespite(
        index => index >= failing,
        () => act(dying),
      );
      const app = await restart();
      if (ageOfData() === 'old') {
        await app.drafts.edit(pending);
        expect([call, typedInput(app)]).toEqual([call, input]);
        await act(app);
      }
      expect([call, ageOfData()]).toEqual([call, 'new']);
    }
  });
});

test('the files of a quote whose deletion was cut short go at the next launch', async () => {
  let app = await appOn(stored);
  await send(app, pending);
  await succeedsDespite(
    (_index, call) => call.module === 'files',
    () => app.removal.remove(pending),
  );
  expect(filePaths(pending)).toHaveLength(2);
  app = await restart();
  expect(filePaths(pending)).toEqual([]);
  expect(JSON.stringify(allRows())).not.toContain(pending);
  expect((await save(app)).sequence).toBe(3);
});

test('a first launch leaves no tables or all of them whichever call fails, and a retry works', async () => {
  await usingPhone();
  const calls = await callsDuring(() => launch(wireServices(), createCache()));
  const whole = allRows();
  for (const [failing, call] of calls.entries()) {
    await usingPhone();
    const [services, cache] = [wireServices(), createCache()];
    await succeedsDespite(
      index => index === failing,
      () => launch(services, cache),
    );
    expect([[], Object.keys(whole)]).toContainEqual(Object.keys(allRows()));
    await launch(services, cache);
    expect([call, JSON.stringify(allRows())]).toEqual([call, JSON.stringify(whole)]);
  }
});

test('a database from a newer release is refused and left as it is', async () => {
  await appOn(stored);
  const before = data();
  device.database.run('PRAGMA user_version = 9999');
  await expect(restart()).rejects.toThrow('saved by a newer version');
  expect(data()).toBe(before);
});

describe('typing that cannot be written', () => {
  test('stays on screen, is flagged, and is written with the next edit', async () => {
    const app = await appOn(stored);
    const { fresh } = app.drafts;
    addLine(fresh, item('Typed on a full disk'));
    await succeedsDespite(
      () => true,
      () => fresh.flush(),
    );
    expect(fresh.store.getState().isUnstored).toBe(true);
    type(fresh, { scope: 'Typed later' });
    await fresh.flush();
    expect(fresh.store.getState().isUnstored).toBe(false);
    expect(fresh.draft.rooms[0].lines).toHaveLength(3);
    expect((await restart()).drafts.fresh.draft).toEqual(fresh.draft);
  });

  test.each([
    ['another quote is saved', app => save(app)],
    ['another quote is opened', app => app.drafts.edit(accepted)],
  ])('is not dropped when %s', async (_when, moveOn) => {
    const app = await withBothDraftsOpen(appOn(stored));
    const moved = await succeedsDespite(
      (_index, call) => call.detail.startsWith('update "drafts"'),
      () => {
        type(app.drafts.find(pending), { scope: 'Keep this' });
        return moveOn(app);
      },
    );
    expect(moved).toBe(true);
    expect((await app.drafts.edit(pending)).draft.fields.scope).toBe('Keep this');
  });
});

test('saving 30 lines, new or edited, is one transaction of at most 12 round trips', async () => {
  const app = await setUpApp();
  const profile = await app.company.get();
  const session = app.drafts.fresh;
  for (const room of ['Kitchen', 'Garage', 'Shed']) {
    addRoom(
      session,
      room,
      Array.from({ length: 10 }, (_, index) => item(`Item ${index}`)),
    );
  }
  for (const customerName of ['Sample New', 'Sample Edited']) {
    type(session, { customerName });
    await session.flush();
    const calls = await callsDuring(() => app.drafts.save(session, profile));
    const statements = calls.map(call => call.detail);
    expect(statements.length).toBeLessThanOrEqual(12);
    expect([statements.lastIndexOf('BEGIN'), statements.indexOf('COMMIT')]).toEqual([
      0,
      calls.length - 1,
    ]);
    expect(await app.quotes.list({ limit: 9 })).toMatchObject([{ customerName, total: 300_00 }]);
  }
});
