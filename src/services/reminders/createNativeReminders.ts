import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { colors } from '../../config/theme';
import type { Reminders } from './Reminders';

const CHANNEL = { id: 'routine', name: 'Routine reminders' };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNativeReminders(): Reminders {
  const pressListeners = new Set<() => void>();
  // A tap that launches the app can arrive while the stored data is loading, before any listener.
  let hasUnreportedPress = false;

  function reportPress(): void {
    hasUnreportedPress = pressListeners.size === 0;
    pressListeners.forEach(listener => listener());
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress();
  }
  // Android reports a tap as a background event while the app is not in the foreground.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async schedule(reminders) {
      await notifee.createChannel(CHANNEL);
      for (const { firstTime, ...content } of reminders) {
        await notifee.createTriggerNotification(
          {
            ...content,
            android: {
              channelId: CHANNEL.id,
              smallIcon: 'ic_notification',
              color: colors.accent,
              pressAction: { id: 'default' },
            },
          },
          {
            type: TriggerType.TIMESTAMP,
            timestamp: firstTime.getTime(),
            repeatFrequency: RepeatFrequency.WEEKLY,
          },
        );
      }
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      if (hasUnreportedPress) reportPress();
      void notifee.getInitialNotification().then(initialNotification => {
        if (initialNotification) reportPress();
      });
      return () => pressListeners.delete(listener);
    },
  };
}
