import type { RoomType } from '../feature';

/** Most used first. Model-labelled estimates. */
// prettier-ignore
export const COMMON_FEATURE_IDS: Record<RoomType, string[]> = {
  Kitchen: [
    'gfci-outlet', 'dedicated-20a-circuit', 'recessed-light', 'dimmer', 'new-outlet',
    'new-gfci-outlet', 'under-cabinet-lighting', 'pendant-light', 'small-appliance-circuit',
    'dishwasher-circuit',
  ],
  Bathroom: [
    'gfci-outlet', 'vanity-light', 'replace-exhaust-fan', 'new-exhaust-fan', 'new-gfci-outlet',
    'dedicated-20a-circuit', 'shower-light', 'light-switch', 'timer-switch',
  ],
  Bedroom: [
    'duplex-outlet', 'light-switch', 'ceiling-fan', 'new-outlet', 'recessed-light', 'dimmer',
    'smoke-detector', 'replace-fixture', 'usb-outlet',
  ],
  'Living Room': [
    'recessed-light', 'dimmer', 'duplex-outlet', 'new-outlet', 'ceiling-fan', 'tv-outlet',
    'light-switch', 'three-way-switch', 'data-jack',
  ],
  Garage: [
    'gfci-outlet', 'ev-charger-circuit', 'shop-light', 'new-gfci-outlet', 'dedicated-20a-circuit',
    'door-opener-outlet', 'appliance-240v-circuit', 'subpanel',
  ],
  Basement: [
    'recessed-light', 'new-outlet', 'new-gfci-outlet', 'new-switch', 'three-way-switch',
    'general-15a-circuit', 'dedicated-20a-circuit', 'smoke-co-detector', 'sump-or-furnace-circuit',
  ],
  Exterior: [
    'exterior-outlet', 'outdoor-wall-light', 'flood-light', 'gfci-outlet', 'replace-fixture',
    'landscape-light', 'doorbell', 'hot-tub-circuit',
  ],
  Custom: [
    'duplex-outlet', 'new-outlet', 'gfci-outlet', 'light-switch', 'dimmer', 'recessed-light',
    'new-light', 'replace-fixture', 'dedicated-20a-circuit',
  ],
  'Panel & Service': [
    'panel-upgrade', 'panel-replacement', 'permit', 'surge-protector', 'grounding',
    'standard-breaker', 'afci-gfci-breaker', 'subpanel', 'generator-inlet',
  ],
  Laundry: [
    'dryer-circuit', 'dedicated-20a-circuit', 'gfci-outlet', 'new-gfci-outlet', 'new-light',
    'replace-fixture', 'light-switch',
  ],
  'Dining Room': [
    'chandelier', 'dimmer', 'recessed-light', 'duplex-outlet', 'new-outlet', 'new-light',
    'wall-sconce',
  ],
  Hallway: [
    'three-way-switch', 'recessed-light', 'smoke-co-detector', 'replace-fixture', 'new-light',
    'light-switch', 'new-outlet',
  ],
  Office: [
    'new-outlet', 'data-jack', 'quad-outlet', 'dedicated-20a-circuit', 'recessed-light', 'dimmer',
    'usb-outlet', 'duplex-outlet',
  ],
};
