import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WEEKLY_LIMITS } from '../../../contract/allowance';
import { ApiError } from '../../../contract/errors';
import { MS_PER_WEEK } from '../../../contract/week';
import {
  createAllowance,
  getWeekStart,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../../functions/src/allowance/Allowance';
import { chargeRequest } from '../../../functions/src/allowance/chargeRequest';
import { countRateLimitedCall } from '../../../functions/src/allowance/countRateLimitedCall';
import { getAllowanceStatus } from '../../../functions/src/allowance/getAllowanceStatus';

const THURSDAY_MS = Date.parse('2027-01-07T12:00:00Z');
const NEXT_MONDAY_MS = Date.parse('2027-01-11T00:00:00Z');
const EXPIRY_MS = Date.parse('2028-01-01T00:00:00Z');
const FREE_USER = createAllowance('user');
const SUBSCRIBER = createAllowance('user', { subscriptionExpiresAt: new Date(EXPIRY_MS) });

const withCode = code => expect.objectContaining({ code });

function chargeAll(allowance, operation, digests, nowMs = THURSDAY_MS) {
  return digests.reduce(
    (current, digest) => chargeRequest(current, { operation, digest: String(digest) }, nowMs),
    allowance,
  );
}

describe('a free user', () => {
  test('spends the free analysis on the first selfie', () => {
    const allowance = chargeAll(FREE_USER, 'selfie', ['first']);
    expect(getAllowanceStatus(allowance, THURSDAY_MS).freeAnalysesRemaining).toBe(0);
  });

  test('gets no second analysis, even in a later week', () => {
    const allowance = chargeAll(FREE_USER, 'selfie', ['first']);
    expect(() => chargeAll(allowance, 'selfie', ['second'], NEXT_MONDAY_MS)).toThrow(
      withCode('subscription_required'),
    );
  });

  test.each(['garment', 'hair', 'tryOn', 'bestLook', 'profile'])('is refused %s', operation => {
    expect(() => chargeAll(FREE_USER, operation, ['first'])).toThrow(
      withCode('subscription_required'),
    );
  });
});

describe('a subscriber', () => {
  test.each([
    ['hair', 10],
    ['bestLook', 3],
    ['profile', 3],
  ])('gets %s %i times a week', (kind, limit) => {
    const allowance = chargeAll(SUBSCRIBER, kind, range(limit));
    expect(() => chargeAll(allowance, kind, ['extra'])).toThrow(withCode('allowance_exhausted'));
  });

  test.each(['selfie', 'garment'])('accumulates no digests from unlimited %s checks', operation => {
    expect(chargeAll(SUBSCRIBER, operation, range(500)).chargedRequests).toEqual([]);
  });

  test('gets 100 try-ons a day', () => {
    const allowance = chargeAll(SUBSCRIBER, 'tryOn', range(100));
    expect(() => chargeAll(allowance, 'tryOn', ['extra'])).toThrow(withCode('rate_limited'));
    expect(() => chargeAll(allowance, 'tryOn', ['extra'], THURSDAY_MS + MS_PER_DAY)).not.toThrow();
  });

  test('has the counters reset exactly on Monday 00:00 UTC', () => {
    const allowance = chargeAll(SUBSCRIBER, 'hair', range(10));
    expect(getAllowanceStatus(allowance, NEXT_MONDAY_MS - 1).remainingCounts.hair).toBe(0);
    expect(getAllowanceStatus(allowance, NEXT_MONDAY_MS).remainingCounts.hair).toBe(10);
  });

  test('keeps the new week’s counters when another instance’s clock is behind', () => {
    const allowance = chargeAll(SUBSCRIBER, 'hair', ['first'], NEXT_MONDAY_MS);
    expect(chargeAll(allowance, 'hair', ['second'], NEXT_MONDAY_MS - 1).hairUsed).toBe(2);
  });

  test('loses access at expiry', () => {
    expect(() => chargeAll(SUBSCRIBER, 'hair', ['first'], EXPIRY_MS)).toThrow(
      withCode('subscription_required'),
    );
  });
});

describe('a replay', () => {
  test('is not charged', () => {
    expect(chargeAll(SUBSCRIBER, 'hair', ['same', 'same']).hairUsed).toBe(1);
  });

  test('passes an exhausted allowance', () => {
    expect(chargeAll(SUBSCRIBER, 'profile', [1, 2, 3, 3]).profileUsed).toBe(3);
  });

  test('covers the free analysis', () => {
    expect(chargeAll(FREE_USER, 'selfie', ['same', 'same']).analysesUsed).toBe(1);
  });

  test('is refused the fourth time', () => {
    const allowance = chargeAll(SUBSCRIBER, 'hair', Array(4).fill('same'));
    expect(() => chargeAll(allowance, 'hair', ['same'])).toThrow(withCode('rate_limited'));
  });

  test('is a new request after a day', () => {
    const allowance = chargeAll(SUBSCRIBER, 'hair', ['same']);
    expect(chargeAll(allowance, 'hair', ['same'], THURSDAY_MS + MS_PER_DAY).hairUsed).toBe(2);
  });
});

test.each([
  ['analyze', 120],
  ['generate', 30],
])('%s allows %i calls a minute', (name, limit) => {
  const allowance = range(limit).reduce(
    current => countRateLimitedCall(current, name, THURSDAY_MS),
    FREE_USER,
  );
  const windowEndMs = THURSDAY_MS + MS_PER_MINUTE;
  expect(() => countRateLimitedCall(allowance, name, windowEndMs - 1)).toThrow(
    withCode('rate_limited'),
  );
  expect(() => countRateLimitedCall(allowance, name, windowEndMs)).not.toThrow();
});

describe('properties', () => {
  const SEEDED = { seed: 1, numRuns: 300 };

  test('getWeekStart returns the Monday within the last seven days', () => {
    const property = fc.property(fc.integer({ min: THURSDAY_MS, max: 2 * THURSDAY_MS }), timeMs => {
      const weekStart = new Date(getWeekStart(timeMs));
      expect(weekStart.getUTCDay()).toBe(1);
      expect(Math.floor((timeMs - weekStart.getTime()) / MS_PER_WEEK)).toBe(0);
    });
    fc.assert(property, SEEDED);
  });

  test('each week delivers the requested count of a kind, up to its limit', () => {
    const call = fc.record({
      kind: fc.constantFrom(...Object.keys(WEEKLY_LIMITS)),
      delayMs: fc.nat(MS_PER_DAY / 4),
    });
    const property = fc.property(fc.array(call, { maxLength: 120, size: 'max' }), calls => {
      let allowance = SUBSCRIBER;
      let nowMs = THURSDAY_MS;
      const requestCounts = new Map();
      for (const [index, { kind, delayMs }] of calls.entries()) {
        nowMs += delayMs;
        const key = `${getWeekStart(nowMs)} ${kind}`;
        requestCounts.set(key, (requestCounts.get(key) ?? 0) + 1);
        const expectedRemainingCount = WEEKLY_LIMITS[kind] - requestCounts.get(key);
        if (expectedRemainingCount < 0) {
          expect(() => chargeAll(allowance, kind, [index], nowMs)).toThrow(ApiError);
        } else {
          allowance = chargeAll(allowance, kind, [index], nowMs);
          expect(getAllowanceStatus(allowance, nowMs).remainingCounts[kind]).toBe(
            expectedRemainingCount,
          );
        }
      }
    });
    fc.assert(property, SEEDED);
  });
});
