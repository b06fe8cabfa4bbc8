/** Longer than the gap between two quick taps or letters. */
const QUIET_MS = 300;

let busyUntil = 0;

/** For input that comes in bursts: a stepper's taps, and typing. */
export function noteQuickInput(): void {
  busyUntil = performance.now() + QUIET_MS;
}

/** Runs the work now, or once a burst of input has ended. Gives a function that cancels it. */
export function whenQuiet(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const attempt = (): void => {
    const wait = busyUntil - performance.now();
    if (wait > 0) {
      timer = setTimeout(attempt, wait);
    } else {
      work();
    }
  };
  attempt();
  return () => clearTimeout(timer);
}
