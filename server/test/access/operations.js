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
const ROW_DIRECTORY_URL = new URL('rows/', import.meta.url);

const rowModules = await Promise.all(
  readdirSync(ROW_DIRECTORY_URL).map(
    (fileName) => import(new URL(fileName, ROW_DIRECTORY_URL).href)
  )
);

/** @type {Record<string, AccessRow>} */
export const ACCESS_ROWS = Object.assign({}, ...rowModules.map((rowModule) => rowModule.default));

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

/** Returns a valid `request` for the operation, and a `user` who is permitted to send it. */
export async function preparePermittedRequest(operation, { server, owner }) {
  const row = ACCESS_ROWS[operation.operationId];
  const { users, ...request } = (await row.prepareRequest?.({ server, owner })) ?? {};
  const permittedRole = Object.keys(row.expected).find((role) => row.expected[role] < 300);
  const usersByRole = { owner, anonymous: server.anonymous, ...users };
  return { request, user: usersByRole[permittedRole] ?? (await server.createUser()) };
}

export function fetchOperation(server, { operation, request, user }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(request.params[name])
  );
  return fetch(`${server.url}${path}?${new URLSearchParams(request.query)}`, {
    method: operation.method.toUpperCase(),
    headers: user.token ? { Authorization: `Bearer ${user.token}` } : {},
    body: encodeBody(request.body),
  });
}

/** Sends a prepared request and returns its status, without waiting for a streamed body. */
export async function fetchStatus(server, options) {
  const response = await fetchOperation(server, options);
  await response.body?.cancel();
  return response.status;
}
