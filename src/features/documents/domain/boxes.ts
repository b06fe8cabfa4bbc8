/** Markup, and the most height in CSS px that an engine will give it. */
export interface Box {
  html: string;
  height: number;
}

export const EMPTY: Box = { html: '', height: 0 };

/** A cell without a width shares what the others leave; 'own' is as wide as its content. */
export type Cell = [box: Box, width?: number | 'own'];

interface Frame {
  className?: string;
  top?: number;
  bottom?: number;
  sides?: number;
  /** Thickness of the lines above and below. The class gives their color. */
  ruleAbove?: number;
  ruleBelow?: number;
}

export function framed(box: Box, frame: Frame): Box {
  const { className = '', top = 0, bottom = top, sides = 0, ruleAbove = 0, ruleBelow = 0 } = frame;
  const style = `padding:${top}px ${sides}px ${bottom}px;border-width:${ruleAbove}px 0 ${ruleBelow}px`;
  return {
    html: `<div class="${className}" style="${style}">${box.html}</div>`,
    height: box.height + top + bottom + ruleAbove + ruleBelow,
  };
}

/** One under another. An empty box leaves no gap. */
export function stacked(boxes: Box[], gap = 0): Box {
  const shown = boxes.filter(box => box.html);
  return {
    html: shown.map(box => box.html).join(gap ? `<div style="height:${gap}px"></div>` : ''),
    height: shown.reduce((sum, box, index) => sum + box.height + (index ? gap : 0), 0),
  };
}

export function sideBySide(cells: Cell[], gap: number, align = 'flex-start'): Box {
  const shown = cells.filter(([box, width]) => box.html || width !== 'own');
  const html = shown.map(([box, width]) => {
    const size = width === undefined ? '1 1 0' : `0 0 ${width === 'own' ? 'auto' : `${width}px`}`;
    return `<div style="flex:${size}">${box.html}</div>`;
  });
  return {
    html: `<div style="display:flex;gap:${gap}px;align-items:${align}">${html.join('')}</div>`,
    height: Math.max(...cells.map(([box]) => box.height)),
  };
}
