import { defineSellerRow, defineSignedInRow } from '../../support/accessRows.js';
import { createEmailAddress } from '../../support/emailCodes.js';
import { applyToCamp, getTicketCode, launchProduct } from '../../support/sales.js';

function defineCampRow(expected, buildRequest) {
  return {
    expected: { anonymous: 401, ...expected },
    async prepareRequest({ server, owner }) {
      const camp = await launchProduct(owner, { type: 'camp' });
      const applicant = await server.createUser();
      const application = await applyToCamp(applicant, camp);
      const request = await buildRequest?.({ owner, camp, application });
      return { users: { applicant }, params: { id: camp.id }, ...request };
    },
  };
}

function defineTemplateRow(body) {
  return defineCampRow({ owner: 204, stranger: 403 }, async ({ owner, camp }) => {
    const response = await owner.post('/camp-templates', { productId: camp.id, name: 'Weekend' });
    return { params: { id: response.body.id }, body };
  });
}

export default {
  listTickets: defineSellerRow(200),
  exportAttendees: defineSellerRow(200),
  createComplimentaryOrder: defineSellerRow(201, () => ({ body: { email: createEmailAddress() } })),
  checkInTicket: defineSellerRow(201, async ({ buyer }) => ({
    body: { code: await getTicketCode(buyer) },
  })),
  undoCheckIn: defineSellerRow(204, async ({ buyer, product }) => ({
    params: { id: product.id, ticketId: await getTicketCode(buyer) },
  })),

  listCampApplications: defineCampRow({ owner: 200, applicant: 403 }),
  submitApplication: defineCampRow({ stranger: 201, owner: 403 }, () => ({
    body: { message: 'Hello' },
  })),
  setApplicationStatus: defineCampRow(
    { owner: 200, applicant: 403, stranger: 403 },
    ({ application }) => ({
      params: { id: application.id },
      body: { status: 'accepted' },
    })
  ),
  listOwnApplications: defineSignedInRow(200),

  listCampTemplates: defineSignedInRow(200),
  createCampTemplate: defineCampRow({ owner: 201, stranger: 403 }, ({ camp }) => ({
    body: { productId: camp.id, name: 'Weekend' },
  })),
  renameCampTemplate: defineTemplateRow({ name: 'Autumn' }),
  deleteCampTemplate: defineTemplateRow(),
};
