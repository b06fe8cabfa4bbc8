import { aligned, pair } from '../blocks/common';
import { logoBlock } from '../blocks/logo';
import { companyDetails, customerBlock, detailLine, dotted, quoteDates } from '../blocks/parties';
import { framed, sideBySide, stacked, type Box } from '../boxes';
import type { Design, Setting } from '../setting';

const FACTS_WIDTH = 300;
const GUTTER = 40;

function letterhead(setting: Setting): Box {
  const { type, width, space } = setting;
  const { license, address, contacts } = companyDetails(setting);
  const oneLine = [license, address, ...contacts];
  const details =
    type.width('small', dotted(oneLine)) <= width ? [oneLine] : [[license, address], contacts];
  const name = type.headline('company', setting.letterhead.name, width, 1);
  const identity = stacked([name, stacked(details.map(d => detailLine(setting, d, width)))], 3);
  return framed(aligned(stacked([logoBlock(setting, 64), identity], space(8)), 'center'), {
    className: 'masthead',
    bottom: space(14),
    ruleBelow: 4,
  });
}

function facts(setting: Setting): Box {
  const { type, number, totals, money, space } = setting;
  const dates = quoteDates(setting).map(([label, day]) =>
    pair(type.oneLine('small', label), type.oneLine('body', day)),
  );
  const amount = type.headline('grand', money(totals.total), FACTS_WIDTH - 64, 1);
  const total = sideBySide(
    [[type.oneLine('heading', 'Total'), 56], [aligned(amount, 'right')]],
    8,
    'center',
  );
  return stacked(
    [
      pair(type.oneLine('title', 'Quote'), type.oneLine('strong', number)),
      stacked(dates, 1),
      framed(total, { className: 'entry', top: space(6), bottom: 0, ruleAbove: 1 }),
    ],
    space(6),
  );
}

/** A printed letterhead: centered, in a serif, with fine rules and no fills. */
export const classic: Design = {
  type: {
    company: [29, 37, 'serif'],
    customer: [20, 27, 'serif'],
    title: [22, 28, 'serif'],
    heading: [17, 23, 'serif'],
    grand: [22, 28, 'bold'],
    total: [19, 25, 'bold'],
    body: [13.5, 19, 'regular'],
    strong: [13.5, 19, 'bold'],
    small: [12, 17, 'regular'],
    label: [10, 15, 'bold'],
  },
  margin: 66,
  topMargin: 50,
  sectionGap: 24,
  rowPadding: 4,
  overhang: 0,
  quantityFirst: false,
  subtotalInHeading: false,
  opening: setting => [
    letterhead(setting),
    sideBySide(
      [
        [customerBlock(setting, setting.width - FACTS_WIDTH - GUTTER)],
        [facts(setting), FACTS_WIDTH],
      ],
      GUTTER,
    ),
  ],
  css: ({ brand, accent, hairline }) =>
    `.company,.title,.room .heading,.grand,.total{color:${accent}}` +
    `.masthead{border-color:${brand};border-bottom-style:double}` +
    `.room,.due{border-color:${accent}}.due{border-bottom-style:double}` +
    `.row{border-color:${hairline}}.note{text-align:center}`,
};
