import { screen } from '@testing-library/react-native';
import {
  createAnalysis,
  createRoutinePlan,
  createTickMonths,
  getDateFromToday,
} from '../../fakes/records';
import {
  advanceTime,
  enterText,
  launchApp,
  launchAsFreeUser,
  leaveAndReturnToApp,
  pressControls,
  runUntilIdle,
  setSwitch,
} from '../support/appDriver';

/** Opens the last day of week 1, with yesterday and today complete. */
async function openRoutine(data = {}) {
  const routinePlan = createRoutinePlan(getDateFromToday(-6));
  const services = await launchAsFreeUser({
    routinePlan,
    tickMonths: createTickMonths(routinePlan, [-1, 0].map(getDateFromToday)),
    ...data,
  });
  await pressControls('Routine');
  return services;
}

test('the first scan builds week 1', async () => {
  await launchApp({ data: {} });
  await pressControls('Scan my face', 'Take photo', 'Routine');
  expect(screen.getByText('Week 1 of 4')).toBeVisible();
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('unticking a step takes today out of the streak', async () => {
  await openRoutine();
  await pressControls(/sunscreen/);
  expect(screen.getByText('1-day streak')).toBeVisible();
});

test('midnight with the app open starts the new week and keeps the streak', async () => {
  await openRoutine();
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 58));
  await advanceTime(10_000);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5);
  expect(screen.getByText('2-day streak')).toBeVisible();
});

describe('after a rescan', () => {
  beforeEach(() =>
    openRoutine({
      analyses: [
        createAnalysis('analysis-2', { glowFactors: [{ id: 'shine', label: 'Shine', score: 10 }] }),
      ],
    }),
  );

  test('rebuilding changes the steps and keeps the streak', async () => {
    await pressControls('Rebuild my plan');
    expect(screen.getByText('Blot your forehead and nose')).toBeVisible();
    expect(screen.getByText('2-day streak')).toBeVisible();
  });

  test('keeping the plan removes the offer', async () => {
    await pressControls('Keep this plan');
    expect(screen.queryByLabelText('Rebuild my plan')).toBeNull();
  });
});

describe('reminders', () => {
  let services;
  beforeEach(async () => {
    services = await openRoutine();
  });

  test('are scheduled for Monday, Wednesday and Friday at the chosen time', async () => {
    await setSwitch('Reminders', true);
    await enterText('Reminder time', '07:30');
    const [reminders] = services.reminders.schedule.mock.lastCall;
    expect(reminders.map(reminder => reminder.firstTime)).toEqual(
      [11, 13, 8].map(day => new Date(2027, 0, day, 7, 30)),
    );
  });

  test('are cancelled when switched off', async () => {
    await setSwitch('Reminders', true);
    services.reminders.cancelAll.mockClear();
    await setSwitch('Reminders', false);
    expect(services.reminders.cancelAll).toHaveBeenCalled();
  });

  test('lead to the system settings when denied, and recover on return', async () => {
    services.reminders.hasPermission.mockResolvedValue(false);
    await setSwitch('Reminders', true);
    await pressControls('Enable in system settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
    expect(services.reminders.schedule).not.toHaveBeenCalled();

    services.reminders.hasPermission.mockResolvedValue(true);
    await leaveAndReturnToApp();

    expect(screen.queryByText('Enable in system settings')).toBeNull();
    expect(services.reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('open Routine when tapped', async () => {
    await pressControls('Glow', 'Settings');
    const [listener] = services.reminders.subscribeToPresses.mock.lastCall;
    await runUntilIdle(listener);
    expect(screen.getByText('Week 1 of 4')).toBeVisible();
  });
});
