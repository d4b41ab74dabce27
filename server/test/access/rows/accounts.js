import { defineSignedInRow } from '../../support/accessRows.js';
import { createAvatar, createGeotaggedPhoto } from '../../support/avatars.js';
import { createEmailAddress, requestEmailCode } from '../../support/emailCodes.js';
import {
  createAuthenticator,
  createSignInCredential,
  registerPasskey,
} from '../../support/passkeys.js';

export default {
  getHealth: { expected: { anonymous: 200 } },
  streamEvents: defineSignedInRow(200),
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
  signOut: defineSignedInRow(204),
  listAuthTokens: defineSignedInRow(200),
  revokeAuthToken: {
    expected: { owner: 204, stranger: 404, anonymous: 401 },
    async prepareRequest({ owner }) {
      const { body } = await owner.get('/auth/tokens');
      return { params: { id: body.items[0].id } };
    },
  },
  beginPasskeyCeremony: {
    expected: { owner: 200, anonymous: 200 },
    prepareRequest: () => ({ body: {} }),
  },
  finishPasskeyCeremony: {
    expected: { anonymous: 200, stranger: 422 },
    async prepareRequest({ server, owner }) {
      const authenticator = createAuthenticator(server.url);
      await registerPasskey(owner, authenticator);
      return { body: { credential: await createSignInCredential(server, authenticator) } };
    },
  },
  listPasskeys: defineSignedInRow(200),
  deletePasskey: {
    expected: { owner: 204, stranger: 404, anonymous: 401 },
    async prepareRequest({ server, owner }) {
      const { body } = await registerPasskey(owner, createAuthenticator(server.url));
      return { params: { id: body.id } };
    },
  },
  setAvatar: {
    expected: { owner: 204, anonymous: 401 },
    prepareRequest: async () => ({ body: await createGeotaggedPhoto() }),
  },
  deleteAvatar: defineSignedInRow(204),
  getAvatar: {
    expected: { anonymous: 200 },
    prepareRequest: async ({ owner }) => ({
      params: { id: (await createAvatar(owner)).split('/').at(-1) },
    }),
  },
  getHome: {
    expected: { owner: 200, anonymous: 401 },
    prepareRequest: () => ({ query: { timeZone: 'Europe/Berlin' } }),
  },
  exportAccount: defineSignedInRow(200),
  previewAccountDeletion: defineSignedInRow(200),
  deleteAccount: {
    expected: { owner: 204, stranger: 422, anonymous: 401 },
    prepareRequest: async ({ server, owner }) => ({
      body: { code: await requestEmailCode(server, owner.email) },
    }),
  },
  getAccount: defineSignedInRow(200),
  updateProfile: {
    expected: { owner: 200, anonymous: 401 },
    prepareRequest: () => ({ body: { displayName: 'Ada', bio: 'Cellist' } }),
  },
  searchUsers: {
    expected: { owner: 200, anonymous: 401 },
    prepareRequest: () => ({ query: { query: 'ada' } }),
  },
  listNotifications: defineSignedInRow(200),
  markNotificationsRead: {
    expected: { owner: 204, anonymous: 401 },
    prepareRequest: () => ({ body: {} }),
  },
};
