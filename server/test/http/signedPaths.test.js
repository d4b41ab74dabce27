import { expect, test } from 'vitest';
import { ForbiddenError } from '../../src/http/errors.js';
import { createSignedPath, verifySignedPath } from '../../src/http/signedPaths.js';
import { createTestClock } from '../support/fakes.js';

function signPath(path) {
  const context = { settings: { secretKey: 'key' }, clock: createTestClock() };
  const [, signature] = createSignedPath(context, { path, userId: 'ada' }).split('=');
  return { context, signature };
}

test('identifies the user on the signed path', () => {
  const { context, signature } = signPath('/files/1');

  expect(verifySignedPath(context, { path: '/files/1', signature })).toBe('ada');
});

test('rejects the signature on another path', () => {
  const { context, signature } = signPath('/files/1');

  expect(() => verifySignedPath(context, { path: '/files/2', signature })).toThrow(ForbiddenError);
});

test('rejects the signature after seven hours', () => {
  const { context, signature } = signPath('/files/1');
  context.clock.advanceTime({ hours: 7 });

  expect(() => verifySignedPath(context, { path: '/files/1', signature })).toThrow(ForbiddenError);
});
