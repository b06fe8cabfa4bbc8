import { EMPTY, type Box } from './boxes';

/** A part of the document. Pages break only between its pieces. */
export interface Section {
  /** Space above, dropped at the top of a page. */
  gap: number;
  pieces: Box[];
  heading?: Box;
  /** Repeated on each later page that the section reaches. */
  continuedHeading?: Box;
  /** Goes round the pieces that share a page. */
  enclose?: (html: string) => string;
  /** Takes the end of the section before it along to a new page. */
  staysWithPrevious?: boolean;
  /** Stands at the foot of the page. */
  sinks?: boolean;
}

/** The pieces of one section that share a page. */
export interface Run {
  section: Section;
  gap: number;
  heading: Box;
  pieces: Box[];
}

export type Page = Run[];

/** The height that content may take. */
export interface Capacity {
  firstPage: number;
  laterPages: number;
}

interface Step {
  section: Section;
  piece: Box;
  opensSection: boolean;
  /** What it adds to a page when it follows the step before it. */
  height: number;
  staysWithPrevious: boolean;
}

function stepsOf(section: Section): Step[] {
  const { gap, heading = EMPTY, pieces } = section;
  return pieces.map((piece, index) => ({
    section,
    piece,
    opensSection: index === 0,
    height: piece.height + (index === 0 ? gap + heading.height : 0),
    // Neither the first piece nor the last is left alone on a page.
    staysWithPrevious:
      index === 0 ? !!section.staysWithPrevious : index === 1 || index === pieces.length - 1,
  }));
}

function heightOfFollowers(steps: Step[], index: number): number {
  let height = 0;
  for (let next = index + 1; steps[next]?.staysWithPrevious; next++) {
    height += steps[next].height;
  }
  return height;
}

function headingAbove({ section, opensSection }: Step): Box {
  return (opensSection ? section.heading : section.continuedHeading) ?? EMPTY;
}

/**
 * Fills pages in order. A heading is placed together with a piece, so it is never stranded.
 * Pieces that should stay together are parted only when no page could hold them all.
 */
export function paginate(sections: Section[], capacity: Capacity): Page[] {
  const steps = sections.flatMap(stepsOf);
  const pages: Page[] = [];
  let left = 0;

  steps.forEach((step, index) => {
    const { section, piece } = step;
    const heading = headingAbove(step);
    const heightAtTop = heading.height + piece.height;
    const followers = heightOfFollowers(steps, index);
    const groupFitsAPage = heightAtTop + followers <= capacity.laterPages;

    if (index === 0 || step.height + (groupFitsAPage ? followers : 0) > left) {
      left = (index === 0 ? capacity.firstPage : capacity.laterPages) - heightAtTop;
      pages.push([{ section, gap: 0, heading, pieces: [piece] }]);
      return;
    }
    const page = pages[pages.length - 1];
    if (step.opensSection) {
      page.push({ section, gap: section.gap, heading, pieces: [] });
    }
    page[page.length - 1].pieces.push(piece);
    left -= step.height;
  });
  return pages;
}
