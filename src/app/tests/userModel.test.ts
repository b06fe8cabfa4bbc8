import Decimal from 'decimal.js';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { readRoom } from '../../features/builder/domain/readLines';
import { hasChangedSinceSent } from '../../features/quotes';
import { allRows, appOn, filePaths, PLATFORMS, restart } from './support/phone';
import { addRoom, editQuote, item, quoteFor, setUpApp, type } from './support/user';
import { perform, setUp, userStep } from './support/userActions';

const jobOf = (name, rooms) => ({
  name,
  lines: rooms.flatMap(room => room.lines.map(line => [line.quantity, line.unitPrice])),
});

const typedJob = ({ fields, rooms }) =>
  jobOf(
    fields.customerName,
    rooms.map(room => readRoom(room).room),
  );

function expectedTotal({ job, taxPercent }) {
  const subtotal = job.lines.reduce((sum, [quantity, cents]) => sum + quantity * cents, 0);
  const tax = new Decimal(subtotal).times(taxPercent).div(100);
  return subtotal + tax.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

async function checkQuote(app, expected) {
  const { id, job, statuses, sent, unsaved } = expected;
  const quote = await app.quotes.get(id);
  expect(jobOf(quote.content.customerName, quote.content.rooms)).toEqual(job);
  expect(quote.decidedAt === null).toBe(statuses.at(-1) === 'Pending');
  expect([quote.sentAt !== null, hasChangedSinceSent(quote)]).toEqual([
    sent !== 'no',
    sent === 'changed since',
  ]);
  expect(await app.quotes.history(id)).toMatchObject(
    statuses.slice(1).map((to, index) => ({ from: statuses[index], to })),
  );
  expect(await app.drafts.hasUnsavedChanges(id)).toBe(unsaved !== null);
}

async function checkRules({ app, model }) {
  const { quotes } = model;
  expect(await app.quotes.list({ limit: 100 })).toMatchObject(
    [...quotes].reverse().map(quote => ({
      id: quote.id,
      sequence: quote.sequence,
      status: quote.statuses.at(-1),
      total: expectedTotal(quote),
    })),
  );
  expect(await app.quotes.nextSequence()).toBe(model.next);
  expect(typedJob(app.drafts.fresh.draft)).toEqual(model.fresh);
  for (const quote of quotes) {
    await checkQuote(app, quote);
  }
  await app.drafts.flush();
  const rows = allRows();
  const lineCount = jobs => jobs.flatMap(job => job?.lines ?? []).length;
  expect(rows.line_items).toHaveLength(lineCount(quotes.map(quote => quote.job)));
  expect(rows.draft_lines).toHaveLength(
    lineCount([model.fresh, ...quotes.map(quote => quote.unsaved)]),
  );
  expect(rows.status_events).toHaveLength(quotes.flatMap(quote => quote.statuses.slice(1)).length);
  expect(filePaths().filter(path => !quotes.some(({ id }) => path.includes(id)))).toEqual([]);
}

test.each(PLATFORMS)('on %s, the rules hold after every step of a random day', async platform => {
  Platform.OS = platform;
  const days = fc.array(userStep, { maxLength: 40, size: 'max' });
  const rulesHold = fc.asyncProperty(days, async steps => {
    const world = { app: await appOn() };
    await setUp(world);
    for (const step of steps) {
      await perform(world, step);
      await checkRules(world);
    }
  });
  // The time limit stops the shrinking of a failure early enough for it to be reported.
  await fc.assert(rulesHold, {
    seed: platform.length,
    numRuns: 8,
    interruptAfterTimeLimit: 25_000,
  });
});

test('editing a saved quote leaves an unfinished new one alone', async () => {
  const app = await setUpApp();
  const { id } = await quoteFor(app, 'Sample Saved');
  type(app.drafts.fresh, { customerName: 'Sample Unfinished', taxRate: 'not a rate' });
  addRoom(app.drafts.fresh, 'Attic', [{ ...item('Fan'), unitPrice: '1.2.3', quantity: '' }]);
  const unfinished = app.drafts.fresh.draft;
  await editQuote(app, id, { customerName: 'Sample Renamed' });
  type(await app.drafts.edit(id), { scope: 'Left unsaved' });
  await app.drafts.flush();
  expect(app.drafts.fresh.draft).toBe(unfinished);
  expect((await restart()).drafts.fresh.draft).toEqual(unfinished);
});
