import type { Unit } from '../../src/domain/quantity';
import type { RoomType } from '../../src/features/catalog';
import type { Layout, Paper, PriceDetail } from '../../src/features/company';
import type { DiscountType, Status } from '../../src/features/quotes';

export interface JobLine {
  /** Takes the first result of the room's search. Without it, the line is a custom item. */
  find?: string;
  name?: string;
  unit?: Unit;
  quantity?: string;
  unitPrice?: string;
  note?: string;
}

export interface JobRoom {
  type: RoomType;
  name?: string;
  starter?: string;
  lines?: JobLine[];
}

/** A job file: text as a person would type it. */
export interface Job {
  timeZone?: string;
  /** Local time in that zone. */
  now?: string;
  company: {
    name: string;
    licenseNumber: string;
    phone?: string;
    email?: string;
    addressLines?: string[];
    /** A path, absolute or relative to the job file. */
    logo?: string;
    logoBacking?: boolean;
    validityDays?: string;
    footerNote?: string;
    currencySymbol?: string;
    nextQuoteSeq?: number;
    brandColor?: string;
    layout?: Layout;
    paper?: Paper;
    terms?: string;
    signatureBlock?: boolean;
  };
  customer: { name: string; phone?: string; email?: string; jobAddress?: string; notes?: string };
  scope?: string;
  taxRate?: string;
  discountType?: DiscountType;
  discountValue?: string;
  depositPercent?: string;
  priceDetail?: PriceDetail;
  status?: Status;
  rooms: JobRoom[];
}
