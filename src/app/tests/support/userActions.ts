import fc from 'fast-check';
import { device } from '../../../../preview/standIns/device';
import { changeStatus, duplicateQuote } from '../../../features/quotes';
import { restart } from './phone';
import { addRoom, changeCompany, featureLine, save, type } from './user';

/*
 * Each action drives `world.app` and says, on the plain values of `world.model`, what the rules
 * make of it. A job is a customer's name and its lines, each as [quantity, cents].
 */

const FEATURE = 'gfci-outlet';
const BLANK_JOB = { name: '', lines: [] };

export async function setUp(world) {
  await changeCompany(world.app, { name: 'Sample Electric', licenseNumber: 'EC-1' });
  await world.app.catalog.setPrices([{ id: FEATURE, price: 45_00 }]);
  world.model = { quotes: [], next: 1, fresh: BLANK_JOB, price: 45_00, taxPercent: 0 };
}

const tapped = (taps, action) => Promise.all(Array.from({ length: taps }, action));

const canBeSaved = job => job.name !== '' && job.lines.some(([quantity]) => quantity > 0);

async function enter({ app, model }, session, job, { name, quantity }) {
  type(session, { customerName: name });
  addRoom(session, 'Room', [await featureLine(app, FEATURE, String(quantity))]);
  return { name, lines: [...job.lines, [quantity, model.price]] };
}

function addQuote(model, id, job, taxPercent) {
  const blank = { statuses: ['Pending'], sent: 'no', unsaved: null };
  model.quotes.push({ ...blank, id, sequence: model.next++, job, taxPercent });
}

async function typeInNewQuote(world, choice) {
  world.model.fresh = await enter(world, world.app.drafts.fresh, world.model.fresh, choice);
}

async function saveNewQuote({ app, model }, { taps }) {
  const session = app.drafts.fresh;
  const saving = tapped(taps, () => save(app, session));
  if (!canBeSaved(model.fresh)) {
    return expect(saving).rejects.toThrow(/name is required|at least one item/);
  }
  addQuote(model, (await saving)[0].id, model.fresh, model.taxPercent);
  model.fresh = BLANK_JOB;
}

async function typeInSavedQuote(world, choice, quote) {
  await tapped(choice.taps, () => world.app.drafts.edit(quote.id));
  if (quote.statuses.at(-1) !== 'Pending') {
    quote.statuses.push('Pending');
  }
  const session = world.app.drafts.find(quote.id);
  quote.unsaved = await enter(world, session, quote.unsaved ?? quote.job, choice);
}

const ON_THE_APP = {
  typeInNewQuote,
  saveNewQuote,
  async quoteAJob(world, choice) {
    await typeInNewQuote(world, choice);
    await saveNewQuote(world, choice);
  },
  async setCatalogPrice({ app, model }, { price }) {
    await app.catalog.setPrices([{ id: FEATURE, price }]);
    model.price = price;
  },
  async saveProfile({ app, model }, { taxPercent }) {
    await changeCompany(app, { defaultTaxRate: String(taxPercent) });
    model.taxPercent = taxPercent;
  },
  async restartApp(world) {
    await world.app.drafts.flush();
    world.app = await restart();
  },
  async deleteAllData(world, { taps }) {
    await tapped(taps, () => world.app.wipe.begin());
    world.app = await restart();
    await setUp(world);
  },
};

const ON_A_QUOTE = {
  typeInSavedQuote,
  async saveEdit(world, choice, quote) {
    await typeInSavedQuote(world, choice, quote);
    const saving = tapped(choice.taps, () => save(world.app, world.app.drafts.find(quote.id)));
    if (!canBeSaved(quote.unsaved)) {
      return expect(saving).rejects.toThrow('Customer name is required.');
    }
    await saving;
    const sent = quote.sent === 'no' ? 'no' : 'changed since';
    Object.assign(quote, { job: quote.unsaved, unsaved: null, sent });
  },
  async discardEdit({ app }, { taps }, quote) {
    await tapped(taps, () => app.drafts.discard(quote.id));
    quote.unsaved = null;
  },
  async mark({ app }, { taps, status }, quote) {
    const marking = tapped(taps, () => changeStatus(app.quotes, quote.id, status));
    const from = quote.statuses.at(-1);
    if (from !== status && ![from, status].includes('Pending')) {
      return expect(marking).rejects.toThrow('Reopen it as Pending first.');
    }
    await marking;
    quote.statuses.push(...(from === status ? [] : [status]));
  },
  // Asking twice means two copies here: it is useAction that drops a second tap.
  async duplicate({ app, model }, _choice, quote) {
    const copy = await duplicateQuote(app.quotes, quote.id, 30);
    addQuote(model, copy.id, quote.job, quote.taxPercent);
  },
  async remove({ app, model }, { taps }, quote) {
    await tapped(taps, () => app.removal.remove(quote.id));
    model.quotes = model.quotes.filter(other => other !== quote);
  },
  async share({ app }, { sends }, quote) {
    device.host.share = async () => (sends ? 'shared' : 'cancelled');
    if ((await app.sender.send(quote.id, 'share')) === 'unconfirmed') {
      await (sends ? app.sender.confirm() : app.sender.dismiss());
    }
    quote.sent = sends ? 'yes' : quote.sent;
  },
};

const oneOf = (weight, names) => ({ weight, arbitrary: fc.constantFrom(...names) });

export const userStep = fc.record({
  action: fc.oneof(
    oneOf(4, Object.keys(ON_THE_APP)),
    oneOf(5, ['quoteAJob', 'quoteAJob', 'mark', 'restartApp']),
    oneOf(11, Object.keys(ON_A_QUOTE)),
  ),
  taps: fc.constantFrom(1, 2),
  pick: fc.nat(99),
  name: fc.constantFrom('Sample Ann', 'Sample Núñez', "Sample O'Neil", 'Sample 李', ''),
  quantity: fc.constantFrom(1, 0, 2, 7, 9999),
  price: fc.nat(999_999_99),
  taxPercent: fc.nat(30),
  status: fc.constantFrom('Accepted', 'Declined', 'Pending'),
  sends: fc.boolean(),
});

export function perform(world, step) {
  const { quotes } = world.model;
  const quote = quotes[step.pick % quotes.length];
  const action =
    ON_THE_APP[step.action] ?? (quote ? ON_A_QUOTE[step.action] : ON_THE_APP.quoteAJob);
  return action(world, step, quote);
}
