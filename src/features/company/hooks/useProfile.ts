import { cacheKeys } from '../../../infrastructure/cache';
import { useLaunchData, type LaunchData } from '../../../infrastructure/hooks/useLaunchData';
import { requireProfile } from '../application/CompanySettings';
import { COMPANY } from '../application/ports';
import type { CompanyProfile } from '../domain/profile';

export const profileData: LaunchData<CompanyProfile | null> = {
  key: cacheKeys.profile,
  read: services => services.resolve(COMPANY).get(),
};

/** For the screens past Setup, which exist only while there is a profile. */
export function useProfile(): CompanyProfile {
  return requireProfile(useLaunchData(profileData));
}
