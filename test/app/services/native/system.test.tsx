import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import { createNativeConnectivity } from '../../../../src/services/connectivity/createNativeConnectivity';
import { NativeGradientView } from '../../../../src/services/gradientView/NativeGradientView';
import { nativeHaptics } from '../../../../src/services/haptics/nativeHaptics';
import { createNativeReminders } from '../../../../src/services/reminders/createNativeReminders';
import { NativeTimePicker } from '../../../../src/services/timePicker/NativeTimePicker';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-linear-gradient', () => jest.fn(() => null));

describe('reminders', () => {
  test('schedule creates an inexact weekly trigger under the reminder’s id', async () => {
    const firstTime = new Date(2027, 0, 11, 20);
    await createNativeReminders().schedule([
      { id: 'routine-monday', title: 'Title', body: 'Body', firstTime },
    ]);
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'routine-monday',
        android: expect.objectContaining({ channelId: 'routine', pressAction: { id: 'default' } }),
      }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstTime.getTime(),
        repeatFrequency: RepeatFrequency.WEEKLY,
      },
    );
  });

  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('hasPermission maps %s to %s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await createNativeReminders().hasPermission()).toBe(expected);
  });

  async function subscribeToPresses(initialNotification) {
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValueOnce(initialNotification);
    createNativeReminders().subscribeToPresses(listener);
    await notifee.getInitialNotification.mock.results[0].value;
    return listener;
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    '%s reports a press and no other event',
    async method => {
      const listener = await subscribeToPresses(null);
      const [handleEvent] = notifee[method].mock.lastCall;
      await handleEvent({ type: EventType.DELIVERED });
      await handleEvent({ type: EventType.PRESS });
      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('a press before the first subscription is reported on subscribing', async () => {
    const listener = jest.fn();
    const reminders = createNativeReminders();
    await notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS });
    notifee.getInitialNotification.mockResolvedValueOnce(null);
    reminders.subscribeToPresses(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the notification that launched the app counts as a press', async () => {
    expect(await subscribeToPresses({ notification: {} })).toHaveBeenCalledTimes(1);
  });
});

describe('connectivity', () => {
  test('the reachability probe is off', () => {
    createNativeConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('isConnected %s is reported as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNativeConnectivity().subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

test('nativeHaptics maps a tap and a success to their feedback types', () => {
  nativeHaptics.playTap();
  nativeHaptics.playSuccess();
  expect(HapticFeedback.trigger.mock.calls).toEqual([['impactLight'], ['notificationSuccess']]);
});

test('NativeGradientView maps a direction to start and end points', () => {
  render(<NativeGradientView colors={['red', 'blue']} direction="horizontal" />);
  expect(LinearGradient.mock.lastCall[0]).toMatchObject({
    colors: ['red', 'blue'],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 0 },
  });
});

test('NativeTimePicker converts between HH:mm and the picker’s dates', () => {
  const onChange = jest.fn();
  render(<NativeTimePicker time="20:15" accessibilityLabel="Reminder time" onChange={onChange} />);
  if (Platform.OS === 'android') {
    fireEvent.press(screen.getByRole('button'));
  }
  const [{ value, onValueChange }] = (
    Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker
  ).mock.lastCall;

  onValueChange({}, new Date(2027, 0, 7, 7, 5));

  expect([value.getHours(), value.getMinutes()]).toEqual([20, 15]);
  expect(onChange).toHaveBeenCalledWith('07:05');
});
