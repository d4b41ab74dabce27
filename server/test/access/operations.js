import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

/**
 * One row of the access table. `prepareRequest` runs once per role, with new users each time.
 *
 * @typedef {object} AccessRow
 * @property {Record<string, number>} expected The status for each role. `owner`, `stranger` and
 *   `anonymous` always exist; `prepareRequest` returns any other role in `users`.
 * @property {(fixture: { server: object, owner: object }) => Promise<PreparedRequest>} [prepareRequest]
 *
 * @typedef {object} PreparedRequest
 * @property {object} [params] Path parameters.
 * @property {object} [query]
 * @property {object | Buffer | FormData} [body]
 * @property {Record<string, object>} [users]
 */

const MODULE_DIRECTORY_URL = new URL('../../openapi/modules/', import.meta.url);

/** @type {Record<string, AccessRow>} */
export const ACCESS_ROWS = Object.assign(
  {},
  ...Object.values(import.meta.glob('./rows/*.js', { eager: true, import: 'default' }))
);

export const OPERATIONS = readdirSync(MODULE_DIRECTORY_URL)
  .map((fileName) => parse(readFileSync(new URL(fileName, MODULE_DIRECTORY_URL), 'utf8')))
  .flatMap(({ paths = {} }) => Object.entries(paths))
  .flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId }]) => ({ operationId, method, path }))
  )
  .filter((operation) => operation.operationId);

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return body;
  }
  return Buffer.isBuffer(body)
    ? new Blob([body], { type: 'application/octet-stream' })
    : new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** Sends a prepared request and returns its status, without waiting for a streamed body. */
export async function fetchStatus(server, { operation, request, user }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(request.params[name])
  );
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(request.query)}`, {
    method: operation.method.toUpperCase(),
    headers: user.token ? { Authorization: `Bearer ${user.token}` } : {},
    body: encodeBody(request.body),
  });
  await response.body?.cancel();
  return response.status;
}
