import { blankAs, parseFields } from '../../../domain/parsed';
import { parseRate, type Rate } from '../../../domain/rate';
import { longText } from '../../../domain/text';
import { BRAND_SWATCHES, parseBrandColor } from './brandColor';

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

export const DEFAULT_BRANDING: Branding & QuoteDefaults = {
  brandColor: BRAND_SWATCHES[0].hex,
  layout: 'classic',
  paper: 'letter',
  hasLogoBacking: false,
  hasSignatureBlock: false,
  priceDetail: 'lines',
  terms: '',
  depositRate: 0,
};

export const PRICE_DETAIL_LABELS: Record<PriceDetail, string> = {
  lines: 'Every line',
  rooms: 'Room totals',
  total: 'Total only',
};

export const quoteDefaultFields = {
  terms: longText('Terms'),
  depositRate: blankAs(0, text => parseRate(text, 'Deposit')),
};

export const brandingFields = { brandColor: parseBrandColor, ...quoteDefaultFields };

/** The Branding form: choices as they are, the rest as typed. */
export type BrandingForm = Omit<Branding & QuoteDefaults, 'depositRate'> & { depositRate: string };

export function readBranding(form: BrandingForm): Branding & QuoteDefaults {
  const { layout, paper, hasLogoBacking, hasSignatureBlock, priceDetail } = form;
  const choices = { layout, paper, hasLogoBacking, hasSignatureBlock, priceDetail };
  return { ...choices, ...parseFields(brandingFields, form) };
}
