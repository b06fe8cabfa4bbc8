import { newId } from '../../src/domain/newId';
import { valueOrRefuse } from '../../src/domain/parsed';
import { Refusal } from '../../src/domain/Refusal';
import { DRAFTS } from '../../src/features/builder';
import { RoomLines } from '../../src/features/builder/application/RoomLines';
import { withFields, type DraftLine } from '../../src/features/builder/domain/draft';
import {
  anotherLine,
  customLine,
  parseLineNote,
  putLine,
  untouchedLine,
} from '../../src/features/builder/domain/lineEdits';
import { starterLines } from '../../src/features/builder/domain/presetLines';
import { insertRoom } from '../../src/features/builder/domain/roomEdits';
import { CATALOG, ROOM_PRESETS, type CatalogFeature } from '../../src/features/catalog';
import { createFeatureSearch } from '../../src/features/catalog/domain/featureSearch';
import {
  COMPANY,
  COMPANY_SETTINGS,
  companyFormOf,
  companyTable,
  DEFAULT_BRANDING,
  LOGOS,
  parseCurrencySymbol,
  requireProfile,
} from '../../src/features/company';
import type { Quote } from '../../src/features/quotes';
import { DATABASE } from '../../src/infrastructure/database/database';
import { PREFERENCES } from '../../src/infrastructure/preferences';
import type { Services } from '../../src/infrastructure/services';
import type { Job, JobLine, JobRoom } from './job';

/** The fields that the job sets, over a form's starting values. */
function filledIn<Form extends object>(form: Form, typed: Partial<Form>): Form {
  const entries = Object.entries(typed).filter(([, value]) => value !== undefined);
  return { ...form, ...Object.fromEntries(entries) };
}

/** Fills in Setup and Branding. A logo comes from the phone's photo picker. */
export async function enterCompany(services: Services, company: Job['company']): Promise<void> {
  const settings = services.resolve(COMPANY_SETTINGS);
  const logo = company.logo ? await services.resolve(LOGOS).pick() : null;
  const address = company.addressLines?.join('\n');
  await settings.saveDetails(filledIn(companyFormOf(null), { ...company, address, logo }));
  const choices = {
    hasSignatureBlock: company.signatureBlock,
    hasLogoBacking: company.logoBacking,
  };
  await settings.saveBranding(
    filledIn({ ...DEFAULT_BRANDING, depositRate: '' }, { ...company, ...choices }),
    logo,
  );
  if (company.currencySymbol !== undefined) {
    const currencySymbol = valueOrRefuse(parseCurrencySymbol(company.currencySymbol));
    await services.resolve(PREFERENCES).change({ currencySymbol });
  }
  const { nextQuoteSeq } = company;
  if (nextQuoteSeq) {
    await services.resolve(DATABASE).write(sql => sql.update(companyTable).set({ nextQuoteSeq }));
  }
}

function lineFor(
  typed: JobLine,
  lines: RoomLines,
  search: ReturnType<typeof createFeatureSearch>,
): DraftLine {
  const { find, name = '', unit = 'each', quantity = '1', unitPrice } = typed;
  const note = valueOrRefuse(parseLineNote(typed.note ?? ''));
  if (find === undefined) {
    return { ...customLine({ name, unit, quantity, unitPrice: unitPrice ?? '' }), note };
  }
  const [feature] = search(find, lines.room.roomType);
  if (!feature) {
    throw new Refusal(`No feature matches “${find}”.`);
  }
  const row = lines.line(feature.id) ? anotherLine(untouchedLine(feature)) : untouchedLine(feature);
  return filledIn(row, { quantity, unitPrice, note });
}

function fillRoom(lines: RoomLines, typed: JobRoom, catalog: CatalogFeature[]): void {
  const set = ROOM_PRESETS[typed.type].starterSets.find(({ name }) => name === typed.starter);
  if (typed.starter && !set) {
    throw new Refusal(`${typed.type} has no ${typed.starter} set.`);
  }
  if (set) {
    lines.change(room => starterLines(room, set, catalog).reduce(putLine, room));
  }
  const search = createFeatureSearch(catalog);
  for (const line of typed.lines ?? []) {
    lines.change(room => putLine(room, lineFor(line, lines, search)));
  }
}

/** Builds the job in the New Quote draft and saves it, through the calls that the screens make. */
export async function enterQuote(services: Services, job: Omit<Job, 'company'>): Promise<Quote> {
  const drafts = services.resolve(DRAFTS);
  const catalog = await services.resolve(CATALOG).list();
  const session = drafts.fresh;
  const { name: customerName, phone: customerPhone, email: customerEmail, ...rest } = job.customer;
  const { scope, taxRate, discountType, discountValue, priceDetail, depositPercent } = job;
  const customer = { customerName, customerPhone, customerEmail, ...rest };
  const review = {
    scope,
    taxRate,
    discountType,
    discountValue,
    priceDetail,
    depositRate: depositPercent,
  };
  session.change(draft => withFields(draft, filledIn(draft.fields, { ...customer, ...review })));
  for (const typed of job.rooms) {
    if (!(typed.type in ROOM_PRESETS)) {
      throw new Refusal(`There is no room preset named “${typed.type}”.`);
    }
    const room = { id: newId(), name: typed.name ?? typed.type, roomType: typed.type, lines: [] };
    session.change(draft => insertRoom(draft, room));
    fillRoom(new RoomLines(session, room.id), typed, catalog);
  }
  return drafts.save(session, requireProfile(await services.resolve(COMPANY).get()));
}
