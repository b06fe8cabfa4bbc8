import { framed, sideBySide, stacked, type Box } from '../boxes';
import type { Section } from '../paginate';
import type { Setting } from '../setting';
import type { Role } from '../type/Typesetter';
import { escapeHtml, printable } from '../type/userText';
import { sectionTitle, wholeSection } from './common';

const SHORT_NOTE_LINES = 3;
const SIGNING_HEIGHT = 40;
const DATE_WIDTH = 200;

/** Each predicted line is a piece. Those that share a page are joined for the engine to wrap. */
function flowingText(setting: Setting, role: Role, text: string, className: string): Section {
  const { type, design, width, space } = setting;
  const height = type.leading(role);
  return {
    gap: space(design.sectionGap),
    pieces: type
      .lines(role, printable(text).trim(), width)
      .map(line => ({ html: escapeHtml(line), height })),
    enclose: html => `<p class="${role} ${className}">${html}</p>`,
  };
}

export function titledText(setting: Setting, role: Role, title: string, text: string): Section {
  return {
    ...flowingText(setting, role, text, 'prose'),
    heading: sectionTitle(setting, title),
    continuedHeading: sectionTitle(setting, `${title} (continued)`),
  };
}

export function footerNoteSection(setting: Setting): Section {
  const note = flowingText(setting, 'small', setting.letterhead.footerNote, 'note');
  return { ...note, staysWithPrevious: true, sinks: note.pieces.length <= SHORT_NOTE_LINES };
}

export function acceptanceSection(setting: Setting): Section {
  const { type, width, number, totals, money, space } = setting;
  const sentence = `I accept quote ${number} as described above, for a total of ${money(totals.total)}.`;
  const blank = (name: string): Box =>
    framed(type.oneLine('small', name), { className: 'blank', top: 4, bottom: 0, ruleAbove: 1 });
  const form = stacked(
    [
      type.text('body', sentence, width),
      sideBySide([[blank('Signature')], [blank('Date'), DATE_WIDTH]], 32),
    ],
    Math.max(space(SIGNING_HEIGHT), SIGNING_HEIGHT * 0.8),
  );
  const block = stacked([sectionTitle(setting, 'Acceptance'), form]);
  return { ...wholeSection(setting, block), staysWithPrevious: true };
}
