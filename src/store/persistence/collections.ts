import type { z, ZodType } from 'zod';
import { catalogSchema } from '../../../contract/catalog';
import {
  analysisSchema,
  bodyPhotoSchema,
  closetItemSchema,
  generatedResultSchema,
  routinePlanSchema,
  settingsSchema,
  tickMonthSchema,
} from '../../domain/entities';
import { getJobPaths, jobSchema } from '../../domain/job';
import type { MediaKind } from '../../services/mediaStore/MediaStore';

/** The id of the only record in `bodyPhoto`, `routinePlan`, `settings` and `catalog`. */
export const SINGLETON_ID = 'current';

interface CollectionDefinition<StoredRecord> {
  schema: ZodType<StoredRecord>;
  /** The kind of file that the collection creates, and the files that a record keeps alive. */
  media?: { kind: MediaKind; getPaths(record: StoredRecord): string[] };
}

function defineCollection<StoredRecord>(
  schema: ZodType<StoredRecord>,
  media?: CollectionDefinition<StoredRecord>['media'],
): CollectionDefinition<StoredRecord> {
  return { schema, media };
}

const definitions = {
  analyses: defineCollection(analysisSchema, {
    kind: 'analysis',
    getPaths: ({ thumbnailPath }) => (thumbnailPath ? [thumbnailPath] : []),
  }),
  results: defineCollection(generatedResultSchema, {
    kind: 'result',
    getPaths: result => [result.imagePath, result.thumbnailPath, result.sourceThumbnailPath],
  }),
  closetItems: defineCollection(closetItemSchema, {
    kind: 'closet',
    getPaths: item => [item.imagePath, item.thumbnailPath],
  }),
  bodyPhoto: defineCollection(bodyPhotoSchema, { kind: 'body', getPaths: photo => [photo.path] }),
  jobs: defineCollection(jobSchema, { kind: 'upload', getPaths: getJobPaths }),
  routinePlan: defineCollection(routinePlanSchema),
  tickMonths: defineCollection(tickMonthSchema),
  settings: defineCollection(settingsSchema),
  catalog: defineCollection(catalogSchema),
};

export type CollectionName = keyof typeof definitions;
export type RecordTypes = {
  [Name in CollectionName]: z.infer<(typeof definitions)[Name]['schema']>;
};
export type Records = { [Name in CollectionName]: Record<string, RecordTypes[Name]> };

export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]> } =
  definitions;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function createEmptyRecords(): Records {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}])) as Records;
}

export function getRecordPaths<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
): string[] {
  return COLLECTIONS[collection].media?.getPaths(record) ?? [];
}

export function getReferencedPaths(records: Records): string[] {
  return COLLECTION_NAMES.flatMap(name =>
    Object.values(records[name]).flatMap(record => getRecordPaths(name, record)),
  );
}
