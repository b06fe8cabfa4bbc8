import { forgetLastTap, isSecondTap } from '../doubleTap';

const FIRST = { control: 'save', at: 1000, pageX: 200, pageY: 700 };

test.each([
  ['the same button', { at: 1150 }, true],
  ['the button that took its place', { at: 1150, control: 'reopen', pageX: 205 }, true],
  ['a later tap', { at: 1300 }, false],
  ['a tap elsewhere', { at: 1150, pageY: 640 }, false],
  ['a press with no place', { at: 1150, pageX: undefined }, false],
  ['another button that a browser counts as a first click', { control: 'next', detail: 1 }, false],
])('after a tap, %s', (_name, changes, isSecond) => {
  forgetLastTap();
  expect([isSecondTap(FIRST), isSecondTap({ ...FIRST, ...changes })]).toEqual([false, isSecond]);
});
