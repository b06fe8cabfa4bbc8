import { Platform } from 'react-native';
import { device } from '../../../preview/standIns/device';
import { changeStatus, hasChangedSinceSent } from '../../features/quotes';
import {
  callsDuring,
  filePaths,
  inDocuments,
  PLATFORMS,
  printAsText,
  restart,
  setClock,
  textOf,
} from './support/phone';
import {
  addLine,
  addRoom,
  changeCompany,
  editQuote,
  item,
  quoteFor,
  replaceLogo,
  save,
  send,
  setUpApp,
} from './support/user';

let app;
let id;

const pdfText = async (quoteId = id) => textOf((await app.pdfs.prepare(quoteId)).path);
const logoData = async () => app.logos.dataUri((await app.company.get()).logo);

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(async () => {
    Platform.OS = platform;
    setClock('2027-03-10T09:00');
    app = await setUpApp({ name: 'Former Electric', logo: '#1E3A5F', currencySymbol: '£' });
    ({ id } = await quoteFor(app, 'Sample Customer'));
    device.host.print = jest.fn(printAsText);
  });

  describe('a sent quote, after the company changes its look,', () => {
    let formerLogo;

    beforeEach(async () => {
      formerLogo = await logoData();
      await send(app, id);
      await replaceLogo(app, '#7F1D1D');
      await changeCompany(app, { name: 'Present Electric' });
      await app.preferences.change({ currencySymbol: '€' });
      app = await restart();
    });

    async function expectPresentLook(quoteId) {
      const text = await pdfText(quoteId);
      expect(text).toContain(await logoData());
      expect(text).toMatch(/Present Electric[^]*€430\.00/);
      expect(text).not.toMatch(/Former Electric|£/);
    }

    test('keeps its name, logo and symbol, even when its PDF is made again', async () => {
      const sent = await pdfText();
      expect(sent).toContain(formerLogo);
      expect(sent).toMatch(/Former Electric[^]*£430\.00/);
      device.files.delete(filePaths('/pdfs/')[0]);
      expect(await pdfText()).toBe(sent);
      expect(await app.quotes.list({ limit: 1 })).toMatchObject([{ sentCurrencySymbol: '£' }]);
      await expectPresentLook((await quoteFor(app, 'Sample Unsent')).id);
    });

    test('keeps that look through a resend, a decision and a private note', async () => {
      await send(app, id);
      await changeStatus(app.quotes, id, 'Accepted');
      const noted = await editQuote(app, id, { notes: 'Gate code 1234' });
      expect(hasChangedSinceSent(noted)).toBe(false);
      expect(await pdfText()).toContain('Former Electric');
      expect(device.host.print).toHaveBeenCalledTimes(1);
    });

    test('keeps that look through a line and a room that do not print', async () => {
      const session = await app.drafts.edit(id);
      addLine(session, item('Tapped by mistake', '10', '0'));
      addRoom(session, 'Empty');
      const saved = await save(app, session);
      expect([saved.content.rooms.length, hasChangedSinceSent(saved)]).toEqual([2, false]);
      expect(await pdfText()).toContain('Former Electric');
    });

    test('keeps that look through a discount left blank', async () => {
      const saved = await editQuote(app, id, { discountType: 'percent', discountValue: '' });
      expect([saved.content.discountType, hasChangedSinceSent(saved)]).toEqual(['percent', false]);
    });

    test('is renewed after expiry by any edit but a private note', async () => {
      const { validUntil } = await app.quotes.get(id);
      setClock('2027-06-01T09:00');
      expect(await editQuote(app, id, { notes: 'No budget yet' })).toMatchObject({ validUntil });
      const session = await app.drafts.edit(id);
      addRoom(session, 'Empty');
      const renewed = await save(app, session);
      expect([renewed.validUntil, hasChangedSinceSent(renewed)]).toEqual(['2027-07-01', true]);
      await expectPresentLook(id);
    });

    test.each([
      ['edited', () => editQuote(app, id, { scope: 'More work' })],
      ['rebranded', () => app.quotes.amend(id, { sentLetterhead: null })],
    ])('takes the new look when it is %s, and lets the old logo go', async (_how, change) => {
      expect(filePaths('/logos/')).toHaveLength(2);
      await change();
      await expectPresentLook(id);
      const quote = await app.quotes.get(id);
      expect([quote.sentAt, hasChangedSinceSent(quote)]).toEqual([Date.now(), true]);
      app = await restart();
      expect(filePaths('/logos/')).toEqual([inDocuments((await app.company.get()).logo.uri)]);
    });
  });

  test('a cancelled share, and one answered with no, leave the quote unsent', async () => {
    device.host.share = async () => 'cancelled';
    await app.sender.send(id, 'share');
    app.sender.dismiss();
    expect(await app.quotes.get(id)).toMatchObject({ sentAt: null, sentLetterhead: null });
  });

  test('a quote edited before "Did you send it?" is answered counts as changed since', async () => {
    await app.sender.send(id, 'mail');
    await editQuote(app, id, { scope: 'More work' });
    await app.sender.confirm();
    expect(hasChangedSinceSent(await app.quotes.get(id))).toBe(true);
  });

  describe('the PDF', () => {
    let first;

    beforeEach(async () => {
      first = (await app.pdfs.prepare(id)).path;
    });

    test('of an unchanged quote is reused, and the quote is not rewritten', async () => {
      app = await restart();
      const before = await app.quotes.get(id);
      setClock('2027-03-12T09:00');
      const calls = await callsDuring(async () => save(app, await app.drafts.edit(id)));
      expect(calls.filter(call => /^(insert|update)/.test(call.detail))).toEqual([]);
      expect(await app.quotes.get(id)).toEqual(before);
      expect((await app.pdfs.prepare(id)).path).toBe(first);
      expect(device.host.print).toHaveBeenCalledTimes(1);
    });

    test.each([
      ['an edit', () => editQuote(app, id, { scope: 'Fresh words' })],
      ['new branding', () => changeCompany(app, { footerNote: 'Fresh words' })],
    ])('is replaced once after %s, however many ask for it', async (_what, change) => {
      await change();
      const [{ path }] = await Promise.all([app.pdfs.prepare(id), app.pdfs.prepare(id)]);
      expect(path).not.toBe(first);
      expect(filePaths('.pdf')).toEqual([path]);
      expect(textOf(path)).toContain('Fresh words');
      expect(device.host.print).toHaveBeenCalledTimes(2);
    });

    test.each([
      ['missing', () => device.files.delete(first)],
      ['empty', () => device.files.set(first, new Uint8Array())],
    ])('is made again when its file is %s', async (_state, damage) => {
      damage();
      expect(await pdfText()).toContain('Q-0001');
    });

    test.each([
      ['throws', () => Promise.reject(new Error('No web view'))],
      ['writes nothing', async () => ({ pdf: new Uint8Array(), pageCount: 1 })],
    ])('stays as it was when the printer %s', async (_how, print) => {
      const lastGood = textOf(first);
      await editQuote(app, id, { scope: 'Fresh words' });
      device.host.print.mockImplementationOnce(print);
      await expect(app.pdfs.prepare(id)).rejects.toThrow('Could not create the PDF');
      expect(filePaths('.pdf').map(textOf)).toEqual([lastGood]);
      expect(inDocuments((await app.quotes.get(id)).pdfUri)).toBe(first);
      expect(await pdfText()).toContain('Fresh words');
    });
  });

  test.each([
    [1, 1],
    [9, 2],
  ])('when %i prints run over their pages, the kept one has slack %i', async (overruns, slack) => {
    let prints = 0;
    device.host.print = async html => ({
      pdf: Buffer.from(html),
      pageCount: prints++ < overruns ? 2 : 1,
    });
    const printed = await app.pdfs.prepare(id);
    expect([printed.slack, (await app.pdfs.prepare(id)).slack]).toEqual([slack, slack]);
    expect(prints).toBe(slack + 1);
    expect(filePaths('.pdf')).toEqual([printed.path]);
  });
});
