import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { CACHE, device, DOCUMENTS, TEMPORARY } from '../../../../preview/standIns/device';
import { presetLinesOf } from '../../../features/builder/domain/presetLines';
import { BLANK_FEATURE, readCustomFeature } from '../../../features/catalog';
import { changeStatus } from '../../../features/quotes';
import { filePaths, inDocuments, setClock, storedNow } from './phone';
import {
  addRoom,
  changeCompany,
  featureLine,
  item,
  quoteFor,
  replaceLogo,
  send,
  setUpApp,
  type,
} from './user';

export const SAMPLE_PDF = '%PDF-1.4\n% Stands in for a printed quote.\n%%EOF\n';

const COMPANY = {
  ...{ name: 'Former Electric', licenseNumber: 'EC-12345', phone: '555-0100' },
  ...{ email: 'office@example.com', addressLines: ['1 Sample St', 'Sampletown'] },
  ...{ defaultTaxRate: '8.875', validityDays: '14', footerNote: 'Thank you', logo: '#1E3A5F' },
  ...{ brandColor: '#0F766E', layout: 'modern', paper: 'a4', signatureBlock: true },
  ...{ terms: 'Net 30', currencySymbol: '£' },
};

const WORKSHOP = {
  customer: {
    phone: '555-0101',
    email: 'nunez@example.com',
    jobAddress: '2 Sample Rd',
    notes: 'Dog',
  },
  ...{ scope: 'Wire the workshop', priceDetail: 'rooms', depositPercent: '25' },
  ...{ discountType: 'percent', discountValue: '10' },
  rooms: [
    { type: 'Bathroom' },
    {
      type: 'Custom',
      name: 'Workshop',
      lines: [
        { name: 'Conduit', unit: 'ft', quantity: '12.5', unitPrice: '8', note: 'North wall' },
      ],
    },
  ],
};

/** Uses every kind of stored data once, and gives what is then on the phone. */
export async function makeSample() {
  setClock('2027-01-05T12:00');
  const app = await setUpApp(COMPANY);
  device.host.print = async () => ({ pdf: Buffer.from(SAMPLE_PDF), pageCount: 1 });
  const kiln = {
    ...BLANK_FEATURE,
    name: 'Kiln circuit',
    defaultPrice: '380',
    roomTypes: ['Garage'],
  };
  await app.catalog.saveCustom(readCustomFeature('kiln', kiln));
  await app.catalog.setHidden('usb-outlet', true);
  await app.catalog.setPrices([{ id: 'gfci-outlet', price: 52_50 }]);

  const sent = await quoteFor(app, 'Sample Núñez', WORKSHOP);
  await send(app, sent.id);
  await changeStatus(app.quotes, sent.id, 'Accepted');
  await replaceLogo(app, '#7F1D1D');
  await changeCompany(app, { name: 'Sample Electric' });
  await app.preferences.change({ currencySymbol: '€', showsReminders: false });
  const lost = await quoteFor(app, 'Sample Lost', { discountType: 'amount', discountValue: '30' });
  for (const status of ['Accepted', 'Pending', 'Declined']) {
    await changeStatus(app.quotes, lost.id, status);
  }
  const waiting = await quoteFor(app, 'Sample Waiting', { taxRate: '8' });
  type(await app.drafts.edit(waiting.id), { scope: 'Not saved yet' });
  await app.removal.remove((await quoteFor(app, 'Sample Deleted')).id);

  const { fresh } = app.drafts;
  addRoom(fresh, 'Pottery', [await featureLine(app, 'kiln', '2'), item('Shelf light', '19.99')]);
  const lines = presetLinesOf(fresh.draft.rooms[0], await app.catalog.list());
  await app.presets.add({ id: 'studio', name: 'Studio', roomType: 'Custom' }, lines);
  type(fresh, { customerName: 'Sample Unfinished', taxRate: '8,' });
  await app.drafts.flush();
  return storedNow();
}

/** Writes the present phone's database, settings and documents. */
export function writePhoneTo(folder) {
  const { database, settings } = storedNow();
  const write = (name, content) => {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  };
  rmSync(folder, { recursive: true, force: true });
  write('quotes.db', database);
  write('settings.json', `${JSON.stringify(Object.fromEntries(settings), null, 2)}\n`);
  for (const path of filePaths(DOCUMENTS)) {
    write(path.replace(DOCUMENTS, 'documents'), device.files.get(path));
  }
}

export function readPhoneFrom(folder) {
  const files = new Map([DOCUMENTS, CACHE, TEMPORARY].map(path => [path, null]));
  const documents = join(folder, 'documents');
  for (const entry of readdirSync(documents, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    const inApp = inDocuments(relative(documents, path).replaceAll('\\', '/'));
    files.set(inApp, entry.isFile() ? readFileSync(path) : null);
  }
  const settings = JSON.parse(readFileSync(join(folder, 'settings.json'), 'utf8'));
  return {
    database: new Uint8Array(readFileSync(join(folder, 'quotes.db'))),
    files,
    settings: new Map(Object.entries(settings)),
  };
}
