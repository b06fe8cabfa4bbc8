import type { QueryClient } from '@tanstack/react-query';
import { DRAFTS } from '../features/builder';
import { catalogData, presetData } from '../features/catalog';
import { COMPANY, LOGOS, profileData } from '../features/company';
import { OUTBOX } from '../features/documents';
import { QUOTES } from '../features/quotes';
import { DATA_WIPE } from '../features/settings';
import { QUOTE_REMOVAL } from '../features/tracking';
import { quietly } from '../infrastructure/files/fileStore';
import { launchQuery, type LaunchData } from '../infrastructure/hooks/useLaunchData';
import { preferenceData } from '../infrastructure/hooks/usePreferences';
import type { Services } from '../infrastructure/services';

const LAUNCH_DATA: LaunchData<unknown>[] = [preferenceData, profileData, catalogData, presetData];

async function removeUnneededLogos(services: Services): Promise<void> {
  const needed = await services.resolve(QUOTES).sentLogoUris();
  const current = (await services.resolve(COMPANY).get())?.logo;
  await services.resolve(LOGOS).removeAllBut(current ? [...needed, current.uri] : needed);
}

/** All that must hold before the first screen. The first call opens and migrates the database. */
export async function launch(services: Services, cache: QueryClient): Promise<void> {
  await services.resolve(DATA_WIPE).finish();
  await services.resolve(DRAFTS).restore();
  for (const data of LAUNCH_DATA) {
    await cache.fetchQuery(launchQuery(data, services));
  }
  // Tidying runs now, when no form can be holding a logo that is picked but not yet saved.
  await Promise.all([
    quietly(services.resolve(QUOTE_REMOVAL).finish()),
    quietly(services.resolve(OUTBOX).clear()),
    quietly(removeUnneededLogos(services)),
  ]);
}
