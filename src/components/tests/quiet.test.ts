import { noteQuickInput, whenQuiet } from '../quiet';

beforeAll(() => jest.useFakeTimers());

test('work runs at once, but waits out a burst of input, and can be cancelled', () => {
  const [idle, waiting, cancelled] = [jest.fn(), jest.fn(), jest.fn()];
  whenQuiet(idle);
  expect(idle).toHaveBeenCalledTimes(1);
  noteQuickInput();
  whenQuiet(waiting);
  whenQuiet(cancelled)();
  for (let taps = 0; taps < 5; taps++) {
    jest.advanceTimersByTime(200);
    noteQuickInput();
  }
  expect(waiting).not.toHaveBeenCalled();
  jest.advanceTimersByTime(300);
  expect(waiting).toHaveBeenCalledTimes(1);
  expect(cancelled).not.toHaveBeenCalled();
});
