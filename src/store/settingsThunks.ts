import { DEFAULT_SETTINGS, type Settings } from '../domain/entities';
import { getWeeklyReminders } from '../domain/routine/reminders';
import { SINGLETON_ID } from './persistence/collections';
import { getStoredKeys } from './persistence/loadRecords';
import { runExclusively, updateRecord } from './persistence/recordThunks';
import { allDataDeleted } from './recordsSlice';
import { selectSettings } from './selectors';
import type { AppThunk } from './types';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return updateRecord('settings', SINGLETON_ID, (settings = DEFAULT_SETTINGS) => ({
    ...settings,
    ...changes,
  }));
}

/** Makes the scheduled notifications match the settings. The lock keeps quick changes in order. */
export function synchronizeReminders(): AppThunk {
  return (dispatch, getState, { services: { reminders } }) =>
    dispatch(
      runExclusively(async () => {
        const { remindersOn, reminderTime } = selectSettings(getState());
        if (remindersOn && (await reminders.hasPermission())) {
          await reminders.schedule(getWeeklyReminders(reminderTime, new Date()));
        } else {
          await reminders.cancelAll();
        }
      }),
    );
}

/** Removes every record, file and reminder. The anonymous account stays. */
export function deleteAllData(): AppThunk {
  return (dispatch, _getState, context) =>
    dispatch(
      runExclusively(async () => {
        const { keyValueStore, mediaStore, reminders, temporaryFiles } = context.services;
        await keyValueStore.multiRemove(await getStoredKeys(keyValueStore));
        context.abortController.abort();
        context.abortController = new AbortController();
        dispatch(allDataDeleted());

        const paths = await mediaStore.listIds();
        await Promise.all([
          ...paths.map(path => mediaStore.remove(path)),
          temporaryFiles.removeAll(),
          reminders.cancelAll(),
        ]);
      }),
    );
}
