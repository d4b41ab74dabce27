import { createEmailAddress } from '../../support/emailCodes.js';
import { createRecipient, createShareableResource } from '../../support/shares.js';

function defineOwnerOnlyRow(ownerStatus, buildRequest) {
  return {
    expected: { owner: ownerStatus, editor: 403, stranger: 403, anonymous: 401 },
    async prepareRequest({ server, owner }) {
      const resource = await createShareableResource(server, owner);
      const editor = await createRecipient(server, owner, { ...resource, permission: 'edit' });
      return { users: { editor }, params: { id: editor.share.id }, ...buildRequest?.(resource) };
    },
  };
}

export default {
  listShares: defineOwnerOnlyRow(200, (resource) => ({ query: resource })),
  createShare: defineOwnerOnlyRow(201, (resource) => ({
    body: { ...resource, email: createEmailAddress(), permission: 'view' },
  })),
  updateShare: defineOwnerOnlyRow(200, () => ({ body: { permission: 'view' } })),
  revokeShare: defineOwnerOnlyRow(204),
};
