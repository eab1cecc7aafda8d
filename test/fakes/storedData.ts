import { keyBy } from 'es-toolkit';
import { DEFAULT_SETTINGS } from '../../src/domain/entities';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getReferencedPaths,
  SINGLETON_ID,
  type Records,
  type RecordTypes,
} from '../../src/store/persistence/collections';
import { formatRecordKey, serializeRecord } from '../../src/store/persistence/recordFormat';

export interface StoredData extends Partial<
  Pick<RecordTypes, 'bodyPhoto' | 'routinePlan' | 'catalog'>
> {
  analyses?: RecordTypes['analyses'][];
  results?: RecordTypes['results'][];
  closetItems?: RecordTypes['closetItems'][];
  jobs?: RecordTypes['jobs'][];
  tickMonths?: Records['tickMonths'];
  settings?: Partial<RecordTypes['settings']>;
}

const indexById = (list = []) => keyBy(list, record => record.id);
const indexSingleton = record => (record ? { [SINGLETON_ID]: record } : {});

/** Returns the entries and file paths of a phone that holds `data` and has finished onboarding. */
export function serializeStoredData(data: StoredData) {
  const records: Records = {
    analyses: indexById(data.analyses),
    results: indexById(data.results),
    closetItems: indexById(data.closetItems),
    jobs: indexById(data.jobs),
    tickMonths: data.tickMonths ?? {},
    bodyPhoto: indexSingleton(data.bodyPhoto),
    routinePlan: indexSingleton(data.routinePlan),
    catalog: indexSingleton(data.catalog),
    settings: indexSingleton({ ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...data.settings }),
  };
  const entries = COLLECTION_NAMES.flatMap(name =>
    Object.entries(records[name]).map(
      ([id, record]) =>
        [formatRecordKey(name, id), serializeRecord(COLLECTIONS[name].schema, record)] as const,
    ),
  );
  return { entries, paths: getReferencedPaths(records) };
}
