import { formatDay } from '../../../../domain/calendarDay';
import { stacked, type Box } from '../boxes';
import type { Setting } from '../setting';
import { shortText } from '../type/userText';

export function dotted(parts: string[]): string {
  return parts.filter(Boolean).join('  ·  ');
}

/** The details on one line where they fit, else each on its own. */
export function detailLine({ type }: Setting, parts: string[], width: number): Box {
  return type.width('small', dotted(parts)) <= width
    ? type.text('small', dotted(parts), width)
    : stacked(parts.map(part => type.text('small', part, width)));
}

export function companyDetails({ letterhead }: Setting): {
  license: string;
  address: string;
  contacts: string[];
} {
  const { licenseNumber, addressLines, phone, email } = letterhead;
  return {
    license: /^lic(\b|en[cs]e)/i.test(licenseNumber) ? licenseNumber : `License ${licenseNumber}`,
    address: shortText(addressLines.join('\n')).replace(/,?\n/g, ', '),
    contacts: [phone, email],
  };
}

export function customerBlock(setting: Setting, width: number): Box {
  const { type, content } = setting;
  return stacked(
    [
      type.oneLine('label', 'Prepared for'),
      type.headline('customer', content.customerName, width, 2),
      type.text('body', shortText(content.jobAddress), width),
      detailLine(setting, [content.customerPhone, content.customerEmail], width),
    ],
    3,
  );
}

export function quoteDates({ date, validUntil }: Setting): [label: string, day: string][] {
  return [
    ['Date', formatDay(date)],
    ['Valid until', formatDay(validUntil)],
  ];
}
