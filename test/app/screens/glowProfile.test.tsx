import { screen } from '@testing-library/react-native';
import { createAnalysis } from '../../fakes/records';
import { SELFIE_ANALYSIS } from '../../fakes/responses';
import {
  launchAsFreeUser,
  launchAsSubscriber,
  pressControls,
  restartApp,
} from '../support/appDriver';

test('a ticked step is stored and does not change the level', async () => {
  const services = await launchAsFreeUser();
  await pressControls('Define your brows');
  await restartApp(services);
  expect(screen.getByLabelText('Define your brows')).toBeChecked();
  expect(screen.getByLabelText('Glow level')).toHaveAccessibilityValue({ now: 72 });
});

test('a rescan shows the change from the previous level', async () => {
  const { api } = await launchAsSubscriber();
  api.analyzeSelfie.mockResolvedValue({ ...SELFIE_ANALYSIS, glowLevel: 78 });
  await pressControls('Scan again', 'Take photo');
  expect(screen.getByText('+6 since your last scan')).toBeVisible();
});

test('a tip tab shows its tip', async () => {
  await launchAsFreeUser();
  await pressControls('Lips');
  expect(screen.getByText(SELFIE_ANALYSIS.makeupTips.lips)).toBeVisible();
});

test('a swatch opens as a drape', async () => {
  await launchAsFreeUser();
  await pressControls('Fuchsia, use sparingly');
  expect(screen.getByText('Use sparingly, away from your face.')).toBeVisible();
});

test('an uncertain undertone says why', async () => {
  const undertoneDetails = {
    ...SELFIE_ANALYSIS.undertoneDetails,
    uncertaintyReason: 'The light is very orange.',
  };
  await launchAsFreeUser({ analyses: [createAnalysis('analysis-1', { undertoneDetails })] });
  expect(screen.getByText('The light is very orange.')).toBeVisible();
});

test('a suggested cut opens Hair Studio with that cut selected', async () => {
  await launchAsFreeUser();
  await pressControls('French Bob');
  expect(screen.getByText('French Bob · Your own color')).toBeVisible();
});
