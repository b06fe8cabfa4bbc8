import { foldText } from '../../../domain/text';

/** A quote matches when any part does. */
export interface QuoteSearch {
  /** Somewhere in the customer's folded name. */
  name: string;
  /** "7", "0007", "q7" and "#7" all mean Q-0007. */
  sequence: number | null;
  /** A number that is still being typed: "Q-00". */
  numberStart: string | null;
}

export function readQuoteSearch(text: string): QuoteSearch {
  const name = foldText(text);
  const [, prefix, digits] = /^(q ?-? ?|# ?)?(\d{0,15})$/.exec(name) ?? [];
  const isNumberStart = prefix?.startsWith('q') || digits?.startsWith('0');
  return {
    name,
    sequence: digits ? Number(digits) : null,
    numberStart: isNumberStart && digits.length < 4 && name !== 'q' ? `Q-${digits}` : null,
  };
}
