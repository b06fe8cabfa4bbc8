import { itemOf, type Item } from '../../../domain/item';
import { plainMoney } from '../../../domain/money';
import { newId } from '../../../domain/newId';
import { formatRate, rateFieldText } from '../../../domain/rate';
import type { RoomType } from '../../catalog';
import type { PriceDetail } from '../../company';
import type { Customer, DiscountType, LineItem, Quote } from '../../quotes';

/** Numbers stay as typed, so that bad input is kept on screen and never becomes another value. */
export interface DraftLine extends Item {
  /** Unique in its room. A feature's first line has the feature's id, as its catalog row does. */
  key: string;
  /** Orders the lines, with gaps, so that removing one rewrites no other. */
  position: number;
  quantity: string;
  unitPrice: string;
}

export interface DraftRoom {
  id: string;
  name: string;
  roomType: RoomType;
  lines: DraftLine[];
}

export interface DraftFields extends Customer {
  scope: string;
  discountType: DiscountType;
  discountValue: string;
  // These follow the company's defaults until they are set.
  taxRate?: string;
  depositRate?: string;
  terms?: string;
  priceDetail?: PriceDetail;
}

export interface Draft {
  /** Also the id of the quote that it is saved as. */
  id: string;
  /** That quote's number, once there is one. */
  sequence: number | null;
  fields: DraftFields;
  rooms: DraftRoom[];
}

export function blankDraft(): Draft {
  const customer = { customerName: '', customerPhone: '', customerEmail: '', jobAddress: '' };
  return {
    id: newId(),
    sequence: null,
    fields: { ...customer, notes: '', scope: '', discountType: 'none', discountValue: '' },
    rooms: [],
  };
}

export function draftLinesOf(lines: LineItem[]): DraftLine[] {
  const keys = new Set<string>();
  return lines.map((line, position) => {
    const key = line.featureId && !keys.has(line.featureId) ? line.featureId : newId();
    keys.add(key);
    const typed = { quantity: String(line.quantity), unitPrice: plainMoney(line.unitPrice) };
    return { ...itemOf(line), ...typed, key, position };
  });
}

export function draftOf({ id, sequence, content }: Quote): Draft {
  const { rooms, discountValue, taxRate, depositRate, ...text } = content;
  const typedDiscount = {
    none: '',
    amount: plainMoney(discountValue),
    percent: formatRate(discountValue),
  };
  return {
    id,
    sequence,
    fields: {
      ...text,
      discountValue: typedDiscount[content.discountType],
      taxRate: rateFieldText(taxRate),
      depositRate: rateFieldText(depositRate),
    },
    rooms: rooms.map(room => ({ ...room, id: newId(), lines: draftLinesOf(room.lines) })),
  };
}

export function withFields(draft: Draft, changes: Partial<DraftFields>): Draft {
  return { ...draft, fields: { ...draft.fields, ...changes } };
}

export function isBlank({ fields, rooms }: Draft): boolean {
  const { discountType: _choice, ...typed } = fields;
  return rooms.length === 0 && Object.values(typed).every(text => !text);
}
