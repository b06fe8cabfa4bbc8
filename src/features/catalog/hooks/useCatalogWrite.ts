import { cacheKeys } from '../../../infrastructure/cache';
import { useAction, type Action } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import { CATALOG, type CatalogRepository } from '../application/ports';

export const CATALOG_FAILURE = 'Could not change the catalog. Try again.';

export function useCatalogWrite<Input = void>(
  write: (catalog: CatalogRepository, input: Input) => Promise<unknown>,
  onDone?: () => void,
): Action<Input> {
  const catalog = useService(CATALOG);
  return useAction((input: Input) => write(catalog, input), {
    failure: CATALOG_FAILURE,
    outdates: [cacheKeys.catalog],
    onDone,
  });
}
