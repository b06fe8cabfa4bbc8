import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useLaunchData } from '../../../infrastructure/hooks/useLaunchData';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useService } from '../../../infrastructure/services';
import { COMPANY_SETTINGS } from '../application/CompanySettings';
import type { Logo } from '../domain/letterhead';
import { companyFormOf, type CompanyForm } from '../domain/profile';
import { profileData } from './useProfile';

export function useCompanyForm() {
  const profile = useLaunchData(profileData);
  const { hasFinishedSetup } = usePreferences();
  const settings = useService(COMPANY_SETTINGS);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({ defaultValues: companyFormOf(profile), mode: 'onTouched' });
  const saving = useAction((values: CompanyForm) => settings.saveDetails(values), {
    failure: 'Could not save your company details. Try again.',
    outdates: [cacheKeys.profile],
    onDone: () => setIsSaved(true),
  });
  return {
    isFirstRun: profile === null,
    intro: hasFinishedSetup
      ? 'Your company details are missing. Enter them to go on quoting.'
      : 'Enter this once. It heads every quote that you send, and it stays on this phone.',
    control: form.control,
    logo: useWatch({ control: form.control, name: 'logo' }),
    setLogo: (logo: Logo | null) => form.setValue('logo', logo, { shouldDirty: true }),
    hasLogoBacking: profile?.hasLogoBacking ?? false,
    hasChanges: form.formState.isDirty,
    isSaved,
    saving,
    save: form.handleSubmit(saving.run),
  };
}
