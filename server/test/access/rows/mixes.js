import { buildMixEdit, createSessionMix } from '../../support/mixes.js';
import { createMember } from '../../support/sessions.js';

function defineMixRow(statuses, buildRequest) {
  return {
    expected: { memberWithoutFiles: 403, stranger: 403, anonymous: 401, ...statuses },
    async prepareRequest({ server, owner }) {
      const { session, member, mix } = await createSessionMix(server, owner);
      const membership = { session, role: 'Guest', canSeeFiles: false };
      const memberWithoutFiles = await createMember(server, owner, membership);
      return { users: { member, memberWithoutFiles }, ...buildRequest(mix) };
    },
  };
}

const buildIdRequest = ({ id }) => ({ params: { id } });

export default {
  listMixes: defineMixRow({ owner: 200, member: 200 }, ({ sessionId }) => ({
    query: { sessionId },
  })),
  getMix: defineMixRow({ owner: 200, member: 200 }, buildIdRequest),
  saveMix: defineMixRow({ owner: 200, member: 200 }, (mix) => ({
    ...buildIdRequest(mix),
    body: buildMixEdit(mix),
  })),
  deleteMix: defineMixRow({ owner: 204, member: 403 }, buildIdRequest),
};
