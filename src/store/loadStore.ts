import {
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import { Mutex } from 'es-toolkit';
import { loadRecords } from './persistence/loadRecords';
import { recordsSlice } from './recordsSlice';
import { sessionSlice } from './sessionSlice';
import type { RootState, RuntimeServices, ThunkContext } from './types';

type ListenerDispatch = (action: { type: 'listenerMiddleware/add' }) => UnsubscribeListener;
export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export interface LoadedStore {
  store: AppStore;
  quarantinedCount: number;
}

/** Creates the store from the stored records. Files are cleaned up only if loading succeeds. */
export async function loadStore(services: RuntimeServices): Promise<LoadedStore> {
  const { keyValueStore, mediaStore, temporaryFiles } = services;
  const { records, quarantinedCount, orphanedPaths } = await loadRecords(keyValueStore, mediaStore);
  await Promise.allSettled([
    ...orphanedPaths.map(path => mediaStore.remove(path)),
    temporaryFiles.removeAll(),
  ]);

  // Immer would otherwise deep-freeze the whole history during the first action.
  Object.values(records).forEach(Object.freeze);

  const extraArgument: ThunkContext = {
    services,
    writeMutex: new Mutex(),
    runningJobIds: new Set(),
    abortController: new AbortController(),
  };
  const store = configureStore({
    reducer: { records: recordsSlice.reducer, session: sessionSlice.reducer },
    preloadedState: { records },
    // Both development checks walk the whole history on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
  return { store, quarantinedCount };
}
