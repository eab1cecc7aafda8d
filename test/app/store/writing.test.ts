import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { addCalendarDays } from '../../../src/domain/calendarDate';
import { getVisibleSteps } from '../../../src/domain/routine/schedule';
import { addClosetItem, addClosetItems } from '../../../src/store/closetThunks';
import { startJob } from '../../../src/store/jobs/jobRunner';
import { getReferencedPaths } from '../../../src/store/persistence/collections';
import { removeRecord } from '../../../src/store/persistence/recordThunks';
import { importBodyPhoto, importUpload } from '../../../src/store/photoThunks';
import { toggleRoutineStep } from '../../../src/store/routineThunks';
import { selectRoutineDay, selectStreak } from '../../../src/store/selectors';
import { deleteAllData, updateSettings } from '../../../src/store/settingsThunks';
import { delayNextCall } from '../../fakes/createFakeServices';
import {
  BODY_PHOTO,
  createAnalysis,
  createClosetItem,
  createFullData,
  createResult,
  createRoutinePlan,
  createTickMonths,
  getDateFromToday,
} from '../../fakes/records';
import { createStore, flushPromises, openStore, runHairJob } from '../support/storeDriver';

const PLAN = createRoutinePlan('2027-01-27');
const DATA = {
  analyses: [createAnalysis()],
  results: [createResult()],
  closetItems: [createClosetItem('shirt')],
  bodyPhoto: BODY_PHOTO,
  routinePlan: PLAN,
};

const WRITING_OPERATIONS = Object.entries({
  'a scan': async store =>
    store.dispatch(
      startJob({
        kind: 'analysis',
        photo: await store.dispatch(importUpload('selfie', 'selfie.jpg')),
      }),
    ),
  'a haircut': runHairJob,
  'adding a closet item': store => store.dispatch(addClosetItem('coat.jpg')),
  'replacing the body photo': store => store.dispatch(importBodyPhoto('body.jpg')),
  'a tick': store => store.dispatch(toggleRoutineStep('sunscreen', PLAN.startDate)),
});

test.each([
  ...WRITING_OPERATIONS,
  ['deleting a result', store => store.dispatch(removeRecord('results', 'result-1'))],
])(
  'a kill at any point of %s leaves each record with its files and loses no other record',
  async (_name, runOperation) => {
    let wasKilled = true;
    for (let changeCount = 0; wasKilled; changeCount += 1) {
      const { services, store } = await createStore(DATA);
      services.faults.remainingChangeCount = changeCount;
      await Promise.allSettled([runOperation(store)]);
      wasKilled = services.faults.remainingChangeCount < 0;
      services.faults.remainingChangeCount = Infinity;

      const { records } = (await openStore(services)).getState();

      expect(new Set(services.files.keys())).toEqual(new Set(getReferencedPaths(records)));
      expect(records).toMatchObject({
        analyses: { 'analysis-1': DATA.analyses[0] },
        closetItems: { shirt: DATA.closetItems[0] },
        bodyPhoto: { current: {} },
      });
    }
  },
);

test.each(WRITING_OPERATIONS)(
  '%s on a full disk is refused and changes nothing',
  async (_name, runOperation) => {
    const { services, store } = await createStore(DATA);
    const getSnapshot = () => [
      store.getState().records,
      [...services.entries],
      [...services.files],
    ];
    const expected = getSnapshot();
    services.faults.isDiskFull = true;

    await expect(runOperation(store)).rejects.toThrow('storage_failed');

    expect(getSnapshot()).toEqual(expected);
  },
);

test('an invalid record is never written', async () => {
  const { services, store } = await createStore();
  await expect(store.dispatch(updateSettings({ reminderTime: '25:61' }))).rejects.toThrow(
    'reminderTime',
  );
  expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
});

test('a new selfie removes the previous one and its temporary copy', async () => {
  const { services, store } = await createStore();
  await store.dispatch(importUpload('selfie', 'first.jpg'));

  const { path } = await store.dispatch(importUpload('selfie', 'second.jpg'));

  expect([...services.files.keys()]).toEqual([path]);
  expect(services.temporaryFiles.remove.mock.calls).toEqual([['first.jpg'], ['second.jpg']]);
});

describe('ticks', () => {
  test('simultaneous ticks are all stored', async () => {
    const { services, store } = await createStore(DATA);

    await Promise.all(
      getVisibleSteps(PLAN, PLAN.startDate).map(step =>
        store.dispatch(toggleRoutineStep(step.id, PLAN.startDate)),
      ),
    );

    expect(
      selectRoutineDay((await openStore(services)).getState(), PLAN.startDate).isComplete,
    ).toBe(true);
  });

  test('after any unticking and reticking across a new week and month, the streak counts the complete days', async () => {
    const dates = Array.from({ length: 10 }, (_, index) => addCalendarDays(PLAN.startDate, index));
    const ticks = dates.flatMap(date =>
      getVisibleSteps(PLAN, date).map(step => ({ date, stepId: step.id })),
    );
    const property = fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...ticks), fc.integer({ min: 1, max: 2 }))),
      async edits => {
        const { store } = await createStore({
          routinePlan: PLAN,
          tickMonths: createTickMonths(PLAN, dates),
        });
        const missingTicks = new Set();
        for (const tick of edits.flatMap(([editedTick, toggleCount]) =>
          Array(toggleCount).fill(editedTick),
        )) {
          await store.dispatch(toggleRoutineStep(tick.stepId, tick.date));
          if (!missingTicks.delete(tick)) missingTicks.add(tick);
        }

        const completions = dates.map(date => ![...missingTicks].some(tick => tick.date === date));
        const countedCompletions = completions.at(-1) ? completions : completions.slice(0, -1);
        expect(selectStreak(store.getState(), dates.at(-1)).current).toBe(
          countedCompletions.length - 1 - countedCompletions.lastIndexOf(false),
        );
      },
    );
    await fc.assert(property, { seed: 20270107 });
  });
});

describe('with 200 closet items, 2,000 history entries and three years of ticks', () => {
  test('the data uses a fraction of the Android limits of 2 MB a value and 64 MB in all', async () => {
    const { services } = await createStore(createFullData());
    const values = [...services.entries.values()];
    expect(Math.max(...values.map(value => Buffer.byteLength(value)))).toBeLessThan(20_000);
    expect(sumBy(values, value => Buffer.byteLength(value))).toBeLessThan(16_000_000);
  });

  test('a tick writes only its month', async () => {
    const { services, store } = await createStore(createFullData());
    await store.dispatch(toggleRoutineStep('sunscreen', getDateFromToday(0)));
    expect(services.keyValueStore.setItem.mock.calls).toEqual([
      [expect.stringContaining('/tickMonths/'), expect.any(String)],
    ]);
  });
});

describe('deleteAllData', () => {
  test('removes records, files, caches and reminders, and keeps the account', async () => {
    const { services, store } = await createStore(DATA);
    services.entries.set('firebase:authUser', 'session').set('becoming/quarantine/1', 'value');
    services.temporaryFiles.removeAll.mockClear();

    await store.dispatch(deleteAllData());

    expect([...services.entries.keys(), ...services.files.keys()]).toEqual(['firebase:authUser']);
    expect(services.temporaryFiles.removeAll).toHaveBeenCalled();
    expect(services.reminders.cancelAll).toHaveBeenCalled();
  });

  test.each([
    ['a running job', services => services.api.generateImage, runHairJob],
    [
      'a closet import',
      services => services.photoResizer.resizePhoto,
      store => store.dispatch(addClosetItems(['a.jpg', 'b.jpg'])),
    ],
  ])(
    'leaves nothing of %s that finishes afterwards',
    async (_name, getDelayedMock, runOperation) => {
      const { services, store } = await createStore();
      const releaseCall = delayNextCall(getDelayedMock(services));
      const operation = runOperation(store);
      await flushPromises();

      await store.dispatch(deleteAllData());
      releaseCall();
      await operation;

      expect([...services.entries, ...services.files]).toEqual([]);
    },
  );
});
