import { EMPTY, type Box } from '../boxes';
import { emWidth, wrapLines, type Face, type Font } from './measure';
import { escapeHtml, printable } from './userText';

export type Role =
  | 'company'
  | 'customer'
  | 'title'
  | 'heading'
  | 'grand'
  | 'total'
  | 'body'
  | 'strong'
  | 'small'
  | 'label';

/** Sizes are in CSS px; a page is 850 wide, so 14 px prints as 10 pt. */
export type TypeScale = Record<Role, [size: number, leading: number, face: Face]>;

const LABEL_TRACKING = 0.07;
const SMALLEST_HEADLINE = 14;

const FACE_CSS: Record<Face, string> = {
  regular: '',
  bold: 'font-weight:700',
  serif: 'font-family:Georgia,"Noto Serif",serif',
};

/** Writes text as markup and predicts its size, both from one type scale. */
export class Typesetter {
  private readonly fonts = {} as Record<Role, Font>;

  /** `allowance` is how much wider than the table's widths the real glyphs may be. */
  constructor(
    private readonly scale: TypeScale,
    private readonly allowance: number,
  ) {
    for (const role of Object.keys(scale) as Role[]) {
      this.fonts[role] = { face: scale[role][2], tracking: role === 'label' ? LABEL_TRACKING : 0 };
    }
  }

  css(): string {
    const rules = Object.entries(this.scale).map(
      ([role, [size, leading, face]]) =>
        `.${role}{font-size:${size}px;line-height:${leading}px;${FACE_CSS[face]}}`,
    );
    return `${rules.join('')}.label{letter-spacing:${LABEL_TRACKING}em}`;
  }

  leading(role: Role): number {
    return this.scale[role][1];
  }

  width(role: Role, text: string): number {
    return Math.ceil(emWidth(text, this.fonts[role]) * this.scale[role][0] * this.allowance);
  }

  lines(role: Role, text: string, width: number, size = this.scale[role][0]): string[] {
    return wrapLines(text, this.fonts[role], width / size / this.allowance);
  }

  text(role: Role, text: string, width: number): Box {
    if (!text) {
      return EMPTY;
    }
    const shown = printable(text);
    return {
      html: `<p class="${role}">${escapeHtml(shown)}</p>`,
      height: this.lines(role, shown, width).length * this.leading(role),
    };
  }

  /** For the document's own short words and figures, in a place made wide enough for them. */
  oneLine(role: Role, text: string): Box {
    const shown = role === 'label' ? text.toUpperCase() : text;
    return {
      html: `<p class="${role} whole">${escapeHtml(shown)}</p>`,
      height: this.leading(role),
    };
  }

  /** Large text, made smaller until it takes no more than `maxLines` or is as small as the rest. */
  headline(role: Role, text: string, width: number, maxLines: number): Box {
    const shown = printable(text);
    const [fullSize, fullLeading] = this.scale[role];
    let size = fullSize;
    let lineCount = this.lines(role, shown, width).length;
    while (lineCount > maxLines && size > SMALLEST_HEADLINE) {
      size = Math.max(SMALLEST_HEADLINE, size - 2);
      lineCount = this.lines(role, shown, width, size).length;
    }
    const leading = Math.ceil((fullLeading * size) / fullSize);
    const style = `font-size:${size}px;line-height:${leading}px`;
    return {
      html: `<p class="${role}" style="${style}">${escapeHtml(shown)}</p>`,
      height: lineCount * leading,
    };
  }

  /** One line, ending in an ellipsis if need be. Only for text that is printed whole elsewhere. */
  abridged(role: Role, text: string, width: number): Box {
    const [first = '', ...rest] = this.lines(role, printable(text), width - this.width(role, '…'));
    return this.oneLine(role, first.trim() + (rest.length ? '…' : ''));
  }
}
