import fc from 'fast-check';
import { emWidth, wrapLines, type Font } from '../domain/type/measure';
import { escapeHtml, printable, shortText } from '../domain/type/userText';

const FONT: Font = { face: 'regular', tracking: 0 };
const anyText = fc.string({
  unit: fc.constantFrom(...'aiWm  \n-Ж电ع😀', 'e\u0301'),
  size: 'large',
});

describe('wrapLines', () => {
  it('breaks after spaces and keeps blank lines', () => {
    const width = emWidth('one two', FONT);
    expect(wrapLines('one two three\n\nfour', FONT, width)).toEqual([
      'one two ',
      'three\n',
      '\n',
      'four',
    ]);
  });

  it('starts a word that is too long on a line of its own, then breaks it', () => {
    expect(wrapLines('a WWWWW', FONT, emWidth('WW', FONT))).toEqual(['a ', 'WW', 'WW', 'W']);
  });

  it('loses nothing, overfills no line and splits no emoji', () => {
    fc.assert(
      fc.property(anyText, fc.integer({ min: 2, max: 40 }), (text, width) => {
        const lines = wrapLines(text, FONT, width);
        expect(lines.join('')).toBe(text);
        expect(lines.filter(line => emWidth(line.trimEnd(), FONT) > width + 1e-9)).toEqual([]);
        expect(lines.filter(line => /^[\udc00-\udfff]/.test(line))).toEqual([]);
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});

describe("a user's text", () => {
  it('cannot become markup', () => {
    expect(escapeHtml(`<a href="x">R&D's</a>`)).toBe(
      '&lt;a href=&quot;x&quot;&gt;R&amp;D&#39;s&lt;/a&gt;',
    );
  });

  it('keeps line breaks of every kind, and no control codes', () => {
    expect(printable('a\r\nb\u2028c\td\u0000é')).toBe('a\nb\nc d é');
  });

  it('keeps the lines of an address unless there are very many', () => {
    expect(shortText(' 12 Elm St \n\nRiverton')).toBe('12 Elm St\nRiverton');
    expect(shortText([...'abcdefg'].join('\n'))).toBe('a, b, c, d, e, f, g');
  });
});
