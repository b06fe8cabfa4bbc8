import { DRAFTS, OpenDrafts, sqliteDraftStorage } from '../features/builder';
import { CATALOG, PRESETS, sqliteCatalog, sqlitePresets } from '../features/catalog';
import {
  COMPANY,
  COMPANY_SETTINGS,
  CompanySettings,
  devicePhotos,
  Logos,
  LOGOS,
  sqliteCompany,
} from '../features/company';
import {
  devicePrinter,
  deviceSharing,
  Outbox,
  OUTBOX,
  PDFS,
  QuotePdfs,
  QuoteSender,
  SENDER,
} from '../features/documents';
import { QUOTES, sqliteQuotes } from '../features/quotes';
import { DATA_WIPE, DataWipe, sqliteWipe } from '../features/settings';
import {
  CSV_EXPORT,
  CsvExport,
  QUOTE_REMOVAL,
  QuoteRemoval,
  sqliteDeletedQuotes,
} from '../features/tracking';
import { createDatabase, DATABASE } from '../infrastructure/database/database';
import { createDeviceFiles } from '../infrastructure/files/deviceFiles';
import { FILES } from '../infrastructure/files/fileStore';
import { createPreferenceStore, PREFERENCES } from '../infrastructure/preferences';
import { emptyServices, type Services } from '../infrastructure/services';

/** The one place where ports meet their adapters. Nothing here touches the disk yet. */
export function wireServices(): Services {
  const database = createDatabase();
  const files = createDeviceFiles();
  const preferences = createPreferenceStore();
  const company = sqliteCompany(database);
  const quotes = sqliteQuotes(database);
  const settings = new CompanySettings(company, preferences);
  const logos = new Logos(devicePhotos(files), files);
  const drafts = new OpenDrafts(sqliteDraftStorage(database), quotes);
  const outbox = new Outbox(files);
  const pdfs = new QuotePdfs(quotes, settings, logos, devicePrinter(files), files);
  const csv = new CsvExport(quotes, files, outbox, deviceSharing);
  const removal = new QuoteRemoval(sqliteDeletedQuotes(database), drafts, pdfs, outbox);
  const wipe = new DataWipe(sqliteWipe(database), drafts, [
    () => pdfs.removeFiles(),
    () => csv.removeFiles(),
    () => outbox.clear(),
    () => logos.removeAllBut([]),
    () => preferences.clear(),
  ]);
  return emptyServices()
    .register(DATABASE, { useValue: database })
    .register(FILES, { useValue: files })
    .register(PREFERENCES, { useValue: preferences })
    .register(COMPANY, { useValue: company })
    .register(COMPANY_SETTINGS, { useValue: settings })
    .register(LOGOS, { useValue: logos })
    .register(CATALOG, { useValue: sqliteCatalog(database) })
    .register(PRESETS, { useValue: sqlitePresets(database) })
    .register(QUOTES, { useValue: quotes })
    .register(DRAFTS, { useValue: drafts })
    .register(OUTBOX, { useValue: outbox })
    .register(PDFS, { useValue: pdfs })
    .register(SENDER, { useValue: new QuoteSender(quotes, pdfs, outbox, deviceSharing) })
    .register(CSV_EXPORT, { useValue: csv })
    .register(QUOTE_REMOVAL, { useValue: removal })
    .register(DATA_WIPE, { useValue: wipe });
}
