import { createLaunch } from './sales';
import { startTemporaryServer } from './temporaryServer';

/** Points the calling file's tests at a server that takes bank transfers. Returns its teardown. */
export async function startBankTransferServer() {
  const sharedServerUrl = process.env.TEST_API_URL;
  const server = await startTemporaryServer({ hasBankAccount: true });
  process.env.TEST_API_URL = server.url;
  return () => {
    process.env.TEST_API_URL = sharedServerUrl;
    return server.stop();
  };
}

/** As createLaunch, with the buyer's pending `order` and its app path. */
export async function createPendingOrder() {
  const launch = await createLaunch();
  const order = await launch.buyer.post('/orders', { productId: launch.product.id });
  return { ...launch, order, orderPath: `/orders/${order.id}` };
}
