import { Platform } from 'react-native';
import { newPhone, startApp } from '../../../../preview/node/headless';
import { device, DOCUMENTS, exportDatabase } from '../../../../preview/standIns/device';
import { DRAFTS } from '../../../features/builder';
import { CATALOG, PRESETS } from '../../../features/catalog';
import { COMPANY, COMPANY_SETTINGS, LOGOS } from '../../../features/company';
import { PDFS, SENDER } from '../../../features/documents';
import { QUOTES } from '../../../features/quotes';
import { DATA_WIPE } from '../../../features/settings';
import { CSV_EXPORT, QUOTE_REMOVAL } from '../../../features/tracking';
import { PREFERENCES } from '../../../infrastructure/preferences';

export const PLATFORMS = ['ios', 'android'];

afterEach(() => {
  jest.restoreAllMocks();
  Platform.OS = 'ios';
});

/** Stops the clock at a local time such as "2027-03-10T09:00". */
export function setClock(localTime) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(localTime).getTime());
}

/** The "PDF" holds the HTML that it was printed from, so that a test can read it. */
export const printAsText = async html => ({ pdf: Buffer.from(html), pageCount: 1 });

async function openApp() {
  const services = await startApp();
  const tokens = {
    ...{ drafts: DRAFTS, quotes: QUOTES, catalog: CATALOG, presets: PRESETS, company: COMPANY },
    ...{ settings: COMPANY_SETTINGS, logos: LOGOS, pdfs: PDFS, sender: SENDER, wipe: DATA_WIPE },
    ...{ csv: CSV_EXPORT, removal: QUOTE_REMOVAL, preferences: PREFERENCES },
  };
  const parts = Object.entries(tokens).map(([name, token]) => [name, services.resolve(token)]);
  return { services, ...Object.fromEntries(parts) };
}

/** What would survive if the app were killed now. An open transaction is lost. */
export function storedNow() {
  try {
    device.database.run('ROLLBACK');
  } catch {
    // None was open.
  }
  const { files, settings } = device;
  return { database: exportDatabase(), files: new Map(files), settings: new Map(settings) };
}

/** A new phone, empty or with its own copy of what was stored. */
export function usingPhone(stored) {
  const copy = stored && {
    database: stored.database.slice(),
    files: new Map(stored.files),
    settings: new Map(stored.settings),
  };
  return newPhone({ print: printAsText }, copy);
}

export async function appOn(stored) {
  await usingPhone(stored);
  return openApp();
}

export async function restart() {
  await newPhone(device.host, storedNow());
  return openApp();
}

/** Every row of every table, read behind the app's back. */
export function allRows() {
  const rowsOf = query => device.database.exec(query)[0]?.values ?? [];
  const tables = rowsOf("select name from sqlite_master where type = 'table' order by name");
  return Object.fromEntries(tables.map(([name]) => [name, rowsOf(`select * from ${name}`)]));
}

export function filePaths(part = '') {
  return [...device.files.keys()].filter(path => device.files.get(path) && path.includes(part));
}

export const textOf = path => Buffer.from(device.files.get(path)).toString();

export const inDocuments = relative => `${DOCUMENTS}/${relative}`;

export async function callsDuring(work) {
  const calls = [];
  device.onCall = call => calls.push(call);
  await work();
  device.onCall = undefined;
  return calls;
}

/** Runs work while the native calls that `fails(index, call)` picks fail. Tells if it ended well. */
export async function succeedsDespite(fails, work) {
  let index = 0;
  device.onCall = call => {
    if (fails(index++, call)) {
      throw new Error('The disk is full.');
    }
  };
  const succeeded = await work().then(
    () => true,
    () => false,
  );
  device.onCall = undefined;
  return succeeded;
}
