import { beforeEach, expect, test } from 'vitest';
import { MS_PER_DAY } from '../../../functions/src/allowance/Allowance';
import { chargeRequest } from '../../../functions/src/allowance/chargeRequest';
import { getAllowanceStatus } from '../../../functions/src/allowance/getAllowanceStatus';
import { claimPurchase } from '../../../functions/src/entitlement/claimPurchase';
import { createMemoryAllowanceStore } from '../allowance/createMemoryAllowanceStore';

let store;
beforeEach(() => {
  store = createMemoryAllowanceStore();
});

function claimDays(userId, dayCount, purchaseId = 'purchase-1') {
  return claimPurchase(store, userId, {
    purchaseId,
    expiresAt: new Date(Date.now() + dayCount * MS_PER_DAY),
  });
}

async function getStatus(userId, elapsedDayCount = 0) {
  return getAllowanceStatus(await store.read(userId), Date.now() + elapsedDayCount * MS_PER_DAY);
}

function chargeHair(userId) {
  return store.update(userId, allowance =>
    chargeRequest(allowance, { operation: 'hair', digest: userId }, Date.now()),
  );
}

test('a purchase gives access until it expires', async () => {
  await claimDays('first', 7);
  expect((await getStatus('first', 6)).isSubscriber).toBe(true);
  expect((await getStatus('first', 8)).isSubscriber).toBe(false);
});

test('an expired receipt is refused', async () => {
  await expect(claimDays('first', -1)).rejects.toMatchObject({ code: 'invalid_receipt' });
});

test.each([
  [7, 14],
  [14, 7],
])(
  'the later expiry wins after receipts for %i and %i days',
  async (firstDayCount, secondDayCount) => {
    await claimDays('first', firstDayCount);
    await claimDays('first', secondDayCount);
    expect((await getStatus('first', 13)).isSubscriber).toBe(true);
  },
);

test('a renewal does not refill the week', async () => {
  await claimDays('first', 7);
  await chargeHair('first');
  await claimDays('first', 14);
  expect((await getStatus('first')).remainingCounts.hair).toBe(9);
});

test('a restore ends the access of the previous holder', async () => {
  await claimDays('first', 7);
  await claimDays('second', 7);
  expect((await getStatus('first')).isSubscriber).toBe(false);
});

test('restoring back and forth accumulates the usage', async () => {
  await claimDays('first', 7);
  await chargeHair('first');
  await claimDays('second', 7);
  await chargeHair('second');
  await claimDays('first', 7);
  expect((await getStatus('first')).remainingCounts.hair).toBe(8);
});

test('a second purchase does not release the first with fresh counters', async () => {
  await claimDays('first', 7);
  await chargeHair('first');
  await claimDays('first', 30, 'purchase-2');
  await claimDays('second', 7);
  expect((await getStatus('second')).remainingCounts.hair).toBe(9);
});

test('the purchase identifier is stored only as a hash', async () => {
  expect(JSON.stringify(await claimDays('first', 7))).not.toContain('purchase-1');
});
