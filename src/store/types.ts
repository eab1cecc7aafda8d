import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'es-toolkit';
import type { AppServices } from '../services/AppServices';
import type { MediaStoreWithMemory } from '../services/mediaStore/addMemoryFiles';
import type { Records } from './persistence/collections';
import type { SessionState } from './sessionSlice';

export interface RootState {
  records: Records;
  session: SessionState;
}

export interface RuntimeServices extends AppServices {
  mediaStore: MediaStoreWithMemory;
}

export interface ThunkContext {
  services: RuntimeServices;
  writeMutex: Mutex;
  runningJobIds: Set<string>;
  /** Aborted and replaced by Delete all local data, which stops every job and import. */
  abortController: AbortController;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
