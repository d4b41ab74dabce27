import { isPermanentError } from '../../utils/errors';
import { createApiClient } from './apiClient';

function createClient(fetch) {
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    apiUrl: 'http://localhost',
    token: 'secret',
    fetch,
    onUnauthorized,
  });
  return { api, onUnauthorized };
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

test('sends the token as a bearer token', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await createClient(fetch).api.get('/me');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer secret');
});

test('times out after ten seconds', async () => {
  jest.useFakeTimers();
  const errorPromise = createClient(waitForAbort)
    .api.get('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await errorPromise).toMatchObject({ code: 'request_timeout' });
});

test('times out when reading the body never settles', async () => {
  jest.useFakeTimers();
  const response = Object.assign(new Response(), { text: () => new Promise(() => {}) });
  const errorPromise = createClient(async () => response)
    .api.get('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await errorPromise).toMatchObject({ code: 'request_timeout' });
});

test('reports a 401 from the server', async () => {
  const problem = { status: 401, code: 'unauthorized' };
  const { api, onUnauthorized } = createClient(async () => Response.json(problem, { status: 401 }));

  await Promise.allSettled([api.get('/me')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('treats a refusal by a captive portal as temporary', async () => {
  const { api } = createClient(async () => new Response('<html>', { status: 403 }));

  const error = await api.get('/me').catch((reason) => reason);

  expect(isPermanentError(error)).toBe(false);
});
