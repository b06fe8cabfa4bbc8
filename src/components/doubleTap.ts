const WINDOW_MS = 300;
const RADIUS = 16;

export interface Tap {
  control: string;
  at: number;
  /** Absent for a press from a keyboard or an assistive tool. */
  pageX?: number;
  pageY?: number;
  /** A browser's own count of clicks. Phones give none. */
  detail?: number;
}

let last: Tap | undefined;

/**
 * Tells the second tap of a double tap. It is judged by place as well as by control, because the
 * first tap often puts another button under the thumb.
 */
export function isSecondTap(tap: Tap): boolean {
  const first = last;
  last = tap;
  if (!first?.pageX || !first.pageY || !tap.pageX || !tap.pageY) {
    return false;
  }
  const isNear = Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < RADIUS;
  return (
    isNear && tap.at - first.at < WINDOW_MS && (tap.control === first.control || tap.detail !== 1)
  );
}

/** Anything else that the user does between two taps makes them separate ones. */
export function forgetLastTap(): void {
  last = undefined;
}
