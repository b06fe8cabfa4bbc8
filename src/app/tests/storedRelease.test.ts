import { join } from 'node:path';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { appOn, filePaths, inDocuments, PLATFORMS, textOf } from './support/phone';
import { makeSample, readPhoneFrom, writePhoneTo, SAMPLE_PDF } from './support/releaseSample';
import { featureOf, save, type } from './support/user';

const FIXTURES = join(__dirname, 'fixtures');

// Each release that changes the format adds its own. None is ever removed.
const RELEASES = ['release-1.0.0'];

const SOURCES = [
  ['the present code', makeSample],
  ...RELEASES.map(name => [name, () => readPhoneFrom(join(FIXTURES, name))]),
];

beforeAll(async () => {
  if (process.env.SAVE_FIXTURE) {
    await makeSample();
    writePhoneTo(join(FIXTURES, `release-${version}`));
  }
});

describe.each(SOURCES)('data stored by %s', (_source, read) => {
  let stored;

  beforeAll(async () => {
    stored = await read();
  });

  describe.each(PLATFORMS)('opened on %s', platform => {
    let app;

    const idOf = async number => (await app.quotes.list({ search: number, limit: 1 }))[0].id;

    beforeEach(async () => {
      Platform.OS = platform;
      app = await appOn(stored);
    });

    test('has its company, settings, catalog and preset', async () => {
      const company = await app.company.get();
      expect(company).toMatchObject({
        ...{ name: 'Sample Electric', licenseNumber: 'EC-12345', phone: '555-0100' },
        ...{ email: 'office@example.com', addressLines: ['1 Sample St', 'Sampletown'] },
        ...{ defaultTaxRate: 8875, validityDays: 14, footerNote: 'Thank you', terms: 'Net 30' },
        ...{ brandColor: '#0F766E', layout: 'modern', paper: 'a4', hasSignatureBlock: true },
        logo: { width: 48, height: 32 },
      });
      expect(await app.logos.dataUri(company.logo)).toMatch(/^data:image\/png;base64,iVBOR/);
      expect(await app.preferences.get()).toMatchObject({
        currencySymbol: '€',
        hasFinishedSetup: true,
        showsReminders: false,
      });
      expect(await featureOf(app, 'kiln')).toMatchObject({
        name: 'Kiln circuit',
        defaultPrice: 380_00,
        roomTypes: ['Garage'],
        isCustom: true,
      });
      expect((await featureOf(app, 'usb-outlet')).hidden).toBe(true);
      expect((await featureOf(app, 'gfci-outlet')).defaultPrice).toBe(52_50);
      expect(await app.presets.list()).toMatchObject([{ id: 'studio', name: 'Studio' }]);
      expect(await app.presets.linesOf('studio')).toMatchObject([
        { featureId: 'kiln', quantity: 2, unitPrice: 380_00, followsCatalog: true },
        { name: 'Shelf light', quantity: 1, unitPrice: 19_99, followsCatalog: false },
      ]);
    });

    test('has its quotes and their history', async () => {
      expect(await app.quotes.list({ limit: 9 })).toMatchObject([
        { sequence: 3, customerName: 'Sample Waiting', status: 'Pending', total: 464_40 },
        { sequence: 2, customerName: 'Sample Lost', status: 'Declined', total: 435_50 },
        { sequence: 1, customerName: 'Sample Núñez', status: 'Accepted', total: 97_99 },
      ]);
      expect(await app.quotes.history(await idOf('2'))).toMatchObject([
        { from: 'Pending', to: 'Accepted' },
        { from: 'Accepted', to: 'Pending' },
        { from: 'Pending', to: 'Declined' },
      ]);
      const line = {
        name: 'Conduit',
        note: 'North wall',
        unit: 'ft',
        quantity: 12.5,
        unitPrice: 8_00,
      };
      expect(await app.quotes.get(await idOf('nunez'))).toMatchObject({
        ...{ date: '2027-01-05', validUntil: '2027-01-19' },
        ...{ sentAt: expect.any(Number), decidedAt: expect.any(Number) },
        content: {
          ...{ customerPhone: '555-0101', customerEmail: 'nunez@example.com', notes: 'Dog' },
          ...{ jobAddress: '2 Sample Rd', scope: 'Wire the workshop', terms: 'Net 30' },
          ...{ discountType: 'percent', discountValue: 10_000, taxRate: 8875 },
          ...{ depositRate: 25_000, priceDetail: 'rooms' },
          rooms: [
            { name: 'Bathroom', roomType: 'Bathroom', lines: [] },
            { name: 'Workshop', roomType: 'Custom', lines: [line] },
          ],
        },
      });
    });

    test('has the sent quote’s PDF, and can print it again with its older logo', async () => {
      const quote = await app.quotes.get(await idOf('1'));
      expect(textOf((await app.pdfs.prepare(quote.id)).path)).toBe(SAMPLE_PDF);
      expect(filePaths('/logos/')).toHaveLength(2);
      expect(filePaths('/logos/')).toContain(inDocuments(quote.sentLetterhead.logo.uri));
      await app.pdfs.removeFiles(quote.id);
      const printed = textOf((await app.pdfs.prepare(quote.id)).path);
      expect(printed).toMatch(/Former Electric[^]*£97\.99/);
      expect(printed).toContain(await app.logos.dataUri(quote.sentLetterhead.logo));
      expect(printed).not.toContain(await app.logos.dataUri((await app.company.get()).logo));
    });

    test('has its drafts, and numbers on past the deleted quote', async () => {
      const { fresh } = app.drafts;
      expect(fresh.draft.fields).toMatchObject({
        customerName: 'Sample Unfinished',
        taxRate: '8,',
      });
      type(fresh, { taxRate: '0' });
      await save(app);
      expect(await app.quotes.list({ limit: 1 })).toMatchObject([{ sequence: 5, total: 779_99 }]);
      const edited = await save(app, await app.drafts.edit(await idOf('3')));
      expect(edited).toMatchObject({ sequence: 3, content: { scope: 'Not saved yet' } });
    });
  });
});
