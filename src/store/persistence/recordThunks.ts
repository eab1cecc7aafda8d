import { difference } from 'es-toolkit';
import { rethrowAs } from '../../domain/problem';
import type { MediaKind } from '../../services/mediaStore/MediaStore';
import { recordRemoved, recordSaved } from '../recordsSlice';
import type { AppThunk, RootState } from '../types';
import {
  COLLECTIONS,
  getRecordPaths,
  getReferencedPaths,
  type CollectionName,
  type RecordTypes,
} from './collections';
import { formatRecordKey, serializeRecord } from './recordFormat';

export type SaveFile = (kind: MediaKind, base64Bytes: string) => Promise<string>;

function getRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string,
): RecordTypes[Name] | undefined {
  return state.records[collection][id];
}

/** Runs `write` after all earlier writes have finished. */
export function runExclusively<Result>(write: () => Promise<Result>): AppThunk<Result> {
  return async (_dispatch, _getState, { writeMutex }) => {
    await writeMutex.acquire();
    try {
      return await write();
    } finally {
      writeMutex.release();
    }
  };
}

/** Removes those of `paths` that nothing refers to. The next launch retries any that fail. */
export function releaseFiles(paths: string[]): AppThunk {
  return async (_dispatch, getState, { services }) => {
    if (paths.length === 0) return;
    const { records, session } = getState();
    const sessionPaths = Object.values(session.uploads).map(photo => photo.path);
    const unusedPaths = difference(paths, [...getReferencedPaths(records), ...sessionPaths]);
    await Promise.allSettled(unusedPaths.map(path => services.mediaStore.remove(path)));
  };
}

/**
 * Writes the record that `update` returns, if any. The state changes only after the write has
 * succeeded, so a screen never shows something that a restart would lose.
 */
export function updateRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  update: (previous: RecordTypes[Name] | undefined) => RecordTypes[Name] | undefined,
): AppThunk {
  return (dispatch, getState, { services }) =>
    dispatch(
      runExclusively(async () => {
        const previous = getRecord(getState(), collection, id);
        const record = update(previous);
        if (!record) return;
        const value = serializeRecord(COLLECTIONS[collection].schema, record);
        await services.keyValueStore
          .setItem(formatRecordKey(collection, id), value)
          .catch(rethrowAs('storage_failed'));
        dispatch(recordSaved({ collection, id, record }));
        const previousPaths = previous ? getRecordPaths(collection, previous) : [];
        await dispatch(releaseFiles(difference(previousPaths, getRecordPaths(collection, record))));
      }),
    );
}

/**
 * Saves a record's files, then the record, so that no record exists without its images. The files
 * are removed again if the write fails or `signal` is aborted.
 */
export function createRecordWithFiles<Name extends CollectionName>(
  collection: Name,
  id: string,
  signal: AbortSignal,
  buildRecord: (saveFile: SaveFile) => Promise<RecordTypes[Name]>,
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const savedPaths: string[] = [];
    try {
      const record = await buildRecord(async (kind, base64Bytes) => {
        const path = await services.mediaStore
          .save(kind, base64Bytes)
          .catch(rethrowAs('storage_failed'));
        savedPaths.push(path);
        return path;
      });
      await dispatch(updateRecord(collection, id, () => (signal.aborted ? undefined : record)));
    } finally {
      await dispatch(releaseFiles(savedPaths));
    }
  };
}

/** Removes a record, then its files. */
export function removeRecord(collection: CollectionName, id: string): AppThunk {
  return (dispatch, getState, { services }) =>
    dispatch(
      runExclusively(async () => {
        const record = getRecord(getState(), collection, id);
        if (!record) return;
        await services.keyValueStore
          .multiRemove([formatRecordKey(collection, id)])
          .catch(rethrowAs('storage_failed'));
        dispatch(recordRemoved({ collection, id }));
        await dispatch(releaseFiles(getRecordPaths(collection, record)));
      }),
    );
}
