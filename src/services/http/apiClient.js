import createClient from 'openapi-fetch';
import { AppError } from '../../utils/errors';

const DEFAULT_TIMEOUT_MS = 10_000;

function createResponseError(status, body) {
  // An answer without a code comes from a proxy or a captive portal, so its status is left out:
  // it must neither sign the user out nor count as a refusal of queued work.
  return new AppError(
    body?.code ? body : { code: 'unexpected_response', detail: `status=${status}` }
  );
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/**
 * The app's one HTTP client. Methods take an OpenAPI path and openapi-fetch's options, plus
 * `timeoutMs`. They resolve to the response data and reject with an AppError.
 *
 * @param {object} options
 * @param {() => void} [options.onUnauthorized]
 * @param {(isReachable: boolean) => void} [options.onReachabilityChange]
 */
export function createApiClient({ apiUrl, fetch, token, onUnauthorized, onReachabilityChange }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  /** @type {import('openapi-fetch').Client<import('../../api/schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch, headers });

  async function fetchWithTimeout(
    method,
    path,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...options }
  ) {
    const abortController = new AbortController();
    const abortRequest = () => abortController.abort();
    const timeoutTimer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      // On Android, Expo's fetch never settles the read of a body that was cut off or aborted.
      return await Promise.race([
        rejectOnAbort(abortController.signal),
        client.request(method, path, { ...options, signal: abortController.signal }),
      ]);
    } catch (cause) {
      const detail = `${method} ${path} got no response`;
      if (signal?.aborted) {
        throw new AppError({ code: 'request_aborted', detail }, { cause });
      }
      if (abortController.signal.aborted) {
        throw new AppError({ code: 'request_timeout', detail }, { cause });
      }
      onReachabilityChange?.(false);
      throw new AppError({ code: 'network_unreachable', detail }, { cause });
    } finally {
      clearTimeout(timeoutTimer);
    }
  }

  /** Throws the AppError of a response that is not 2xx. `body` is its parsed JSON, if any. */
  function assertSuccess(status, body) {
    onReachabilityChange?.(true);
    if (status >= 200 && status < 300) {
      return;
    }
    const error = createResponseError(status, body);
    if (error.status === 401) {
      onUnauthorized?.();
    }
    throw error;
  }

  async function sendRequest(method, path, options = {}) {
    const { data, error, response } = await fetchWithTimeout(method, path, options);
    assertSuccess(response.status, error);
    return data;
  }

  return {
    // For native file transfers, which do not go through fetch.
    headers,
    assertSuccess,
    sendRequest,
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, options) => sendRequest('POST', path, options),
    put: (path, options) => sendRequest('PUT', path, options),
    patch: (path, options) => sendRequest('PATCH', path, options),
    delete: (path, options) => sendRequest('DELETE', path, options),
  };
}
