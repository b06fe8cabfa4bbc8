import { addDays, dayOf, noonOf } from '../calendarDay';
import { foldText, parseEmail, requiredLine } from '../text';

test('folding drops case, accents and extra spaces', () => {
  expect(foldText('  NÚÑEZ   Łukasz O’Groß ')).toBe("nunez lukasz o'gross");
});

test('a length limit counts characters, not their halves', () => {
  expect(requiredLine('Name', 2)('🔌🔌')).toEqual({ value: '🔌🔌' });
  expect(requiredLine('Name', 2)('abc').error).toBe('Name can have at most 2 characters.');
});

test('an e-mail address is optional, trimmed and a single one', () => {
  const read = ['', ' A@Example.com ', 'a@example', 'a@example.com, b@example.com'].map(parseEmail);
  expect(read.map(({ value }) => value)).toEqual(['', 'A@Example.com', undefined, undefined]);
});

test('days are local calendar days', () => {
  expect(dayOf(new Date(2027, 0, 31, 23, 59))).toBe('2027-01-31');
  expect([addDays('2027-01-31', 30), addDays('2027-10-15', 30)]).toEqual([
    '2027-03-02',
    '2027-11-14',
  ]);
  expect(dayOf(noonOf('2028-02-29'))).toBe('2028-02-29');
});
