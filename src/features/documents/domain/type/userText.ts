const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const MAX_SHORT_TEXT_LINES = 6;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** Pasted text can hold tabs, odd line breaks and control codes, which engines draw differently. */
export function printable(text: string): string {
  return text.replace(/\r\n|[^\n -~\u00a0-\u2027\u202a-\uffff]/g, control =>
    /[\r\v\f\u0085\u2028\u2029]/.test(control) ? '\n' : ' ',
  );
}

/** An address or a note cannot run over a page, so one with very many lines is run together. */
export function shortText(text: string): string {
  const lines = printable(text)
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return lines.join(lines.length > MAX_SHORT_TEXT_LINES ? ', ' : '\n');
}
