import { expect, test } from 'vitest';
import {
  createAuthenticator,
  createSignInCredential,
  registerPasskey,
} from '../support/passkeys.js';
import { setUpTestServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = setUpTestServer({
  variables: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT },
});

async function prepareSignIn() {
  const user = await server.createUser();
  const authenticator = createAuthenticator(server.url);
  const { body: passkey } = await registerPasskey(user, authenticator);
  const credential = await createSignInCredential(server, authenticator);
  return {
    user,
    passkey,
    finishSignIn: () => server.anonymous.post('/auth/passkey/finish', { credential }),
  };
}

test('signs in the user who registered the passkey', async () => {
  const { user, finishSignIn } = await prepareSignIn();

  const response = await finishSignIn();

  expect(response.body.user.id).toBe(user.id);
});

test('rejects a replayed sign-in', async () => {
  const { finishSignIn } = await prepareSignIn();
  await finishSignIn();

  const response = await finishSignIn();

  expect(response.body.code).toBe('passkey_rejected');
});

test('rejects a challenge after five minutes', async () => {
  const { finishSignIn } = await prepareSignIn();
  server.clock.advanceTime({ minutes: 5 });

  const response = await finishSignIn();

  expect(response.body.code).toBe('passkey_rejected');
});

test('rejects a passkey that was removed', async () => {
  const { user, passkey, finishSignIn } = await prepareSignIn();
  await user.delete(`/auth/passkeys/${passkey.id}`);

  const response = await finishSignIn();

  expect(response.body.code).toBe('passkey_rejected');
});

test.each([
  [`android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`, 201],
  ['https://other.example', 422],
])('answers a registration from %s with %i', async (origin, expectedStatus) => {
  const response = await registerPasskey(await server.createUser(), createAuthenticator(origin));

  expect(response.status).toBe(expectedStatus);
});

test('associates the iOS app with the domain', async () => {
  const response = await server.anonymous.get('/.well-known/apple-app-site-association');

  expect(response.body.webcredentials.apps).toEqual(['TEAM123456.app.roomtone']);
});

test('associates the Android app with the domain', async () => {
  const response = await server.anonymous.get('/.well-known/assetlinks.json');

  expect(response.body[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);
});
