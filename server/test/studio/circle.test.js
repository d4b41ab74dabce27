import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertFollowers } from '../../dev/followers.js';
import { createPostStream } from '../../dev/streamingCopies.js';
import { uploadFile } from '../../dev/uploads.js';
import {
  createDesigner,
  createFollower,
  createInnerCircleMember,
  createPost,
  followUser,
} from '../support/circle.js';
import { countStatuses, listItems } from '../support/requests.js';
import { applyToCamp, createLaunch, createSale, getFutureDate } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUsers } from '../support/users.js';
import { createWebVisitor, markAsWebOnly } from '../support/webVisitors.js';

const server = setUpTestServer();

async function getCounts(user) {
  return (await user.get('/circle').expect(200)).body;
}

function addFollowers(owner, options) {
  return insertFollowers(server.context, { ...options, followeeId: owner.id });
}

async function createAudience(postFields) {
  const author = await server.createUser();
  const member = await createInnerCircleMember(server, author);
  const follower = await createFollower(server, author);
  return { author, member, follower, post: await createPost(author, postFields) };
}

async function listNotificationPaths(user) {
  return (await listItems(user, '/notifications')).map((notification) => notification.linkPath);
}

describe('follows', () => {
  test('counts a repeated follow once', async () => {
    const [owner, follower] = await createUsers(server, 2);

    await Promise.all([followUser(follower, owner), followUser(follower, owner)]);

    expect((await getCounts(owner)).followerCount).toBe(1);
  });

  test('refuses to follow oneself', async () => {
    const user = await server.createUser();

    expect((await user.post('/follows', { followeeId: user.id.toUpperCase() })).status).toBe(422);
  });

  test('admits exactly 40 of 50 concurrent additions to the Inner Circle', async () => {
    const owner = await server.createUser();
    const followerIds = await addFollowers(owner, { followerCount: 50 });

    const responses = await Promise.all(followerIds.map((id) => owner.put(`/inner-circle/${id}`)));

    expect([countStatuses(responses, 204), countStatuses(responses, 409)]).toEqual([40, 10]);
  });

  test('accepts a repeated addition to a full Inner Circle', async () => {
    const owner = await server.createUser();
    const [memberId] = await addFollowers(owner, { followerCount: 40, isInner: true });

    expect((await owner.put(`/inner-circle/${memberId}`)).status).toBe(204);
  });

  test('frees the Inner Circle seat of someone who unfollows', async () => {
    const owner = await server.createUser();
    const member = await createInnerCircleMember(server, owner);

    await member.delete(`/follows/${owner.id}`).expect(204);

    expect(await getCounts(owner)).toMatchObject({ followerCount: 0, innerCircleCount: 0 });
  });

  test('admits only followers to the Inner Circle', async () => {
    const [owner, stranger] = await createUsers(server, 2);

    expect((await owner.put(`/inner-circle/${stranger.id}`)).body.code).toBe('not_a_follower');
  });

  test('finds a person in Discover without regard to accents', async () => {
    const user = await server.createUser();
    const { id } = await server.createUser({ displayName: 'Zoë Brändli' });

    expect(await listItems(user, '/circle/members?group=discover&query=zoe%20brand')).toMatchObject(
      [{ id }]
    );
  });
});

describe('early access posts', () => {
  test('lists a post for all followers from its date', async () => {
    const { follower, post } = await createAudience({ opensAt: getFutureDate(1) });
    const earlierPosts = await listItems(follower, '/posts');

    server.clock.advanceTime({ days: 1 });

    expect([earlierPosts, await listItems(follower, '/posts')]).toMatchObject([
      [],
      [{ id: post.id }],
    ]);
  });

  test('gives no access to the drive file', async () => {
    const { author, member } = await createAudience();
    const [file] = await listItems(author, '/files');

    expect((await member.get(`/files/${file.id}`)).status).toBe(403);
  });

  test('does not serve the original while there is no streaming copy', async () => {
    const { member, post } = await createAudience();

    expect((await member.get(`/posts/${post.id}/media/stream`)).status).toBe(404);
  });

  test('stops the stream for someone who was taken out of the Inner Circle', async () => {
    const { author, member, post } = await createAudience();
    await createPostStream(server, post);
    const [{ streamPath }] = await listItems(member, '/posts');

    await author.delete(`/inner-circle/${member.id}`).expect(204);

    expect((await server.anonymous.get(streamPath)).status).toBe(403);
  });

  test('lists each listener once, and never the author', async () => {
    const { author, member, post } = await createAudience();
    await createPostStream(server, post);

    for (const listener of [member, member, author]) {
      await listener.get(`/posts/${post.id}/media/stream`).expect(200);
    }

    expect(await listItems(author, `/posts/${post.id}/listeners`)).toMatchObject([
      { id: member.id },
    ]);
  });

  test('plays on the web for the Inner Circle', async () => {
    const { member, post } = await createAudience();
    await createPostStream(server, post);

    const page = await createWebVisitor(server, member).get(`/web/posts/${post.id}`);

    expect(page.text).toContain(`src="/posts/${post.id}/media/stream?`);
  });

  test('refuses the web page to other followers', async () => {
    const { follower, post } = await createAudience();

    const page = await createWebVisitor(server, follower).get(`/web/posts/${post.id}`);

    expect(page.status).toBe(403);
  });

  test('refuses a file that is neither audio nor video', async () => {
    const author = await server.createUser();
    const { id: fileId } = await uploadFile(author);

    expect((await author.post('/posts', { fileId })).body.code).toBe('not_playable');
  });
});

describe('notifications', () => {
  test('a post notifies the Inner Circle', async () => {
    const { member, post } = await createAudience();

    expect(await listNotificationPaths(member)).toContain(`/posts/${post.id}`);
  });

  test('a post is mailed to a member who has only used the web', async () => {
    const author = await server.createUser();
    const member = await createInnerCircleMember(server, author);
    await markAsWebOnly(server, member);

    const post = await createPost(author);

    expect(await server.listMails(member.email)).toMatchObject([
      { text: expect.stringContaining(`/web/posts/${post.id}`) },
    ]);
  });

  test('a post is not mailed to a user of the app', async () => {
    const { member } = await createAudience();

    expect(await server.listMails(member.email)).toEqual([]);
  });

  test('a post notifies the other followers once, on its date', async () => {
    const { follower, post } = await createAudience({ opensAt: getFutureDate(1) });

    for (const days of [0, 1, 1]) {
      server.clock.advanceTime({ days });
      await server.runScheduledJob('announceOpenedPosts');
    }

    expect(await listNotificationPaths(follower)).toEqual([`/posts/${post.id}`]);
  });

  test("a comment notifies the post's author", async () => {
    const { author, member, post } = await createAudience();

    await member.put(`/posts/${post.id}/comments/${randomUUID()}`, { text: 'Lovely' }).expect(204);

    expect(await listNotificationPaths(author)).toContain(`/posts/${post.id}`);
  });

  test('an invitation notifies the designer', async () => {
    const owner = await server.createUser();

    const designer = await createDesigner(server, owner);

    expect(await listNotificationPaths(designer)).toEqual([`/studio-drafts/${owner.id}`]);
  });

  test('an application notifies the host', async () => {
    const { seller, buyer, product } = await createLaunch(server, { type: 'camp', seats: 5 });

    await applyToCamp(buyer, product);

    expect(await listNotificationPaths(seller)).toEqual([`/launches/${product.id}/applications`]);
  });

  test('a sale notifies the seller', async () => {
    const { seller, product } = await createSale(server);

    expect(await listNotificationPaths(seller)).toEqual([`/launches/${product.id}`]);
  });
});
