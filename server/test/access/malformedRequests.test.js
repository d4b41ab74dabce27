import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { fetchStatus, OPERATIONS, preparePermittedRequest } from './operations.js';

// Raise FUZZ_RUN_COUNT or change FUZZ_SEED for a deeper search than `npm test` has time for.
const { FUZZ_SEED = 20_310_301, FUZZ_RUN_COUNT = 16 } = process.env;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const MALFORMED_STRINGS = [
  '',
  ' ',
  'a\u0000b',
  '\'%_\\"<',
  '__proto__',
  'x'.repeat(6000),
  UNKNOWN_ID,
  '0000-00-00',
  '2031-02-30T25:00Z',
  '2999-12-31T23:59:59Z',
];
const MALFORMED_NUMBERS = [-1, 0, 1.5, 2 ** 31 - 1, 2 ** 31, 1e308];
const MALFORMED_VALUES = [null, true, [], [null], {}, ...MALFORMED_STRINGS, ...MALFORMED_NUMBERS];

const server = setUpTestServer();

/** Mostly keeps the type, because other values stop at the validator. */
function generateReplacement(value) {
  const sameTypeValues = typeof value === 'number' ? MALFORMED_NUMBERS : MALFORMED_STRINGS;
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...sameTypeValues) },
    { weight: 1, arbitrary: fc.constantFrom(undefined, ...MALFORMED_VALUES) }
  );
}

function convertToFormData(fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

/** Generates copies of a valid request in which one value, at any depth, is replaced. */
function generateMutation(value) {
  if (Buffer.isBuffer(value)) {
    return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  }
  if (value instanceof FormData) {
    return generateMutation(Object.fromEntries(value)).map(convertToFormData);
  }
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length === 0) {
    return generateReplacement(value);
  }
  const replaceKey = (key, item) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: item });
  return fc.oneof(
    ...keys.map((key) => generateMutation(value[key]).map((item) => replaceKey(key, item)))
  );
}

test.each(OPERATIONS)('$operationId answers no malformed request with 500', async (operation) => {
  const owner = await server.createUser();
  const {
    user,
    request: { params, query, body },
  } = await preparePermittedRequest(operation, { server, owner });
  const validRequest = {
    ...(params && { params }),
    ...(query && { query }),
    ...(body && { body }),
  };
  const requests = [
    { ...validRequest, query: { ...query, cursor: 'W3t9LFtdXQ' } },
    ...(params || query || body
      ? fc.sample(generateMutation(validRequest), {
          seed: Number(FUZZ_SEED),
          numRuns: Number(FUZZ_RUN_COUNT),
        })
      : []),
  ];

  const failingRequests = [];
  for (const request of requests) {
    if ((await fetchStatus(server, { operation, request, user })) === 500) {
      failingRequests.push(request);
    }
  }

  expect(failingRequests).toEqual([]);
});
