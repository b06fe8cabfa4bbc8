import type { Branding } from './branding';

export interface Logo {
  /** Relative to the documents folder. */
  uri: string;
  width: number;
  height: number;
}

/** Everything of the company's that a PDF shows. A sent quote keeps a copy. Absent text is ''. */
export interface Letterhead extends Branding {
  name: string;
  licenseNumber: string;
  phone: string;
  email: string;
  addressLines: string[];
  logo: Logo | null;
  footerNote: string;
  currencySymbol: string;
}
