const WINDOW_MS = 300;
const RADIUS = 16;

let last: { x: number; y: number; at: number } | undefined;

/**
 * Tells the second tap of a double tap. It is judged by place, not by control, because the first
 * tap often puts another button under the thumb. Presses with no place come from assistive tools.
 */
export function isSecondTap(x: number | undefined, y: number | undefined, at: number): boolean {
  const before = last;
  last = x && y ? { x, y, at } : undefined;
  return (
    before !== undefined &&
    last !== undefined &&
    at - before.at < WINDOW_MS &&
    Math.hypot(last.x - before.x, last.y - before.y) < RADIUS
  );
}

/** Anything else that the user does between two taps makes them separate ones. */
export function forgetLastTap(): void {
  last = undefined;
}
