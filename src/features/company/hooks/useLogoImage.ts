import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../../../infrastructure/cache';
import { useService } from '../../../infrastructure/services';
import { LOGOS } from '../application/Logos';
import type { Logo } from '../domain/letterhead';

/** The logo as a data URI, once it has been read. */
export function useLogoImage(logo: Logo | null): string | null {
  const logos = useService(LOGOS);
  const query = useQuery({
    queryKey: cacheKeys.logo(logo?.uri),
    queryFn: () => logos.dataUri(logo),
  });
  return query.data ?? null;
}
