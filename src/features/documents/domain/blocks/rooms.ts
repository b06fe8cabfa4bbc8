import { lineTitle } from '../../../../domain/item';
import { sumLines, type LineItem } from '../../../quotes';
import { EMPTY, framed, sideBySide, stacked, type Box, type Cell } from '../boxes';
import type { Section } from '../paginate';
import type { Setting } from '../setting';
import { escapeHtml, printable, shortText } from '../type/userText';
import { planColumns, type Column, type Columns } from './columns';
import { aligned, COLUMN_GAP, pair } from './common';

/** Rows are most of a long quote, so they are written directly and share their CSS. */
export function rowCss({ design, space }: Setting): string {
  return (
    `.row{display:flex;gap:${COLUMN_GAP}px;border-bottom-width:1px;` +
    `padding:${space(design.rowPadding)}px ${design.overhang}px}` +
    `.row,.room,.due{margin:0 -${design.overhang}px}` +
    '.row>div{flex:1 1 0}.row>p{flex:none;text-align:right;white-space:pre}'
  );
}

function figures(columns: Column[], line: LineItem): string {
  let html = '';
  for (const { width, figure } of columns) {
    html += `<p style="width:${width}px">${escapeHtml(figure(line))}</p>`;
  }
  return html;
}

function lineRow({ type, design, space }: Setting, columns: Columns, line: LineItem): Box {
  const title = printable(lineTitle(line));
  const qualifier = title.slice(line.name.length);
  const name =
    escapeHtml(title.slice(0, line.name.length)) +
    (qualifier && `<span class="muted">${escapeHtml(qualifier)}</span>`);
  const note = line.note ? type.text('small', shortText(line.note), columns.nameWidth) : EMPTY;
  const titleLines = type.lines('body', title, columns.nameWidth).length;
  return {
    html: `<div class="row body">${figures(columns.before, line)}<div><p>${name}</p>${
      note.html
    }</div>${figures(columns.after, line)}</div>`,
    height: titleLines * type.leading('body') + note.height + 2 * space(design.rowPadding) + 1,
  };
}

function columnHeads({ type }: Setting, { before, after }: Columns, overNames: Box): Box {
  const head = (column: Column): Cell => [
    aligned(type.oneLine('label', column.head), 'right'),
    column.width,
  ];
  return sideBySide([...before.map(head), [overNames], ...after.map(head)], COLUMN_GAP, 'center');
}

type HeadingMaker = (title: string, subtotal: string) => Box;

function headingMaker(setting: Setting, columns: Columns): HeadingMaker {
  const { type, design, width, space } = setting;
  const sides = design.overhang;
  const bar = (box: Box): Box =>
    framed(box, { className: 'room', top: space(design.rowPadding + 1), sides, ruleBelow: 1 });
  if (!design.subtotalInHeading) {
    return title =>
      bar(columnHeads(setting, columns, type.text('heading', title, columns.nameWidth)));
  }
  const heads = framed(columnHeads(setting, columns, type.oneLine('label', 'Item')), {
    top: space(8),
    bottom: 0,
  });
  return (title, subtotal) => {
    const titleWidth = width - COLUMN_GAP - type.width('heading', subtotal);
    const name = type.text('heading', title, titleWidth);
    return stacked([bar(pair(name, type.oneLine('heading', subtotal))), heads]);
  };
}

function subtotalRow({ type, design, space }: Setting, columns: Columns, subtotal: string): Box {
  const cells: Cell[] = [
    [type.oneLine('small', 'Room subtotal')],
    [type.oneLine('strong', subtotal), columns.amountWidth],
  ];
  return framed(sideBySide(cells, COLUMN_GAP, 'center'), {
    className: 'right',
    top: space(design.rowPadding) + 1,
    bottom: 0,
  });
}

export function roomSections(setting: Setting): Section[] {
  const { design, content, money, space } = setting;
  const columns = planColumns(setting);
  const heading = headingMaker(setting, columns);

  return setting.rooms.map((room, index) => {
    const subtotal = content.priceDetail === 'total' ? '' : money(sumLines(room.lines));
    const pieces = room.lines.map(line => lineRow(setting, columns, line));
    if (subtotal && !design.subtotalInHeading) {
      pieces.push(stacked([...pieces.splice(-1), subtotalRow(setting, columns, subtotal)]));
    }
    const followsSubtotal = index > 0 && subtotal && !design.subtotalInHeading;
    return {
      gap: space(design.sectionGap * (followsSubtotal ? 0.6 : 0.9)),
      heading: heading(room.name, subtotal),
      continuedHeading: pieces.length > 1 ? heading(`${room.name} (continued)`, '') : undefined,
      pieces,
    };
  });
}
