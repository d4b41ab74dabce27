import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { ACCESS_ROWS, fetchStatus, OPERATIONS } from './operations.js';

const server = setUpTestServer();

const cases = OPERATIONS.flatMap((operation) =>
  Object.entries(ACCESS_ROWS[operation.operationId]?.expected ?? {}).map(([role, status]) => [
    operation.operationId,
    status,
    role,
    operation,
  ])
);

test('has one row for each OpenAPI operation', () => {
  const operationIds = OPERATIONS.map((operation) => operation.operationId);

  expect(Object.keys(ACCESS_ROWS).sort()).toEqual(operationIds.sort());
});

test.each(cases)('%s answers %i to %s', async (operationId, expectedStatus, role, operation) => {
  const owner = await server.createUser();
  const request = (await ACCESS_ROWS[operationId].prepareRequest?.({ server, owner })) ?? {};
  const users = { owner, anonymous: server.anonymous, ...request.users };
  const user = role === 'stranger' ? await server.createUser() : users[role];

  const status = await fetchStatus(server, { operation, request, user });

  expect(status).toBe(expectedStatus);
});
