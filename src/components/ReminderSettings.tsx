import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNotificationPermissionQuery } from '../hooks/useReminders';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectSettings } from '../store/selectors';
import { updateSettings } from '../store/settingsThunks';
import { ListCard } from './Card';
import { BellIcon, ExternalLinkIcon } from './icons';
import { LinkRow, ListRow, SwitchRow } from './ListRow';
import { showErrorToast } from './Toast';

export function ReminderSettings(): ReactNode {
  const { reminders, openSystemSettings, TimePicker } = useServices();
  const dispatch = useAppDispatch();
  const { remindersOn, reminderTime } = useAppSelector(selectSettings);
  const { data: hasPermission, refetch: refetchPermission } = useNotificationPermissionQuery();

  // The choice is stored even if permission is denied, so that reminders start once it is granted.
  const toggleReminders = useMutation({
    async mutationFn(isOn: boolean) {
      if (isOn) {
        await reminders.requestPermission();
        await refetchPermission();
      }
      await dispatch(updateSettings({ remindersOn: isOn }));
    },
  });

  return (
    <ListCard>
      <SwitchRow
        icon={BellIcon}
        title="Reminders"
        subtitle="Monday, Wednesday and Friday"
        isOn={toggleReminders.isPending ? toggleReminders.variables : remindersOn}
        onChange={toggleReminders.mutate}
      />
      {remindersOn && hasPermission === false && (
        <LinkRow
          icon={ExternalLinkIcon}
          color="warning"
          title="Enable in system settings"
          subtitle="Notifications are off for Becoming."
          onPress={openSystemSettings}
        />
      )}
      {remindersOn && hasPermission && (
        <ListRow
          title="Time"
          trailing={
            <TimePicker
              time={reminderTime}
              accessibilityLabel="Reminder time"
              onChange={time =>
                dispatch(updateSettings({ reminderTime: time })).catch(showErrorToast)
              }
            />
          }
        />
      )}
    </ListCard>
  );
}
