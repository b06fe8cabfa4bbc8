import { Platform } from 'react-native';
import { duplicateRoom, renameRoom } from '../../features/builder/domain/roomEdits';
import { BLANK_FEATURE, readCustomFeature } from '../../features/catalog';
import { featureTable } from '../../features/catalog/infrastructure/tables';
import { insertAll } from '../../infrastructure/database/bulk';
import { DATABASE } from '../../infrastructure/database/database';
import { filePaths, restart } from './support/phone';
import {
  addLine,
  addRoom,
  changeCompany,
  drawnLogo,
  item,
  offerPhoto,
  save,
  setUpApp,
  type,
} from './support/user';

let app;
let session;

beforeEach(async () => {
  Platform.OS = 'android';
  app = await setUpApp();
  session = app.drafts.fresh;
  type(session, { customerName: 'Sample Customer' });
  addRoom(session, 'Shed', [item('Light')]);
});

/** The draft goes through a restart, then a save, and is read back. */
async function savedContent() {
  await session.flush();
  app = await restart();
  return (await app.quotes.get((await save(app)).id)).content;
}

function expectRefused(edit, message) {
  const before = session.draft;
  expect(edit).toThrow(message);
  expect(session.draft).toBe(before);
}

const copyFirstRoom = () => session.change(draft => duplicateRoom(draft, draft.rooms[0].id));

// One character, though two UTF-16 units.
const characters = count => '🔌'.repeat(count);

test('a quote takes 200 rooms and refuses the 201st', async () => {
  for (let room = 2; room <= 200; room++) {
    addRoom(session, `Room ${room}`);
  }
  expectRefused(() => addRoom(session, 'One more'), 'at most 200 rooms');
  expectRefused(copyFirstRoom, 'at most 200 rooms');
  expect((await savedContent()).rooms).toHaveLength(200);
});

test('a quote takes 5,000 lines and refuses the 5,001st', async () => {
  const line = item('Outlet');
  addRoom(
    session,
    'Hall',
    Array.from({ length: 4998 }, (_, key) => ({ ...line, key: `${key}` })),
  );
  addLine(session, item('The last that fits'));
  expectRefused(() => addLine(session, item('One more')), 'at most 5,000 lines');
  expectRefused(copyFirstRoom, 'at most 5,000 lines');
  addLine(session, { ...session.draft.rooms[0].lines[0], quantity: '2' });
  expect((await savedContent()).rooms.map(room => room.lines.length)).toEqual([2, 4998]);
  expect(await app.quotes.list({ limit: 1 })).toMatchObject([{ total: 50_010_00 }]);
});

test('the catalog takes 2,000 features, refuses the 2,001st, and can still be changed', async () => {
  const feature = (id, name = id) =>
    readCustomFeature(id, { ...BLANK_FEATURE, name, defaultPrice: '5' });
  const length = 1999 - (await app.catalog.list()).length;
  const filling = Array.from({ length }, (_, index) => feature(`own-${index}`));
  await app.services.resolve(DATABASE).write(sql => insertAll(sql, featureTable, filling));
  await app.catalog.saveCustom(feature('last'));
  await expect(app.catalog.saveCustom(feature('extra'))).rejects.toThrow('at most 2,000 features');
  await app.catalog.saveCustom(feature('last', 'Renamed'));
  await app.catalog.setPrices((await app.catalog.list()).map(({ id }) => ({ id, price: 7 })));
  const catalog = await app.catalog.list();
  expect(catalog.filter(({ defaultPrice }) => defaultPrice === 7)).toHaveLength(2000);
  expect(catalog.find(({ id }) => id === 'last').name).toBe('Renamed');
});

test.each([
  ['customerName', 200, 'Customer name can have at most 200 characters.'],
  ['customerPhone', 200, 'Phone can have at most 200 characters.'],
  ['jobAddress', 200, 'Address can have at most 200 characters.'],
  ['notes', 10_000, 'Notes can have at most 10,000 characters.'],
  ['scope', 10_000, 'Scope of work can have at most 10,000 characters.'],
  ['terms', 10_000, 'Terms can have at most 10,000 characters.'],
])(
  'a quote’s %s takes %i characters; one more is refused and not cut',
  async (field, limit, message) => {
    type(session, { [field]: characters(limit + 1) });
    await expect(savedContent()).rejects.toThrow(message);
    session = app.drafts.fresh;
    expect(session.draft.fields[field]).toBe(characters(limit + 1));
    type(session, { [field]: characters(limit) });
    expect((await savedContent())[field]).toBe(characters(limit));
  },
);

test.each([
  ['name', 200, 'Company name can have at most 200 characters.'],
  ['licenseNumber', 200, 'License number can have at most 200 characters.'],
  ['footerNote', 10_000, 'Footer note can have at most 10,000 characters.'],
])('the company’s %s takes %i characters and no more', async (field, limit, message) => {
  await changeCompany(app, { [field]: characters(limit) });
  await expect(changeCompany(app, { [field]: characters(limit + 1) })).rejects.toThrow(message);
  expect((await app.company.get())[field]).toBe(characters(limit));
});

test('an item’s name takes 200 characters and no more', async () => {
  addLine(session, item(characters(200)));
  expectRefused(() => addLine(session, item(characters(201))), 'at most 200 characters');
  expect((await savedContent()).rooms[0].lines[1].name).toBe(characters(200));
});

test('a room’s name takes 40 characters and no more, also in a copy', async () => {
  const rename = name => session.change(draft => renameRoom(draft, draft.rooms[0].id, name));
  rename(characters(40));
  expectRefused(() => rename(characters(41)), 'at most 40 characters');
  expectRefused(() => addRoom(session, characters(41)), 'at most 40 characters');
  copyFirstRoom();
  const names = (await savedContent()).rooms.map(room => room.name);
  expect(names).toEqual([characters(40), `${characters(38)} 2`]);
});

test('a logo takes 20 MB and no more, and a refused one leaves no copy', async () => {
  const logo = await drawnLogo('#1E3A5F');
  offerPhoto(Buffer.concat([logo], 20 * 2 ** 20 + 1));
  await expect(app.logos.pick()).rejects.toThrow('A logo can be at most 20 MB.');
  expect(filePaths()).toEqual([]);
  offerPhoto(Buffer.concat([logo], 20 * 2 ** 20));
  expect(await app.logos.pick()).toMatchObject({ width: 48, height: 32 });
});
