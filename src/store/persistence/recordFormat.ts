import { attempt } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import { COLLECTION_NAMES, type CollectionName } from './collections';

const SCHEMA_VERSION = 1;

/** Separates our keys from those of Firebase Authentication, which shares the store. */
export const KEY_PREFIX = 'becoming/';

const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

export function formatRecordKey(collection: CollectionName, id: string): string {
  return `${KEY_PREFIX}${collection}/${id}`;
}

export function parseRecordKey(key: string): { collection: CollectionName; id: string } | null {
  const [name, id] = key.slice(KEY_PREFIX.length).split('/');
  const collection = COLLECTION_NAMES.find(collectionName => collectionName === name);
  return collection && id ? { collection, id } : null;
}

/** Throws if `record` does not match `schema`, so that nothing unreadable is ever written. */
export function serializeRecord<StoredRecord>(
  schema: ZodType<StoredRecord>,
  record: StoredRecord,
): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data: schema.parse(record) });
}

/** Returns null if `value` is malformed, invalid or of an unknown version. */
export function parseRecord<StoredRecord>(
  schema: ZodType<StoredRecord>,
  value: string,
): StoredRecord | null {
  const [, record] = attempt(() => schema.parse(envelopeSchema.parse(JSON.parse(value)).data));
  return record;
}
