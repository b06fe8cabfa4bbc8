import { parseMoney } from '../../../domain/money';
import { blankAs, parseFields, type Parser } from '../../../domain/parsed';
import { parseRate, parseTaxRate, rateFieldText } from '../../../domain/rate';
import { Refusal } from '../../../domain/Refusal';
import {
  longText,
  optionalLine,
  parseAddress,
  parseEmail,
  requiredLine,
} from '../../../domain/text';
import { quoteDefaultFields, type CompanyProfile } from '../../company';
import {
  totalsFrom,
  type DiscountType,
  type Pricing,
  type QuoteContent,
  type Totals,
} from '../../quotes';
import type { Draft, DraftFields } from './draft';
import { readRoom } from './readLines';

export const customerFields = {
  customerName: requiredLine('Customer name'),
  customerPhone: optionalLine('Phone'),
  customerEmail: parseEmail,
  jobAddress: parseAddress,
  notes: longText('Notes'),
};

const DISCOUNT_PARSERS: Record<DiscountType, Parser<number>> = {
  none: () => ({ value: 0 }),
  amount: blankAs(0, text => parseMoney(text, 'Discount')),
  percent: blankAs(0, text => parseRate(text, 'Discount')),
};

export function reviewFields(discountType: DiscountType) {
  return {
    discountValue: DISCOUNT_PARSERS[discountType],
    taxRate: parseTaxRate,
    scope: longText('Scope of work'),
    ...quoteDefaultFields,
  };
}

export function withDefaults(fields: DraftFields, profile: CompanyProfile): Required<DraftFields> {
  return {
    ...fields,
    taxRate: fields.taxRate ?? rateFieldText(profile.defaultTaxRate),
    depositRate: fields.depositRate ?? rateFieldText(profile.depositRate),
    terms: fields.terms ?? profile.terms,
    priceDetail: fields.priceDetail ?? profile.priceDetail,
  };
}

/** For the running figures, where a number that cannot be read counts as 0 beside its message. */
export function runningPricing(fields: DraftFields, profile: CompanyProfile): Pricing {
  const { discountType, discountValue, taxRate, depositRate } = withDefaults(fields, profile);
  const parsers = reviewFields(discountType);
  return {
    discountType,
    discountValue: parsers.discountValue(discountValue).value ?? 0,
    taxRate: parsers.taxRate(taxRate).value ?? 0,
    depositRate: parsers.depositRate(depositRate).value ?? 0,
  };
}

export function runningTotals({ fields, rooms }: Draft, profile: CompanyProfile): Totals {
  const subtotal = rooms.reduce((sum, room) => sum + readRoom(room).subtotal, 0);
  return totalsFrom(subtotal, runningPricing(fields, profile));
}

/** The draft as a quote's content. Refuses, naming the place, if anything cannot be read. */
export function readDraft(draft: Draft, profile: CompanyProfile): QuoteContent {
  const fields = withDefaults(draft.fields, profile);
  const { discountType, priceDetail } = fields;
  const typed = parseFields({ ...customerFields, ...reviewFields(discountType) }, fields);
  const rooms = draft.rooms.map(readRoom).map(({ room, problem }) => {
    if (problem) {
      throw new Refusal(problem);
    }
    return room;
  });
  return { ...typed, discountType, priceDetail, rooms };
}
