import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import type { Catalog } from '../../contract/catalog';
import { SINGLETON_ID } from '../store/persistence/collections';
import { updateRecord } from '../store/persistence/recordThunks';
import { selectCatalog, selectIsOnline } from '../store/selectors';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

const STALE_TIME_MS = 60 * 60_000;

/** Starts from the stored catalog, so that it works offline, and stores each new one. */
export function useCatalogQuery(): UseQueryResult<Catalog> {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const storedCatalog = useAppSelector(selectCatalog);
  return useQuery({
    queryKey: ['catalog'],
    async queryFn() {
      const catalog = await api.getCatalog();
      await Promise.allSettled([
        dispatch(
          updateRecord('catalog', SINGLETON_ID, stored =>
            isEqual(stored, catalog) ? undefined : catalog,
          ),
        ),
      ]);
      return catalog;
    },
    enabled: useAppSelector(selectIsOnline),
    initialData: storedCatalog,
    initialDataUpdatedAt: 0,
    staleTime: storedCatalog ? STALE_TIME_MS : 0,
  });
}
