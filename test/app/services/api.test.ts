import axios, { AxiosError } from 'axios';
import { createApi } from '../../../src/services/api/createApi';
import { CATALOG } from '../../fakes/responses';

const adapter = jest.fn();
axios.defaults.adapter = adapter;

const api = createApi('https://functions.example', {
  getIdToken: async forceRefresh => (forceRefresh ? 'new' : 'cached'),
});
const UNAUTHENTICATED_BODY = { error: { code: 'unauthenticated', message: 'ID token expired' } };

function queueResponse(status, data) {
  adapter.mockImplementationOnce(async config => {
    const response = { status, data, config, headers: {} };
    return status === 200
      ? response
      : Promise.reject(new AxiosError('Request failed', undefined, config, null, response));
  });
}

test('a request carries the ID token and the 60 s timeout', async () => {
  queueResponse(200, CATALOG);
  expect(await api.getCatalog()).toEqual(CATALOG);
  expect(adapter.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://functions.example',
    url: '/catalog',
    timeout: 60_000,
    headers: { Authorization: 'Bearer cached' },
  });
});

test('a 401 is repeated once, with a new token and the same body', async () => {
  queueResponse(401, UNAUTHENTICATED_BODY);
  queueResponse(401, UNAUTHENTICATED_BODY);
  await expect(api.submitReceipt('jws')).rejects.toThrow('unauthenticated');
  expect(adapter).toHaveBeenCalledTimes(2);
  expect(adapter.mock.lastCall[0]).toMatchObject({
    data: '{"receipt":"jws"}',
    headers: { Authorization: 'Bearer new' },
  });
});

test.each([
  [
    422,
    { error: { code: 'scene_unsupported', message: '', suggestions: ['Lake'] } },
    { code: 'scene_unsupported', suggestions: ['Lake'] },
  ],
  [502, '<html>Bad gateway</html>', { code: 'internal_error' }],
  [200, '<html>Wi-Fi sign-in</html>', { code: 'unknown' }],
])('status %i with the body %j becomes the problem %j', async (status, body, problem) => {
  queueResponse(status, body);
  await expect(api.getCatalog()).rejects.toMatchObject({ problem });
});

test.each([
  ['ECONNABORTED', 'timeout'],
  ['ERR_NETWORK', 'network_unavailable'],
])('the transport error %s becomes %s', async (transportCode, expectedCode) => {
  adapter.mockRejectedValueOnce(new AxiosError('Request failed', transportCode));
  await expect(api.getAllowance()).rejects.toThrow(expectedCode);
});

test('the 60 s limit includes the wait for a token', async () => {
  jest.useFakeTimers();
  const request = createApi('https://functions.example', {
    getIdToken: () => new Promise(() => {}),
  }).getCatalog();
  jest.advanceTimersByTime(60_000);
  await expect(request).rejects.toThrow('timeout');
});
