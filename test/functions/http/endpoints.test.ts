import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ApiError } from '../../../contract/errors';
import { SERVER_DEADLINE_MS } from '../../../contract/timeouts';
import { fakeReceiptVerifier } from '../../../dev/functions/fakeReceiptVerifier';
import { createRequestHandler } from '../../../functions/src/http/createRequestHandler';
import { describeError } from '../../../functions/src/http/describeError';
import {
  allowanceEndpoint,
  analyzeEndpoint,
  entitlementEndpoint,
  generateEndpoint,
} from '../../../functions/src/http/endpoints';
import {
  createGenerateRequest,
  createHairColorRequest,
  createSelfieRequest,
} from '../../fixtures/requests';
import { createMemoryAllowanceStore } from '../allowance/createMemoryAllowanceStore';

let dependencies;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-07T12:00:00Z') });
  dependencies = {
    verifyIdToken: async idToken => idToken,
    allowanceStore: createMemoryAllowanceStore(),
    receiptVerifier: fakeReceiptVerifier,
    analyzePhoto: vi.fn(async () => ({ faceShape: 'oval' })),
    generateImage: vi.fn(async () => ({ image: 'result' })),
  };
});
afterEach(() => vi.useRealTimers());

async function callEndpoint(endpoint, body?) {
  const response = { set: vi.fn(), status: vi.fn().mockReturnThis(), json: vi.fn() };
  const request = { method: endpoint.method, body, get: () => 'Bearer user' };
  await createRequestHandler(endpoint, dependencies)(request, response);
  return {
    status: response.status.mock.lastCall?.[0] ?? 200,
    body: response.json.mock.lastCall[0],
  };
}

const getStatus = async () => (await callEndpoint(allowanceEndpoint)).body;

describe('analyze', () => {
  test('a refused photo does not use the free analysis', async () => {
    dependencies.analyzePhoto.mockRejectedValue(new ApiError('no_face', 'no face'));
    expect((await callEndpoint(analyzeEndpoint, createSelfieRequest())).status).toBe(422);
    expect((await getStatus()).freeAnalysesRemaining).toBe(1);
  });

  test('a second free analysis is refused before any image work', async () => {
    await callEndpoint(analyzeEndpoint, createSelfieRequest());
    expect((await callEndpoint(analyzeEndpoint, createSelfieRequest())).status).toBe(402);
    expect(dependencies.analyzePhoto).toHaveBeenCalledOnce();
  });

  test('the same requestId with another photo is a new request', async () => {
    const request = createSelfieRequest();
    await callEndpoint(analyzeEndpoint, request);
    expect((await callEndpoint(analyzeEndpoint, { ...request, photo: 'b3RoZXI=' })).status).toBe(
      402,
    );
  });
});

describe('generate', () => {
  beforeEach(async () => {
    await callEndpoint(entitlementEndpoint, { receipt: 'dev:weekly:1' });
  });

  test('a passed result is charged', async () => {
    const { body } = await callEndpoint(generateEndpoint, createHairColorRequest());
    expect(body).toMatchObject({
      status: 'passed',
      image: 'result',
      allowance: { remainingCounts: { hair: 9 } },
    });
  });

  test('a rejected result has no image and spends nothing', async () => {
    const allowance = await getStatus();
    dependencies.generateImage.mockResolvedValue(null);
    const { body } = await callEndpoint(generateEndpoint, createHairColorRequest());
    expect(body).toEqual({ status: 'rejected', allowance });
  });

  test('an unexpected error spends nothing', async () => {
    dependencies.generateImage.mockRejectedValue(new Error('model failure'));
    expect((await callEndpoint(generateEndpoint, createHairColorRequest())).status).toBe(500);
    expect((await getStatus()).remainingCounts.hair).toBe(10);
  });

  test('a result after the deadline spends nothing', async () => {
    dependencies.generateImage.mockImplementation(async () => {
      vi.advanceTimersByTime(SERVER_DEADLINE_MS + 1);
      return { image: 'result' };
    });
    expect((await callEndpoint(generateEndpoint, createHairColorRequest())).status).toBe(504);
    expect((await getStatus()).remainingCounts.hair).toBe(10);
  });

  test('concurrent requests deliver no more than remains', async () => {
    const responses = await Promise.all(
      range(14).map(() => callEndpoint(generateEndpoint, createHairColorRequest())),
    );
    expect(responses.filter(({ body }) => body.image)).toHaveLength(10);
  });

  test('a retry with reordered keys is charged once', async () => {
    const request = createHairColorRequest();
    await callEndpoint(generateEndpoint, request);
    await callEndpoint(generateEndpoint, Object.fromEntries(Object.entries(request).reverse()));
    expect((await getStatus()).remainingCounts.hair).toBe(9);
  });

  test('a refusal carries its suggestions', async () => {
    dependencies.generateImage.mockRejectedValue(
      new ApiError('scene_unsupported', 'unknown location', ['Lake']),
    );
    const { body } = await callEndpoint(
      generateEndpoint,
      createGenerateRequest('profile', { scene: 'pond' }),
    );
    expect(body.error.suggestions).toEqual(['Lake']);
  });

  test.each([
    [200, 200],
    [201, 400],
  ])('a scene of %i emoji gets status %i', async (emojiCount, expectedStatus) => {
    const request = createGenerateRequest('profile', { scene: '🌊'.repeat(emojiCount) });
    expect((await callEndpoint(generateEndpoint, request)).status).toBe(expectedStatus);
  });
});

describe.each([
  ['analyze', analyzeEndpoint, createSelfieRequest()],
  ['generate', generateEndpoint, createHairColorRequest()],
  ['entitlement', entitlementEndpoint, { receipt: 'dev:weekly:1' }],
])('%s request parsing', (_name, endpoint, validRequest) => {
  async function expectInvalidRequests(bodies) {
    const property = fc.asyncProperty(bodies, async body => {
      expect((await callEndpoint(endpoint, body)).body.error.code).toBe('invalid_request');
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  }

  test('arbitrary JSON is an invalid_request', () => expectInvalidRequests(fc.jsonValue()));

  test('a valid request with one corrupted field is an invalid_request', () => {
    const corruptions = fc.tuple(
      fc.constantFrom(...Object.keys(validRequest)),
      fc.jsonValue().filter(value => typeof value !== 'string'),
    );
    return expectInvalidRequests(
      corruptions.map(([key, value]) => ({ ...validRequest, [key]: value })),
    );
  });
});

test('describeError keeps the stack frames and drops every line of the message', () => {
  const description = describeError(new TypeError('secret scene\n    at secret location'));
  expect(description.stackFrames[0]).toContain('endpoints.test.ts');
  expect(JSON.stringify(description)).not.toContain('secret');
});
