import { IN_AND_OUT, PANEL, type FeatureRow } from './featureRow';

// prettier-ignore
export const EXTRAS: FeatureRow[] = [
  ['permit', 'Permit and inspection', 175_00, 'job',
    'Permit fee and meeting the inspector', [PANEL],
    'AHJ fee, pull permit, inspector'],
  ['service-call', 'Service call', 125_00, 'job',
    'Trip to the site and a first diagnosis', [PANEL],
    'trip charge, diagnostic, call-out fee, travel, minimum charge'],
  ['labor-hour', 'Labor, per hour', 115_00, 'each',
    'One electrician for one hour', [...IN_AND_OUT, PANEL],
    'troubleshooting, T&M, time and materials, hourly rate, labour'],
  ['extra-cable', 'Extra cable run', 6_00, 'ft',
    'Cable past the usual run, per foot', [...IN_AND_OUT, PANEL],
    'Romex, NM, fish, wire, MC, BX, UF, 12/2, 14/2, 12/3, 14/3'],
  ['conduit', 'Conduit or raceway', 14_00, 'ft',
    'Pipe, fittings and straps, per foot', ['Garage', 'Basement', 'Laundry', 'Exterior', PANEL],
    'EMT, PVC, pipe, wiremold, flex, liquidtight'],
  ['trenching', 'Trenching', 15_00, 'ft',
    'Dig and backfill, per foot', ['Exterior'],
    'dig, underground, ditch, trench, bury'],
  ['remove-and-cap', 'Remove and cap off', 65_00, 'each',
    'Take out a device, cap wires, blank the box', IN_AND_OUT,
    'demo, blank off, junction box, J-box, blank plate, remove outlet, remove switch, ' +
    'remove light'],
  ['hard-access', 'High ceiling or hard access', 75_00, 'each',
    'Added per item for ladder or fishing time', IN_AND_OUT,
    'vaulted, plaster, crawl space, attic, cathedral, ladder, scaffold'],
];
