import { randomUUID } from 'node:crypto';
import { createPostStream } from '../../../dev/streamingCopies.js';
import { defineSignedInRow } from '../../support/accessRows.js';
import {
  createFollower,
  createInnerCircleMember,
  createPost,
  sendMessage,
  uploadTrack,
} from '../../support/circle.js';
import { getFutureDate } from '../../support/sales.js';

/** For an operation on the caller's own data, which may name one of their followers. */
function defineOwnDataRow(status, buildRequest) {
  return {
    expected: { owner: status, anonymous: 401 },
    async prepareRequest({ server, owner }) {
      const follower = await createFollower(server, owner);
      return buildRequest?.(follower) ?? { params: { userId: follower.id } };
    },
  };
}

/** `member` is in the Inner Circle, and `follower` is not. */
function definePostRow(statuses, { body, needsStream } = {}) {
  return {
    expected: { ...statuses, follower: 403, anonymous: 401 },
    async prepareRequest({ server, owner }) {
      const [member, follower, post] = await Promise.all([
        createInnerCircleMember(server, owner),
        createFollower(server, owner),
        createPost(owner),
      ]);
      if (needsStream) {
        await createPostStream(server, post);
      }
      const commentId = randomUUID();
      await owner.put(`/posts/${post.id}/comments/${commentId}`, { text: 'Rough mix' }).expect(204);
      const params = { postId: post.id, commentId, variant: 'stream' };
      return { users: { member, follower }, params, body };
    },
  };
}

export default {
  getCircleCounts: defineSignedInRow(200),
  listCircleMembers: defineOwnDataRow(200, () => ({ query: { group: 'discover', query: 'user' } })),
  followUser: defineOwnDataRow(201, ({ id }) => ({ body: { followeeId: id } })),
  unfollowUser: defineOwnDataRow(204),
  removeFollower: defineOwnDataRow(204),
  addInnerCircleMember: defineOwnDataRow(204),
  removeInnerCircleMember: defineOwnDataRow(204),

  listPosts: defineSignedInRow(200),
  createPost: {
    expected: { owner: 201, stranger: 403, anonymous: 401 },
    prepareRequest: async ({ owner }) => ({
      body: { fileId: (await uploadTrack(owner)).id, title: 'Demo', opensAt: getFutureDate() },
    }),
  },
  getPost: definePostRow({ owner: 200, member: 200 }),
  updatePost: definePostRow({ owner: 200, member: 403 }, { body: { note: 'New bridge' } }),
  deletePost: definePostRow({ owner: 204, member: 403 }),
  getPostMedia: definePostRow({ owner: 200, member: 200, stranger: 403 }, { needsStream: true }),
  listPostListeners: definePostRow({ owner: 200, member: 403 }),
  listPostComments: definePostRow({ owner: 200, member: 200 }),
  addPostComment: definePostRow({ owner: 204, member: 204 }, { body: { text: 'Lovely' } }),
  deletePostComment: definePostRow({ owner: 204, member: 403 }),

  sendMessage: defineOwnDataRow(201, ({ id }) => ({
    body: { id: randomUUID(), toId: id, body: 'Hi' },
  })),
  getMessageCounts: defineSignedInRow(200),
  listConversations: defineSignedInRow(200),
  getConversation: defineOwnDataRow(200),
  listConversationMessages: defineOwnDataRow(200),
  markConversationRead: defineOwnDataRow(204),
  approveSender: defineOwnDataRow(204),
  declineSender: defineOwnDataRow(204),

  listBlockedUsers: defineSignedInRow(200),
  blockUser: defineOwnDataRow(204),
  unblockUser: defineOwnDataRow(204),
  createReport: {
    expected: { owner: 201, stranger: 403, anonymous: 401 },
    async prepareRequest({ server, owner }) {
      const message = await sendMessage(await server.createUser(), owner);
      return {
        body: { subjectType: 'message', subjectId: message.id, reason: 'spam', note: 'Ads' },
      };
    },
  },
};
