import { ProblemError } from '../../../src/domain/problem';
import { correctItemCategory } from '../../../src/store/closetThunks';
import { resumeJobs, startJob } from '../../../src/store/jobs/jobRunner';
import { removeRecord } from '../../../src/store/persistence/recordThunks';
import { importUpload } from '../../../src/store/photoThunks';
import { delayNextCall, getStoredIds } from '../../fakes/createFakeServices';
import { createAnalysis, createUncheckedItem } from '../../fakes/records';
import {
  createStore,
  flushPromises,
  HAIR_GENERATION,
  openStore,
  runHairJob,
} from '../support/storeDriver';

function createPendingJob(ageHours) {
  return {
    id: '3f2b8a54-6c1d-4e0f-9a77-5b1c2d3e4f50',
    createdAt: new Date(Date.now() - ageHours * 3_600_000).toISOString(),
    status: 'pending',
    input: { ...HAIR_GENERATION, photo: { path: 'upload/selfie.jpg', aspectRatio: 0.75 } },
  };
}

test('a charged result survives a kill after any write, under one requestId', async () => {
  // The first two changes store the selfie and the job; the last of the seven removes the job.
  for (let changeCount = 2; changeCount <= 7; changeCount += 1) {
    const { services, store } = await createStore();
    services.faults.remainingChangeCount = changeCount;
    await runHairJob(store);
    services.faults.remainingChangeCount = Infinity;

    await (await openStore(services)).dispatch(resumeJobs());

    const requestIds = new Set(
      services.api.generateImage.mock.calls.map(([request]) => request.requestId),
    );
    expect(requestIds.size).toBe(1);
    expect(getStoredIds(services, 'results')).toEqual([...requestIds]);
    expect(getStoredIds(services, 'jobs')).toEqual([]);
  }
});

test('a resumed job removes its selfie when it settles', async () => {
  const { services, store } = await createStore({ jobs: [createPendingJob(23)] });
  await store.dispatch(resumeJobs());
  expect(getStoredIds(services, 'results')).toHaveLength(1);
  expect(services.files.has('upload/selfie.jpg')).toBe(false);
});

test('a job older than a day is removed with its selfie and is not sent', async () => {
  const { services, store } = await createStore({ jobs: [createPendingJob(25)] });
  await store.dispatch(resumeJobs());
  expect(services.api.generateImage).not.toHaveBeenCalled();
  expect([...getStoredIds(services, 'jobs'), ...services.files]).toEqual([]);
});

test('resuming twice sends a job once', async () => {
  const { services, store } = await createStore({ jobs: [createPendingJob(1)] });
  await Promise.all([store.dispatch(resumeJobs()), store.dispatch(resumeJobs())]);
  expect(services.api.generateImage).toHaveBeenCalledTimes(1);
});

test('a double tap sends one request', async () => {
  const { services, store } = await createStore();
  await store.dispatch(importUpload('selfie', 'selfie.jpg'));
  await Promise.all([runHairJob(store), runHairJob(store)]);
  expect(services.api.generateImage).toHaveBeenCalledTimes(1);
});

test('starting the same input after a timeout repeats the request exactly', async () => {
  const { services, store } = await createStore();
  services.api.generateImage.mockRejectedValueOnce(new ProblemError('timeout'));

  await runHairJob(store);
  await runHairJob(store);

  const [[firstRequest], [secondRequest]] = services.api.generateImage.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
});

test('starting the same input after a passed result uses a new requestId', async () => {
  const { services, store } = await createStore();
  await runHairJob(store);
  await runHairJob(store);
  expect(getStoredIds(services, 'results')).toHaveLength(2);
});

test.each(['no_face', 'rate_limited'])(
  'a job that is refused with %s is not kept for a retry',
  async code => {
    const { services, store } = await createStore();
    services.api.generateImage.mockRejectedValueOnce(new ProblemError(code));
    expect(await runHairJob(store)).toMatchObject({ status: 'failed', problem: { code } });
    expect(getStoredIds(services, 'jobs')).toEqual([]);
  },
);

test('a result that cannot be written is held in memory, outside the Redux state', async () => {
  const { services, store } = await createStore();
  services.faults.remainingChangeCount = 2;

  expect(await runHairJob(store)).toMatchObject({ status: 'passed', isSaved: false });

  expect(Object.keys(store.getState().session.unsavedResults)).toHaveLength(1);
  expect(JSON.stringify(store.getState())).not.toContain('generated hair');
});

describe('during a wardrobe check', () => {
  async function getItemAfterCheck(concurrentAction) {
    const { services, store } = await createStore({
      analyses: [createAnalysis()],
      closetItems: [createUncheckedItem('coat')],
    });
    const releaseCall = delayNextCall(services.api.analyzeGarment);
    const check = store.dispatch(startJob({ kind: 'wardrobeCheck', itemId: 'coat' }));
    await flushPromises();
    await store.dispatch(concurrentAction);
    releaseCall();
    await check;
    return store.getState().records.closetItems.coat;
  }

  test('a deleted item stays deleted', async () => {
    expect(await getItemAfterCheck(removeRecord('closetItems', 'coat'))).toBeUndefined();
  });

  test('a corrected category is not overwritten', async () => {
    expect(await getItemAfterCheck(correctItemCategory('coat', 'outerwear'))).toMatchObject({
      category: 'outerwear',
      checkedAgainstAnalysisId: null,
    });
  });
});
