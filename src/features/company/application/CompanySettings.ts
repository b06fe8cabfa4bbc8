import { Refusal } from '../../../domain/Refusal';
import { quietly } from '../../../infrastructure/files/fileStore';
import type { PreferenceStore } from '../../../infrastructure/preferences';
import { serviceToken } from '../../../infrastructure/services';
import { DEFAULT_BRANDING, readBranding, type BrandingForm } from '../domain/branding';
import type { Letterhead, Logo } from '../domain/letterhead';
import { letterheadOf, readCompany, type CompanyForm } from '../domain/profile';
import type { CompanyRepository } from './ports';

export function requireProfile<Profile>(profile: Profile | null | undefined): Profile {
  if (!profile) {
    throw new Refusal('Set up your company first.');
  }
  return profile;
}

export class CompanySettings {
  constructor(
    private readonly company: CompanyRepository,
    private readonly preferences: PreferenceStore,
  ) {}

  async saveDetails(form: CompanyForm): Promise<void> {
    const details = readCompany(form);
    await this.company.save({ ...((await this.company.get()) ?? DEFAULT_BRANDING), ...details });
    // The flag only words the Setup screen; the profile row decides whether it opens.
    await quietly(this.preferences.change({ hasFinishedSetup: true }));
  }

  async saveBranding(form: BrandingForm, logo: Logo | null): Promise<void> {
    const branding = readBranding(form);
    await this.company.save({ ...requireProfile(await this.company.get()), ...branding, logo });
  }

  async currentLetterhead(): Promise<Letterhead> {
    const { currencySymbol } = await this.preferences.get();
    return letterheadOf(requireProfile(await this.company.get()), currencySymbol);
  }
}

export const COMPANY_SETTINGS = serviceToken<CompanySettings>('company settings');
