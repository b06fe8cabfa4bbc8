import fc from 'fast-check';
import { paginate, type Page, type Section } from '../domain/paginate';

const CAPACITY = { firstPage: 100, laterPages: 90 };

function section(name: string, heights: number[], changes: Partial<Section> = {}): Section {
  return {
    gap: 0,
    heading: { html: name, height: 10 },
    continuedHeading: { html: `${name}+`, height: 10 },
    pieces: heights.map((height, index) => ({ html: `${name}${index}`, height })),
    ...changes,
  };
}

function outline(sections: Section[]): string[] {
  return paginate(sections, CAPACITY).map(page =>
    page.flatMap(run => [run.heading, ...run.pieces].map(box => box.html)).join(' '),
  );
}

function heightOf(page: Page): number {
  return page
    .flatMap(run => [run.gap, run.heading.height, ...run.pieces.map(piece => piece.height)])
    .reduce((sum, height) => sum + height);
}

it('repeats the heading of a section that runs over', () => {
  expect(outline([section('a', [30, 30, 30, 30, 30])])).toEqual(['a a0 a1 a2', 'a+ a3 a4']);
});

it('leaves neither a first nor a last row alone', () => {
  expect(outline([section('a', [30, 30, 30, 30])])).toEqual(['a a0 a1', 'a+ a2 a3']);
  expect(outline([section('a', [60]), section('b', [20, 20])])).toEqual(['a a0', 'b b0 b1']);
});

it('takes two rows along with totals that need a new page', () => {
  const totals = section('t', [20], { staysWithPrevious: true });
  expect(outline([section('a', [20, 20, 20, 20]), totals])).toEqual(['a a0 a1', 'a+ a2 a3 t t0']);
});

it('parts rows that no page could hold together', () => {
  expect(outline([section('a', [70, 70])])).toEqual(['a a0', 'a+ a1']);
});

it('places every piece once, in order, and overfills no page', () => {
  const anySection = fc
    .tuple(fc.array(fc.integer({ min: 1, max: 80 })), fc.nat(20), fc.boolean())
    .map(([heights, gap, staysWithPrevious]) => section('s', heights, { gap, staysWithPrevious }));
  fc.assert(
    fc.property(fc.array(anySection), sections => {
      const pages = paginate(sections, CAPACITY);
      expect(pages.flat().flatMap(run => run.pieces)).toEqual(sections.flatMap(s => s.pieces));
      expect(pages.flat().filter(run => run.pieces.length === 0)).toEqual([]);
      pages.forEach((page, index) => {
        expect(heightOf(page)).toBeLessThanOrEqual(
          index ? CAPACITY.laterPages : CAPACITY.firstPage,
        );
      });
    }),
    { seed: 12, numRuns: 300 },
  );
});
