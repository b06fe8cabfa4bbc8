import { foldText } from '../../../domain/text';
import { BUILT_IN_FEATURES } from '../domain/builtInFeatures';
import { CATEGORIES } from '../domain/feature';

const named = name => BUILT_IN_FEATURES.find(feature => feature.name === name);
const repeatsIn = values => values.filter((value, at) => values.indexOf(value) !== at);

describe('the built-in features', () => {
  it('number at least 95 and fill every category', () => {
    expect(BUILT_IN_FEATURES.length).toBeGreaterThanOrEqual(95);
    expect([...new Set(BUILT_IN_FEATURES.map(feature => feature.category))]).toEqual(CATEGORIES);
  });

  it('never share an id or a name', () => {
    expect(repeatsIn(BUILT_IN_FEATURES.map(feature => feature.id))).toEqual([]);
    expect(repeatsIn(BUILT_IN_FEATURES.map(feature => foldText(feature.name)))).toEqual([]);
  });

  it('hold the everyday jobs under their plain names', () => {
    expect(BUILT_IN_FEATURES.map(feature => feature.name)).toEqual(
      expect.arrayContaining([
        'Duplex outlet',
        'GFCI outlet',
        'Light switch',
        'Dimmer',
        'Recessed light',
        'Ceiling fan install',
        'Dedicated 20A circuit',
        '240V appliance circuit',
        'Smoke detector',
        'EV charger circuit',
        'Exterior outlet',
        'USB outlet',
        'Under-cabinet lighting',
        'Panel upgrade',
      ]),
    );
  });

  it.each([
    ['GFCI outlet', 4500],
    ['Dimmer', 6000],
    ['Dedicated 20A circuit', 25000],
  ])('price %s at %i cents', (name, cents) => {
    expect(named(name).defaultPrice).toBe(cents);
  });

  it('keep a qualifier apart from the name', () => {
    expect(named('Panel upgrade').qualifier).toBe('200A service');
    expect(named('Subpanel').qualifier).toBe('');
  });

  it('are each complete, with one short line on what the price covers', () => {
    for (const feature of BUILT_IN_FEATURES) {
      expect(feature).toMatchObject({
        id: expect.stringMatching(/^[a-z0-9]+(-[a-z0-9]+)*$/),
        name: expect.stringMatching(/^[^()]+$/),
        covers: expect.stringMatching(/^.{9,43}[^.]$/),
        starterPrice: feature.defaultPrice,
        hidden: false,
        isCustom: false,
      });
      expect(Number.isInteger(feature.defaultPrice) && feature.defaultPrice > 0).toBe(true);
      expect(feature.synonyms).not.toContain('');
      expect(feature.roomTypes).not.toEqual([]);
      expect(repeatsIn(feature.roomTypes)).toEqual([]);
    }
  });
});
