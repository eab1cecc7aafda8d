import { createStore, del, entries, set } from 'idb-keyval';
import { createDataUri } from '../../src/services/mediaStore/addMemoryFiles';
import { createMediaId, type MediaStore } from '../../src/services/mediaStore/MediaStore';

const database = createStore('becoming', 'media');
/** Mirrors the database, because `getUri` is synchronous. The app calls `listIds` before it renders. */
let files = new Map<string, string>();

export const browserMediaStore: MediaStore = {
  async save(kind, base64Bytes) {
    const id = createMediaId(kind);
    await set(id, base64Bytes, database);
    files.set(id, base64Bytes);
    return id;
  },
  async read(id) {
    const base64Bytes = files.get(id);
    if (!base64Bytes) throw new Error(`No media file has id ${id}`);
    return base64Bytes;
  },
  async remove(id) {
    await del(id, database);
    files.delete(id);
  },
  async listIds() {
    files = new Map(await entries<string, string>(database));
    return [...files.keys()];
  },
  getUri: id => createDataUri(files.get(id) ?? ''),
};
