import { useDeferredValue, useMemo, useState } from 'react';
import { useForm, useWatch, type PathValue } from 'react-hook-form';
import { rateFieldText } from '../../../domain/rate';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useService } from '../../../infrastructure/services';
import { useCatalog } from '../../catalog';
import {
  brandingFields,
  COMPANY_SETTINGS,
  useLogoImage,
  useProfile,
  type BrandingForm,
  type Logo,
} from '../../company';
import { exampleSource } from '../application/exampleSource';

type Values = BrandingForm & { logo: Logo | null };

export function useBrandingForm() {
  const profile = useProfile();
  const catalog = useCatalog();
  const settings = useService(COMPANY_SETTINGS);
  const { currencySymbol } = usePreferences();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<Values>({
    defaultValues: { ...profile, depositRate: rateFieldText(profile.depositRate) },
    mode: 'onTouched',
  });
  const values = useWatch({ control: form.control }) as Values;
  const shown = useDeferredValue(values);
  const logoImage = useLogoImage(values.logo);
  const example = useMemo(() => {
    // A field that cannot be read yet shows what is saved.
    const typed = {
      brandColor: brandingFields.brandColor(shown.brandColor).value ?? profile.brandColor,
      depositRate: brandingFields.depositRate(shown.depositRate).value ?? profile.depositRate,
      terms: brandingFields.terms(shown.terms).value ?? profile.terms,
    };
    return exampleSource({ ...profile, ...shown, ...typed }, currencySymbol, logoImage, catalog);
  }, [profile, shown, currencySymbol, logoImage, catalog]);
  const saving = useAction((chosen: Values) => settings.saveBranding(chosen, chosen.logo), {
    failure: 'Could not save the branding. Try again.',
    outdates: [cacheKeys.profile],
    onDone: () => setIsSaved(true),
  });
  return {
    example,
    values,
    bind: (name: keyof typeof brandingFields) => ({
      control: form.control,
      name,
      parse: brandingFields[name],
    }),
    setter:
      <Name extends keyof Values>(name: Name) =>
      (value: PathValue<Values, Name>) =>
        form.setValue(name, value, { shouldDirty: true }),
    hasChanges: form.formState.isDirty,
    isSaved,
    saving,
    save: form.handleSubmit(saving.run),
  };
}
