import { aligned, captioned, pair } from '../blocks/common';
import { logoBlock } from '../blocks/logo';
import { companyDetails, customerBlock, detailLine, quoteDates } from '../blocks/parties';
import { framed, sideBySide, stacked, type Box } from '../boxes';
import type { Design, Setting } from '../setting';

const OVERHANG = 10;
const GUTTER = 18;
const FACTS_WIDTH = 170;
const TOTAL_WIDTH = 170;

function letterhead(setting: Setting): Box {
  const { type } = setting;
  const { license, address, contacts } = companyDetails(setting);
  const logo = logoBlock(setting, 58);
  const width = setting.width - logo.width - GUTTER;
  const identity = stacked([
    type.headline('company', setting.letterhead.name, width, 1),
    detailLine(setting, [license, address], width),
    detailLine(setting, contacts, width),
  ]);
  return sideBySide([[logo, 'own'], [identity]], GUTTER, 'center');
}

function ticket(setting: Setting): Box {
  const { type, width, number, totals, money } = setting;
  const facts = stacked(
    [
      pair(type.oneLine('title', 'Quote'), type.oneLine('title', number)),
      ...quoteDates(setting).map(([label, day]) =>
        pair(type.oneLine('small', label), type.oneLine('body', day)),
      ),
    ],
    2,
  );
  const amount = type.headline('grand', money(totals.total), TOTAL_WIDTH, 1);
  const customerWidth = width - FACTS_WIDTH - TOTAL_WIDTH - 2 * GUTTER;
  const cells = sideBySide(
    [
      [customerBlock(setting, customerWidth)],
      [facts, FACTS_WIDTH],
      [aligned(captioned(setting, 'Total', amount), 'right'), TOTAL_WIDTH],
    ],
    GUTTER,
  );
  return framed(cells, {
    className: 'ticket',
    top: 10,
    sides: OVERHANG,
    ruleAbove: 3,
    ruleBelow: 1,
  });
}

/** A trade ticket: small type and striped rows under solid bars. */
export const compact: Design = {
  type: {
    company: [21, 27, 'bold'],
    customer: [15, 19, 'bold'],
    title: [14, 19, 'bold'],
    heading: [13, 17, 'bold'],
    grand: [25, 30, 'bold'],
    total: [16, 21, 'bold'],
    body: [12.5, 16, 'regular'],
    strong: [12.5, 16, 'bold'],
    small: [11.5, 15, 'regular'],
    label: [9.5, 14, 'bold'],
  },
  margin: 56,
  topMargin: 44,
  sectionGap: 18,
  rowPadding: 2,
  overhang: OVERHANG,
  quantityFirst: false,
  subtotalInHeading: false,
  opening: setting => [letterhead(setting), ticket(setting)],
  css: ({ brand, onBrand, accent, tint, hairline }) =>
    `.grand,.total{color:${accent}}` +
    `.ticket{margin:0 -${OVERHANG}px;border-color:${brand} transparent ${hairline}}` +
    `.room{background:${brand}}.room p{color:${onBrand}}` +
    `.row:nth-child(odd),.due{background:${tint}}.due{border-bottom-color:${brand}}`,
};
