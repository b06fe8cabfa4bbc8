import type { RoomType } from '../feature';

export interface Reminder {
  text: string;
  source: string;
}

function nec(section: string, text: string): Reminder {
  return { text, source: `NEC ${section}` };
}

const GFCI = nec('210.8(A)', 'Outlets here need GFCI protection.');
const AFCI = nec('210.12', 'The 15A and 20A circuits here need AFCI protection.');

const LIVING_AREA: Reminder[] = [
  nec('210.52(A)', 'No point along a wall may be more than 6 ft from an outlet.'),
  nec('210.70(A)', 'The room needs a light worked from a wall switch.'),
  AFCI,
];

/**
 * From summaries of the 2020 and 2023 US codes. States adopt different editions and amend them, so
 * these jog the memory and are never a compliance check.
 */
export const REMINDERS: Record<RoomType, Reminder[]> = {
  Kitchen: [
    nec('210.11(C)(1)', 'The counters need at least two 20A small-appliance circuits.'),
    GFCI,
    nec('210.52(C)', 'No point along a counter wall may be more than 24 in from an outlet.'),
  ],
  Bathroom: [
    nec('210.11(C)(3)', 'Bathroom outlets need a 20A circuit.'),
    nec('210.52(D)', 'Each basin needs an outlet within 3 ft.'),
    GFCI,
  ],
  Bedroom: [...LIVING_AREA, { text: 'Each bedroom needs a smoke alarm.', source: 'IRC R314' }],
  'Living Room': LIVING_AREA,
  Garage: [
    nec('210.11(C)(4)', 'Garage outlets need a 20A circuit.'),
    nec('210.52(G)', 'Each vehicle bay needs an outlet.'),
    GFCI,
  ],
  Basement: [GFCI, nec('210.52(G)', 'Each separate unfinished part needs an outlet.')],
  Exterior: [
    nec('210.52(E)', 'The house needs an outdoor outlet at the front and at the back.'),
    nec('210.70(A)', 'Each entrance at grade needs a switched outside light.'),
    GFCI,
  ],
  Custom: [],
  'Panel & Service': [
    nec('230.67', 'A new or replaced service needs surge protection.'),
    nec('230.85', 'A new or replaced service needs an outdoor emergency disconnect.'),
  ],
  Laundry: [nec('210.11(C)(2)', 'The laundry outlet needs a 20A circuit.'), GFCI],
  'Dining Room': LIVING_AREA,
  Hallway: [
    nec('210.52(H)', 'A hallway of 10 ft or longer needs an outlet.'),
    nec('210.70(A)', 'A stair of six or more risers needs a light switch at each level.'),
    AFCI,
  ],
  Office: LIVING_AREA,
};
