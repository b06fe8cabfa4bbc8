import { aligned, captioned } from '../blocks/common';
import { logoBlock } from '../blocks/logo';
import { companyDetails, customerBlock, detailLine, quoteDates } from '../blocks/parties';
import { framed, sideBySide, stacked, type Box, type Cell } from '../boxes';
import type { Design, Setting } from '../setting';

const MARGIN = 66;
const FACTS_WIDTH = 316;
const DETAILS_WIDTH = 290;
const WIDEST_EMBLEM = 135;
const LOGO_GAP = 16;
const GUTTER = 32;

function letterhead(setting: Setting): Box {
  const { type, width, letterhead: company } = setting;
  const { license, address, contacts } = companyDetails(setting);
  const logo = logoBlock(setting, 72);
  const details = stacked(
    [[license], [address], contacts].map(parts => detailLine(setting, parts, DETAILS_WIDTH)),
  );
  // A wide logo usually spells the name already, so the name then heads the details instead.
  const isWordmark = logo.width > WIDEST_EMBLEM;
  const nameWidth = width - logo.width - LOGO_GAP - DETAILS_WIDTH - GUTTER;
  const name = isWordmark
    ? type.headline('title', company.name, DETAILS_WIDTH, 1)
    : type.headline('company', company.name, nameWidth, 2);
  const [left, right] = isWordmark
    ? [logo, stacked([name, details], 3)]
    : [sideBySide([[logo, 'own'], [name]], LOGO_GAP, 'center'), details];
  return sideBySide([[left], [aligned(right, 'right'), DETAILS_WIDTH]], GUTTER, 'center');
}

function band(setting: Setting): Box {
  const { type, width, number, totals, money, space } = setting;
  const facts = [['Number', number], ...quoteDates(setting)].map(([label, value]): Cell => [
    captioned(setting, label, type.oneLine('strong', value)),
    'own',
  ]);
  const figures = stacked(
    [
      captioned(
        setting,
        'Quote total',
        type.headline('grand', money(totals.total), FACTS_WIDTH, 1),
      ),
      framed(sideBySide(facts, 12), { className: 'spread' }),
    ],
    space(10),
  );
  const customer = customerBlock(setting, width - FACTS_WIDTH - GUTTER);
  return framed(sideBySide([[customer], [figures, FACTS_WIDTH]], GUTTER), {
    className: 'band',
    top: space(26),
    sides: MARGIN,
  });
}

/** A band of the brand color from edge to edge, a large total, and rooms under tinted bars. */
export const modern: Design = {
  type: {
    company: [27, 32, 'bold'],
    customer: [23, 29, 'bold'],
    title: [19, 25, 'bold'],
    heading: [15, 21, 'bold'],
    grand: [40, 46, 'bold'],
    total: [21, 27, 'bold'],
    body: [13.5, 19, 'regular'],
    strong: [13.5, 19, 'bold'],
    small: [12, 17, 'regular'],
    label: [10, 15, 'bold'],
  },
  margin: MARGIN,
  topMargin: 44,
  sectionGap: 24,
  rowPadding: 4,
  overhang: 14,
  quantityFirst: true,
  subtotalInHeading: true,
  opening: setting => [letterhead(setting), band(setting)],
  css: ({ brand, onBrand, accent, tint, hairline }) =>
    `.company,.room{color:${accent}}.band{margin:0 -${MARGIN}px}` +
    '.spread>div{justify-content:space-between}' +
    `.room{background:${tint};border-radius:6px}` +
    `.row{border-color:${hairline}}.row:last-child{border-color:transparent}` +
    `.band,.due{background:${brand}}.band p,.due p{color:${onBrand}}.due{border-radius:6px}`,
};
