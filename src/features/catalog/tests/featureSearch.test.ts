import fc from 'fast-check';
import { LIMITS } from '../../../domain/limits';
import { foldText } from '../../../domain/text';
import { BUILT_IN_FEATURES } from '../domain/builtInFeatures';
import { ROOM_TYPES } from '../domain/feature';
import { createFeatureSearch } from '../domain/featureSearch';

const search = createFeatureSearch(BUILT_IN_FEATURES);

const custom = (name, rest = {}) => ({
  ...BUILT_IN_FEATURES[0],
  id: `custom-${name}`,
  name,
  qualifier: '',
  synonyms: [],
  isCustom: true,
  ...rest,
});
const namesFound = (features, text, roomType) =>
  createFeatureSearch(features)(text, roomType).map(feature => feature.name);

describe('what electricians type', () => {
  it.each([
    ['slang', 'Recessed light', ['cans', 'pot lights', 'high hat', 'wafer']],
    ['another word for part of a name', 'USB outlet', ['usb plug', 'usb receptacles']],
    ['an appliance', 'Dedicated 20A circuit', ['fridge outlet', 'microwave line']],
    ['plurals', 'Light switch', ['switches', 'light switches', 'toggles']],
    ['amps', 'General 15A circuit', ['15 amp', '15a', '15-amp', '15 Amps', '15 am']],
    ['volts', '240V appliance circuit', ['220', '240 volt', '220v outlet', '230 V']],
    ['ways', '3-way switch, per location', ['3 way', 'three-way', '3way', 'threeway switch']],
    ['missing spaces', 'Under-cabinet lighting', ['undercabinet', 'undercab lights']],
    ['extra spaces', 'Dishwasher circuit', ['dish washer', ' dish  washer circuit ']],
    ['initials', 'A/C or heat pump circuit', ['ac', 'A/C', 'a.c.']],
    ['short words', 'Thermostat', ['c wire', 't-stat']],
    ['cable sizes', 'Extra cable run', ['12-2', '14/3 romex']],
    ['counts and sizes', 'Recessed light', ['6 cans', '4" recessed', '6 inch can lights']],
    ['shortened words', 'Exterior outlet', ['ext out', 'outdoor recep']],
    ['a typo', 'Ceiling fan install', ['celing fan', 'cieling fan', 'ceilling fan', 'ceilong fan']],
    ['swapped initials', 'GFCI outlet', ['gcfi', 'gfic outlet']],
    ['case, accents and filler', 'Dimmer', ['DÍMMER', 'add a dimmer in the kitchen']],
  ])('%s: %s', (_, name, texts) => {
    for (const text of texts) {
      expect([text, search(text, 'Kitchen')[0]?.name]).toEqual([text, name]);
    }
  });

  it('keeps a feature in the results at every keystroke of its name', () => {
    for (const feature of BUILT_IN_FEATURES) {
      const typed = [...feature.name].map((_, at) => feature.name.slice(0, at + 1));
      expect(typed.filter(text => !search(text).includes(feature))).toEqual([]);
    }
  });

  it('finds a feature by each of its synonyms', () => {
    for (const feature of BUILT_IN_FEATURES) {
      expect(feature.synonyms.filter(text => !search(text).includes(feature))).toEqual([]);
    }
  });

  it.each(['', ' ', '%', '.*', 'qwerty', 'attic fan belt', 'replace roof', 'tile', 'code', '25a'])(
    'finds nothing for "%s"',
    text => {
      expect(search(text, 'Kitchen')).toEqual([]);
    },
  );

  it.each([
    ['Розетка для плиты', 'ПЛИТ'],
    ['厨房插座安装', '插座'],
    ['مقبس خارجي', 'خارجي'],
    ['Détecteur de fumée', 'fumee'],
    ['Workbench outlet', 'workbench plugs'],
  ])('finds the custom feature %s by %s', (name, text) => {
    expect(namesFound([...BUILT_IN_FEATURES, custom(name)], text)).toEqual([name]);
  });
});

describe('ranking', () => {
  it('puts every built-in name first in every room, with or without its qualifier', () => {
    for (const feature of BUILT_IN_FEATURES) {
      for (const roomType of ROOM_TYPES) {
        expect(search(feature.name, roomType)[0]).toBe(feature);
        expect(search(`${feature.name} (${feature.qualifier})`, roomType)[0]).toBe(feature);
      }
    }
  });

  it('puts any name first when it is typed in full', () => {
    const tradeWord = fc.constantFrom(...BUILT_IN_FEATURES.flatMap(({ name }) => name.split(' ')));
    const anyName = fc
      .oneof(
        fc.string({ unit: 'grapheme' }),
        fc.string(),
        fc.array(tradeWord, { maxLength: 15 }).map(words => words.join(' ')),
      )
      .filter(name => foldText(name) !== '');
    fc.assert(
      fc.property(anyName, fc.constantFrom(...ROOM_TYPES), (name, roomType) => {
        const [first] = namesFound([...BUILT_IN_FEATURES, custom(name)], name, roomType);
        expect(foldText(first)).toBe(foldText(name));
      }),
      { seed: 20, numRuns: 200 },
    );
  });

  it("puts a name before a synonym, even the room's own", () => {
    const features = [
      custom('Cord drop', { synonyms: ['reel'], roomTypes: ['Garage'] }),
      custom('Hose reel feed', { roomTypes: [] }),
    ];
    expect(namesFound(features, 'reel', 'Garage')).toEqual(['Hose reel feed', 'Cord drop']);
  });

  it("settles a tie for the room's own and most common features", () => {
    expect(search('fan', 'Bathroom')[0].name).toBe('Replace exhaust fan');
    expect(search('fan', 'Bedroom')[0].name).toBe('Ceiling fan install');
    expect(search('outlet', 'Exterior')[0].name).toBe('Exterior outlet');
  });

  it('does not take a real word for a typo of another', () => {
    expect(search('flood').map(feature => feature.name)).toEqual(['Flood light']);
  });
});

describe('the searched list', () => {
  it('is exactly the one given', () => {
    expect(namesFound([custom('Cord drop', { hidden: true })], 'cord')).toEqual(['Cord drop']);
    expect(namesFound([], 'dimmer')).toEqual([]);
  });

  it('is not read until the first search, and is indexed once', () => {
    const readSynonyms = jest.fn(() => []);
    const feature = Object.defineProperty(custom('Cord drop'), 'synonyms', { get: readSynonyms });
    const find = createFeatureSearch([feature]);
    expect(readSynonyms).not.toHaveBeenCalled();
    find('cord');
    find('drop');
    expect(readSynonyms).toHaveBeenCalledTimes(1);
  });

  it('can be as long as the catalog allows', () => {
    const features = Array.from({ length: LIMITS.catalogFeatures }, (_, n) => custom(`Part ${n}`));
    const find = createFeatureSearch(features);
    expect(find('part')).toHaveLength(LIMITS.catalogFeatures);
    expect(find('parts 1234')[0].name).toBe('Part 1234');
  });
});
