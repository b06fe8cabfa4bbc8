import { Platform } from 'react-native';
import { device } from '../../../../preview/standIns/device';
import { callsDuring, PLATFORMS, restart } from '../../../app/tests/support/phone';
import {
  addRoom,
  featureLine,
  featureOf,
  save,
  setUpApp,
  type,
} from '../../../app/tests/support/user';
import { BUILT_IN_FEATURES } from '../domain/builtInFeatures';
import { BLANK_FEATURE, readCustomFeature } from '../domain/customFeature';

const ownFeature = changes =>
  readCustomFeature('own', { ...BLANK_FEATURE, name: 'Kiln', defaultPrice: '300', ...changes });

describe.each(PLATFORMS)('the catalog on %s', platform => {
  let app;

  beforeEach(async () => {
    Platform.OS = platform;
    app = await setUpApp();
  });

  test('is seeded once', async () => {
    const calls = await callsDuring(async () => {
      expect(await app.catalog.list()).toEqual(BUILT_IN_FEATURES);
    });
    expect(calls).toHaveLength(1);
  });

  test('gains a later release’s feature and wording, and keeps what the user set', async () => {
    await app.catalog.setPrices([{ id: 'gfci-outlet', price: 52_50 }]);
    await app.catalog.setHidden('duplex-outlet', true);
    await app.catalog.saveCustom(ownFeature());
    const expected = await app.catalog.list();
    // As an earlier release would have left it.
    device.database.run("delete from catalog_features where id = 'usb-outlet'");
    device.database.run("update catalog_features set name = 'GFI' where id = 'gfci-outlet'");
    app = await restart();
    expect(await app.catalog.list()).toEqual(expected);
    expect((await featureOf(app, 'gfci-outlet')).defaultPrice).toBe(52_50);
    expect((await featureOf(app, 'duplex-outlet')).hidden).toBe(true);
    await app.catalog.setPrices([{ id: 'usb-outlet', price: 1 }]);
    expect((await featureOf(app, 'usb-outlet')).defaultPrice).toBe(1);
  });

  test('keeps a custom feature hidden when it is edited', async () => {
    await app.catalog.saveCustom(ownFeature());
    await app.catalog.setHidden('own', true);
    const edited = ownFeature({ name: 'Kiln circuit', unit: 'circuit', roomTypes: ['Garage'] });
    await app.catalog.saveCustom(edited);
    expect(await featureOf(await restart(), 'own')).toEqual({ ...edited, hidden: true });
  });

  test('never alters a quote or a draft, and a job’s price never alters it', async () => {
    await app.catalog.saveCustom(ownFeature());
    await app.catalog.setPrices([{ id: 'gfci-outlet', price: 45_00 }]);
    const startQuote = async () => {
      const outlet = { ...(await featureLine(app, 'gfci-outlet')), unitPrice: '75' };
      type(app.drafts.fresh, { customerName: 'Sample Customer' });
      addRoom(app.drafts.fresh, 'Studio', [await featureLine(app, 'own'), outlet]);
      await app.drafts.flush();
    };
    await startQuote();
    const quote = await save(app);
    await startQuote();
    expect((await featureOf(app, 'gfci-outlet')).defaultPrice).toBe(45_00);

    await app.catalog.saveCustom(ownFeature({ name: 'Oven', unit: 'job', defaultPrice: '1' }));
    await app.catalog.setPrices([{ id: 'gfci-outlet', price: 2 }]);
    await app.catalog.setHidden('gfci-outlet', true);
    app = await restart();
    expect(await save(app, await app.drafts.edit(quote.id))).toEqual(quote);
    expect((await save(app)).content).toEqual(quote.content);
    expect(await featureLine(app, 'own')).toMatchObject({ name: 'Oven', unitPrice: '1.00' });
  });

  test('keeps a saved preset and its lines until it is removed', async () => {
    const preset = { id: 'preset', name: 'Studio', roomType: 'Custom' };
    const line = { featureId: null, name: 'Cable', qualifier: '', note: '', unit: 'ft' };
    const lines = [
      { ...line, quantity: 12.5, unitPrice: 3_25, followsCatalog: false },
      { ...line, featureId: 'cable', quantity: 1, unitPrice: 0, followsCatalog: true },
    ];
    await app.presets.add(preset, lines);
    await app.presets.rename('preset', 'Pottery');
    app = await restart();
    expect(await app.presets.list()).toEqual([{ ...preset, name: 'Pottery' }]);
    expect(await app.presets.linesOf('preset')).toMatchObject(lines);
    await app.presets.remove('preset');
    expect([await app.presets.list(), await app.presets.linesOf('preset')]).toEqual([[], []]);
  });
});
