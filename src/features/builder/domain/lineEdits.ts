import { itemOf } from '../../../domain/item';
import { parseMoney, plainMoney } from '../../../domain/money';
import { newId } from '../../../domain/newId';
import { parseFields } from '../../../domain/parsed';
import { parseQuantity, stepQuantity, type Unit } from '../../../domain/quantity';
import { optionalLine, requiredLine } from '../../../domain/text';
import type { CatalogFeature } from '../../catalog';
import type { DraftLine, DraftRoom } from './draft';
import { readLine } from './readLines';
import { remembered } from '../../../domain/remembered';

export const parseLineNote = optionalLine('Note');

export const linesByKey = remembered(
  (room: DraftRoom): Map<string, DraftLine> => new Map(room.lines.map(line => [line.key, line])),
);

/** What a feature's row shows until it is touched. Touching it copies the price into the draft. */
export const untouchedLine = remembered(
  ({ id, name, qualifier, unit, defaultPrice }: CatalogFeature): DraftLine => ({
    ...{ key: id, position: 0, featureId: id, name, qualifier, unit, note: '' },
    quantity: '0',
    unitPrice: plainMoney(defaultPrice),
  }),
);

/** Replaces the line with the same key, or adds this one at the end. */
export function putLine(room: DraftRoom, line: DraftLine): DraftRoom {
  const stored = linesByKey(room).get(line.key);
  const position = stored?.position ?? (room.lines[room.lines.length - 1]?.position ?? -1) + 1;
  const placed = { ...line, position };
  const lines = stored
    ? room.lines.map(other => (other === stored ? placed : other))
    : [...room.lines, placed];
  return { ...room, lines };
}

export function removeLine(room: DraftRoom, key: string): DraftRoom {
  return { ...room, lines: room.lines.filter(line => line.key !== key) };
}

/** Puts a removed line back in its place. Lines added since may hold its position, and move on. */
export function reinsertLine(room: DraftRoom, line: DraftLine): DraftRoom {
  const earlier = room.lines.filter(({ position }) => position < line.position);
  const later = room.lines.slice(earlier.length);
  const isTaken = later[0]?.position === line.position;
  const moved = isTaken ? later.map(next => ({ ...next, position: next.position + 1 })) : later;
  return { ...room, lines: [...earlier, line, ...moved] };
}

/** A quantity that cannot be read stays as typed. */
export function stepped(line: DraftLine, direction: 1 | -1): DraftLine {
  const { value } = readLine(line).quantity;
  return value === undefined
    ? line
    : { ...line, quantity: String(stepQuantity(value, line.unit, direction)) };
}

/** A second line for the same item, to take its own price and note. */
export function anotherLine(line: DraftLine): DraftLine {
  return { ...line, key: newId(), note: '', quantity: '1' };
}

export interface CustomItemForm {
  name: string;
  unit: Unit;
  unitPrice: string;
  quantity: string;
}

export function customItemFields(unit: Unit) {
  return {
    name: requiredLine('Name'),
    unitPrice: (text: string) => parseMoney(text, 'Unit price'),
    quantity: (text: string) => parseQuantity(text, unit),
  };
}

export function customLine(form: CustomItemForm, featureId: string | null = null): DraftLine {
  const { name, unitPrice, quantity } = parseFields(customItemFields(form.unit), form);
  return {
    ...itemOf({ featureId, name, unit: form.unit, qualifier: '', note: '' }),
    key: featureId ?? newId(),
    position: 0,
    quantity: String(quantity),
    unitPrice: plainMoney(unitPrice),
  };
}
