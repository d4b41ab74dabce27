import { createEmailAddress, requestEmailCode } from '../../support/emailCodes.js';

export default {
  getHealth: { expected: { anonymous: 200 } },
  streamEvents: { expected: { owner: 200, anonymous: 401 } },
  sendEmailCode: {
    expected: { anonymous: 204 },
    prepareRequest: () => ({ body: { email: createEmailAddress() } }),
  },
  signInWithCode: {
    expected: { anonymous: 200 },
    prepareRequest: async ({ server, owner }) => ({
      body: { email: owner.email, code: await requestEmailCode(server, owner.email) },
    }),
  },
  signOut: { expected: { owner: 204, anonymous: 401 } },
  listAuthTokens: { expected: { owner: 200, anonymous: 401 } },
  revokeAuthToken: {
    expected: { owner: 204, stranger: 404, anonymous: 401 },
    async prepareRequest({ owner }) {
      const { body } = await owner.get('/auth/tokens');
      return { params: { id: body.items[0].id } };
    },
  },
  getAccount: { expected: { owner: 200, anonymous: 401 } },
  updateProfile: {
    expected: { owner: 200, anonymous: 401 },
    prepareRequest: () => ({ body: { displayName: 'Ada', bio: 'Cellist' } }),
  },
  searchUsers: {
    expected: { owner: 200, anonymous: 401 },
    prepareRequest: () => ({ query: { query: 'ada' } }),
  },
  listNotifications: { expected: { owner: 200, anonymous: 401 } },
  markNotificationsRead: {
    expected: { owner: 204, anonymous: 401 },
    prepareRequest: () => ({ body: {} }),
  },
};
