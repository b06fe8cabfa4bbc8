import { serviceToken } from '../../../infrastructure/services';
import type { CompanyProfile } from '../domain/profile';

export interface CompanyRepository {
  get(): Promise<CompanyProfile | null>;
  /** Never touches the next quote number. */
  save(profile: CompanyProfile): Promise<void>;
}

export const COMPANY = serviceToken<CompanyRepository>('company');

export interface PickedPhoto {
  path: string;
  width: number;
  height: number;
}

export interface PhotoLibrary {
  /** Gives a scaled-down temporary copy that has loaded as an image, or null on a cancel. */
  pick(): Promise<PickedPhoto | null>;
  removeTemporaryCopies(): Promise<void>;
}
