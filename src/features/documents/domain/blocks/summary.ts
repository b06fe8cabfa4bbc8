import { countOf } from '../../../../domain/text';
import { sumLines, type QuoteRoom } from '../../../quotes';
import { framed, sideBySide, stacked, type Box } from '../boxes';
import type { Section } from '../paginate';
import type { Setting } from '../setting';
import { COLUMN_GAP, pair, sectionTitle, wholeSection } from './common';

const MAX_ENTRIES = 12;
const GUTTER = 40;

type Entry = Pick<QuoteRoom, 'name' | 'lines'>;

/** Past a dozen rooms, the last entry gathers the rest, so the figures still add up. */
function entriesFor(rooms: QuoteRoom[]): Entry[] {
  if (rooms.length <= MAX_ENTRIES) {
    return rooms;
  }
  const rest = rooms.slice(MAX_ENTRIES - 1);
  return [
    ...rooms.slice(0, MAX_ENTRIES - 1),
    { name: countOf(rest.length, 'more room'), lines: rest.flatMap(room => room.lines) },
  ];
}

export function summarySection(setting: Setting): Section {
  const { type, design, content, money } = setting;
  const columnWidth = (setting.width - GUTTER) / 2;
  const entryRow = ({ name, lines }: Entry): Box => {
    const figure =
      content.priceDetail === 'total' ? countOf(lines.length, 'item') : money(sumLines(lines));
    const nameWidth = columnWidth - COLUMN_GAP - type.width('body', figure);
    const row = pair(type.abridged('body', name, nameWidth), type.oneLine('body', figure));
    return framed(row, { className: 'entry', top: design.rowPadding - 1, ruleBelow: 1 });
  };

  const rows = entriesFor(setting.rooms).map(entryRow);
  const half = Math.ceil(rows.length / 2);
  const table = sideBySide([[stacked(rows.slice(0, half))], [stacked(rows.slice(half))]], GUTTER);
  return wholeSection(setting, stacked([sectionTitle(setting, 'Summary by room'), table]));
}
