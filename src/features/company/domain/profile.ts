import { LIMITS } from '../../../domain/limits';
import { blankAs, parseFields, type Parsed } from '../../../domain/parsed';
import { parseTaxRate, rateFieldText, type Rate } from '../../../domain/rate';
import {
  longText,
  optionalLine,
  parseAddress,
  parseEmail,
  requiredLine,
} from '../../../domain/text';
import { parseTypedNumber } from '../../../domain/typedNumber';
import type { Branding, QuoteDefaults } from './branding';
import type { Letterhead, Logo } from './letterhead';

export interface CompanyDetails extends Omit<Letterhead, keyof Branding | 'currencySymbol'> {
  defaultTaxRate: Rate;
  validityDays: number;
}

export type CompanyProfile = CompanyDetails & Branding & QuoteDefaults;

const DEFAULT_VALIDITY_DAYS = 30;

function parseValidityDays(text: string): Parsed<number> {
  const [label, range] = ['Quote validity', 'between 1 and 365 days'];
  const days = parseTypedNumber(text, { label, range, decimals: 0, max: 365, hasThousands: true });
  return days.value === 0 ? { error: `${label} must be ${range}.` } : days;
}

export const companyFields = {
  name: requiredLine('Company name'),
  licenseNumber: requiredLine('License number'),
  phone: optionalLine('Phone'),
  email: parseEmail,
  address: parseAddress,
  defaultTaxRate: parseTaxRate,
  validityDays: blankAs(DEFAULT_VALIDITY_DAYS, parseValidityDays),
  footerNote: longText('Footer note'),
};

export const parseCurrencySymbol = requiredLine('Currency symbol', LIMITS.currencySymbolLength);

export type CompanyForm = Record<keyof typeof companyFields, string> & { logo: Logo | null };

export function companyFormOf(profile: CompanyDetails | null): CompanyForm {
  return {
    name: profile?.name ?? '',
    licenseNumber: profile?.licenseNumber ?? '',
    phone: profile?.phone ?? '',
    email: profile?.email ?? '',
    address: profile?.addressLines.join('\n') ?? '',
    defaultTaxRate: rateFieldText(profile?.defaultTaxRate ?? 0),
    validityDays: String(profile?.validityDays ?? DEFAULT_VALIDITY_DAYS),
    footerNote: profile?.footerNote ?? '',
    logo: profile?.logo ?? null,
  };
}

export function readCompany(form: CompanyForm): CompanyDetails {
  const { address, ...details } = parseFields(companyFields, form);
  const addressLines = address.split('\n').map(line => line.trim());
  return { ...details, addressLines: addressLines.filter(Boolean), logo: form.logo };
}

export function letterheadOf(profile: CompanyProfile, currencySymbol: string): Letterhead {
  const { name, licenseNumber, phone, email, addressLines, logo, footerNote } = profile;
  const { brandColor, layout, paper, hasLogoBacking, hasSignatureBlock } = profile;
  const details = { name, licenseNumber, phone, email, addressLines, logo, footerNote };
  const look = { brandColor, layout, paper, hasLogoBacking, hasSignatureBlock };
  return { ...details, ...look, currencySymbol };
}
