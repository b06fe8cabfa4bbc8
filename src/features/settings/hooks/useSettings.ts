import { createContext, useContext, useState } from 'react';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useChangePreferences, usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation } from '../../../infrastructure/routes';
import { useService } from '../../../infrastructure/services';
import { useProfile } from '../../company';
import { DATA_WIPE } from '../application/DataWipe';

/** Starts the app again from its launch. */
export const Relaunch = createContext<() => void>(() => undefined);

export function useSettings() {
  const wipe = useService(DATA_WIPE);
  const [sheet, setSheet] = useState<'currency' | 'wipe'>();
  const closeSheet = (): void => setSheet(undefined);
  const changing = useChangePreferences(closeSheet);
  return {
    open: useAppNavigation().navigate,
    companyName: useProfile().name,
    preferences: usePreferences(),
    changing,
    changingSymbol: {
      ...changing,
      run: (currencySymbol: string) => changing.run({ currencySymbol }),
    },
    wiping: useAction(() => wipe.begin(), {
      failure: 'Could not delete the data. Nothing was changed.',
      onDone: useContext(Relaunch),
    }),
    sheet,
    setSheet,
    closeSheet,
  };
}
