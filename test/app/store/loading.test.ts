import { selectStreak } from '../../../src/store/selectors';
import { updateSettings } from '../../../src/store/settingsThunks';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createAnalysis, createClosetItem } from '../../fakes/records';
import version1 from '../../fixtures/storage/version1.json';
import { openStore } from '../support/storeDriver';

function createServices() {
  return createFakeServices({
    data: {
      analyses: [createAnalysis()],
      closetItems: [createClosetItem('shirt'), createClosetItem('tee')],
    },
  });
}

test('every record of the version 1 fixture loads unchanged', async () => {
  const services = createFakeServices();
  Object.entries(version1).forEach(([key, value]) =>
    services.entries.set(key, JSON.stringify(value)),
  );

  const state = (await openStore(services)).getState();

  for (const [key, { data }] of Object.entries(version1)) {
    const [, collection, id] = key.split('/');
    expect(state.records[collection][id]).toEqual(data);
  }
  expect(selectStreak(state, '2027-01-06').current).toBe(2);
});

test('launch removes orphaned files, leftover selfies and temporary copies', async () => {
  const services = createServices();
  const ownedPaths = [...services.files.keys()];
  services.files.set('result/orphan.jpg', 'bytes').set('upload/selfie.jpg', 'bytes');

  await openStore(services);

  expect([...services.files.keys()]).toEqual(ownedPaths);
  expect(services.temporaryFiles.removeAll).toHaveBeenCalled();
});

test('a load error removes no file', async () => {
  const services = createServices();
  const paths = [...services.files.keys()];
  services.keyValueStore.multiGet.mockRejectedValue(new Error('SQLITE_IOERR'));

  await expect(openStore(services)).rejects.toThrow('SQLITE_IOERR');

  expect([...services.files.keys()]).toEqual(paths);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id":"sh'],
  ['an empty value', ''],
  ['an invalid field', JSON.stringify({ version: 1, data: { id: 7 } })],
  ['an unknown version', JSON.stringify({ version: 2, data: createClosetItem('shirt') })],
])('a record with %s', (_name, value) => {
  function createDamagedServices() {
    const services = createServices();
    services.entries.set('becoming/closetItems/shirt', value);
    return services;
  }

  test('does not affect other records', async () => {
    const { records } = (await openStore(createDamagedServices())).getState();
    expect([...Object.keys(records.closetItems), ...Object.keys(records.analyses)]).toEqual([
      'tee',
      'analysis-1',
    ]);
  });

  test('keeps its files through later launches', async () => {
    const services = createDamagedServices();
    await openStore(services);
    await openStore(services);
    expect([...services.files.keys()]).toEqual(
      expect.arrayContaining(['closet/shirt.jpg', 'closet/shirt-thumbnail.jpg']),
    );
  });
});

test('writing to the key of an unreadable record does not overwrite its value', async () => {
  const services = createServices();
  services.entries.set('becoming/settings/current', 'damaged value');
  const store = await openStore(services);

  await store.dispatch(updateSettings({ remindersOn: true }));

  expect([...services.entries.values()]).toContainEqual(expect.stringContaining('damaged value'));
});
