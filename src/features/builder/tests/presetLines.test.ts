import { customLine, putLine, removeLine, untouchedLine } from '../domain/lineEdits';
import { linesFromPreset, presetLinesOf, restoreLines } from '../domain/presetLines';

const item = name => customLine({ name, unit: 'each', unitPrice: '10', quantity: '1' });
const roomOf = lines =>
  lines.reduce(putLine, { id: 'r', name: 'Attic', roomType: 'Custom', lines: [] });

test.each([0, 1, 2])('Undo returns line %i to its place, ahead of one added since', index => {
  const before = roomOf([...'ABC'].map(item));
  const removed = before.lines[index];
  const { lines } = restoreLines(putLine(removeLine(before, removed.key), item('D')), before, [
    removed,
  ]);
  expect(lines.map(line => line.name).join('')).toBe('ABCD');
  expect(lines.map(line => line.position)).toEqual([0, 1, 2, 3]);
});

test.each([
  ['the catalog price', '80.00', '95.00'],
  ['a price of its own', '70', '70.00'],
])('a preset line with %s takes the corrected name of its feature', (_what, typed, unitPrice) => {
  const feature = { id: 'fan', name: 'Atic fan', qualifier: '', unit: 'each', defaultPrice: 80_00 };
  const room = roomOf([{ ...untouchedLine(feature), quantity: '1', unitPrice: typed }]);
  const corrected = { ...feature, name: 'Attic fan', defaultPrice: 95_00 };
  expect(linesFromPreset(presetLinesOf(room, [feature]), [corrected])).toMatchObject([
    { name: 'Attic fan', unitPrice },
  ]);
});
