import { buyProduct, launchProduct } from './sales.js';

/** An access row for an operation that anyone who is signed in may call. */
export function defineSignedInRow(status, prepareRequest) {
  return { expected: { owner: status, anonymous: 401 }, prepareRequest };
}

/** An access row in which the `owner` has sold a product to the `buyer`. */
export function defineSaleRow(expected, buildRequest, productFields) {
  return {
    expected,
    async prepareRequest({ server, owner }) {
      const product = await launchProduct(owner, productFields);
      const buyer = await server.createUser();
      const order = await buyProduct(server, buyer, product);
      const request = await buildRequest?.({ server, owner, buyer, product, order });
      return { users: { buyer }, params: { id: product.id }, ...request };
    },
  };
}

export function defineSellerRow(sellerStatus, buildRequest, productFields) {
  return defineSaleRow(
    { owner: sellerStatus, buyer: 403, anonymous: 401 },
    buildRequest,
    productFields
  );
}
