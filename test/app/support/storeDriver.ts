import { addMemoryFiles } from '../../../src/services/mediaStore/addMemoryFiles';
import { startJob } from '../../../src/store/jobs/jobRunner';
import { loadStore, type AppStore } from '../../../src/store/loadStore';
import { importUpload } from '../../../src/store/photoThunks';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import type { StoredData } from '../../fakes/storedData';

export const HAIR_GENERATION = {
  kind: 'hair',
  title: 'French Bob',
  sourceAnalysisId: null,
  params: { cutId: 'french-bob', colorId: null, keepCut: false },
} as const;

/** Loads a store from what `services` has stored, as a launch of the app does. */
export async function openStore(services: FakeServices) {
  const { store } = await loadStore({
    ...services,
    mediaStore: addMemoryFiles(services.mediaStore),
  });
  return store;
}

export async function createStore(data: StoredData = {}) {
  const services = createFakeServices({ data });
  return { services, store: await openStore(services) };
}

export async function runHairJob(store: AppStore) {
  const photo =
    store.getState().session.uploads.selfie ??
    (await store.dispatch(importUpload('selfie', 'selfie.jpg')));
  return store.dispatch(startJob({ ...HAIR_GENERATION, photo }));
}

export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}
