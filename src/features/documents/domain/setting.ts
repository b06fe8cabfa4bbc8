import type { CalendarDay } from '../../../domain/calendarDay';
import type { Cents } from '../../../domain/money';
import type { Letterhead } from '../../company';
import type { QuoteContent, QuoteRoom, Totals } from '../../quotes';
import type { Box } from './boxes';
import type { Palette } from './palette';
import type { TypeScale, Typesetter } from './type/Typesetter';

/** Wider than any sheet, so both engines shrink a page to fit and their own scales cancel. */
export const PAGE_WIDTH = 850;

export interface DocumentSource {
  number: string;
  date: CalendarDay;
  validUntil: CalendarDay;
  content: QuoteContent;
  letterhead: Letterhead;
  logoDataUri: string | null;
}

/** All that sets one layout apart. Lengths are in CSS px. */
export interface Design {
  type: TypeScale;
  margin: number;
  topMargin: number;
  sectionGap: number;
  /** Above and below a row's text. */
  rowPadding: number;
  /** How far bars and stripes reach into the margin, so that all text keeps one edge. */
  overhang: number;
  quantityFirst: boolean;
  /** Else it closes the room, and the column heads share the heading's line. */
  subtotalInHeading: boolean;
  /** The top of page 1, from the letterhead to the total. */
  opening(setting: Setting): Box[];
  /** Paint only: a rule that changed a size would make the predicted heights wrong. */
  css(palette: Palette): string;
}

/** What every block is set from. */
export interface Setting extends DocumentSource {
  design: Design;
  type: Typesetter;
  /** Between the margins. */
  width: number;
  rooms: QuoteRoom[];
  totals: Totals;
  money(amount: Cents): string;
  /** A vertical space, which grows on a short quote and shrinks when that saves a page. */
  space(height: number): number;
}
