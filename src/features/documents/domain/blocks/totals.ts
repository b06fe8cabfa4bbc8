import { formatRate, type Rate } from '../../../../domain/rate';
import { EMPTY, framed, sideBySide, stacked, type Box } from '../boxes';
import type { Section } from '../paginate';
import type { Setting } from '../setting';
import { aligned, pair, wholeSection } from './common';

type Figure = [name: string, amount: string];

const MIN_WIDTH = 300;
const ROOM_FOR_NAMES = 150;

function percent(rate: Rate): string {
  return `${formatRate(rate)}%`;
}

function stepsToTotal({ content, totals, money }: Setting): Figure[] {
  const steps: Figure[] = [];
  if (totals.discount > 0) {
    const rate = content.discountType === 'percent' ? ` (${percent(content.discountValue)})` : '';
    steps.push([`Discount${rate}`, `−${money(totals.discount)}`]);
  }
  if (totals.tax > 0) {
    steps.push([`Tax (${percent(content.taxRate)})`, money(totals.tax)]);
  }
  return steps.length ? [['Subtotal', money(totals.subtotal)], ...steps] : [];
}

/** Stands in for the steps when only the total shows: their amounts would give prices away. */
function inclusionNote({ content, totals }: Setting): string {
  const rate = content.discountType === 'percent' ? `${percent(content.discountValue)} ` : '';
  const included = [
    totals.discount > 0 && `your ${rate}discount`,
    totals.tax > 0 && `${percent(content.taxRate)} tax`,
  ].filter(Boolean);
  return included.length ? `Includes ${included.join(' and ')}.` : '';
}

function payments({ content, totals, money }: Setting): Figure[] {
  return totals.deposit > 0
    ? [
        [`Deposit (${percent(content.depositRate)})`, money(totals.deposit)],
        ['Balance', money(totals.balance)],
      ]
    : [];
}

export function totalsSection(setting: Setting): Section {
  const { type, design, content, totals, money, space } = setting;
  const widestFigure = type.width('total', money(Math.max(totals.total, totals.subtotal)));
  const width = Math.max(MIN_WIDTH, widestFigure + ROOM_FOR_NAMES);
  const rows = (figures: Figure[]): Box =>
    stacked(
      figures.map(([name, amount]) =>
        framed(pair(type.oneLine('body', name), type.oneLine('body', amount)), {
          top: space(2),
        }),
      ),
    );

  const totalOnly = content.priceDetail === 'total';
  const total = framed(
    pair(type.oneLine('heading', 'Total'), type.oneLine('total', money(totals.total))),
    {
      className: 'due',
      top: space(design.rowPadding + 2),
      sides: design.overhang,
      ruleAbove: 1,
      ruleBelow: 3,
    },
  );
  const note = totalOnly ? type.text('small', inclusionNote(setting), width) : EMPTY;
  const column = stacked(
    [
      totalOnly ? EMPTY : rows(stepsToTotal(setting)),
      total,
      note.html ? aligned(note, 'right') : EMPTY,
      rows(payments(setting)),
    ],
    space(6),
  );
  const atRight = sideBySide([[EMPTY], [column, width]], 0);
  return { ...wholeSection(setting, atRight), staysWithPrevious: true };
}
