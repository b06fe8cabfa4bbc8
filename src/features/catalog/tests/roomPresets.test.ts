import { BUILT_IN_FEATURES } from '../domain/builtInFeatures';
import { CATEGORIES, ROOM_TYPES } from '../domain/feature';
import { featuresForRoom, ROOM_PRESETS } from '../domain/roomPresets';

const SMALLER_ROOMS = ['Panel & Service', 'Laundry', 'Dining Room', 'Hallway', 'Office'];

const idsOf = features => features.map(feature => feature.id);
const offeredIds = (catalog, roomType) =>
  featuresForRoom(catalog, roomType).flatMap(group => idsOf(group.features));

describe.each(ROOM_TYPES)('%s', roomType => {
  const { commonFeatureIds, starterSets, reminders } = ROOM_PRESETS[roomType];
  const offered = offeredIds(BUILT_IN_FEATURES, roomType);

  it('offers enough features, each once', () => {
    expect(offered.length).toBeGreaterThanOrEqual(SMALLER_ROOMS.includes(roomType) ? 24 : 30);
    expect(new Set(offered).size).toBe(offered.length);
  });

  it('lists 6 to 10 common features first, then the categories in order', () => {
    const [common, ...rest] = featuresForRoom(BUILT_IN_FEATURES, roomType);
    const titles = rest.map(group => group.title);
    expect(common.title).toBe('Most common');
    expect(idsOf(common.features)).toEqual(commonFeatureIds);
    expect(commonFeatureIds.length).toBeGreaterThanOrEqual(6);
    expect(commonFeatureIds.length).toBeLessThanOrEqual(10);
    expect(titles).toEqual(CATEGORIES.filter(category => titles.includes(category)));
  });

  it('has a remodel set and reminders, unless it is custom', () => {
    expect(starterSets.some(set => set.name === 'Remodel')).toBe(roomType !== 'Custom');
    expect(reminders.length > 0).toBe(roomType !== 'Custom');
    expect(reminders.filter(({ source }) => !/^(NEC|IRC) \S+$/.test(source))).toEqual([]);
  });

  it('fills its starter sets with whole quantities of what it offers', () => {
    const faulty = starterSets
      .flatMap(set => set.items)
      .filter(
        ({ featureId, quantity }) =>
          !offered.includes(featureId) || !Number.isInteger(quantity) || quantity < 1,
      );
    expect(faulty).toEqual([]);
  });
});

describe('featuresForRoom', () => {
  it('puts the GFCI outlet and the 20A circuit at the top of a kitchen', () => {
    const [common] = featuresForRoom(BUILT_IN_FEATURES, 'Kitchen');
    expect(idsOf(common.features).slice(0, 2)).toEqual(['gfci-outlet', 'dedicated-20a-circuit']);
    expect(idsOf(common.features)).toContain('dimmer');
  });

  it('leaves out hidden features, and the groups that they empty', () => {
    const catalog = BUILT_IN_FEATURES.map(feature => ({
      ...feature,
      hidden: feature.id !== 'usb-outlet',
    }));
    expect(featuresForRoom(catalog, 'Kitchen')).toEqual([
      { title: 'Outlets', features: [expect.objectContaining({ id: 'usb-outlet' })] },
    ]);
  });

  it("shows the user's own feature in its category, in its rooms only", () => {
    const cordReel = {
      ...BUILT_IN_FEATURES[0],
      id: 'cord-reel',
      category: 'Job costs and extras',
      roomTypes: ['Garage'],
      isCustom: true,
    };
    const catalog = [...BUILT_IN_FEATURES, cordReel];
    const extras = featuresForRoom(catalog, 'Garage').find(
      ({ title }) => title === cordReel.category,
    );
    expect(extras.features).toContain(cordReel);
    expect(offeredIds(catalog, 'Kitchen')).not.toContain('cord-reel');
  });
});
