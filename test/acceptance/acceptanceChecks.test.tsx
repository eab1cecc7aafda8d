import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getVisibleSteps } from '../../src/domain/routine/schedule';
import {
  generateHaircut,
  launchApp,
  launchAsFreeUser,
  launchAsSubscriber,
  pressControls,
  runUntilIdle,
} from '../app/support/appDriver';
import { FRONTAL_FACE, getStoredIds } from '../fakes/createFakeServices';
import {
  BODY_PHOTO,
  createAnalysis,
  createClosetItem,
  createResult,
  createRoutinePlan,
  createTickMonths,
  getDateFromToday,
} from '../fakes/records';
import { CATALOG, COLORS } from '../fakes/responses';

function finishOnboarding() {
  return pressControls('Skip', /^I understand/, 'Accept and start');
}

test('acceptance check 1: a fresh install has an empty Closet with an Add button', async () => {
  await launchApp();
  await finishOnboarding();

  await pressControls('Close', 'Closet');

  expect(screen.getByText('Your closet is empty')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
  expect(screen.queryByLabelText(/^Delete/)).toBeNull();
});

test('acceptance check 2: a solo selfie gives a complete Glow Profile', async () => {
  await launchApp();
  await finishOnboarding();

  await pressControls('Take photo');

  expect(screen.getByText('Oval face')).toBeVisible();
  expect(screen.getByText('Warm undertone')).toBeVisible();
  expect(screen.getAllByLabelText(/, best color$/)).toHaveLength(5);
  expect(screen.getAllByLabelText(/, use sparingly$/)).toHaveLength(2);
  expect(screen.getAllByRole('tab', { name: /^(Brows|Eyes|Lips|Cheeks|Base)$/ })).toHaveLength(5);
  expect(screen.getByLabelText('Glow level')).toHaveAccessibilityValue({ now: 72 });
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('acceptance check 3: a group photo shows "Several faces" and saves no Analysis', async () => {
  const services = await launchApp({ data: {} });
  services.faceDetector.detectFaces.mockResolvedValue([FRONTAL_FACE, FRONTAL_FACE]);

  await pressControls('Scan my face', 'Choose from library');

  expect(screen.getByText('Several faces, use a solo selfie')).toBeVisible();
  expect(getStoredIds(services, 'analyses')).toEqual([]);
});

test('acceptance check 4: a haircut gives a result with hold-to-compare and 9 left', async () => {
  await launchAsSubscriber();

  await generateHaircut();

  expect(screen.getByText('9 left')).toBeVisible();
  // fireGestureHandler always ends the gesture, so it cannot show the state during a hold.
  const { onStart, onFinalize } = getByGestureTestId('holdToCompare').handlers;
  await runUntilIdle(onStart);
  expect(screen.getByLabelText('Your original photo')).toBeVisible();
  await runUntilIdle(onFinalize);
  expect(screen.getByLabelText('Your result: French Bob')).toBeVisible();
});

test('acceptance check 5: two failed safety checks give the rejection and spend nothing', async () => {
  const { api } = await launchAsSubscriber();
  api.checkSafety.mockReturnValueOnce('fail').mockReturnValueOnce('fail');

  await generateHaircut();

  expect(screen.getByText("We couldn't make a good result, nothing was used")).toBeVisible();
  expect(screen.getByText('10 left')).toBeVisible();
});

test('acceptance check 6: Scan again opens the Paywall after the free analysis', async () => {
  await launchApp({ data: {} });
  await pressControls('Scan my face', 'Take photo');

  await pressControls('Scan again');

  expect(screen.getByLabelText('Subscribe for $12.99 a month')).toBeVisible();
});

test('acceptance check 7: See It On You preselects the body photo and gives a result', async () => {
  await launchAsSubscriber({ bodyPhoto: BODY_PHOTO, closetItems: [createClosetItem('Shirt')] });

  await pressControls('Looks', 'See It On You');
  expect(screen.getByLabelText('Your full-body photo')).toBeVisible();

  await pressControls('Shirt', 'Generate');
  expect(screen.getByLabelText('Your result: Shirt')).toBeVisible();
});

test('acceptance check 8: a routine started 8 days ago is in week 2, with one more step', async () => {
  const routinePlan = createRoutinePlan(getDateFromToday(-8));
  const firstWeekStepCount = getVisibleSteps(routinePlan, routinePlan.startDate).length;
  await launchAsFreeUser({ routinePlan });

  await pressControls('Routine');

  expect(screen.getByText('Week 2 of 4')).toBeVisible();
  expect(screen.getAllByRole('checkbox')).toHaveLength(firstWeekStepCount + 1);
});

test('acceptance check 9: ticking every step yesterday and today makes a streak of 2', async () => {
  const routinePlan = createRoutinePlan(getDateFromToday(-1));
  await launchAsFreeUser({
    routinePlan,
    tickMonths: createTickMonths(routinePlan, [getDateFromToday(-1)]),
  });
  await pressControls('Routine');
  expect(screen.getByText('1-day streak')).toBeVisible();

  await pressControls(...getVisibleSteps(routinePlan, getDateFromToday(0)).map(step => step.text));

  expect(screen.getByText('2-day streak')).toBeVisible();
});

test('acceptance check 10: offline, Generate is disabled under a banner and History loads', async () => {
  await launchApp({
    isConnected: false,
    data: { analyses: [createAnalysis()], results: [createResult()], catalog: CATALOG },
  });

  await pressControls('Hair', /^French Bob/);
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByLabelText('Generate')).toBeDisabled();

  await pressControls('Glow', 'History');
  expect(screen.getByText('French Bob in Copper')).toBeVisible();
});

test('acceptance check 11: deleting a closet item removes the combos that contained it', async () => {
  const bottom = { category: 'trousers', dominantColors: [COLORS.navy] } as const;
  await launchAsSubscriber({
    closetItems: [
      createClosetItem('Shirt'),
      createClosetItem('Tee'),
      createClosetItem('Jeans', bottom),
      createClosetItem('Chinos', bottom),
    ],
  });
  await pressControls('Closet', 'New combos');
  expect(screen.getAllByText(/navy grounds it/)).toHaveLength(4);

  await pressControls('All', 'Delete Jeans', 'Delete', 'New combos');

  expect(screen.getAllByText(/navy grounds it/)).toHaveLength(2);
  expect(screen.queryByLabelText('Jeans')).toBeNull();
});

test('acceptance check 12: Delete all local data returns every screen to its empty state', async () => {
  await launchAsSubscriber({
    results: [createResult()],
    closetItems: [createClosetItem('Shirt')],
    bodyPhoto: BODY_PHOTO,
    routinePlan: createRoutinePlan(getDateFromToday(0)),
  });

  await pressControls('Settings', 'Delete all local data', 'Delete everything');
  await finishOnboarding();

  const emptyStates = [
    { labels: ['Close'], text: 'Start with one selfie' },
    { labels: ['History'], text: 'No scans yet' },
    { labels: ['Back', 'Hair'], text: 'Scan first' },
    { labels: ['Closet'], text: 'Your closet is empty' },
    { labels: ['Routine'], text: 'No routine yet' },
    { labels: ['Looks'], text: 'No looks yet' },
    { labels: ['See It On You'], text: 'Add a full-body photo' },
    { labels: ['Back', /^Best Look/], text: 'Scan first' },
    { labels: ['Back', /^Profile Photos/], text: 'Add a selfie' },
  ];
  for (const { labels, text } of emptyStates) {
    await pressControls(...labels);
    expect(screen.getByText(text)).toBeVisible();
  }
});
