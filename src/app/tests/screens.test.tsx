import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { newPhone, startApp } from '../../../preview/node/headless';
import { device } from '../../../preview/standIns/device';
import { enterCompany } from '../../../tools/sample/enterJob';
import { DRAFTS } from '../../features/builder';
import { withFields } from '../../features/builder/domain/draft';
import { customLine } from '../../features/builder/domain/lineEdits';

// Every part of a screen draws text, so the texts that render tell which parts did.
const mockRendered = [];
jest.mock('../../components/AppText', () => {
  const { AppText } = jest.requireActual('../../components/AppText');
  return {
    AppText: props => {
      mockRendered.push([props.children].flat()[0]);
      return AppText(props);
    },
  };
});

const PATIENT = { timeout: 30_000 };
const pause = () => act(() => new Promise(resolve => setTimeout(resolve, 200)));
const press = async name => fireEvent.press(await screen.findByText(name, {}, PATIENT));

/** An iPhone with an unfinished quote: an empty kitchen, and a room of that many lines. */
async function phoneWithDraft(lineCount, host = {}) {
  await newPhone({ print: async () => ({ pdf: new Uint8Array(9), pageCount: 1 }), ...host });
  const services = await startApp();
  await enterCompany(services, { name: 'Brightline Electric', licenseNumber: 'EC-1' });
  const lines = Array.from({ length: lineCount }, (_, position) => ({
    ...customLine({ name: `Item ${position}`, unit: 'each', quantity: '1', unitPrice: '1' }),
    position,
  }));
  const rooms = [
    { id: 'kitchen', name: 'Kitchen', roomType: 'Kitchen', lines: [] },
    { id: 'shop', name: 'Shop', roomType: 'Custom', lines },
  ];
  const { fresh } = services.resolve(DRAFTS);
  fresh.change(draft => ({ ...withFields(draft, { customerName: 'Sample Customer' }), rooms }));
  await fresh.flush();
}

async function openRooms() {
  render(<App />);
  await press('New Quote');
  await press('Next');
}

beforeAll(() => {
  // Lists and queries also render on timers, outside act().
  const report = console.error;
  jest
    .spyOn(console, 'error')
    .mockImplementation((...words) => /act\(/.test(words[0]) || report(...words));
});

test.each([30, 3000])(
  'with %i lines, a stepper renders only its row’s amount and the totals',
  async count => {
    await phoneWithDraft(count);
    await openRooms();
    await press('Kitchen');
    const stepper = await screen.findByLabelText('Increase GFCI outlet', {}, PATIENT);
    do {
      mockRendered.length = 0;
      await pause();
    } while (mockRendered.length > 0);
    fireEvent.press(stepper);
    await pause();
    const quoteTotal = `$${(count + 45).toLocaleString('en-US')}.00`;
    expect(mockRendered).toEqual(['$45.00', '$45.00', quoteTotal]);
  },
);

test('a catalog price that keeps the focus shows what was typed, then a reset', async () => {
  await phoneWithDraft(1);
  render(<App />);
  await press('Settings');
  await press('Price catalog');
  const price = () => screen.getByLabelText('GFCI outlet default price');
  fireEvent(await screen.findByLabelText('GFCI outlet default price', {}, PATIENT), 'focus');
  for (const text of ['5', '50', '50.']) {
    fireEvent.changeText(price(), text);
    await pause();
    expect(price().props.value).toBe(text);
  }
  expect(price().props.selectTextOnFocus).toBe(false);
  fireEvent.press(screen.getByLabelText('Options for GFCI outlet'));
  await press('Reset to starter price');
  await pause();
  expect(price().props.value).toBe('45.00');
  fireEvent(price(), 'blur');
  expect(price().props.selectTextOnFocus).toBe(true);
});

test('a refusal on Review goes once the quote is edited', async () => {
  await phoneWithDraft(1);
  await openRooms();
  await press('Review');
  fireEvent.changeText(await screen.findByLabelText('Tax rate %', {}, PATIENT), '88');
  await press('Save as Pending');
  await pause();
  expect(screen.getAllByText('Tax rate must be between 0 and 30.')).toHaveLength(2);
  fireEvent.changeText(screen.getByLabelText('Tax rate %'), '8');
  await pause();
  expect(screen.queryByText('Tax rate must be between 0 and 30.')).toBeNull();
});

test('on iOS the share sheet’s own answer is trusted', async () => {
  const share = jest.fn().mockResolvedValueOnce('cancelled').mockResolvedValueOnce('shared');
  await phoneWithDraft(1, { share });
  await openRooms();
  await press('Review');
  await press('Share');
  await screen.findByText('Q-0001', {}, PATIENT);
  await pause();
  expect(screen.queryByText(/^Sent |Did you send/)).toBeNull();
  await press('Share');
  expect(await screen.findByText(/^Sent /, {}, PATIENT)).toBeTruthy();
});

test('a database that cannot open offers a retry and keeps the data', async () => {
  await phoneWithDraft(1);
  device.onCall = ({ detail }) => {
    if (detail.startsWith('open')) {
      throw new Error('locked');
    }
  };
  render(<App />);
  await screen.findByText('Could not open your quotes', {}, PATIENT);
  device.onCall = undefined;
  await press('Try again');
  await press('New Quote');
  expect(await screen.findByDisplayValue('Sample Customer', {}, PATIENT)).toBeTruthy();
});
