import { createFileStream } from '../../../dev/streamingCopies.js';
import { defineSignedInRow } from '../../support/accessRows.js';
import { createDesigner, uploadTrack } from '../../support/circle.js';
import { createEmailAddress } from '../../support/emailCodes.js';

const OWNER_ONLY = { designer: 403, stranger: 403, anonymous: 401 };
const EDITORS_ONLY = { ...OWNER_ONLY, owner: 200, designer: 200 };

function defineStudioRow(expected, buildRequest) {
  return {
    expected,
    async prepareRequest({ server, owner }) {
      const designer = await createDesigner(server, owner);
      const params = { ownerId: owner.id, userId: designer.id };
      return { users: { designer }, params, ...(await buildRequest?.({ server, owner })) };
    },
  };
}

async function prepareDraftMedia({ server, owner }) {
  const { id: fileId, versionId } = await uploadTrack(owner);
  await createFileStream(server, { id: fileId });
  const blocks = [{ id: 's1', type: 'soundtrack', fileId }];
  await owner.put(`/studios/${owner.id}/draft`, { blocks, baseVersion: 0 }).expect(200);
  return { params: { ownerId: owner.id, versionId } };
}

const buildVersionRequest = () => ({ body: { version: 0 } });

export default {
  getStudioPage: {
    expected: { owner: 200, stranger: 200, anonymous: 401 },
    prepareRequest: ({ owner }) => ({ params: { handle: owner.handle } }),
  },
  getStudioMedia: defineStudioRow({ ...EDITORS_ONLY, anonymous: 403 }, prepareDraftMedia),
  getStudioDraft: defineStudioRow(EDITORS_ONLY),
  saveStudioDraft: defineStudioRow(EDITORS_ONLY, () => ({
    body: {
      baseVersion: 0,
      blocks: [{ id: 's1', type: 'socials', links: [{ label: 'Site', url: 'example.com' }] }],
    },
  })),
  publishStudioDraft: defineStudioRow({ owner: 200, ...OWNER_ONLY }, buildVersionRequest),
  discardStudioDraft: defineStudioRow({ owner: 200, ...OWNER_ONLY }, buildVersionRequest),
  listDesignedStudios: defineSignedInRow(200),
  listStudioDesigners: defineStudioRow({ owner: 200, ...OWNER_ONLY }),
  inviteStudioDesigner: defineStudioRow({ owner: 204, ...OWNER_ONLY }, () => ({
    body: { email: createEmailAddress() },
  })),
  addStudioDesigner: defineStudioRow({ owner: 204, ...OWNER_ONLY }),
  removeStudioDesigner: defineStudioRow({ ...OWNER_ONLY, owner: 204, designer: 204 }),
};
