import { cacheKeys } from '../cache';
import { PREFERENCES, type Preferences } from '../preferences';
import { useService } from '../services';
import { useAction, type Action } from './useAction';
import { useLaunchData, type LaunchData } from './useLaunchData';

export const preferenceData: LaunchData<Preferences> = {
  key: cacheKeys.preferences,
  read: services => services.resolve(PREFERENCES).get(),
};

export function usePreferences(): Preferences {
  return useLaunchData(preferenceData);
}

export function useChangePreferences(onDone?: () => void): Action<Partial<Preferences>> {
  return useAction(useService(PREFERENCES).change, {
    failure: 'Could not save the setting. Try again.',
    outdates: [cacheKeys.preferences],
    onDone,
  });
}
