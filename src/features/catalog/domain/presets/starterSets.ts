import type { RoomType } from '../feature';

export interface StarterSet {
  name: 'Remodel' | 'Refresh';
  items: { featureId: string; quantity: number }[];
}

function starterSet(name: StarterSet['name'], quantities: Record<string, number>): StarterSet {
  const items = Object.entries(quantities).map(([featureId, quantity]) => ({
    featureId,
    quantity,
  }));
  return { name, items };
}

/**
 * A remodel wires the room anew; a refresh swaps devices and fixtures in the boxes that are there.
 * The quantities are model-labelled estimates.
 */
// prettier-ignore
export const STARTER_SETS: Record<RoomType, StarterSet[]> = {
  Kitchen: [
    starterSet('Remodel', {
      'small-appliance-circuit': 2, 'new-gfci-outlet': 2, 'new-outlet': 4, 'dishwasher-circuit': 1,
      'disposal-circuit': 1, 'dedicated-20a-circuit': 2, 'range-hood': 1, 'recessed-light': 6,
      'new-switch': 2, dimmer: 1,
    }),
    starterSet('Refresh', {
      'gfci-outlet': 2, 'duplex-outlet': 4, 'light-switch': 2, dimmer: 1, 'replace-fixture': 2,
    }),
  ],
  Bathroom: [
    starterSet('Remodel', {
      'dedicated-20a-circuit': 1, 'new-gfci-outlet': 1, 'vanity-light': 1, 'shower-light': 1,
      'new-exhaust-fan': 1, 'new-switch': 2, 'timer-switch': 1,
    }),
    starterSet('Refresh', {
      'gfci-outlet': 1, 'light-switch': 2, 'replace-fixture': 1, 'replace-exhaust-fan': 1,
    }),
  ],
  Bedroom: [
    starterSet('Remodel', {
      'new-outlet': 5, 'new-switch': 1, 'new-light': 1, 'smoke-detector': 1, 'afci-gfci-breaker': 1,
    }),
    starterSet('Refresh', { 'duplex-outlet': 4, 'light-switch': 1, 'replace-fixture': 1 }),
  ],
  'Living Room': [
    starterSet('Remodel', {
      'new-outlet': 6, 'recessed-light': 4, 'three-way-switch': 2, dimmer: 1, 'data-jack': 1,
      'afci-gfci-breaker': 1,
    }),
    starterSet('Refresh', {
      'duplex-outlet': 6, 'light-switch': 1, dimmer: 1, 'replace-fixture': 1,
    }),
  ],
  Garage: [
    starterSet('Remodel', {
      'dedicated-20a-circuit': 1, 'new-gfci-outlet': 2, 'door-opener-outlet': 1, 'shop-light': 2,
      'new-switch': 1,
    }),
    starterSet('Refresh', { 'gfci-outlet': 2, 'light-switch': 1, 'replace-fixture': 2 }),
  ],
  Basement: [
    starterSet('Remodel', {
      'general-15a-circuit': 2, 'new-gfci-outlet': 2, 'new-outlet': 8, 'recessed-light': 8,
      'three-way-switch': 2, 'smoke-co-detector': 1, lampholder: 1,
    }),
    starterSet('Refresh', {
      'gfci-outlet': 2, 'duplex-outlet': 4, 'light-switch': 2, 'replace-fixture': 3,
    }),
  ],
  Exterior: [
    starterSet('Remodel', { 'exterior-outlet': 2, 'outdoor-wall-light': 2, 'new-switch': 2 }),
    starterSet('Refresh', { 'gfci-outlet': 2, 'replace-fixture': 2 }),
  ],
  Custom: [],
  'Panel & Service': [
    starterSet('Remodel', {
      'panel-upgrade': 1, 'surge-protector': 1, 'emergency-disconnect': 1, grounding: 1, permit: 1,
    }),
  ],
  Laundry: [
    starterSet('Remodel', {
      'dedicated-20a-circuit': 1, 'new-gfci-outlet': 1, 'dryer-circuit': 1, 'new-light': 1,
      'new-switch': 1,
    }),
    starterSet('Refresh', { 'gfci-outlet': 1, 'light-switch': 1, 'replace-fixture': 1 }),
  ],
  'Dining Room': [
    starterSet('Remodel', {
      'small-appliance-circuit': 1, 'new-outlet': 4, 'new-light': 1, chandelier: 1, 'new-switch': 1,
      dimmer: 1, 'afci-gfci-breaker': 1,
    }),
    starterSet('Refresh', { 'duplex-outlet': 4, dimmer: 1, chandelier: 1 }),
  ],
  Hallway: [
    starterSet('Remodel', {
      'recessed-light': 3, 'three-way-switch': 2, 'new-outlet': 1, 'smoke-co-detector': 1,
    }),
    starterSet('Refresh', { 'duplex-outlet': 1, 'light-switch': 2, 'replace-fixture': 2 }),
  ],
  Office: [
    starterSet('Remodel', {
      'dedicated-20a-circuit': 1, 'new-outlet': 4, 'quad-outlet': 1, 'data-jack': 2,
      'recessed-light': 4, 'new-switch': 1, dimmer: 1, 'afci-gfci-breaker': 1,
    }),
    starterSet('Refresh', { 'duplex-outlet': 3, 'usb-outlet': 1, dimmer: 1, 'replace-fixture': 1 }),
  ],
};
