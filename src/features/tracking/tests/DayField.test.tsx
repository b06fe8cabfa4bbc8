import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { dayOf } from '../../../domain/calendarDay';
import { barePhone, PLATFORMS } from '../../../infrastructure/tests/adaptersPhone';
import { DayField } from '../components/DayField';

const onChange = jest.fn();
const pickDay = jest.fn();

async function show(platform, day) {
  onChange.mockReset();
  pickDay.mockReset();
  await barePhone(platform, { pickDay });
  render(<DayField label="From" day={day} onChange={onChange} />);
}

const press = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe.each(PLATFORMS)('on %s', platform => {
  const picker = platform === 'ios' ? 'From' : 'From: Mar 10, 2027';

  beforeEach(() => show(platform, '2027-03-10'));

  it('starts the picker at noon of its day, and reports the local day picked', async () => {
    pickDay.mockResolvedValue(new Date(2027, 11, 31));
    await press(picker);
    expect(pickDay.mock.calls).toEqual([[new Date(2027, 2, 10, 12)]]);
    expect(onChange.mock.calls).toEqual([['2027-12-31']]);
  });

  it('keeps its day when the picker is dismissed', async () => {
    pickDay.mockResolvedValue(null);
    await press(picker);
    expect(pickDay).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('can be cleared', async () => {
    await press('Clear From');
    expect(onChange.mock.calls).toEqual([[null]]);
  });
});

describe('with no day', () => {
  it('takes today on iOS, whose picker cannot be empty', async () => {
    await show('ios', null);
    await press('From: Any date');
    expect(onChange.mock.calls).toEqual([[dayOf(Date.now())]]);
    expect(pickDay).not.toHaveBeenCalled();
  });

  it('opens Android’s dialog at today, and stays empty on a cancel', async () => {
    await show('android', null);
    await press('From: Any date');
    expect(dayOf(pickDay.mock.calls[0][0])).toBe(dayOf(Date.now()));
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByLabelText('Clear From')).toBeNull();
  });
});
