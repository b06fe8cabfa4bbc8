import { framed, sideBySide, stacked, type Box } from '../boxes';
import type { Section } from '../paginate';
import type { Setting } from '../setting';

export const COLUMN_GAP = 16;

export function aligned(box: Box, side: 'right' | 'center'): Box {
  return framed(box, { className: side });
}

/** A name at the left and its figure at the right. */
export function pair(name: Box, figure: Box): Box {
  return sideBySide([[name], [figure, 'own']], COLUMN_GAP, 'center');
}

export function captioned({ type }: Setting, label: string, value: Box): Box {
  return stacked([type.oneLine('label', label), value], 2);
}

export function sectionTitle(setting: Setting, title: string): Box {
  return framed(setting.type.oneLine('label', title), {
    className: 'section-title',
    bottom: setting.space(6),
  });
}

/** A section that is never split. */
export function wholeSection(setting: Setting, box: Box): Section {
  return { gap: setting.space(setting.design.sectionGap), pieces: [box] };
}
