import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createAvatar, sendAvatar } from '../support/avatars.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function searchHandles(user, query) {
  const { body } = await user.get('/users').query({ query }).expect(200);
  return body.items.map((item) => item.handle);
}

async function renameUser(user, renameCount) {
  for (let index = 0; index < renameCount; index += 1) {
    await user.patch('/me', { handle: `${user.handle}-${index}` }).expect(200);
  }
}

test('stores a handle without its @ sign, spaces and capitals', async () => {
  const user = await server.createUser();

  const response = await user.patch('/me', { handle: ' @Cello_Ada ' });

  expect(response.body.handle).toBe('cello_ada');
});

test('rejects a handle that another user has', async () => {
  const { handle } = await server.createUser();
  const user = await server.createUser();

  const response = await user.patch('/me', { handle });

  expect(response.body.code).toBe('handle_taken');
});

test('rejects a handle that another user had before', async () => {
  const [renamedUser, user] = [await server.createUser(), await server.createUser()];
  await renameUser(renamedUser, 1);

  const response = await user.patch('/me', { handle: renamedUser.handle });

  expect(response.body.code).toBe('handle_taken');
});

test('lets a user return to an earlier handle', async () => {
  const user = await server.createUser();
  await renameUser(user, 1);

  const response = await user.patch('/me', { handle: user.handle });

  expect(response.body.handle).toBe(user.handle);
});

test.each([
  [4, 200],
  [5, 404],
])(
  'after %i new handles, the first studio link answers %i',
  async (renameCount, expectedStatus) => {
    const user = await server.createUser();
    await renameUser(user, renameCount);

    const response = await server.anonymous.get(`/@${user.handle}`);

    expect(response.status).toBe(expectedStatus);
  }
);

test('rejects a handle that cannot be part of a link', async () => {
  const user = await server.createUser();

  const response = await user.patch('/me', { handle: 'a/b' });

  expect(response.body.code).toBe('invalid_handle');
});

test('finds a person whatever the case and accents', async () => {
  const person = await server.createUser({ displayName: 'Zoë Lefèvre' });

  const handles = await searchHandles(await server.createUser(), 'ZOE LEFEVRE');

  expect(handles).toEqual([person.handle]);
});

test('lists the exact handle first', async () => {
  await server.createUser({ handle: 'akim' });
  await server.createUser({ handle: 'kim' });

  const handles = await searchHandles(await server.createUser(), '@kim');

  expect(handles).toEqual(['kim', 'akim']);
});

test('treats % in a search as text', async () => {
  await server.createUser();

  const handles = await searchHandles(await server.createUser(), '%');

  expect(handles).toEqual([]);
});

test('serves a profile picture without its location data', async () => {
  const avatarPath = await createAvatar(await server.createUser());

  const response = await server.anonymous.get(avatarPath);

  expect(await sharp(response.body).metadata()).not.toHaveProperty('exif');
});

test('stops serving a profile picture that was replaced', async () => {
  const user = await server.createUser();
  const firstPath = await createAvatar(user);
  await createAvatar(user);

  const response = await server.anonymous.get(firstPath);

  expect(response.status).toBe(404);
});

test('rejects a profile picture that is not an image', async () => {
  const response = await sendAvatar(await server.createUser(), Buffer.from('verse one'));

  expect(response.body.code).toBe('unreadable_picture');
});
