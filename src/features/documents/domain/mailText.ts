import { formatDay } from '../../../domain/calendarDay';
import type { Letterhead } from '../../company';
import { quoteNumber, type Quote } from '../../quotes';

export interface MailText {
  recipient: string;
  subject: string;
  message: string;
}

export function mailText(quote: Quote, company: Letterhead): MailText {
  const number = quoteNumber(quote.sequence);
  return {
    recipient: quote.content.customerEmail,
    subject: `Quote ${number} from ${company.name}`,
    message: [
      `Hello ${quote.content.customerName},`,
      `Your quote ${number} is attached. It is valid until ${formatDay(quote.validUntil)}.`,
      ['Thank you,', company.name, company.phone].filter(Boolean).join('\n'),
    ].join('\n\n'),
  };
}
