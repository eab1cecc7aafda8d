import { difference, partition } from 'es-toolkit';
import type { KeyValueStore } from '../../services/keyValueStore/KeyValueStore';
import type { MediaStore } from '../../services/mediaStore/MediaStore';
import {
  COLLECTIONS,
  createEmptyRecords,
  getReferencedPaths,
  type CollectionName,
  type Records,
  type RecordTypes,
} from './collections';
import {
  getQuarantinedPaths,
  QUARANTINE_KEY_PREFIX,
  quarantineEntry,
  type StoredEntry,
} from './quarantine';
import { KEY_PREFIX, parseRecord, parseRecordKey } from './recordFormat';

export interface LoadedRecords {
  records: Records;
  /** The number of records that this load moved to quarantine. */
  quarantinedCount: number;
  /** Files that no record, job or quarantine entry owns. */
  orphanedPaths: string[];
}

export async function getStoredKeys(keyValueStore: KeyValueStore): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

async function readEntries(keyValueStore: KeyValueStore): Promise<StoredEntry[]> {
  const pairs = await keyValueStore.multiGet(await getStoredKeys(keyValueStore));
  return pairs.map(([key, value]) => ({ key, value: value ?? '' }));
}

function addRecord<Name extends CollectionName>(
  records: Records,
  { collection, id }: { collection: Name; id: string },
  value: string,
): boolean {
  const record = parseRecord(COLLECTIONS[collection].schema, value);
  if (record) {
    const recordsById: Record<string, RecordTypes[Name]> = records[collection];
    recordsById[id] = record;
  }
  return record !== null;
}

/** Reads every record and quarantines the unreadable ones. Rejects if the store itself fails. */
export async function loadRecords(
  keyValueStore: KeyValueStore,
  mediaStore: MediaStore,
): Promise<LoadedRecords> {
  const [entries, paths] = await Promise.all([readEntries(keyValueStore), mediaStore.listIds()]);
  const [quarantineEntries, recordEntries] = partition(entries, ({ key }) =>
    key.startsWith(QUARANTINE_KEY_PREFIX),
  );

  const records = createEmptyRecords();
  const unreadableEntries: StoredEntry[] = [];
  for (const entry of recordEntries) {
    const recordKey = parseRecordKey(entry.key);
    if (!recordKey || !addRecord(records, recordKey, entry.value)) {
      unreadableEntries.push(entry);
    }
  }

  const unownedPaths = difference(paths, getReferencedPaths(records));
  const keptPaths = quarantineEntries.flatMap(entry => getQuarantinedPaths(entry, unownedPaths));
  for (const entry of unreadableEntries) {
    keptPaths.push(...(await quarantineEntry(keyValueStore, entry, unownedPaths)));
  }
  return {
    records,
    quarantinedCount: unreadableEntries.length,
    orphanedPaths: difference(unownedPaths, keptPaths),
  };
}
