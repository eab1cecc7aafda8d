import { nanoid } from '@reduxjs/toolkit';
import type { MediaStore } from './MediaStore';

export interface MediaStoreWithMemory extends MediaStore {
  /** Keeps an image that could not be written. The id works with `read` and `getUri` until restart. */
  holdInMemory(base64Bytes: string): string;
}

export function createDataUri(base64Bytes: string): string {
  return `data:image/jpeg;base64,${base64Bytes}`;
}

export function addMemoryFiles(mediaStore: MediaStore): MediaStoreWithMemory {
  const memoryFiles = new Map<string, string>();
  return {
    holdInMemory(base64Bytes) {
      const id = `memory/${nanoid()}`;
      memoryFiles.set(id, base64Bytes);
      return id;
    },
    save: (kind, base64Bytes) => mediaStore.save(kind, base64Bytes),
    read: async id => memoryFiles.get(id) ?? mediaStore.read(id),
    remove: async id => (memoryFiles.delete(id) ? undefined : mediaStore.remove(id)),
    listIds: async () => [...memoryFiles.keys(), ...(await mediaStore.listIds())],
    getUri(id) {
      const base64Bytes = memoryFiles.get(id);
      return base64Bytes ? createDataUri(base64Bytes) : mediaStore.getUri(id);
    },
  };
}
