import type { Rate } from '../../../domain/rate';

export const LAYOUTS = ['classic', 'modern', 'compact'] as const;
export type Layout = (typeof LAYOUTS)[number];

export const PAPERS = ['letter', 'a4'] as const;
export type Paper = (typeof PAPERS)[number];

export const PRICE_DETAILS = ['lines', 'rooms', 'total'] as const;
export type PriceDetail = (typeof PRICE_DETAILS)[number];

/** How the company's PDFs look. */
export interface Branding {
  /** "#RRGGBB" */
  brandColor: string;
  layout: Layout;
  paper: Paper;
  hasLogoBacking: boolean;
  hasSignatureBlock: boolean;
}

/** What a new quote starts with, and each quote can change. */
export interface QuoteDefaults {
  priceDetail: PriceDetail;
  terms: string;
  depositRate: Rate;
}
