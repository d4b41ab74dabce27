import { uploadFile } from '../../../dev/uploads.js';
import { defineSaleRow, defineSellerRow, defineSignedInRow } from '../../support/accessRows.js';
import {
  addPayoutAccount,
  addVerifiedPayoutAccount,
  buildProductFields,
  buyProduct,
  createOrder,
  launchProduct,
  payOrder,
  TEST_IBAN,
  uploadCover,
} from '../../support/sales.js';

async function attachFile({ owner, product }) {
  await owner.post(`/products/${product.id}/files`, { fileId: (await uploadFile(owner)).id });
  return (await owner.get(`/products/${product.id}`)).body.files[0].id;
}

function definePendingOrderRow({ isPaid }) {
  return defineSaleRow(
    { buyer: 200, owner: 403, stranger: 403, anonymous: 401 },
    async ({ server, buyer, product }) => {
      const order = await createOrder(buyer, product);
      return { params: { id: order.id }, body: isPaid ? payOrder(server, order) : undefined };
    }
  );
}

export default {
  listProducts: defineSignedInRow(200),
  createProduct: {
    expected: { owner: 201, anonymous: 401 },
    prepareRequest: () => ({ body: buildProductFields() }),
  },
  getProduct: defineSellerRow(200),
  updateProduct: defineSellerRow(200, () => ({ body: { title: 'Encore' } })),
  deleteProduct: defineSellerRow(204, undefined, { type: 'service' }),
  cancelProduct: defineSellerRow(200),
  sendAnnouncement: defineSellerRow(204, () => ({ body: { message: 'Doors at eight.' } })),
  listSales: defineSellerRow(200),
  refundOrder: defineSellerRow(200, ({ order }) => ({ params: { id: order.id } })),
  addPreorderFile: defineSellerRow(
    204,
    async ({ owner }) => ({ body: { fileId: (await uploadFile(owner)).id } }),
    { type: 'preorder' }
  ),
  removePreorderFile: defineSellerRow(
    204,
    async (sale) => {
      await attachFile(sale);
      return { params: { id: sale.product.id, productFileId: await attachFile(sale) } };
    },
    { type: 'preorder' }
  ),

  getLaunchPage: {
    expected: { owner: 200, stranger: 404, anonymous: 401 },
    async prepareRequest({ owner }) {
      const { slug } = await launchProduct(owner, { status: 'draft' });
      return { params: { handle: owner.handle, slug } };
    },
  },
  getLaunchMedia: {
    expected: { owner: 200, stranger: 403, anonymous: 403 },
    async prepareRequest({ owner }) {
      const { id: fileId } = await uploadCover(owner);
      const { id } = await launchProduct(owner, { status: 'draft', coverFileId: fileId });
      return { params: { id, fileId } };
    },
  },

  listPacks: defineSignedInRow(200),
  listPendingOrders: defineSignedInRow(200),
  createOrder: {
    expected: { stranger: 201, owner: 403, anonymous: 401 },
    prepareRequest: async ({ owner }) => ({ body: { productId: (await launchProduct(owner)).id } }),
  },
  getOrder: definePendingOrderRow({ isPaid: false }),
  confirmOrder: definePendingOrderRow({ isPaid: true }),
  restorePurchase: definePendingOrderRow({ isPaid: true }),
  cancelOrder: definePendingOrderRow({ isPaid: false }),

  listLibraryItems: defineSignedInRow(200),
  getLibraryItem: defineSaleRow({ buyer: 200, stranger: 403, anonymous: 401 }),
  getPurchasedFile: defineSaleRow(
    { buyer: 200, refundedBuyer: 403, stranger: 403, anonymous: 401 },
    async ({ server, owner, buyer, product }) => {
      const id = await attachFile({ owner, product });
      const refundedBuyer = await server.createUser();
      await owner.post(`/orders/${(await buyProduct(server, refundedBuyer, product)).id}/refund`);
      server.clock.advanceTime({ days: 31 });
      return { params: { id }, users: { buyer, refundedBuyer } };
    },
    { type: 'preorder' }
  ),

  getWallet: defineSignedInRow(200),
  listWalletEntries: defineSignedInRow(200),
  exportWallet: defineSignedInRow(200),
  getPayoutAccount: defineSignedInRow(200),
  setPayoutAccount: {
    ...defineSignedInRow(200),
    prepareRequest: () => ({ body: { holderName: 'Ada', accountNumber: TEST_IBAN } }),
  },
  verifyPayoutAccount: {
    expected: { owner: 200, stranger: 404, anonymous: 401 },
    prepareRequest: async ({ server, owner }) => ({
      body: { code: await addPayoutAccount(server, owner) },
    }),
  },
  requestPayout: defineSaleRow(
    { owner: 201, buyer: 409, anonymous: 401 },
    async ({ server, owner }) => {
      await addVerifiedPayoutAccount(server, owner);
      return { body: { amountMinor: 1000 } };
    }
  ),
};
