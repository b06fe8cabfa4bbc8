import { itemOf } from '../../../domain/item';
import { parseMoney, type Cents } from '../../../domain/money';
import { blankAs, type Parsed } from '../../../domain/parsed';
import { parseQuantity } from '../../../domain/quantity';
import { sumLines, type LineItem, type QuoteRoom } from '../../quotes';
import type { DraftLine, DraftRoom } from './draft';
import { remembered } from '../../../domain/remembered';

interface LineReading {
  quantity: Parsed<number>;
  unitPrice: Parsed<Cents>;
  /** The line as it would be saved. Absent while a number cannot be read. */
  item: LineItem | undefined;
}

export const readLine = remembered((line: DraftLine): LineReading => {
  const quantity = blankAs(0, text => parseQuantity(text, line.unit))(line.quantity);
  const unitPrice = parseMoney(line.unitPrice);
  const item =
    quantity.error === undefined && unitPrice.error === undefined
      ? { ...itemOf(line), quantity: quantity.value, unitPrice: unitPrice.value }
      : undefined;
  return { quantity, unitPrice, item };
});

/** In the room as far as the user is concerned: counted, or waiting to be corrected. */
export function isInRoom(line: DraftLine): boolean {
  const { item, quantity } = readLine(line);
  return quantity.value !== 0 || (!item && line.unitPrice.trim() !== '');
}

export interface RoomReading {
  /** Without the lines that cannot be read. */
  room: QuoteRoom;
  subtotal: Cents;
  /** What is wrong with the first such line. */
  problem: string | undefined;
}

export const readRoom = remembered(({ name, roomType, lines }: DraftRoom): RoomReading => {
  const items: LineItem[] = [];
  let problem: string | undefined;
  for (const line of lines) {
    const { item, quantity, unitPrice } = readLine(line);
    if (item) {
      items.push(item);
    } else if (isInRoom(line)) {
      problem ??= `${name}, ${line.name}: ${quantity.error ?? unitPrice.error}`;
    }
  }
  return { room: { name, roomType, lines: items }, subtotal: sumLines(items), problem };
});
