import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../components/Toast';
import { selectSettings } from '../store/selectors';
import { synchronizeReminders } from '../store/settingsThunks';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Refetched whenever the app returns, for example from the system settings. */
export function useNotificationPermissionQuery(): UseQueryResult<boolean> {
  const { reminders } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.hasPermission(),
    networkMode: 'always',
  });
}

/** Schedules again on each return to the app, which follows a new time zone or daylight saving. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { remindersOn, reminderTime } = useAppSelector(selectSettings);
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) {
      dispatch(synchronizeReminders()).catch(() =>
        showToast({ type: 'error', title: 'We couldn’t update your reminders' }),
      );
    }
  }, [dispatch, isAppActive, remindersOn, reminderTime]);
}
