import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { KeyValueStore } from '../../services/keyValueStore/KeyValueStore';
import { hasMediaKind } from '../../services/mediaStore/MediaStore';
import { COLLECTIONS } from './collections';
import { KEY_PREFIX, parseRecord, parseRecordKey, serializeRecord } from './recordFormat';

export const QUARANTINE_KEY_PREFIX = `${KEY_PREFIX}quarantine/`;

const quarantineSchema = z.object({
  key: z.string(),
  value: z.string(),
  paths: z.array(z.string()),
});

export interface StoredEntry {
  key: string;
  value: string;
}

/** A damaged value may no longer name its files, so every unowned file of its kind counts as its own. */
function getPossiblePaths({ key }: StoredEntry, unownedPaths: string[]): string[] {
  const collection = parseRecordKey(key)?.collection;
  if (!collection) {
    return unownedPaths;
  }
  const kind = COLLECTIONS[collection].media?.kind;
  return kind ? unownedPaths.filter(path => hasMediaKind(path, kind)) : [];
}

/** Moves an unreadable entry to a key that nothing overwrites. Returns the files to keep with it. */
export async function quarantineEntry(
  keyValueStore: KeyValueStore,
  entry: StoredEntry,
  unownedPaths: string[],
): Promise<string[]> {
  const paths = getPossiblePaths(entry, unownedPaths);
  await keyValueStore.setItem(
    `${QUARANTINE_KEY_PREFIX}${nanoid()}`,
    serializeRecord(quarantineSchema, { ...entry, paths }),
  );
  await keyValueStore.multiRemove([entry.key]);
  return paths;
}

/** Returns the files kept with an earlier quarantine entry; all unowned files if it is unreadable. */
export function getQuarantinedPaths({ value }: StoredEntry, unownedPaths: string[]): string[] {
  return parseRecord(quarantineSchema, value)?.paths ?? unownedPaths;
}
