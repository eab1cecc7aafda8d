import { screen } from '@testing-library/react-native';
import { ProblemError } from '../../../src/domain/problem';
import { launchAsFreeUser, pressControls, restartApp, runUntilIdle } from '../support/appDriver';

let services;
beforeEach(async () => {
  services = await launchAsFreeUser();
});

test('the Paywall opens before the camera, and the haircut continues after a purchase', async () => {
  await pressControls('Hair', /^French Bob/, 'Generate');
  expect(services.camera.requestPermission).not.toHaveBeenCalled();
  await pressControls(/^Subscribe/, 'Take photo');
  expect(screen.getByLabelText('Your result: French Bob')).toBeVisible();
});

test('closing the Paywall cancels the action', async () => {
  await pressControls('Scan again', 'Close');
  expect(screen.getByLabelText('Scan again')).toBeEnabled();
});

test('the receipt of the chosen plan goes to the server', async () => {
  await pressControls('Scan again', /^Weekly/, 'Subscribe for $4.99 a week');
  expect(services.api.submitReceipt).toHaveBeenCalledWith(expect.stringMatching(/^dev:weekly:/));
});

test.each([
  ['cancel', 'See it all on you'],
  ['defer', 'Your purchase is waiting for approval'],
  ['refuse', 'The store declined the purchase'],
  ['unreachable', 'We can’t reach the store'],
])('the store behavior %s leaves the user free', async (behavior, expectedText) => {
  await pressControls('Scan again');
  services.billing.setBehavior(behavior);
  await pressControls(/^Subscribe/);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(services.api.submitReceipt).not.toHaveBeenCalled();
});

test('a purchase whose receipt the server refuses unlocks nothing', async () => {
  services.api.submitReceipt.mockRejectedValue(new ProblemError('invalid_receipt'));
  await pressControls('Scan again', /^Subscribe/);
  expect(screen.getByText('We couldn’t confirm your purchase')).toBeVisible();
  await restartApp(services);
  await pressControls('Settings');
  expect(screen.getByText('Free plan')).toBeVisible();
});

test('a pending purchase continues the action when it is approved', async () => {
  services.billing.setBehavior('defer');
  await pressControls('Scan again', /^Subscribe/);
  await runUntilIdle(() => services.billing.setEntitlement('monthly'));
  expect(screen.getByLabelText('Take photo')).toBeVisible();
});

test('the plans load on a retry after the store was unreachable', async () => {
  services.billing.setBehavior('unreachable');
  await pressControls('Scan again');
  services.billing.setBehavior('approve');
  await pressControls('Retry');
  expect(screen.getByLabelText('Monthly, $12.99 a month')).toBeChecked();
});

test('a renewal while the app was closed grants access without the Paywall', async () => {
  jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue({ receipt: 'renewal' });
  await restartApp(services);
  await pressControls('Scan again');
  expect(screen.getByLabelText('Take photo')).toBeVisible();
});

test.each([
  [{ receipt: 'restored' }, 'Subscribed'],
  [null, 'No subscription to restore'],
])('restoring the entitlement %j shows "%s"', async (entitlement, expectedText) => {
  jest.spyOn(services.billing, 'restore').mockResolvedValue(entitlement);
  await pressControls('Settings', 'Restore purchases');
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('Delete all local data tells a free user that the free scan does not come back', async () => {
  await pressControls('Settings', 'Delete all local data');
  expect(screen.getByText(/free scan .* does not come back/)).toBeVisible();
});
