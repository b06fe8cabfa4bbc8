/** Words that stand for each other in any feature, the user's own too. Lower case and singular. */
export const SAME_MEANING: string[][] = [
  ['outlet', 'receptacle', 'recep', 'recept', 'plug', 'socket'],
  ['gfci', 'gfi'],
  ['afci', 'afi'],
  ['240v', '220v', '230v'],
  ['120v', '110v', '115v'],
  ['circuit', 'ckt', 'line'],
  ['light', 'lighting'],
  ['exterior', 'outdoor', 'outside'],
  ['detector', 'alarm'],
  ['replace', 'replacement', 'swap', 'change'],
  ['new', 'add', 'install'],
  ['move', 'relocate'],
];

/** Words that people put around the item they mean: "install a dimmer in the kitchen". */
// prettier-ignore
export const FILLER_WORDS: string[] = [
  'a', 'an', 'the', 'and', 'or', 'for', 'in', 'on', 'at', 'to', 'of', 'with', 'up',
  'new', 'add', 'install', 'installation', 'replace', 'replacement', 'swap', 'change', 'hang',
  'mount', 'run', 'wire', 'wiring', 'hook', 'hookup', 'connect', 'electric', 'electrical',
  'dedicated', 'kitchen', 'bathroom', 'bedroom', 'living', 'dining', 'room', 'garage', 'basement',
  'laundry', 'hallway', 'office', 'inch', 'ft', 'foot', 'feet',
];
