import type { KeyValueStore } from '../../src/services/keyValueStore/KeyValueStore';
import { createMediaId, type MediaStore } from '../../src/services/mediaStore/MediaStore';
import { serializeStoredData, type StoredData } from './storedData';

/** An in-memory KeyValueStore and MediaStore that share one set of injected faults. */
export function createFakeStorage(data?: StoredData) {
  const stored = data ? serializeStoredData(data) : { entries: [], paths: [] };
  const entries = new Map<string, string>(stored.entries);
  const files = new Map<string, string>(stored.paths.map(path => [path, `bytes of ${path}`]));
  const faults = {
    /** Writes fail and removals succeed. */
    isDiskFull: false,
    /** The number of changes that succeed before the process counts as killed. */
    remainingChangeCount: Infinity,
  };

  function countChange() {
    faults.remainingChangeCount -= 1;
    if (faults.remainingChangeCount < 0) throw new Error('The process was killed');
  }

  function countWrite() {
    countChange();
    if (faults.isDiskFull) throw new Error('ENOSPC');
  }

  const keyValueStore = {
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    multiGet: jest.fn(async keys => keys.map(key => [key, entries.get(key) ?? null])),
    setItem: jest.fn(async (key, value) => {
      countWrite();
      entries.set(key, value);
    }),
    async multiRemove(keys) {
      countChange();
      keys.forEach(key => entries.delete(key));
    },
  } satisfies KeyValueStore;

  const mediaStore: MediaStore = {
    async save(kind, base64Bytes) {
      countWrite();
      const id = createMediaId(kind);
      files.set(id, base64Bytes);
      return id;
    },
    read: async id => files.get(id) ?? Promise.reject(new Error(`ENOENT: ${id}`)),
    async remove(id) {
      countChange();
      files.delete(id);
    },
    listIds: async () => [...files.keys()],
    getUri: id => id,
  };

  return { keyValueStore, mediaStore, entries, files, faults };
}
