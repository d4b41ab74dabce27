import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('answers an invalid body with problem JSON', async () => {
  const response = await server.anonymous.post('/auth/code', { address: 'ada@example.com' });

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
});

test('stores NUL and half an emoji as replacement characters', async () => {
  const user = await server.createUser();

  const response = await user.patch('/me', { bio: 'a\u0000b\ud83c' });

  expect(response.body.bio).toBe('a\uFFFDb\uFFFD');
});

test('returns each item once across the pages of a list', async () => {
  const user = await server.createUser();
  const expectedHandles = ['choir-1', 'choir-2', 'choir-3'];
  await Promise.all(expectedHandles.map((handle) => server.createUser({ handle })));

  const { body: firstPage } = await user.get('/users?query=choir&limit=2');
  const { body: lastPage } = await user.get(`/users?query=choir&cursor=${firstPage.nextCursor}`);

  const handles = [...firstPage.items, ...lastPage.items].map((item) => item.handle);
  expect(handles).toEqual(expectedHandles);
});

test.each(['nonsense', Buffer.from('["x","y"]').toString('base64url')])(
  'rejects the cursor %s',
  async (cursor) => {
    const user = await server.createUser();

    const response = await user.get('/notifications').query({ cursor });

    expect(response.status).toBe(400);
  }
);

test('forbids caching an API response', async () => {
  const user = await server.createUser();

  const response = await user.get('/me');

  expect(response.headers['cache-control']).toBe('no-store');
});
