import sharp from 'sharp';
import { device } from '../../../../preview/standIns/device';
import { enterCompany, enterQuote } from '../../../../tools/sample/enterJob';
import { newId } from '../../../domain/newId';
import { withFields } from '../../../features/builder/domain/draft';
import { customLine, putLine, untouchedLine } from '../../../features/builder/domain/lineEdits';
import { editRoom, insertRoom } from '../../../features/builder/domain/roomEdits';
import { companyFormOf } from '../../../features/company';
import { appOn } from './phone';

export const EVERYTHING = { statuses: ['Accepted', 'Declined'], from: null, to: null };

export function drawnLogo(color) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="32">
    <rect width="48" height="32" fill="${color}"/>
    <path d="M27 3 15 18h8l-2 11 12-15h-8z" fill="#FACC15"/></svg>`;
  return sharp(Buffer.from(drawing)).png({ palette: true }).toBuffer();
}

export function offerPhoto(bytes) {
  device.host.pickPhoto = async () => ({ name: 'logo.png', bytes });
}

/** A new phone on which Setup is done. */
export async function setUpApp(company = {}) {
  const app = await appOn();
  if (company.logo) {
    offerPhoto(await drawnLogo(company.logo));
  }
  await enterCompany(app.services, { name: 'Sample Electric', licenseNumber: 'EC-1', ...company });
  return app;
}

export async function changeCompany(app, changes) {
  await app.settings.saveDetails({ ...companyFormOf(await app.company.get()), ...changes });
}

export async function replaceLogo(app, color) {
  offerPhoto(await drawnLogo(color));
  await changeCompany(app, { logo: await app.logos.pick() });
}

/** Saves a kitchen of 430.00, unless the job says otherwise. */
export function quoteFor(app, name, job = {}) {
  const lines = [
    { name: 'GFCI outlet', quantity: '4', unitPrice: '45' },
    { name: 'Dedicated circuit', unitPrice: '250' },
  ];
  const rooms = [{ type: 'Kitchen', lines }];
  return enterQuote(app.services, { rooms, ...job, customer: { name, ...job.customer } });
}

export function type(session, fields) {
  session.change(draft => withFields(draft, fields));
}

export function item(name, unitPrice = '10', quantity = '1') {
  return customLine({ name, unit: 'each', unitPrice, quantity });
}

export const featureOf = async (app, id) =>
  (await app.catalog.list()).find(feature => feature.id === id);

/** A catalog row with a quantity typed in. */
export async function featureLine(app, id, quantity = '1') {
  return { ...untouchedLine(await featureOf(app, id)), quantity };
}

export function addRoom(session, name, lines = []) {
  const room = { id: newId(), name, roomType: 'Custom' };
  const placed = lines.map((line, position) => ({ ...line, position }));
  session.change(draft => insertRoom(draft, { ...room, lines: placed }));
  return room.id;
}

export function addLine(session, line, roomId = session.draft.rooms[0].id) {
  session.change(draft => editRoom(draft, roomId, room => putLine(room, line)));
}

export async function save(app, session = app.drafts.fresh) {
  return app.drafts.save(session, await app.company.get());
}

export async function editQuote(app, id, fields) {
  const session = await app.drafts.edit(id);
  type(session, fields);
  return save(app, session);
}

/** Shares the quote, and answers yes if the app asks whether it went. */
export async function send(app, id) {
  await app.sender.send(id, 'share');
  await app.sender.confirm();
}
