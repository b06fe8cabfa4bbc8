import { foldText } from '../../../domain/text';
import { quoteNumber, type Quote } from '../../quotes';

const LONGEST_NAME_PART = 40;

/** "Q-0007-Zoe-Munoz.pdf". ASCII only, which every share target and the file library can take. */
export function pdfFileName({ sequence, content }: Quote): string {
  const words =
    foldText(content.customerName)
      .replace(/'/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const name = words.map(word => word[0].toUpperCase() + word.slice(1)).join('-');
  return `${quoteNumber(sequence)}-${name.slice(0, LONGEST_NAME_PART)}`.replace(/-?$/, '.pdf');
}
