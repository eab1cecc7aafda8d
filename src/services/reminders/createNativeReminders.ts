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

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener());
    }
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
      void notifee.getInitialNotification().then(initialNotification => {
        if (initialNotification && pressListeners.has(listener)) {
          listener();
        }
      });
      return () => pressListeners.delete(listener);
    },
  };
}
