import { LIVING_AREAS, PANEL, type FeatureRow } from './featureRow';

// prettier-ignore
export const LOW_VOLTAGE: FeatureRow[] = [
  ['smoke-detector', 'Smoke detector', 140_00, 'each',
    'Hardwired and interconnected, with battery',
    [...LIVING_AREAS, 'Kitchen', 'Basement', 'Hallway', PANEL],
    'smoke alarm, hardwired, fire alarm, interconnected'],
  ['smoke-co-detector', 'Smoke and CO detector', 170_00, 'each',
    'Hardwired combination alarm, interconnected',
    [...LIVING_AREAS, 'Basement', 'Hallway', 'Laundry', PANEL],
    'combo, carbon monoxide, CO alarm, CO2, hardwired'],
  ['heat-detector', 'Heat detector', 150_00, 'each',
    'Hardwired and tied in to the smoke alarms', ['Kitchen', 'Garage', 'Laundry'],
    'heat alarm'],
  ['data-jack', 'Data or TV jack', 150_00, 'each',
    'One cable run with jack and plate', [...LIVING_AREAS, 'Kitchen', 'Garage', 'Basement'],
    'Cat6, Cat5e, Ethernet, coax, network drop, RJ45, cable TV, phone jack, internet, data outlet'],
  ['doorbell', 'Doorbell', 165_00, 'each',
    'Button, chime or transformer on old wiring', ['Exterior', 'Hallway', PANEL],
    'chime, video doorbell, Ring doorbell, doorbell camera, doorbell transformer'],
  ['thermostat', 'Thermostat', 150_00, 'each',
    "Mount and wire the customer's thermostat", ['Living Room', 'Hallway', PANEL],
    'C wire, stat, T-stat, smart thermostat, Nest'],
];
