import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createEmailAddress, readLatestCode, requestEmailCode } from '../support/emailCodes.js';
import { runInParallel } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function verifyCode(email, code) {
  return server.anonymous.post('/auth/verify', { email, code });
}

async function createPendingSignIn() {
  const email = createEmailAddress();
  const code = await requestEmailCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('creates an empty account with 500 MB at the first sign-in', async () => {
  const { email, code } = await createPendingSignIn();

  const response = await verifyCode(email, code);

  expect(response.body.user).toMatchObject({
    storageQuotaBytes: 524_288_000,
    storageUsedBytes: 0,
    hasCompletedProfile: false,
  });
});

test('ignores letter case and outer spaces in the address', async () => {
  const user = await server.createUser();
  const typedEmail = `  ${user.email.toUpperCase()} `;
  await server.anonymous.post('/auth/code', { email: typedEmail });

  const response = await verifyCode(typedEmail, readLatestCode(server, user.email));

  expect(response.body.user.id).toBe(user.id);
});

test('accepts a code typed with a space', async () => {
  const { email, code } = await createPendingSignIn();

  const response = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(response.status).toBe(200);
});

test('accepts a code once, even when it is sent in parallel', async () => {
  const { email, code } = await createPendingSignIn();

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422, 422]);
});

test('compares only five of twenty parallel attempts', async () => {
  const { email, wrongCode } = await createPendingSignIn();

  const responses = await runInParallel(20, () => verifyCode(email, wrongCode));

  expect(responses.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(5);
});

test('rejects the right code after five wrong attempts', async () => {
  const { email, code, wrongCode } = await createPendingSignIn();
  await runInParallel(5, () => verifyCode(email, wrongCode));

  const response = await verifyCode(email, code);

  expect(response.body.code).toBe('code_attempts_exceeded');
});

test('rejects a code after ten minutes', async () => {
  const { email, code } = await createPendingSignIn();
  server.clock.advanceTime({ minutes: 10 });

  const response = await verifyCode(email, code);

  expect(response.body.code).toBe('code_expired');
});

test('stores only a hash of the code', async () => {
  const { email, code } = await createPendingSignIn();

  const { codeHash } = await server.context.database.queryRow(sql`
    SELECT code_hash FROM auth_codes WHERE email = ${email}
  `);

  expect(codeHash).not.toContain(code);
});

test('refuses a sixth code for one address within 15 minutes', async () => {
  const email = createEmailAddress();
  await runInParallel(5, () => requestEmailCode(server, email));

  const response = await server.anonymous.post('/auth/code', { email });

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
});

test.each(['ada', 'ada@example', 'ada@example.com, eve@example.com', 'a@b.com\nBcc: c@d.com'])(
  'rejects the address %j',
  async (email) => {
    const response = await server.anonymous.post('/auth/code', { email });

    expect(response.body.code).toBe('invalid_email');
  }
);

test('answers 503 while SMTP is down', async () => {
  server.silenceLogs();
  server.mailer.isFailing = true;

  const response = await server.anonymous.post('/auth/code', { email: createEmailAddress() });

  expect(response.body).toMatchObject({ status: 503, code: 'mail_unavailable' });
});
