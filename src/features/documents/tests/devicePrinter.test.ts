import * as library from 'react-native-html-to-pdf';
import { device } from '../../../../preview/standIns/device';
import { createDeviceFiles } from '../../../infrastructure/files/deviceFiles';
import { barePhone, PLATFORMS } from '../../../infrastructure/tests/adaptersPhone';
import { devicePrinter } from '../infrastructure/devicePrinter';

const LETTER = { width: 612, height: 792 };

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(PLATFORMS)('printing on %s', platform => {
  let files, printer, print;
  const printedText = async html => files.read((await printer.print(html, LETTER)).path, 'utf8');

  beforeEach(async () => {
    print = jest.fn(async html => ({ pdf: new TextEncoder().encode(html), pageCount: 12 }));
    await barePhone(platform, { print });
    files = createDeviceFiles();
    printer = devicePrinter(files);
  });

  it('gives the library’s own path, and its page count as a number', async () => {
    const { path, pageCount } = await printer.print('<p>A</p>', LETTER);
    expect(await files.read(path, 'utf8')).toBe('<p>A</p>');
    expect(pageCount).toBe(12);
  });

  it('asks for white paper with no margin, under a name that both platforms take', async () => {
    const generate = jest.spyOn(library, 'generatePDF');
    await printer.print('A', LETTER);
    const fileName = expect.stringMatching(/^[\w-]{3,}$/);
    expect(generate.mock.calls).toEqual([
      [{ html: 'A', fileName, ...LETTER, padding: 0, bgColor: '#FFFFFF' }],
    ]);
  });

  it('prints overlapping requests one by one, each to its own file', async () => {
    expect(await Promise.all(['A', 'B', 'C'].map(printedText))).toEqual(['A', 'B', 'C']);
  });

  it('goes on to the next request after a failure', async () => {
    print.mockRejectedValueOnce(new Error('WEBVIEW_ERROR'));
    const [first, second] = await Promise.allSettled(['A', 'B'].map(printedText));
    expect([first.reason.message, second.value]).toEqual(['WEBVIEW_ERROR', 'B']);
  });

  it('gives up on a print that hangs, but only after Android’s own 30 seconds', async () => {
    jest.useFakeTimers();
    jest.spyOn(library, 'generatePDF').mockReturnValueOnce(new Promise(() => undefined));
    const onFailure = jest.fn();
    printedText('A').catch(onFailure);
    const next = printedText('B');
    await jest.advanceTimersByTimeAsync(31_000);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(4000);
    expect(onFailure.mock.calls[0][0].name).toBe('TimeoutError');
    expect(await next).toBe('B');
  });

  it('rejects an empty file', async () => {
    await expect(printer.print('', LETTER)).rejects.toThrow('empty');
  });

  it.each(['/phone/tmp/unwritten.pdf', undefined])('rejects the path %s', async filePath => {
    jest.spyOn(library, 'generatePDF').mockResolvedValue({ filePath, numberOfPages: '1' });
    await expect(printer.print('A', LETTER)).rejects.toThrow('empty');
  });

  it('removes what it printed, and nothing else', async () => {
    await files.write(files.inCache('other.pdf'), 'pdf');
    const before = [...device.files.keys()];
    await printer.print('A', LETTER);
    await printer.removeTemporaryFiles();
    expect([...device.files.keys()]).toEqual(before);
  });
});
