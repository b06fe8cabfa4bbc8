import { formatQuantity } from '../../../../domain/quantity';
import { lineTotal, sumLines, type LineItem } from '../../../quotes';
import type { Setting } from '../setting';
import { COLUMN_GAP } from './common';

export interface Column {
  head: string;
  width: number;
  figure(line: LineItem): string;
}

/** The figure columns on each side of the item's name, the same for every room. */
export interface Columns {
  before: Column[];
  after: Column[];
  nameWidth: number;
  /** Wide enough for any line's amount and any room's subtotal. */
  amountWidth: number;
}

const MIN_MONEY_WIDTH = 84;

/** Each column is as wide as its longest figure needs, so no figure ever wraps. */
export function planColumns(setting: Setting): Columns {
  const { type, design, rooms, money } = setting;
  let dearestUnit = 0;
  let dearestRoom = 0;
  let longestQuantity = '';
  for (const room of rooms) {
    dearestRoom = Math.max(dearestRoom, sumLines(room.lines));
    for (const { unitPrice, quantity, unit } of room.lines) {
      dearestUnit = Math.max(dearestUnit, unitPrice);
      const text = formatQuantity(quantity, unit);
      longestQuantity = text.length > longestQuantity.length ? text : longestQuantity;
    }
  }
  const moneyWidth = (largest: number): number =>
    Math.max(MIN_MONEY_WIDTH, type.width('strong', money(largest)));
  const amountWidth = moneyWidth(dearestRoom);

  const quantity: Column = {
    head: 'Qty',
    width: Math.max(type.width('label', 'QTY'), type.width('strong', `${longestQuantity} `)),
    figure: line => formatQuantity(line.quantity, line.unit),
  };
  const prices: Column[] =
    setting.content.priceDetail === 'lines'
      ? [
          { head: 'Unit price', width: moneyWidth(dearestUnit), figure: l => money(l.unitPrice) },
          { head: 'Amount', width: amountWidth, figure: l => money(lineTotal(l)) },
        ]
      : [];
  const taken = [quantity, ...prices].reduce((sum, { width }) => sum + width + COLUMN_GAP, 0);
  return {
    before: design.quantityFirst ? [quantity] : [],
    after: design.quantityFirst ? prices : [quantity, ...prices],
    nameWidth: setting.width - taken,
    amountWidth,
  };
}
